import { maxTime } from 'date-fns/constants';
import { and, getTableColumns, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { articles } from '../database/schema';
import { searchText } from './backupTables';

/** Matches the rows of the attached `table` that have a value of its declared type in each column. */
export function isValidRow(table: SQLiteTable): SQL | undefined {
  const conditions = Object.values(getTableColumns(table)).map((column) =>
    column.notNull ? isValidValue(column) : or(isValidValue(column), isNull(column)),
  );
  // The search index has no foreign key that would check this during the restore.
  if (table === searchText) {
    conditions.push(
      sql`${searchText.articleId} in (select ${articles.id} from backup.${articles})`,
    );
  }
  return and(...conditions);
}

function isValidValue(column: SQLiteColumn): SQL {
  if (column.enumValues) return inArray(column, column.enumValues);
  switch (column.dataType) {
    case 'boolean':
      return sql`${column} in (0, 1)`;
    case 'date':
      return sql`${column} between ${-maxTime} and ${maxTime}`;
    case 'json':
      return sql`json_valid(${column})`;
    case 'number':
      return sql`typeof(${column}) in ('integer', 'real')`;
    default:
      return sql`typeof(${column}) = 'text'`;
  }
}
