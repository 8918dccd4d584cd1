"""Creates the objects that live as long as the application."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI

from earshot.articles.service import ArticleService
from earshot.autocommit import AutocommitDatabase
from earshot.cache import DatabaseCache
from earshot.database import create_database_engine, create_session_factory
from earshot.fetching.addresses import AddressPolicy
from earshot.fetching.fetcher import Fetcher
from earshot.images.service import ImageService
from earshot.process_pool import ProcessPool
from earshot.rate_limiting.limiter import RateLimiter
from earshot.settings import Settings
from earshot.upstream import create_upstream_client


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    autocommit_database = AutocommitDatabase(settings.database_url)
    cache = DatabaseCache(autocommit_database)
    fetcher = Fetcher(AddressPolicy(settings.allowed_private_hosts), settings.fetch_timeout_seconds)
    # Separate pools keep a burst of images from delaying article text.
    html_process_pool = ProcessPool(settings.parser_process_count)
    image_process_pool = ProcessPool(settings.parser_process_count)

    app.state.session_factory = create_session_factory(engine)
    app.state.rate_limiter = RateLimiter(autocommit_database, settings.rate_limit_per_minute)
    app.state.cache = cache
    app.state.fetcher = fetcher
    app.state.html_process_pool = html_process_pool
    app.state.article_service = ArticleService(cache, fetcher, html_process_pool, settings)
    app.state.image_service = ImageService(cache, fetcher, image_process_pool, settings)
    async with AsyncExitStack() as stack:
        stack.push_async_callback(engine.dispose)
        stack.push_async_callback(autocommit_database.close_connections)
        app.state.upstream_client = await stack.enter_async_context(create_upstream_client())
        yield
