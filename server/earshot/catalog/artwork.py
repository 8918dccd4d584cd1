"""Serves an entry's artwork. Its URL, or the lack of one, is cached in the entry's row.

A timeout is not cached as a lack of artwork, because one client's own queue can cause it.
"""

from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from earshot.catalog.feed_artwork import find_artwork_url
from earshot.catalog.models import CatalogRecord
from earshot.concurrency import ConcurrencyLimiter
from earshot.errors import ApiError, ErrorCode
from earshot.fetching.deadline import enforce_deadline
from earshot.fetching.fetcher import Fetcher
from earshot.images.service import ImageService
from earshot.sessions import SessionPool
from earshot.settings import Settings
from earshot.single_flight import SingleFlight

# A feed describes itself before its items, which can fill tens of megabytes.
FEED_PREFIX_BYTES = 128 * 1024
MAX_CONCURRENT_FEEDS = 32
MAX_CONCURRENT_FEEDS_PER_HOST = 8
ARTWORK_LIFETIME = timedelta(days=30)
FAILURE_LIFETIME = timedelta(hours=1)


class ArtworkService:
    def __init__(
        self,
        sessions: SessionPool,
        fetcher: Fetcher,
        image_service: ImageService,
        settings: Settings,
    ) -> None:
        self._sessions = sessions
        self._fetcher = fetcher
        self._image_service = image_service
        self._timeout_seconds = settings.fetch_timeout_seconds
        self._limiter = ConcurrencyLimiter(MAX_CONCURRENT_FEEDS, MAX_CONCURRENT_FEEDS_PER_HOST)
        self._single_flight = SingleFlight[str | None]()

    async def get_artwork(self, entry_id: int, width: int) -> bytes:
        """Return a resized image; raise `notFound` if the entry or its artwork is missing."""
        artwork_url = await self._single_flight.run_operation(
            entry_id, lambda: self._get_url(entry_id)
        )
        if artwork_url is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"Catalog entry {entry_id} has no artwork.")
        try:
            return await self._image_service.get_image_by_url(artwork_url, width)
        except ApiError as error:
            if error.code is not ErrorCode.FETCH_TIMEOUT:
                await self._cache_url(entry_id, None, FAILURE_LIFETIME)
            raise

    async def _get_url(self, entry_id: int) -> str | None:
        async with self._sessions.open_session() as session:
            entry = await session.get(CatalogRecord, entry_id)
        if entry is None:
            return None
        if entry.artwork_expires_at and entry.artwork_expires_at > datetime.now(UTC):
            return entry.artwork_url
        artwork_url, lifetime = await self._fetch_url(entry)
        await self._cache_url(entry_id, artwork_url, lifetime)
        return artwork_url

    async def _fetch_url(self, entry: CatalogRecord) -> tuple[str | None, timedelta]:
        """Return the URL and its lifetime. An unreachable feed keeps its previous artwork."""
        try:
            async with (
                enforce_deadline(self._timeout_seconds),
                self._limiter.acquire_slot(entry.feed_url),
            ):
                feed = await self._fetcher.fetch_prefix(entry.feed_url, max_bytes=FEED_PREFIX_BYTES)
        except ApiError as error:
            if error.code is ErrorCode.FETCH_TIMEOUT and entry.artwork_url is None:
                raise
            # Logging the entry would reveal the search that listed it.
            return entry.artwork_url, FAILURE_LIFETIME
        return find_artwork_url(feed.content, feed.final_url), ARTWORK_LIFETIME

    async def _cache_url(self, entry_id: int, url: str | None, lifetime: timedelta) -> None:
        async with self._sessions.open_session() as session, session.begin():
            await session.execute(
                update(CatalogRecord)
                .where(CatalogRecord.id == entry_id)
                .values(artwork_url=url, artwork_expires_at=datetime.now(UTC) + lifetime)
            )
