from sqlalchemy import (
    ColumnElement,
    Delete,
    Table,
    delete,
    func,
    literal,
    literal_column,
    select,
    text,
    union_all,
)

from earshot.autocommit import AutocommitDatabase
from earshot.database import Base, ExpiringRow

TIMEOUT_SECONDS = 120
# A row's header and its entry in the primary key's index.
ROW_OVERHEAD_BYTES = 100
ROW_ID: ColumnElement[str] = literal_column("ctid")


async def prune_tables(database: AutocommitDatabase, max_table_bytes: int) -> int:
    """Delete expired rows and the oldest ones beyond `max_table_bytes`; return their count."""
    deleted_count = 0
    for model in ExpiringRow.__subclasses__():
        table = Base.metadata.tables[model.__tablename__]
        deletion = build_deletion(table, max_table_bytes)
        result = await database.execute_statement(deletion, timeout_seconds=TIMEOUT_SECONDS)
        if result.rowcount:
            # Until autovacuum runs, new rows would extend the files instead of reusing the space.
            vacuum = text(f"VACUUM (SKIP_LOCKED, TRUNCATE false) {table.name}")
            await database.execute_statement(vacuum, timeout_seconds=TIMEOUT_SECONDS)
        deleted_count += result.rowcount
    return deleted_count


def build_deletion(table: Table, max_bytes: int) -> Delete:
    # `pg_column_size` reads the stored size of a long value without loading it.
    column_sizes = (func.coalesce(func.pg_column_size(column), 0) for column in table.columns)
    row_bytes: ColumnElement[int] = sum(column_sizes, literal(ROW_OVERHEAD_BYTES))
    running_bytes = func.sum(row_bytes).over(order_by=table.c.expires_at.desc())
    sized_rows = (
        select(ROW_ID.label("row_id"), running_bytes.label("running_bytes"))
        .where(func.pg_total_relation_size(table.name) > max_bytes)
        .subquery()
    )
    surplus_ids = union_all(
        select(ROW_ID).where(table.c.expires_at <= func.now()).correlate(None),
        select(sized_rows.c.row_id).where(sized_rows.c.running_bytes > max_bytes),
    )
    # Skipping locked rows prevents a deadlock with an upsert or with another worker's pruning.
    unlocked_ids = select(ROW_ID).select_from(table).with_for_update(skip_locked=True)
    return delete(table).where(ROW_ID.in_(unlocked_ids.where(ROW_ID.in_(surplus_ids))))
