"""Limits on simultaneous work, which neither one client nor one slow host can use up."""

from asyncio import Semaphore
from collections.abc import AsyncIterator, Hashable
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from weakref import WeakValueDictionary

from earshot.clients import current_client_key

CLIENT_SHARE = 0.75


class KeyedSemaphores:
    """One semaphore per key, which exists while a task holds or awaits it."""

    def __init__(self, max_count: int) -> None:
        self._max_count = max_count
        self._semaphore_by_key = WeakValueDictionary[Hashable, Semaphore]()

    def __getitem__(self, key: Hashable) -> Semaphore:
        return self._semaphore_by_key.setdefault(key, Semaphore(self._max_count))


class ConcurrencyLimiter:
    """Gives one client at most `CLIENT_SHARE` of all slots, and of those for one host."""

    def __init__(self, max_count: int, max_count_per_host: int | None = None) -> None:
        max_count_per_host = max_count_per_host or max_count
        self._client_host_slots = KeyedSemaphores(compute_client_share(max_count_per_host))
        self._client_slots = KeyedSemaphores(compute_client_share(max_count))
        self._host_slots = KeyedSemaphores(max_count_per_host)
        self._slots = Semaphore(max_count)

    @asynccontextmanager
    async def acquire_slot(self, url: str = "") -> AsyncIterator[None]:
        client_key = current_client_key.get()
        host = (urlsplit(url).hostname or "").rstrip(".")
        # In this order, a request that waits for its client's share holds no shared slot.
        async with (
            self._client_host_slots[client_key, host],
            self._client_slots[client_key],
            self._host_slots[host],
            self._slots,
        ):
            yield


def compute_client_share(slot_count: int) -> int:
    return max(int(slot_count * CLIENT_SHARE), 1)
