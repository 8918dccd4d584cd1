import { format } from 'date-fns/format';
import pLimit from 'p-limit';
import type { CoreServices } from '../core/createCoreServices';
import type { PlaybackService } from '../playback/playbackService';
import { UserError } from '../utils/userError';
import type { BackupManifest } from './backupFormat';
import type { DatabaseFileStore } from './databaseFileStore';
import { finishRestore, type RestoreTargets } from './finishRestore';
import { replaceLibrary } from './replaceLibrary';
import { validateBackup } from './validateBackup';
import { writeBackup } from './writeBackup';

export interface BackupService {
  /** Writes a backup and offers it in the system's share sheet. */
  exportBackup(): Promise<void>;
  /** Lets the user pick a file, and validates it. Returns null if the user cancels. */
  pickBackup(): Promise<BackupManifest | null>;
  /** Replaces the library and the settings with those of the file that `pickBackup` validated. */
  restoreBackup(manifest: BackupManifest): Promise<void>;
}

interface Dependencies extends RestoreTargets, Pick<CoreServices, 'fileExchange' | 'notices'> {
  databaseFileStore: DatabaseFileStore;
  playback: Pick<PlaybackService, 'pausePlayback'>;
}

const PICKED_FILE_NAME = 'picked.earshot';
const RESTORE_FAILURE_MESSAGE =
  'The backup is damaged, or this device is out of space. Your library is unchanged.';
const MAX_BACKUP_BYTES = 4 * 1024 ** 3;

export function createBackupService(dependencies: Dependencies): BackupService {
  // The operations share one attached schema and one directory.
  const mutex = pLimit(1);
  // The previous process may have been killed after a restore's transaction.
  mutex(finishRestore, dependencies).catch(dependencies.notices.showError);
  return {
    exportBackup: () => mutex(exportBackup, dependencies),
    pickBackup: () => mutex(pickBackup, dependencies),
    restoreBackup: (manifest) => mutex(restoreBackup, dependencies, manifest),
  };
}

async function exportBackup(dependencies: Dependencies): Promise<void> {
  const { database, databaseFileStore, fileExchange, settingsStore, speech } = dependencies;
  const name = `backup-${format(new Date(), 'yyyy-MM-dd')}.earshot`;
  await databaseFileStore.deleteAllFiles();
  await writeBackup(database, databaseFileStore.getPath(name), {
    settings: settingsStore.getState(),
    voicePrefs: speech.voiceStore.getState(),
  });
  const uri = await databaseFileStore.exportFile(name);
  await fileExchange.shareFile({ name, uri, mimeType: 'application/octet-stream' });
}

async function pickBackup(dependencies: Dependencies): Promise<BackupManifest | null> {
  const { database, databaseFileStore, fileExchange } = dependencies;
  const file = await fileExchange.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_BACKUP_BYTES) throw new UserError('This file is larger than 4 GB.');
  await databaseFileStore.importFile(PICKED_FILE_NAME, file);
  return validateBackup(database, databaseFileStore.getPath(PICKED_FILE_NAME));
}

async function restoreBackup(dependencies: Dependencies, manifest: BackupManifest): Promise<void> {
  const { database, databaseFileStore, playback } = dependencies;
  playback.pausePlayback();
  try {
    await replaceLibrary(database, databaseFileStore.getPath(PICKED_FILE_NAME), manifest);
  } catch (error) {
    throw new UserError(RESTORE_FAILURE_MESSAGE, { cause: error });
  }

  await finishRestore(dependencies);
  await databaseFileStore.deleteAllFiles();
}
