"""Creates the objects that live as long as the application."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

import httpx

from earshot.articles.service import ArticleService
from earshot.autocommit import AutocommitDatabase
from earshot.cache import DatabaseCache
from earshot.catalog.artwork import ArtworkService
from earshot.database import SessionFactory, create_database_engine
from earshot.fetching.addresses import AddressPolicy
from earshot.fetching.fetcher import Fetcher
from earshot.images.service import ImageService
from earshot.process_pool import ProcessPool
from earshot.rate_limiting.limiter import RateLimiter
from earshot.settings import Settings
from earshot.speech.engine import SpeechEngine
from earshot.summaries.client_factory import ProviderClientFactory
from earshot.translation.engine import TranslationEngine
from earshot.translation.service import TranslationService
from earshot.upstream import create_upstream_client


@dataclass(frozen=True)
class Services:
    session_factory: SessionFactory
    rate_limiter: RateLimiter
    articles: ArticleService
    images: ImageService
    artwork: ArtworkService
    providers: ProviderClientFactory
    # Each of these is None if the URL of its engine is not set.
    speech: SpeechEngine | None
    translation: TranslationService | None


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    async with AsyncExitStack() as stack:
        # The ping replaces the connections that a PostgreSQL restart closed.
        engine = create_database_engine(settings.database_url, pool_pre_ping=True)
        stack.push_async_callback(engine.dispose)
        autocommit_database = AutocommitDatabase(settings.database_url)
        stack.push_async_callback(autocommit_database.close_connections)
        upstream_client = await stack.enter_async_context(create_upstream_client())
        session_factory = SessionFactory(engine, expire_on_commit=False)
        yield create_services(settings, session_factory, autocommit_database, upstream_client)


def create_services(
    settings: Settings,
    session_factory: SessionFactory,
    autocommit_database: AutocommitDatabase,
    upstream_client: httpx.AsyncClient,
) -> Services:
    cache = DatabaseCache(autocommit_database)
    fetcher = Fetcher(AddressPolicy(settings.allowed_private_hosts), settings.fetch_timeout_seconds)
    # Separate pools keep a burst of images from delaying article text.
    html_pool = ProcessPool(settings.parser_process_count)
    images = ImageService(cache, fetcher, ProcessPool(settings.parser_process_count), settings)
    return Services(
        session_factory=session_factory,
        rate_limiter=RateLimiter(autocommit_database, settings.rate_limit_per_minute),
        articles=ArticleService(cache, fetcher, html_pool, settings),
        images=images,
        artwork=ArtworkService(session_factory, fetcher, images),
        providers=ProviderClientFactory(upstream_client, settings),
        speech=SpeechEngine(upstream_client, settings) if settings.speech_engine_url else None,
        translation=(
            TranslationService(TranslationEngine(upstream_client, settings), cache, html_pool)
            if settings.translation_engine_url
            else None
        ),
    )
