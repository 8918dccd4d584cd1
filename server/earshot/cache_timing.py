"""Keeps response times from revealing what other clients have requested."""

from asyncio import sleep
from collections import OrderedDict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from time import monotonic

from sqlalchemy.orm import Mapped, mapped_column

from earshot.cache import DatabaseCache
from earshot.clients import current_client_key
from earshot.database import ExpiringRow
from earshot.digests import compute_digest

# A load that was slow during an overload must not delay every later reader as much.
MAX_DELAY_SECONDS = 3
MAX_RECEIPT_COUNT = 50_000


class LoadDuration(ExpiringRow):
    """How long the first request for a cached resource took."""

    __tablename__ = "load_durations"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    resource_digest: Mapped[str] = mapped_column(primary_key=True)
    seconds: Mapped[float]


class CacheTiming:
    """An immediate answer would prove to anyone that a story has been opened on this server."""

    def __init__(self, cache: DatabaseCache, resource_kind: str, lifetime: timedelta) -> None:
        self._cache = cache
        self._resource_kind = resource_kind
        self._lifetime = lifetime
        # Hashes of a client and a resource that it has received. They are never stored.
        self._receipts = OrderedDict[int, None]()

    @asynccontextmanager
    async def equalize_duration(self, resource_key: str) -> AsyncIterator[None]:
        """Make a client's first read of a cached resource take as long as loading it did."""
        receipt = hash((current_client_key.get(), resource_key))
        is_first_read = receipt not in self._receipts
        start_time = monotonic()
        yield
        if is_first_read:
            await self._record_or_replay_duration(resource_key, start_time)
            self._receipts[receipt] = None
            if len(self._receipts) > MAX_RECEIPT_COUNT:
                self._receipts.popitem(last=False)

    async def _record_or_replay_duration(self, resource_key: str, start_time: float) -> None:
        resource_digest = compute_digest(f"{self._resource_kind} {resource_key}")
        duration = await self._cache.find_row(LoadDuration, resource_digest)
        elapsed_seconds = monotonic() - start_time
        if duration:
            await sleep(min(duration.seconds, MAX_DELAY_SECONDS) - elapsed_seconds)
        else:
            row = {"resource_digest": resource_digest, "seconds": elapsed_seconds}
            await self._cache.upsert_rows(LoadDuration, [row], self._lifetime)
