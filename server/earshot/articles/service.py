from dataclasses import asdict
from datetime import timedelta

from earshot.articles.downloading import ArticleDownloader
from earshot.articles.models import CachedArticle
from earshot.articles.parsing import Interstitial, ParsedPage, parse_html
from earshot.articles.schemas import ExtractResponse
from earshot.cache import DatabaseCache
from earshot.digests import compute_digest
from earshot.errors import ApiError, ErrorCode
from earshot.fetching.deadline import enforce_deadline
from earshot.images.records import register_images
from earshot.process_pool import ProcessPool
from earshot.settings import Settings
from earshot.single_flight import SingleFlight


class ArticleService:
    def __init__(
        self,
        cache: DatabaseCache,
        downloader: ArticleDownloader,
        process_pool: ProcessPool,
        settings: Settings,
    ) -> None:
        self._cache = cache
        self._downloader = downloader
        self._process_pool = process_pool
        self._timeout_seconds = settings.fetch_timeout_seconds
        self._cache_lifetime = timedelta(hours=settings.article_cache_hours)
        self._single_flight = SingleFlight[ExtractResponse]()

    async def get_article(self, url: str, *, bypass_cache: bool) -> ExtractResponse:
        load_article = self._download_article if bypass_cache else self._load_article
        return await self._single_flight.run_operation(
            (url, bypass_cache), lambda: load_article(url)
        )

    async def extract_private_page(self, html: str, url: str) -> ExtractResponse:
        """Store nothing, because `html` may be forged or meant for one subscriber."""
        async with enforce_deadline(self._timeout_seconds):
            page = await self._process_pool.run_function(parse_html, html, url)
        if isinstance(page, Interstitial):
            raise ApiError(ErrorCode.NO_ARTICLE, "The page only redirects to another.")
        return build_response(page)

    async def _load_article(self, url: str) -> ExtractResponse:
        if cached_article := await self._cache.find_row(CachedArticle, compute_digest(url)):
            return ExtractResponse.model_validate(cached_article)
        return await self._download_article(url)

    async def _download_article(self, url: str) -> ExtractResponse:
        page = await self._downloader.download_article(url)
        await register_images(self._cache, page.image_url_by_id)
        article = build_response(page)
        # The next request may get the page that an incomplete article lacks.
        if article.next_page_url is None:
            row = {"url_digest": compute_digest(url), **article.model_dump()}
            await self._cache.upsert_rows(CachedArticle, [row], self._cache_lifetime)
        return article


def build_response(page: ParsedPage) -> ExtractResponse:
    return ExtractResponse(final_url=page.url, **asdict(page.article))
