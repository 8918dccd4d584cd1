import { copyFileSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { createBackupService } from '../../src/backup/createBackupService';
import type { DatabaseFileStore } from '../../src/backup/databaseFileStore';
import { createVoiceStore } from '../../src/speech/voiceStore';
import { createTestCore, type TestCore } from '../support/createTestCore';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'earshot-backup-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function createNodeDatabaseFileStore(): DatabaseFileStore {
  const directory = mkdtempSync(path.join(rootDirectory, 'device-'));
  const getPath = (name: string) => path.join(directory, name);
  return {
    getPath,
    importFile: async (name, file) => copyFileSync(file.uri, getPath(name)),
    exportFile: async (name) => getPath(name),
    deleteAllFiles: async () => readdirSync(directory).forEach((name) => rmSync(getPath(name))),
  };
}

/** Runs `statements` on a new SQLite file, and returns its path. */
export function createDatabaseFile(statements: string) {
  const filePath = createNodeDatabaseFileStore().getPath('backup.earshot');
  new Sqlite(filePath).exec(statements).close();
  return filePath;
}

/** Creates a device with an empty library. */
export async function createDevice() {
  return addBackupService(await createTestCore());
}

export async function createDeviceWithArticle(title = 'Night trains') {
  const device = await createDevice();
  const feed = await insertTestFeed(device.database);
  const articleId = await insertTestArticle(device.database, feed.id, { title });
  return { ...device, feed, articleId };
}

export async function addBackupService<Core extends TestCore>(
  core: Core,
  playback = { pausePlayback() {} },
) {
  const voiceStore = createVoiceStore(core.settingsStorage);
  await voiceStore.hydrated;
  const fileExchange = { pickFile: jest.fn(), shareFile: jest.fn() };
  const databaseFileStore = createNodeDatabaseFileStore();
  const backup = createBackupService({
    ...core,
    fileExchange,
    databaseFileStore,
    speech: { voiceStore },
    playback,
  });

  /** Returns the path of the backup file. */
  async function exportBackup(): Promise<string> {
    await backup.exportBackup();
    return fileExchange.shareFile.mock.lastCall[0].uri;
  }

  async function pickBackup(filePath: string) {
    fileExchange.pickFile.mockResolvedValue({ uri: filePath, byteCount: statSync(filePath).size });
    return (await backup.pickBackup())!;
  }

  async function restoreBackup(filePath: string, onProgress?: (fraction: number) => void) {
    await backup.restoreBackup(await pickBackup(filePath), onProgress);
  }

  const listTemporaryFiles = () => readdirSync(databaseFileStore.getPath('.'));

  return { ...core, voiceStore, exportBackup, pickBackup, restoreBackup, listTemporaryFiles };
}
