import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/createDatabase';
import { listAccounts, updateAccount } from '../database/repositories/syncAccountRepository';
import { pendingRestores, summaries } from '../database/schema';
import { articleSearch } from '../database/searchIndex';
import { buildSecretRef } from '../sync/credentials';
import { type BackupManifest, runWithAttachedBackup } from './backupFormat';
import { BACKUP_TABLES } from './backupTables';

/**
 * Replaces the library with the validated backup at `path`, in one transaction.
 * Restored rows get ids that this device has never used, so a request in flight or a downloaded file
 * that holds an old id cannot attach itself to an unrelated row.
 */
export function replaceLibrary(
  database: Database,
  path: string,
  manifest: BackupManifest,
): Promise<void> {
  return runWithAttachedBackup(database, path, () =>
    database.transaction(async (transaction) => {
      const secretRefs = (await listAccounts(transaction)).map(({ secretRef }) => secretRef);
      await transaction.insert(pendingRestores).values({ manifest, secretRefs });
      const idOffset = await computeIdOffset(transaction);
      await deleteLibrary(transaction);
      for (const table of BACKUP_TABLES) await copyTable(transaction, table, idOffset);
      await restoreIdDependents(transaction, idOffset);
      await signOutAccounts(transaction);
    }),
  );
}

async function computeIdOffset(database: Database): Promise<number> {
  const idQueries = BACKUP_TABLES.filter((table) => 'id' in getTableColumns(table)).map(
    (table) => sql`select id from backup.${table}`,
  );
  const [highestUsedId, lowestBackupId] = await database.get<[number | null, number | null]>(
    sql`select (select max(seq) from main.sqlite_sequence),
               (select min(id) from (${sql.join(idQueries, sql` union all `)}))`,
  );
  return Math.max(0, (highestUsedId ?? 0) - (lowestBackupId ?? 1) + 1);
}

async function deleteLibrary(database: Database): Promise<void> {
  await database.delete(articleSearch);
  for (const table of [...BACKUP_TABLES].reverse()) await database.delete(table);
}

/** Copies the columns that the backup has; one that a later release added gets its default. */
async function copyTable(database: Database, table: SQLiteTable, idOffset: number): Promise<void> {
  const tableName = getTableName(table);
  const columns = await database.values<[name: string, type: string]>(
    sql`select name, type from pragma_table_info(${tableName}, 'main')
        where name in (select name from pragma_table_info(${tableName}, 'backup'))`,
  );
  const names = columns.map(([name]) => sql.identifier(name));
  const values = columns.map(([name, type]): SQL => {
    const isId = type === 'INTEGER' && (name === 'id' || name.endsWith('_id'));
    return isId ? sql`${sql.identifier(name)} + ${idOffset}` : sql`${sql.identifier(name)}`;
  });
  await database.run(
    sql`insert into ${table} (${sql.join(names, sql`, `)})
        select ${sql.join(values, sql`, `)} from backup.${table}`,
  );
}

/** Restores what holds ids outside an id column: the search index, JSON lists and the sequences. */
async function restoreIdDependents(database: Database, idOffset: number): Promise<void> {
  await database.run(
    sql`insert into ${articleSearch} (rowid, title, body)
        select article_id + ${idOffset}, title, body from backup.search_text`,
  );
  await database.update(summaries).set({
    articleIds: sql`(select json_group_array(value + ${idOffset}) from json_each(${summaries.articleIds}))`,
  });
  await database.run(
    sql`update sqlite_sequence set seq = max(sqlite_sequence.seq, restored.seq + ${idOffset})
        from backup.id_sequences as restored where restored.name = sqlite_sequence.name`,
  );
}

/** With the file's own `secretRef`, an edited backup could send a stored secret to its server. */
async function signOutAccounts(database: Database): Promise<void> {
  for (const account of await listAccounts(database)) {
    await updateAccount(database, account.id, {
      secretRef: buildSecretRef(account),
      status: 'authError',
      errorCode: 'authentication',
    });
  }
}
