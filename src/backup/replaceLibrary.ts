import { getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/createDatabase';
import { listAccounts, updateAccount } from '../database/repositories/syncAccountRepository';
import { runWithoutIndexes } from '../database/runWithoutIndexes';
import { runWithRollbackJournal } from '../database/runWithRollbackJournal';
import { articles, episodes, pendingRestores } from '../database/schema';
import { rebuildSearchIndex } from '../database/searchIndex';
import { buildSecretRef } from '../sync/credentials';
import { runWithAttachedBackup } from './attachedBackup';
import { idSequences, isGeneratedId, LIBRARY_TABLES } from './backupTables';
import { copyBackupRows, type ProgressListener } from './copyBackupRows';
import type { RestoreTargets } from './finishRestore';
import { buildPreferenceChanges } from './preferences';
import type { ValidatedBackup } from './validateBackup';

/**
 * Replaces the library with a backup, in one transaction. Restored rows get ids that this device has
 * never used, so a request in flight or a downloaded file that holds an old id cannot attach itself
 * to an unrelated row.
 */
export function replaceLibrary(
  { database, preferenceStores }: Omit<RestoreTargets, 'secretStore'>,
  { path, manifest }: ValidatedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  async function replaceRows(transaction: Database): Promise<void> {
    const secretRefs = (await listAccounts(transaction)).map(({ secretRef }) => secretRef);
    const idOffset = await computeIdOffset(transaction);
    const preferenceChanges = buildPreferenceChanges(
      preferenceStores,
      manifest.preferences,
      idOffset,
    );
    await transaction.insert(pendingRestores).values({ preferenceChanges, secretRefs });
    await rebuildSearchIndex(transaction, () =>
      runWithoutIndexes(transaction, [articles, episodes], async () => {
        await deleteLibrary(transaction);
        await copyBackupRows(transaction, manifest, { idOffset, onProgress });
      }),
    );
    await restoreIdSequences(transaction, idOffset);
    await signOutAccounts(transaction);
  }

  return runWithAttachedBackup(database, path, () =>
    runWithRollbackJournal(database, () => database.transaction(replaceRows)),
  );
}

async function computeIdOffset(database: Database): Promise<number> {
  const idQueries = LIBRARY_TABLES.flatMap((table) => Object.values(getTableColumns(table)))
    .filter(isGeneratedId)
    .map((column) => sql`select ${column} as id from backup.${column.table}`);
  const [highestUsedId, lowestBackupId] = await database.get<[number | null, number | null]>(
    sql`select (select max(seq) from main.sqlite_sequence),
               (select min(id) from (${sql.join(idQueries, sql` union all `)}))`,
  );
  return Math.max(0, (highestUsedId ?? 0) - (lowestBackupId ?? 1) + 1);
}

async function deleteLibrary(database: Database): Promise<void> {
  for (const table of [...LIBRARY_TABLES].reverse()) await database.delete(table);
}

async function restoreIdSequences(database: Database, idOffset: number): Promise<void> {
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
