import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/**
 * Returns a query of `rows` for `insert(table).select()`. Unlike `values()` it binds one parameter,
 * so it needs no batches and is many times faster to build.
 */
export function selectRows<Table extends SQLiteTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => {
      const value = row[key] ?? column.default ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  return selectTuples(table, tuples);
}

/** Like `selectRows`, for rows that hold the driver's value of each column, in column order. */
export function selectTuples(table: SQLiteTable, tuples: unknown[][]): SQL {
  const fields = Object.keys(getTableColumns(table)).map((_key, index) => `value ->> ${index}`);
  // Without a WHERE clause, SQLite parses a following ON CONFLICT as the start of a join condition.
  return sql`select ${sql.raw(fields.join())} from json_each(${JSON.stringify(tuples)}) where true`;
}
