"""Creates the objects that live as long as the application."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from functools import partial

from earshot.articles.downloading import ArticleDownloader
from earshot.articles.service import ArticleService
from earshot.autocommit import AutocommitDatabase
from earshot.cache import DatabaseCache
from earshot.catalog.artwork import ArtworkService
from earshot.fetching.addresses import AddressPolicy
from earshot.fetching.fetcher import Fetcher
from earshot.images.files import prune_image_files
from earshot.images.service import ImageService
from earshot.process_pool import ProcessPool
from earshot.pruning.schedule import start_pruning
from earshot.pruning.tables import prune_tables
from earshot.rate_limiting.limiter import RateLimiter
from earshot.secret_key import SecretKeyStore
from earshot.sessions import SessionPool
from earshot.settings import Settings
from earshot.speech.engine import SpeechEngine
from earshot.speech.service import SpeechService
from earshot.summaries.client_factory import ProviderClientFactory
from earshot.translation.engine import TranslationEngine
from earshot.translation.service import TranslationService
from earshot.upstream import create_upstream_client


@dataclass(frozen=True)
class Services:
    database: AutocommitDatabase
    sessions: SessionPool
    rate_limiter: RateLimiter
    articles: ArticleService
    images: ImageService
    artwork: ArtworkService
    providers: ProviderClientFactory
    # Each of these is None if the URL of its engine is not set.
    speech: SpeechService | None
    translation: TranslationService | None


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    async with AsyncExitStack() as stack:
        sessions = SessionPool(settings.database_url)
        stack.push_async_callback(sessions.close_connections)
        database = AutocommitDatabase(settings.database_url)
        stack.push_async_callback(database.close_connections)
        upstream_client = await stack.enter_async_context(create_upstream_client())
        table_pruning = await stack.enter_async_context(
            start_pruning(partial(prune_tables, database), settings.cache_table_bytes)
        )
        prune_images = partial(prune_image_files, settings.image_cache_directory)
        image_pruning = await stack.enter_async_context(
            start_pruning(prune_images, settings.image_cache_bytes)
        )

        cache = DatabaseCache(database, table_pruning)
        key_store = SecretKeyStore(database)
        rate_limiter = RateLimiter(database, key_store, settings.rate_limit_per_minute)
        address_policy = AddressPolicy(settings.allowed_private_hosts)
        fetcher = Fetcher(address_policy, settings.fetch_timeout_seconds)
        # Separate pools keep a burst of images from delaying article text.
        html_pool = ProcessPool(settings.parser_process_count)
        image_pool = ProcessPool(settings.parser_process_count)
        downloader = ArticleDownloader(fetcher, html_pool, key_store, settings)
        images = ImageService(cache, fetcher, image_pool, image_pruning, settings)
        speech = translation = None
        if settings.speech_engine_url:
            speech = SpeechService(SpeechEngine(upstream_client, settings), rate_limiter, settings)
        if settings.translation_engine_url:
            engine = TranslationEngine(upstream_client, settings)
            translation = TranslationService(engine, cache, html_pool, rate_limiter, settings)
        yield Services(
            database=database,
            sessions=sessions,
            rate_limiter=rate_limiter,
            articles=ArticleService(cache, downloader, html_pool, settings),
            images=images,
            artwork=ArtworkService(sessions, fetcher, images, settings),
            providers=ProviderClientFactory(upstream_client, settings),
            speech=speech,
            translation=translation,
        )
