from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import CursorResult, Executable
from sqlalchemy.exc import DBAPIError

from earshot.database import create_database_engine, enforce_database_timeout

Parameters = Mapping[str, object] | Sequence[Mapping[str, object]] | None


class AutocommitDatabase:
    """Runs the single statements of the counters and caches, each in one round trip.

    A transaction would hold its row locks while the event loop is busy, and a ping before each
    statement would double the round trips of a cached request. The pool is separate from the
    sessions', so that these statements never wait for a catalog search.
    """

    def __init__(self, database_url: str) -> None:
        # On Python 3.11 the pool's own timeout starts a task per checkout, which waits behind every
        # download in a busy event loop. `execute_statement` applies the timeout instead.
        self._engine = create_database_engine(
            database_url, isolation_level="AUTOCOMMIT", pool_timeout=None
        )

    async def execute_statement(
        self,
        statement: Executable,
        parameters: Parameters = None,
        *,
        timeout_seconds: float | None = None,
    ) -> CursorResult[*tuple[Any, ...]]:
        with enforce_database_timeout(timeout_seconds):
            try:
                return await self._execute_once(statement, parameters)
            except DBAPIError as error:
                if not error.connection_invalidated:
                    raise
            # A disconnect makes SQLAlchemy replace every pooled connection, so one retry suffices.
            return await self._execute_once(statement, parameters)

    async def close_connections(self) -> None:
        await self._engine.dispose()

    async def _execute_once(
        self, statement: Executable, parameters: Parameters
    ) -> CursorResult[*tuple[Any, ...]]:
        async with self._engine.connect() as connection:
            return await connection.execute(statement, parameters)
