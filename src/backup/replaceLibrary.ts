import { getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/createDatabase';
import { listAccounts, updateAccount } from '../database/repositories/syncAccountRepository';
import { pendingRestores, summaries } from '../database/schema';
import { clearSearchIndex } from '../database/searchIndex';
import { buildSecretRef } from '../sync/credentials';
import { runWithAttachedBackup } from './attachedBackup';
import { idSequences, LIBRARY_TABLES } from './backupTables';
import { copyBackupRows, type ProgressListener } from './copyBackupRows';
import type { ValidatedBackup } from './validateBackup';

/**
 * Replaces the library with a backup, in one transaction. Restored rows get ids that this device has
 * never used, so a request in flight or a downloaded file that holds an old id cannot attach itself
 * to an unrelated row.
 */
export function replaceLibrary(
  database: Database,
  { path, manifest }: ValidatedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  return runWithAttachedBackup(database, path, () =>
    database.transaction(async (transaction) => {
      const secretRefs = (await listAccounts(transaction)).map(({ secretRef }) => secretRef);
      await transaction.insert(pendingRestores).values({ manifest, secretRefs });
      const idOffset = await computeIdOffset(transaction);
      await deleteLibrary(transaction);
      await copyBackupRows(transaction, manifest, { idOffset, onProgress });
      await offsetEmbeddedIds(transaction, idOffset);
      await signOutAccounts(transaction);
    }),
  );
}

async function computeIdOffset(database: Database): Promise<number> {
  const idQueries = LIBRARY_TABLES.filter((table) => 'id' in getTableColumns(table)).map(
    (table) => sql`select id from backup.${table}`,
  );
  const [highestUsedId, lowestBackupId] = await database.get<[number | null, number | null]>(
    sql`select (select max(seq) from main.sqlite_sequence),
               (select min(id) from (${sql.join(idQueries, sql` union all `)}))`,
  );
  return Math.max(0, (highestUsedId ?? 0) - (lowestBackupId ?? 1) + 1);
}

async function deleteLibrary(database: Database): Promise<void> {
  await clearSearchIndex(database);
  for (const table of [...LIBRARY_TABLES].reverse()) await database.delete(table);
}

/** Adds `idOffset` to the ids outside id columns: those in JSON lists and in the sequences. */
async function offsetEmbeddedIds(database: Database, idOffset: number): Promise<void> {
  await database.update(summaries).set({
    articleIds: sql`(select json_group_array(value + ${idOffset}) from json_each(${summaries.articleIds}))`,
  });
  await database.run(
    sql`update sqlite_sequence set seq = max(sqlite_sequence.seq, ${idSequences.seq} + ${idOffset})
        from backup.${idSequences} where ${idSequences.name} = sqlite_sequence.name`,
  );
}

/** With the file's own `secretRef`, an edited backup could send a stored secret to its server. */
async function signOutAccounts(database: Database): Promise<void> {
  for (const account of await listAccounts(database)) {
    await updateAccount(database, account.id, {
      secretRef: buildSecretRef(account),
      status: 'authError',
      errorCode: null,
    });
  }
}
