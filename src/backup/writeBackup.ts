import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/createDatabase';
import migrations from '../database/migrations.generated.json';
import { articleSearch } from '../database/searchIndex';
import { selectTuples } from '../database/selectRows';
import { countBackupRows, runWithAttachedBackup } from './attachedBackup';
import { BACKUP_FORMAT_VERSION, type BackupManifest } from './backupFormat';
import { BACKUP_TABLES, idSequences, searchText } from './backupTables';
import { containsAnyLogin, listLibraryLogins, redactRows } from './redactLogins';

type BackupMetadata = Pick<BackupManifest, 'createdAt' | 'preferences'>;

/** Copies the library to a new SQLite file at `path`. Only rows with a login pass through JavaScript. */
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
  const logins = await listLibraryLogins(database);
  for (const table of BACKUP_TABLES) {
    const source = selectSourceRows(table);
    const hasLogin = containsAnyLogin(table, logins);
    // A login that was written and then overwritten would stay in the file's free space.
    await database.run(sql`create table backup.${table} as ${source} where not ${hasLogin}`);
    const rows = redactRows(table, await database.values(sql`${source} where ${hasLogin}`));
    await database.run(sql`insert into backup.${table} ${selectTuples(table, rows)}`);
  }
}

/** Returns the query of the rows that the backup's `table` gets, without a WHERE clause. */
function selectSourceRows(table: SQLiteTable): SQL {
  const columns = sql.join(Object.values(getTableColumns(table)), sql`, `);
  return sql`select ${columns} from ${getSourceTable(table)} as ${table}`;
}

function getSourceTable(table: SQLiteTable): SQL {
  if (table === searchText) return sql`(select rowid as article_id, * from ${articleSearch})`;
  if (table === idSequences) return sql`main.sqlite_sequence`;
  return sql`main.${table}`;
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
