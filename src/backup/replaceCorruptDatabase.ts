import type { CoreServices } from '../core/createCoreServices';
import { deleteAllFiles } from '../core/fileStore';
import { createDatabase, type Database } from '../database/createDatabase';
import { getEntitlement, saveEntitlement } from '../database/repositories/entitlementRepository';
import { pendingRestores, syncAccounts } from '../database/schema';
import type { SqlDriver } from '../database/sqlDriver';
import type { RestoreTargets } from './finishRestore';
import { buildPreferenceChanges } from './preferences';

export interface RecoveryAdapters {
  /**
   * Closes the library's connection and moves its files to the `quarantine` directory, under new
   * names. Returns a connection to the empty database that takes their place.
   */
  quarantineDatabase(): Promise<SqlDriver>;
  /** Ends this JavaScript runtime and starts the app in a new one. */
  restartApp(): Promise<void>;
}

export type RecoveryDependencies = RecoveryAdapters &
  Pick<RestoreTargets, 'preferenceStores'> &
  Pick<CoreServices, 'fileStore' | 'libraryHealthStore' | 'suspendDatabase'>;

/**
 * Returns an empty library in place of the corrupt one, with the same entitlement if that is
 * readable. Its ids start again from 1, so the caller must run `finishRestore` on it and restart.
 */
export async function replaceCorruptDatabase(
  dependencies: RecoveryDependencies,
): Promise<Database> {
  const { fileStore, libraryHealthStore, preferenceStores } = dependencies;
  libraryHealthStore.setState({ status: 'quarantined' });
  const corruptDatabase = await dependencies.suspendDatabase();
  const [entitlement, accounts] = await Promise.allSettled([
    getEntitlement(corruptDatabase),
    corruptDatabase.select({ secretRef: syncAccounts.secretRef }).from(syncAccounts),
  ]);
  // The names of these files contain row ids.
  await deleteAllFiles(fileStore, 'images');
  await deleteAllFiles(fileStore, 'episodes');

  const { database } = createDatabase(await dependencies.quarantineDatabase());
  if (entitlement.status === 'fulfilled' && entitlement.value) {
    await saveEntitlement(database, entitlement.value);
  }
  await database.insert(pendingRestores).values({
    preferenceChanges: buildPreferenceChanges(preferenceStores, {}, 0),
    secretRefs: accounts.status === 'fulfilled' ? accounts.value.map((row) => row.secretRef) : [],
  });
  return database;
}
