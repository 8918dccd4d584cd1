"""Operations shared by the tables whose rows expire."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from functools import cache
from sys import getsizeof
from typing import TypeVar

from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from earshot.autocommit import AutocommitDatabase
from earshot.database import Base, ExpiringRow
from earshot.pruning.schedule import PruningSchedule

RowT = TypeVar("RowT", bound=ExpiringRow)


@cache
def build_lookup(table_name: str) -> Executable:
    table = Base.metadata.tables[table_name]
    [key_column] = table.primary_key
    return select(table).where(
        key_column == bindparam("primary_key"), table.c.expires_at > func.now()
    )


@cache
def build_upsert(table_name: str) -> Executable:
    table = Base.metadata.tables[table_name]
    statement = insert(table)
    return statement.on_conflict_do_update(
        index_elements=table.primary_key, set_=statement.excluded
    )


class DatabaseCache:
    def __init__(self, database: AutocommitDatabase, pruning: PruningSchedule) -> None:
        self._database = database
        self._pruning = pruning

    async def find_row(self, model: type[RowT], primary_key: str) -> RowT | None:
        """Return the row with `primary_key`, unless it is missing or has expired."""
        statement = build_lookup(model.__tablename__)
        result = await self._database.execute_statement(statement, {"primary_key": primary_key})
        row = result.mappings().one_or_none()
        return model(**row) if row else None

    async def upsert_rows(
        self, model: type[ExpiringRow], rows: Sequence[Mapping[str, object]], lifetime: timedelta
    ) -> None:
        if not rows:
            return
        expires_at = datetime.now(UTC) + lifetime
        parameters = [{**row, "expires_at": expires_at} for row in rows]
        await self._database.execute_statement(build_upsert(model.__tablename__), parameters)
        self._pruning.record_write(sum(getsizeof(value) for row in rows for value in row.values()))
