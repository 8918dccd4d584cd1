"""Assembles the FastAPI application from its routers and middleware."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from earshot.articles.router import router as articles_router
from earshot.buffering import BufferingMiddleware
from earshot.catalog.router import router as catalog_router
from earshot.clients import ClientKeyMiddleware
from earshot.dependencies import enforce_rate_limit
from earshot.error_handlers import register_error_handlers
from earshot.errors import ErrorResponse
from earshot.health.router import router as health_router
from earshot.images.router import router as images_router
from earshot.services import open_services
from earshot.settings import Settings
from earshot.speech.router import router as speech_router
from earshot.summaries.router import router as summaries_router
from earshot.translation.router import router as translation_router

RATE_LIMITED_ROUTERS = (
    articles_router,
    images_router,
    speech_router,
    translation_router,
    summaries_router,
    catalog_router,
)


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_services(settings) as services:
            app.state.services = services
            yield

    app = FastAPI(
        title="Earshot",
        lifespan=run_lifespan,
        responses={"default": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    # The last middleware added is the outermost.
    app.add_middleware(BufferingMiddleware)
    app.add_middleware(ClientKeyMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST"],
        allow_headers=["X-Provider-Key"],
        expose_headers=["Retry-After"],
    )
    register_error_handlers(app)
    app.include_router(health_router)
    for router in RATE_LIMITED_ROUTERS:
        app.include_router(router, dependencies=[Depends(enforce_rate_limit)])
    return app
