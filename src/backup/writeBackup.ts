import { getTableName, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/createDatabase';
import { articleSearch } from '../database/searchIndex';
import {
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  countBackupRows,
  manifestSchema,
  runWithAttachedBackup,
} from './backupFormat';
import { BACKUP_TABLES } from './backupTables';
import { removeBackupLogins } from './removeBackupLogins';

type Preferences = Pick<BackupManifest, 'settings' | 'voicePrefs'>;

const QUERY_BY_TABLE_NAME: Record<string, SQL> = {
  ...Object.fromEntries(
    BACKUP_TABLES.map((table) => [getTableName(table), sql`select * from main.${table}`]),
  ),
  search_text: sql`select rowid as article_id, title, body from ${articleSearch}`,
  id_sequences: sql`select name, seq from main.sqlite_sequence`,
};

/** Copies the library to a new SQLite file at `path`. No article passes through JavaScript. */
export function writeBackup(
  database: Database,
  path: string,
  preferences: Preferences,
): Promise<void> {
  return runWithAttachedBackup(database, path, async () => {
    await database.transaction(async (transaction) => {
      const manifest = manifestSchema.parse({
        application: 'earshot',
        formatVersion: BACKUP_FORMAT_VERSION,
        createdAt: new Date(),
        rowCounts: await copyTables(transaction),
        ...preferences,
      });
      await transaction.run(
        sql`create table backup.manifest as select ${JSON.stringify(manifest)} as json`,
      );
    });
    await removeBackupLogins(database);
  });
}

/** Returns the row count of each table. */
async function copyTables(database: Database): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};
  for (const [tableName, query] of Object.entries(QUERY_BY_TABLE_NAME)) {
    await database.run(sql`create table backup.${sql.identifier(tableName)} as ${query}`);
    rowCounts[tableName] = await countBackupRows(database, tableName);
  }
  return rowCounts;
}
