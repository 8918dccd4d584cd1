import { format } from 'date-fns/format';
import pLimit from 'p-limit';
import type { CoreServices } from '../core/createCoreServices';
import type { PlaybackService } from '../playback/playbackService';
import { isStorageFullError } from '../utils/storageErrors';
import { UserError } from '../utils/userError';
import { appendChecksum } from './checksum';
import type { ProgressListener } from './copyBackupRows';
import type { DatabaseFileStore } from './databaseFileStore';
import { finishRestore, type RestoreTargets } from './finishRestore';
import { exportPreferences } from './preferences';
import { replaceLibrary } from './replaceLibrary';
import { validateBackup, type ValidatedBackup } from './validateBackup';
import { writeBackup } from './writeBackup';

export interface BackupService {
  /** Writes a backup and offers it in the system's share sheet. */
  exportBackup(): Promise<void>;
  /** Lets the user pick a file, and validates the app's copy of it. Returns null if the user cancels. */
  pickBackup(): Promise<ValidatedBackup | null>;
  /** Replaces the library and the settings with those of `backup`. */
  restoreBackup(backup: ValidatedBackup, onProgress?: ProgressListener): Promise<void>;
  /** Deletes the copy that `pickBackup` made. */
  discardBackup(): Promise<void>;
}

interface Dependencies extends RestoreTargets, Pick<CoreServices, 'fileExchange' | 'notices'> {
  databaseFileStore: DatabaseFileStore;
  playback: Pick<PlaybackService, 'pausePlayback'>;
}

const PICKED_FILE_NAME = 'picked.earshot';
const MAX_BACKUP_BYTES = 4 * 1024 ** 3;
const STORAGE_FULL_MESSAGE =
  'This device is out of space. Free some and try again. Your library is unchanged.';

export function createBackupService(dependencies: Dependencies): BackupService {
  const { databaseFileStore, notices } = dependencies;
  // The operations share one attached schema and one directory.
  const mutex = pLimit(1);
  // The previous process may have been killed after a restore's transaction.
  mutex(finishRestore, dependencies).catch(notices.showError);

  async function cleanUpAndRethrow(error: unknown): Promise<never> {
    await databaseFileStore.deleteAllFiles();
    throw isStorageFullError(error) ? new UserError(STORAGE_FULL_MESSAGE, { cause: error }) : error;
  }

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex(() => operation().catch(cleanUpAndRethrow));
  }

  return {
    exportBackup: () => runOperation(() => exportBackup(dependencies)),
    pickBackup: () => runOperation(() => pickBackup(dependencies)),
    async restoreBackup(backup, onProgress) {
      await runOperation(() => restoreLibrary(dependencies, backup, onProgress));
      await mutex(finishRestore, dependencies);
    },
    discardBackup: () => mutex(databaseFileStore.deleteAllFiles),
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

async function restoreLibrary(
  dependencies: Dependencies,
  backup: ValidatedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { databaseFileStore, playback } = dependencies;
  playback.pausePlayback();
  try {
    await replaceLibrary(dependencies, backup, onProgress);
  } catch (error) {
    throw new UserError('This backup is damaged. Your library is unchanged.', { cause: error });
  }
  await databaseFileStore.deleteAllFiles();
}
