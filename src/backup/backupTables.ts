import { is } from 'drizzle-orm';
import {
  getTableConfig,
  integer,
  SQLiteBaseInteger,
  type SQLiteColumn,
  SQLiteTable,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { sortBy } from 'es-toolkit/array';
import * as schema from '../database/schema';
import { DEVICE_TABLES, UNCONSTRAINED_ID_COLUMNS } from '../database/schemaRoles';

/** The library's tables that a backup copies. Each comes after the tables that it refers to. */
export const LIBRARY_TABLES: SQLiteTable[] = sortBy(
  Object.values<unknown>(schema)
    .filter((value) => is(value, SQLiteTable))
    .filter((table) => !DEVICE_TABLES.includes(table)),
  [getReferenceDepth],
);

/** The text of the search index. */
export const searchText = sqliteTable('search_text', {
  articleId: integer()
    .notNull()
    .references(() => schema.articles.id),
  title: text().notNull(),
  body: text().notNull(),
});

/** The highest id that each table has used. */
export const idSequences = sqliteTable('id_sequences', {
  name: text().notNull(),
  seq: integer().notNull(),
});

/** The tables of a backup file, apart from its manifest. */
export const BACKUP_TABLES = [...LIBRARY_TABLES, searchText, idSequences];

/** Whether `column` holds the generated id of its own row or of another. */
export function isIdColumn(column: SQLiteColumn): boolean {
  if (isGeneratedId(column) || UNCONSTRAINED_ID_COLUMNS.includes(column)) return true;
  return getTableConfig(column.table).foreignKeys.some((foreignKey) => {
    const { columns, foreignColumns } = foreignKey.reference();
    const foreignColumn = foreignColumns[columns.indexOf(column)];
    return foreignColumn !== undefined && isIdColumn(foreignColumn);
  });
}

export function isGeneratedId(column: SQLiteColumn): boolean {
  return is(column, SQLiteBaseInteger) && column.autoIncrement;
}

/** The length of the longest chain of foreign keys that starts at `table`. */
function getReferenceDepth(table: SQLiteTable): number {
  const depths = getTableConfig(table)
    .foreignKeys.map((foreignKey) => foreignKey.reference().foreignTable)
    .filter((foreignTable) => foreignTable !== table)
    .map((foreignTable) => getReferenceDepth(foreignTable) + 1);
  return Math.max(0, ...depths);
}
