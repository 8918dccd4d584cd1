from asyncio import Semaphore
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from weakref import WeakValueDictionary


class ConcurrencyLimiter:
    """Bounds the downloads in memory. The limit per host keeps a slow one from blocking others."""

    def __init__(self, max_count: int, max_count_per_host: int) -> None:
        self._semaphore = Semaphore(max_count)
        self._max_count_per_host = max_count_per_host
        self._semaphore_by_host = WeakValueDictionary[str, Semaphore]()

    @asynccontextmanager
    async def acquire_slot(self, url: str) -> AsyncIterator[None]:
        host_semaphore = self._semaphore_by_host.setdefault(
            urlsplit(url).netloc, Semaphore(self._max_count_per_host)
        )
        async with host_semaphore, self._semaphore:
            yield
