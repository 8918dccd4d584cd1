import { getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/createDatabase';
import { listLogins, removeLogins } from '../utils/urlLogins';
import { LIBRARY_TABLES } from './backupTables';

function listTextColumns(table: SQLiteTable): SQLiteColumn[] {
  return Object.values(getTableColumns(table)).filter((column) => column.getSQLType() === 'text');
}

function mayHaveLogin(column: SQLiteColumn): SQL {
  return sql`${column} glob '*://*@*'`;
}

/** Lists the logins in URL, guid and JSON columns. One that only an article's text has is an example. */
export async function listLibraryLogins(database: Database): Promise<string[]> {
  const addressColumns = LIBRARY_TABLES.flatMap(listTextColumns).filter(
    ({ name, dataType }) => /(?:url|guid)$/i.test(name) || dataType === 'json',
  );
  const logins = new Set<string>();
  for (const column of addressColumns) {
    const rows = await database.values<[string]>(
      sql`select ${column} from main.${column.table} where ${mayHaveLogin(column)}`,
    );
    rows.flatMap(([value]) => listLogins(value)).forEach((login) => logins.add(login));
  }
  return [...logins];
}

/**
 * Matches the rows of `table` that have one of `logins` in any column. It never evaluates to NULL, so
 * its negation matches all other rows.
 */
export function containsAnyLogin(table: SQLiteTable, logins: string[]): SQL {
  if (logins.length === 0) return sql`false`;
  const conditions = listTextColumns(table).map(
    (column) => sql`(${mayHaveLogin(column)} and exists
      (select 1 from json_each(${JSON.stringify(logins)}) as login where instr(${column}, login.value)))`,
  );
  return or(...conditions) ?? sql`false`;
}

/** Each of `rows` holds the driver's value of each column of `table`, in column order. */
export function redactRows(table: SQLiteTable, rows: unknown[][]): unknown[][] {
  const columns = Object.values(getTableColumns(table));
  return rows.map((row, rowIndex) =>
    row.map((value, columnIndex) => {
      if (typeof value !== 'string') return value;
      const redactedValue = removeLogins(value);
      // Two guids that differ only in their login must stay unique, or the restore would fail.
      const needsSuffix = columns[columnIndex]?.name === 'guid' && redactedValue !== value;
      return needsSuffix ? `${redactedValue}#${rowIndex}` : redactedValue;
    }),
  );
}
