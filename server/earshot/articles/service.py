from dataclasses import asdict
from datetime import timedelta
from urllib.parse import urldefrag

from earshot.articles.models import CachedArticle
from earshot.articles.parsing import ParsedPage, parse_page
from earshot.cache import DatabaseCache
from earshot.digests import compute_digest
from earshot.errors import ApiError, ErrorCode
from earshot.fetching.concurrency import ConcurrencyLimiter
from earshot.fetching.deadline import enforce_deadline
from earshot.fetching.fetcher import Fetcher
from earshot.images.records import register_images
from earshot.process_pool import ProcessPool
from earshot.settings import Settings
from earshot.single_flight import SingleFlight

MAX_PAGE_BYTES = 5 * 1024**2
MAX_CONCURRENT_PAGES = 32
MAX_CONCURRENT_PAGES_PER_HOST = 8
HTML_MEDIA_TYPES = ("text/html", "application/xhtml+xml")


class ArticleService:
    def __init__(
        self, cache: DatabaseCache, fetcher: Fetcher, process_pool: ProcessPool, settings: Settings
    ) -> None:
        self._cache = cache
        self._fetcher = fetcher
        self._timeout_seconds = settings.fetch_timeout_seconds
        self._cache_lifetime = timedelta(hours=settings.article_cache_hours)
        self._process_pool = process_pool
        self._limiter = ConcurrencyLimiter(MAX_CONCURRENT_PAGES, MAX_CONCURRENT_PAGES_PER_HOST)
        self._single_flight = SingleFlight[CachedArticle]()

    async def get_article(self, url: str) -> CachedArticle:
        page_url = urldefrag(url).url
        return await self._single_flight.run_operation(
            page_url, lambda: self._load_article(page_url)
        )

    async def _load_article(self, url: str) -> CachedArticle:
        url_digest = compute_digest(url)
        if cached_article := await self._cache.find_row(CachedArticle, url_digest):
            return cached_article
        page = await self._fetch_and_parse_page(url)
        fields = {"url_digest": url_digest, **asdict(page.article)}
        row = {name: value for name, value in fields.items() if hasattr(CachedArticle, name)}
        await register_images(self._cache, page.image_urls)
        await self._cache.upsert_rows(CachedArticle, [row], self._cache_lifetime)
        return CachedArticle(**row)

    async def _fetch_and_parse_page(self, url: str) -> ParsedPage:
        async with enforce_deadline(self._timeout_seconds), self._limiter.acquire_slot(url):
            page = await self._fetcher.fetch_resource(
                url, max_bytes=MAX_PAGE_BYTES, accept=", ".join(HTML_MEDIA_TYPES)
            )
            if page.media_type not in (*HTML_MEDIA_TYPES, None):
                message = f"Expected an HTML page, but the Content-Type is {page.media_type}."
                raise ApiError(ErrorCode.UNSUPPORTED_CONTENT, message)
            return await self._process_pool.run_function(
                parse_page, page.content, page.charset, page.final_url
            )
