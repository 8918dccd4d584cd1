"""Operations shared by the tables whose rows expire."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from sqlalchemy import Engine, delete, func
from sqlalchemy.dialects.postgresql import insert

from earshot.database import ExpiringRow, SessionFactory

RowT = TypeVar("RowT", bound=ExpiringRow)


class DatabaseCache:
    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory

    async def find_row(self, model: type[RowT], primary_key: str) -> RowT | None:
        """Return the row with `primary_key`, unless it is missing or has expired."""
        async with self._session_factory() as session:
            row = await session.get(model, primary_key)
        return row if row and row.expires_at > datetime.now(UTC) else None

    async def upsert_rows(
        self, model: type[ExpiringRow], rows: Sequence[Mapping[str, object]], lifetime: timedelta
    ) -> None:
        if not rows:
            return
        statement = insert(model).values(expires_at=datetime.now(UTC) + lifetime)
        statement = statement.on_conflict_do_update(
            index_elements=model.__mapper__.primary_key, set_=statement.excluded
        )
        async with self._session_factory.begin() as session:
            await session.execute(statement, rows)


def delete_expired_rows(engine: Engine) -> int:
    """Delete from every expiring table and return the number of deleted rows."""
    row_count = 0
    for model in ExpiringRow.__subclasses__():
        with engine.begin() as connection:
            result = connection.execute(delete(model).where(model.expires_at <= func.now()))
        row_count += result.rowcount
    return row_count


async def get_cache(request: Request) -> DatabaseCache:
    cache: DatabaseCache = request.app.state.cache
    return cache


DatabaseCacheDep = Annotated[DatabaseCache, Depends(get_cache)]
