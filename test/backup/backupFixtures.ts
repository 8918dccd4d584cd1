import { copyFileSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { appendChecksum } from '../../src/backup/checksum';
import { createNodeDatabaseFileStore } from '../support/createNodeDatabaseFileStore';
import { restartTestApp, type TestAdapters, type TestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

export const ACCOUNT = { type: 'fever', username: 'listener', secretRef: 'account.first' } as const;

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'earshot-backup-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTemporaryFileStore() {
  return createNodeDatabaseFileStore(mkdtempSync(path.join(rootDirectory, 'device-')));
}

/** Runs `statements` on a new SQLite file, and returns its path. */
export function createDatabaseFile(statements: string) {
  const filePath = createTemporaryFileStore().getPath('backup.earshot');
  new Sqlite(filePath).exec(statements).close();
  return filePath;
}

/** Runs `statements` on a backup, and gives the result a valid checksum. */
export async function editBackup(filePath: string, statements: string) {
  new Sqlite(filePath).exec(statements).close();
  const fileStore = createNodeDatabaseFileStore(path.dirname(filePath));
  await appendChecksum(fileStore, path.basename(filePath));
}

export async function createDeviceWithArticle(title = 'Night trains') {
  const device = await createDevice();
  const feed = await insertTestFeed(device.database);
  const articleId = await insertTestArticle(device.database, feed.id, { title });
  return { ...device, feed, articleId };
}

/** Creates a device with an empty library or, given an earlier one, restarts it. */
export async function createDevice(earlierApp: Partial<TestAdapters> = {}) {
  return addBackupHelpers(
    await restartTestApp({ ...earlierApp, databaseFileStore: createTemporaryFileStore() }),
  );
}

export function addBackupHelpers(app: TestApp) {
  const { backup, databaseFileStore } = app;
  const { voiceStore } = app.speech;
  const fileExchange = Object.assign(app.fileExchange, {
    pickFile: jest.fn(),
    shareFile: jest.fn(),
  });

  /** Returns the path of the backup file. */
  async function exportBackup(): Promise<string> {
    await backup.exportBackup();
    const savedPath = createTemporaryFileStore().getPath('saved.earshot');
    copyFileSync(fileExchange.shareFile.mock.lastCall[0].uri, savedPath);
    return savedPath;
  }

  async function pickBackup(filePath: string) {
    fileExchange.pickFile.mockResolvedValue({ uri: filePath, byteCount: statSync(filePath).size });
    return (await backup.pickBackup())!;
  }

  async function restoreBackup(filePath: string) {
    await backup.restoreBackup(await pickBackup(filePath));
  }

  const listTemporaryFiles = () => readdirSync(databaseFileStore.getPath('.'));

  return { ...app, voiceStore, exportBackup, pickBackup, restoreBackup, listTemporaryFiles };
}
