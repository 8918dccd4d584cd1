from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.concurrency import ConcurrencyLimiter
from earshot.database import POOL_SIZE, create_database_engine, enforce_database_timeout


class SessionPool:
    def __init__(self, database_url: str) -> None:
        # The ping replaces the connections that a PostgreSQL restart closed.
        self._engine = create_database_engine(database_url, pool_pre_ping=True)
        self._limiter = ConcurrencyLimiter(POOL_SIZE)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Hold a connection under the database timeout, so the block must make no other request."""
        with enforce_database_timeout():
            async with self._limiter.acquire_slot(), AsyncSession(self._engine) as session:
                yield session

    async def close_connections(self) -> None:
        await self._engine.dispose()
