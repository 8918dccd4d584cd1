import { format } from 'date-fns/format';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../core/createCoreServices';
import { deleteAllFiles } from '../core/fileStore';
import type { Database } from '../database/createDatabase';
import type { PlaybackService } from '../playback/playbackService';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { isCorruptionError, isStorageFullError } from '../utils/storageErrors';
import { STORAGE_FULL_MESSAGE, UserError } from '../utils/userError';
import { appendChecksum } from './checksum';
import type { DatabaseFileStore } from './databaseFileStore';
import { finishRestore, type RestoreTargets } from './finishRestore';
import { exportPreferences } from './preferences';
import { type RecoveryDependencies, replaceCorruptDatabase } from './replaceCorruptDatabase';
import { replaceLibrary } from './replaceLibrary';
import { validateBackup, type ValidatedBackup } from './validateBackup';
import { writeBackup } from './writeBackup';

export interface BackupService {
  /** `progress` goes from 0 to 1 while a restore runs. */
  restoreStore: ReadonlyStore<{ progress: number | null }>;
  /** Writes a backup and offers it in the system's share sheet. */
  exportBackup(): Promise<void>;
  /** Lets the user pick a file, and validates the app's copy of it. Returns null if the user cancels. */
  pickBackup(): Promise<ValidatedBackup | null>;
  /**
   * Replaces the library and the settings with those of `backup`. A corrupt database is quarantined
   * first, and the app then restarts.
   */
  restoreBackup(backup: ValidatedBackup): Promise<void>;
  /** Deletes the copy that `pickBackup` made. */
  discardBackup(): Promise<void>;
  /** Quarantines a corrupt database, and restarts the app with an empty library. */
  resetCorruptLibrary(): Promise<void>;
  /** Continues with the readable part of a corrupt database until the next launch. */
  dismissCorruption(): void;
  deleteQuarantinedFiles(): Promise<void>;
}

interface Dependencies
  extends
    RestoreTargets,
    RecoveryDependencies,
    Pick<CoreServices, 'fileExchange' | 'notices' | 'settingsStore'> {
  databaseFileStore: DatabaseFileStore;
  playback: Pick<PlaybackService, 'pausePlayback'>;
}

const PICKED_FILE_NAME = 'picked.earshot';
const MAX_BACKUP_BYTES = 4 * 1024 ** 3;

export function createBackupService(dependencies: Dependencies): BackupService {
  const { databaseFileStore, libraryHealthStore, notices, playback } = dependencies;
  const restoreStore = createStore<{ progress: number | null }>(() => ({ progress: null }));
  let replacementDatabase: Database | null = null;
  // The operations share one attached schema and one directory.
  const mutex = pLimit(1);
  // The previous process may have been killed after a restore's transaction.
  mutex(finishRestore, dependencies).catch(notices.showError);

  function createFailure(reason: string, cause: unknown): UserError {
    const message = replacementDatabase ? reason : `${reason} Your library is unchanged.`;
    return new UserError(message, { cause });
  }

  async function cleanUpAndRethrow(error: unknown): Promise<never> {
    await databaseFileStore.deleteAllFiles();
    if (!isStorageFullError(error)) throw error;
    throw createFailure(STORAGE_FULL_MESSAGE, error);
  }

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex(() => operation().catch(cleanUpAndRethrow));
  }

  /** Quarantines at most once, so that a failed restore can be followed by another. */
  async function openReplacement(): Promise<RestoreTargets> {
    replacementDatabase ??= await replaceCorruptDatabase(dependencies);
    return { ...dependencies, database: replacementDatabase };
  }

  async function restoreRows(backup: ValidatedBackup): Promise<RestoreTargets> {
    const isHealthy = libraryHealthStore.getState().status === 'healthy';
    const targets = isHealthy ? dependencies : await openReplacement();
    try {
      await replaceLibrary(targets, backup, (progress) => restoreStore.setState({ progress }));
    } catch (error) {
      // The backup has passed its own integrity check, so the corruption is the library's.
      if (isHealthy && isCorruptionError(error)) return restoreRows(backup);
      throw createFailure('This backup is damaged.', error);
    }
    await databaseFileStore.deleteAllFiles();
    return targets;
  }

  async function restoreBackup(backup: ValidatedBackup): Promise<void> {
    playback.pausePlayback();
    restoreStore.setState({ progress: 0 });
    try {
      const targets = await restoreRows(backup).catch(cleanUpAndRethrow);
      await finishRestore(targets);
      if (replacementDatabase) await dependencies.restartApp();
    } finally {
      restoreStore.setState({ progress: null });
    }
  }

  async function resetCorruptLibrary(): Promise<void> {
    playback.pausePlayback();
    await finishRestore(await openReplacement());
    await dependencies.settingsStore.setState({ hasCompletedOnboarding: false });
    await dependencies.restartApp();
  }

  return {
    restoreStore,
    exportBackup: () => runOperation(() => exportBackup(dependencies)),
    pickBackup: () => runOperation(() => pickBackup(dependencies)),
    restoreBackup: (backup) => mutex(restoreBackup, backup),
    discardBackup: () => mutex(databaseFileStore.deleteAllFiles),
    resetCorruptLibrary: () => mutex(resetCorruptLibrary),
    dismissCorruption: () => libraryHealthStore.setState({ status: 'dismissed' }),
    deleteQuarantinedFiles: () => deleteAllFiles(dependencies.fileStore, 'quarantine'),
  };
}

async function exportBackup(dependencies: Dependencies): Promise<void> {
  const { database, databaseFileStore, fileExchange, preferenceStores } = dependencies;
  const name = `backup-${format(new Date(), 'yyyy-MM-dd')}.earshot`;
  await databaseFileStore.deleteAllFiles();
  await writeBackup(database, databaseFileStore.getPath(name), {
    createdAt: new Date(),
    preferences: await exportPreferences(preferenceStores),
  });
  await appendChecksum(databaseFileStore, name);
  const uri = await databaseFileStore.exportFile(name);
  await fileExchange.shareFile({ name, uri, mimeType: 'application/octet-stream' });
}

async function pickBackup(dependencies: Dependencies): Promise<ValidatedBackup | null> {
  const { databaseFileStore, fileExchange } = dependencies;
  const file = await fileExchange.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new UserError('This file is too large. A backup can be up to 4 GB.');
  }
  await databaseFileStore.deleteAllFiles();
  await databaseFileStore.importFile(PICKED_FILE_NAME, file);
  return validateBackup(databaseFileStore, PICKED_FILE_NAME);
}
