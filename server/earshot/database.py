"""The PostgreSQL engine, its timeout and the declarative base."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any, ClassVar

from anyio import move_on_after
from sqlalchemy import URL, DateTime, Engine, NullPool, Text, create_engine, make_url
from sqlalchemy.exc import TimeoutError as DatabaseTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped

POOL_SIZE = 8
CONNECT_TIMEOUT_SECONDS = 5
# Below the app's 15 s, so that it receives the cause.
TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class ExpiringRow(Base):
    """A row that is pruned after `expires_at`, or earlier if its table is full."""

    __abstract__ = True

    expires_at: Mapped[datetime]


def build_driver_url(database_url: str | URL) -> URL:
    """Select the psycopg driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **engine_options: object) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        # An overflow connection is closed on return, so sustained load would keep reconnecting.
        max_overflow=0,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Keeps article text and client addresses out of logged errors.
        hide_parameters=True,
        **engine_options,
    )


def create_sync_engine(database_url: str | URL) -> Engine:
    """Return an unpooled engine for commands and migrations."""
    return create_engine(build_driver_url(database_url), poolclass=NullPool)


@contextmanager
def enforce_database_timeout(timeout_seconds: float | None = None) -> Iterator[None]:
    """Cancel the block after `timeout_seconds`, which defaults to `TIMEOUT_SECONDS`."""
    timeout_seconds = timeout_seconds or TIMEOUT_SECONDS
    # `asyncio.timeout` cancels only once, and psycopg then waits for a frozen server to confirm.
    with move_on_after(timeout_seconds) as scope:
        yield
    if scope.cancelled_caught:
        raise DatabaseTimeoutError(f"PostgreSQL did not answer within {timeout_seconds} s.")
