import { getTableColumns, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/**
 * Returns a query of `rows` for `insert(table).select()`. Unlike `values()` it binds one parameter,
 * so it needs no batches, is many times faster to build, and can be prepared.
 */
export function selectRows<Table extends SQLiteTable>(
  table: Table,
  rows: Table['$inferInsert'][] | Placeholder,
): SQL {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({ key, column }));

  function encodeRows(boundRows: Record<string, unknown>[]): string {
    const tuples = boundRows.map((row) =>
      columns.map(({ key, column }) => {
        const value = row[key] ?? column.default ?? null;
        return value === null ? null : column.mapToDriverValue(value);
      }),
    );
    return JSON.stringify(tuples);
  }

  return selectJsonTuples(
    table,
    sql.param<unknown, string>(rows, { mapToDriverValue: encodeRows }),
  );
}

/** Like `selectRows`, for rows that hold the driver's value of each column, in column order. */
export function selectTuples(table: SQLiteTable, tuples: unknown[][]): SQL {
  return selectJsonTuples(table, sql.param(JSON.stringify(tuples)));
}

function selectJsonTuples(table: SQLiteTable, json: SQLWrapper): SQL {
  const fields = Object.keys(getTableColumns(table)).map((_key, index) => `value ->> ${index}`);
  // Without a WHERE clause, SQLite parses a following ON CONFLICT as the start of a join condition.
  return sql`select ${sql.raw(fields.join())} from json_each(${json}) where true`;
}
