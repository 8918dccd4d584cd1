"""Downloads an article through its interstitials and further pages, within one deadline."""

from contextlib import suppress
from urllib.parse import unquote, urlsplit

from anyio import CancelScope, current_time

from earshot.articles.parsing import (
    MAX_ARTICLE_LENGTH,
    MAX_PAGE_BYTES,
    Interstitial,
    ParsedPage,
    join_parsed_pages,
    parse_page,
)
from earshot.concurrency import ConcurrencyLimiter
from earshot.errors import ApiError, ErrorCode
from earshot.fetching.deadline import enforce_deadline
from earshot.fetching.fetcher import Fetcher
from earshot.process_pool import ProcessPool
from earshot.secret_key import SecretKeyStore
from earshot.settings import Settings

MAX_CONCURRENT_PAGES = 32
MAX_CONCURRENT_PAGES_PER_HOST = 8
MAX_INTERSTITIAL_COUNT = 3
MAX_PAGE_COUNT = 10
# Further pages may take this share of the timeout. The rest is for joining them.
PAGINATION_TIME_SHARE = 0.75
HTML_MEDIA_TYPES = ("text/html", "application/xhtml+xml")


class ArticleDownloader:
    def __init__(
        self,
        fetcher: Fetcher,
        process_pool: ProcessPool,
        key_store: SecretKeyStore,
        settings: Settings,
    ) -> None:
        self._fetcher = fetcher
        self._process_pool = process_pool
        self._key_store = key_store
        self._timeout_seconds = settings.fetch_timeout_seconds
        self._limiter = ConcurrencyLimiter(MAX_CONCURRENT_PAGES, MAX_CONCURRENT_PAGES_PER_HOST)

    async def download_article(self, url: str) -> ParsedPage:
        """If a further page fails, return those before it; `next_page_url` then names it."""
        secret_key = await self._key_store.get_key()
        pagination_deadline = current_time() + self._timeout_seconds * PAGINATION_TIME_SHARE
        async with enforce_deadline(self._timeout_seconds):
            pages = [await self._follow_interstitials(url)]
            with CancelScope(deadline=pagination_deadline), suppress(ApiError):
                await self._append_further_pages(pages)
            if len(pages) == 1:
                return pages[0]
            return await self._process_pool.run_function(join_parsed_pages, pages, secret_key)

    async def _follow_interstitials(self, url: str) -> ParsedPage:
        for _ in range(MAX_INTERSTITIAL_COUNT + 1):
            page = await self._download_page(url)
            if isinstance(page, ParsedPage):
                return page
            url = page.target_url
        message = f"The URL exceeds {MAX_INTERSTITIAL_COUNT} interstitials."
        raise ApiError(ErrorCode.NO_ARTICLE, message)

    async def _append_further_pages(self, pages: list[ParsedPage]) -> None:
        total_length = len(pages[0].article.html)
        while (url := pages[-1].article.next_page_url) and len(pages) < MAX_PAGE_COUNT:
            page = await self._download_page(url, is_further_page=True)
            # A redirect elsewhere leads to a login, a consent page or another story.
            if isinstance(page, Interstitial) or not has_same_path(page.url, url):
                return
            total_length += len(page.article.html)
            if total_length > MAX_ARTICLE_LENGTH:
                return
            pages.append(page)

    async def _download_page(
        self, url: str, *, is_further_page: bool = False
    ) -> ParsedPage | Interstitial:
        secret_key = await self._key_store.get_key()
        async with self._limiter.acquire_slot(url):
            page = await self._fetcher.fetch_resource(
                url, max_bytes=MAX_PAGE_BYTES, accept=", ".join(HTML_MEDIA_TYPES)
            )
            if page.media_type not in (*HTML_MEDIA_TYPES, None):
                message = f"Expected an HTML page, but the Content-Type is {page.media_type}."
                raise ApiError(ErrorCode.UNSUPPORTED_CONTENT, message)
            return await self._process_pool.run_function(
                parse_page, page.content, page.charset, page.final_url, secret_key, is_further_page
            )


def has_same_path(first_url: str, second_url: str) -> bool:
    return len({unquote(urlsplit(url).path).rstrip("/") for url in (first_url, second_url)}) == 1
