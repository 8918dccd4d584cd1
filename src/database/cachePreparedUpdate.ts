import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { memoize } from 'es-toolkit/function';
import { cachePreparedQuery } from './cachePreparedQuery';
import type { Database } from './createDatabase';

/**
 * Returns a function that updates the row of `table` whose `idColumn` is `id`. It prepares one
 * statement for each set of changed columns. An undefined value leaves its column unchanged.
 */
export function cachePreparedUpdate<Table extends SQLiteTable>(
  table: Table,
  idColumn: SQLiteColumn,
): (database: Database, id: number, changes: Partial<Table['$inferSelect']>) => Promise<void> {
  const columnEntries = Object.entries(getTableColumns(table));
  const getPrepareFunction = memoize((joinedKeys: string) => {
    // A bare placeholder would pass null to its column's encoder, which fails for a timestamp.
    const assignments = joinedKeys.split(',').map((key) => [key, sql`${sql.placeholder(key)}`]);
    return cachePreparedQuery((database) =>
      database
        .update<SQLiteTable>(table)
        .set(Object.fromEntries(assignments))
        .where(eq(idColumn, sql.placeholder('updatedRowId')))
        .prepare(),
    );
  });

  return async (database, id, changes) => {
    const values: Record<string, unknown> = {};
    for (const [key, column] of columnEntries) {
      const value = changes[key];
      if (value !== undefined) values[key] = value === null ? null : column.mapToDriverValue(value);
    }
    const keys = Object.keys(values);
    if (keys.length === 0) return;
    const prepareUpdate = getPrepareFunction(keys.join());
    await prepareUpdate(database).run({ ...values, updatedRowId: id });
  };
}
