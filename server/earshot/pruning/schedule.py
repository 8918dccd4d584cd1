import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from anyio import move_on_after
from sqlalchemy.exc import SQLAlchemyError

logger = logging.getLogger(__name__)

# Reduces a cache to the given number of bytes, and returns the number of deleted entries.
PruneFunction = Callable[[int], Awaitable[int]]

INTERVAL_SECONDS = 600
MAX_OVERSHOOT_SHARE = 0.1


class PruningSchedule:
    """Prunes at an interval, and at once after writes of `MAX_OVERSHOOT_SHARE` of `max_bytes`."""

    def __init__(self, prune_cache: PruneFunction, max_bytes: int) -> None:
        self._prune_cache = prune_cache
        self._max_bytes = max_bytes
        self._written_bytes = 0
        self._due = asyncio.Event()

    def record_write(self, byte_count: int) -> None:
        self._written_bytes += byte_count
        if self._written_bytes >= self._max_bytes * MAX_OVERSHOOT_SHARE:
            self._due.set()

    async def run_forever(self) -> None:
        while True:
            with move_on_after(INTERVAL_SECONDS):
                await self._due.wait()
            self._due.clear()
            self._written_bytes = 0
            try:
                await self._prune_cache(self._max_bytes)
            except (SQLAlchemyError, OSError) as error:
                logger.error("Pruning a cache failed: %s", error)


@asynccontextmanager
async def start_pruning(
    prune_cache: PruneFunction, max_bytes: int
) -> AsyncIterator[PruningSchedule]:
    schedule = PruningSchedule(prune_cache, max_bytes)
    task = asyncio.create_task(schedule.run_forever())
    try:
        yield schedule
    finally:
        task.cancel()
        await asyncio.wait([task])
