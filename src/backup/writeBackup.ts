import { getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/createDatabase';
import migrations from '../database/migrations.generated.json';
import { feeds, pendingUnsubscriptions, syncSnapshots } from '../database/schema';
import { articleSearch } from '../database/searchIndex';
import { selectTuples } from '../database/selectRows';
import { removeLogins } from '../utils/urlLogins';
import { countBackupRows, runWithAttachedBackup } from './attachedBackup';
import { BACKUP_FORMAT_VERSION, type BackupManifest } from './backupFormat';
import { BACKUP_TABLES, idSequences, LIBRARY_TABLES, searchText } from './backupTables';

type BackupMetadata = Pick<BackupManifest, 'createdAt' | 'preferences'>;

const FEED_URL_TABLES: SQLiteTable[] = [feeds, pendingUnsubscriptions, syncSnapshots];

/** Copies the library to a new SQLite file at `path`. No article passes through JavaScript. */
export function writeBackup(
  database: Database,
  path: string,
  metadata: BackupMetadata,
): Promise<BackupManifest> {
  return runWithAttachedBackup(database, path, () =>
    database.transaction(async (transaction) => {
      await writeTables(transaction);
      return writeManifest(transaction, metadata);
    }),
  );
}

async function writeTables(database: Database): Promise<void> {
  for (const table of LIBRARY_TABLES) {
    if (FEED_URL_TABLES.includes(table)) await writeTableWithoutLogins(database, table);
    else await writeTable(database, table, sql`select * from main.${table}`);
  }
  const indexedText = sql`select rowid as article_id, title, body from ${articleSearch}`;
  await writeTable(database, searchText, indexedText);
  await writeTable(database, idSequences, sql`select name, seq from main.sqlite_sequence`);
}

async function writeTable(database: Database, table: SQLiteTable, query: SQL): Promise<void> {
  await database.run(sql`create table backup.${table} as ${query}`);
}

/** A login that was written and then overwritten would stay in the file's free space. */
async function writeTableWithoutLogins(database: Database, table: SQLiteTable): Promise<void> {
  const rows = await database.values(sql`select * from main.${table}`);
  const redactedRows = rows.map((row) =>
    row.map((value) => (typeof value === 'string' ? removeLogins(value) : value)),
  );
  await writeTable(database, table, sql`select * from main.${table} limit 0`);
  await database.run(sql`insert into backup.${table} ${selectTuples(table, redactedRows)}`);
}

async function writeManifest(
  database: Database,
  { createdAt, preferences }: BackupMetadata,
): Promise<BackupManifest> {
  const rowCounts: BackupManifest['rowCounts'] = {};
  for (const table of BACKUP_TABLES) {
    rowCounts[getTableName(table)] = await countBackupRows(database, table);
  }
  const manifest: BackupManifest = {
    application: 'earshot',
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: migrations.length,
    createdAt,
    rowCounts,
    preferences,
  };
  await database.run(
    sql`create table backup.manifest as select ${JSON.stringify(manifest)} as json`,
  );
  return manifest;
}
