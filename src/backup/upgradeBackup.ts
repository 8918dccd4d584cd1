import { sql } from 'drizzle-orm';
import { createDatabase, createQueryBuilder, type Database } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import migrations from '../database/migrations.generated.json';
import { articleSearch } from '../database/searchIndex';
import { runWithAttachedBackup } from './attachedBackup';
import type { BackupManifest } from './backupFormat';
import { idSequences, searchText } from './backupTables';
import type { DatabaseFileStore } from './databaseFileStore';
import { writeBackup } from './writeBackup';

export interface BackupFile {
  path: string;
  manifest: BackupManifest;
}

/**
 * Converts a backup of an older schema to one of the current schema. Its rows are loaded into a
 * temporary database of their own version, which then runs the same migrations as a device.
 */
export async function upgradeBackup(
  fileStore: DatabaseFileStore,
  { path, manifest }: BackupFile,
): Promise<BackupFile> {
  if (manifest.schemaVersion === migrations.length) return { path, manifest };

  const driver = fileStore.openDatabase('upgrade.db');
  try {
    // The tables are loaded in any order. The restore itself checks the references.
    await driver.executeStatement('PRAGMA foreign_keys = OFF');
    await migrateDatabase(driver, migrations.slice(0, manifest.schemaVersion));
    const oldDatabase = createQueryBuilder(driver);
    await runWithAttachedBackup(oldDatabase, path, () => loadRows(oldDatabase, manifest));

    const upgradedPath = fileStore.getPath('upgraded.earshot');
    const { database } = createDatabase(driver);
    return { path: upgradedPath, manifest: await writeBackup(database, upgradedPath, manifest) };
  } finally {
    await driver.closeConnection();
  }
}

async function loadRows(database: Database, { rowCounts }: BackupManifest): Promise<void> {
  const tables = await database.values<[name: string, columnList: string]>(
    sql`select tables.name, group_concat('[' || columns.name || ']')
        from pragma_table_list as tables, pragma_table_info(tables.name, 'main') as columns
        where tables.schema = 'main' and tables.type = 'table' group by tables.name`,
  );
  for (const [name, columnList] of tables.filter(([tableName]) => tableName in rowCounts)) {
    const table = sql.identifier(name);
    const columns = sql.raw(columnList);
    await database.run(
      sql`insert into main.${table} (${columns}) select ${columns} from backup.${table}`,
    );
  }
  await database.run(
    sql`insert into ${articleSearch} (rowid, title, body)
        select article_id, title, body from backup.${searchText}`,
  );
  await database.run(sql`delete from sqlite_sequence`);
  await database.run(sql`insert into sqlite_sequence select name, seq from backup.${idSequences}`);
}
