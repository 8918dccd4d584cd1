"""The PostgreSQL engine, session factory and declarative base."""

from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Engine, NullPool, Text, create_engine, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped

SessionFactory = async_sessionmaker[AsyncSession]

POOL_SIZE = 8
CONNECT_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class ExpiringRow(Base):
    """A row that the `prune-caches` command deletes after `expires_at`."""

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
