import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { sumBy } from 'es-toolkit/math';
import type { Database } from '../database/createDatabase';
import { ID_LIST_COLUMNS } from '../database/schemaRoles';
import { articleSearch } from '../database/searchIndex';
import type { BackupManifest } from './backupFormat';
import { isIdColumn, LIBRARY_TABLES, searchText } from './backupTables';

/** `fraction` is the share of the backup's rows that have been copied, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

interface CopyOptions {
  idOffset: number;
  onProgress?: ProgressListener;
}

/** On a phone, SQLite keeps the undo journal of each statement in memory. */
const BATCH_SIZE = 2000;

/** Inserts the rows of the attached backup into the library, with `idOffset` added to each id. */
export async function copyBackupRows(
  database: Database,
  { rowCounts }: BackupManifest,
  { idOffset, onProgress }: CopyOptions,
): Promise<void> {
  const sourceTables = [...LIBRARY_TABLES, searchText];
  const getRowCount = (table: SQLiteTable): number => rowCounts[getTableName(table)] ?? 0;
  const totalCount = sumBy(sourceTables, getRowCount);
  let copiedCount = 0;

  for (const table of sourceTables) {
    const targetTable = table === searchText ? articleSearch : table;
    // An empty table also gets an INSERT, which creates its row in `sqlite_sequence`.
    for (let offset = 0; offset <= getRowCount(table); offset += BATCH_SIZE) {
      await database.insert(targetTable).select(selectBatch(table, offset, idOffset));
      copiedCount += Math.min(BATCH_SIZE, getRowCount(table) - offset);
      onProgress?.(copiedCount / Math.max(totalCount, 1));
    }
  }
}

function selectBatch(table: SQLiteTable, rowOffset: number, idOffset: number): SQL {
  const values = Object.values(getTableColumns(table)).map((column) => {
    if (isIdColumn(column)) return sql`${column} + ${idOffset}`;
    if (!ID_LIST_COLUMNS.includes(column)) return column;
    return sql`iif(${column} is null, null,
      (select json_group_array(cast(value + ${idOffset} as integer)) from json_each(${column})))`;
  });
  return sql`select ${sql.join(values, sql`, `)} from backup.${table}
             where rowid > ${rowOffset} and rowid <= ${rowOffset + BATCH_SIZE}`;
}
