"""Assembles the FastAPI application from its routers and middleware."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from earshot.catalog.router import router as catalog_router
from earshot.database import create_database_engine, create_session_factory
from earshot.error_handlers import register_error_handlers
from earshot.errors import ErrorResponse
from earshot.fetching.addresses import AddressPolicy
from earshot.fetching.fetcher import Fetcher
from earshot.health.router import router as health_router
from earshot.settings import Settings


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    app.state.fetcher = Fetcher(
        AddressPolicy(settings.allowed_private_hosts), settings.fetch_timeout_seconds
    )
    app.state.session_factory = create_session_factory(engine)
    yield
    await engine.dispose()


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
        title="Earshot",
        lifespan=manage_resources,
        responses={"default": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST"],
        allow_headers=["X-Provider-Key"],
        expose_headers=["Retry-After"],
    )
    register_error_handlers(app)
    app.include_router(health_router)
    app.include_router(catalog_router)
    return app
