"""The PostgreSQL engine, session factory and declarative base."""

from datetime import datetime
from typing import Annotated, Any, ClassVar

from fastapi import Depends, Request
from sqlalchemy import URL, DateTime, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class ExpiringRow(Base):
    """A row that the `prune-caches` command deletes after `expires_at`."""

    __abstract__ = True

    expires_at: Mapped[datetime]


def build_driver_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    # `pool_pre_ping` replaces the connections that a PostgreSQL restart closed.
    return create_async_engine(build_driver_url(database_url), pool_pre_ping=True)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(request: Request) -> SessionFactory:
    """Return the factory, so that no handler holds a connection during an outbound request."""
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]
