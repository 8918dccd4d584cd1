import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServices } from '../../src/createServices';
import { articles, entitlements, syncAccounts } from '../../src/database/schema';
import { getUserMessage } from '../../src/utils/userError';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { flushPromises } from '../support/createListener';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import {
  ACCOUNT,
  addBackupHelpers,
  createDevice,
  createTemporaryFileStore,
} from './backupFixtures';

// The services log the queries that fail at their start.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function zeroRootPage(filePath: string, tableName: string) {
  const driver = createNodeSqlDriver(filePath);
  const [[offset, byteCount]] = await driver.executeStatement(
    "SELECT pgoffset, pgsize FROM dbstat WHERE name = ? AND path = '/'",
    [tableName],
  );
  await driver.closeConnection();
  writeFileSync(filePath, readFileSync(filePath).fill(0, offset, offset + byteCount));
}

/** Fills the database at `filePath`, and returns a backup and the device's other storage. */
async function writeLibrary(filePath: string) {
  const sqlDriver = createNodeSqlDriver(filePath);
  const device = await createDevice({ sqlDriver });
  const { database, fileStore, secretStore, secrets, settingsStorage } = device;
  const feed = await insertTestFeed(database);
  const articleId = await insertTestArticle(database, feed.id, { title: 'Night trains' });
  await database.insert(entitlements).values({ id: 1, tier: 'forever' });
  await database.insert(syncAccounts).values(ACCOUNT);
  await secretStore.setSecret(ACCOUNT.secretRef, 'stored-password');
  await fileStore.writeFile({ directory: 'images', name: `${articleId}-image` }, 'pixels');
  await device.summaries.prefsStore.setState({ weekFeedIds: [feed.id] });
  const backupPath = await device.exportBackup();
  await sqlDriver.closeConnection();
  return { backupPath, storage: { fileStore, secretStore, secrets, settingsStorage } };
}

/** Starts the app on a library in which the root page of `tableName` is zeroed. */
async function startCorruptDevice(tableName = 'article_contents') {
  const { getPath } = createTemporaryFileStore();
  const [libraryPath, quarantinePath] = [getPath('library.db'), getPath('quarantined.db')];
  const { backupPath, storage } = await writeLibrary(libraryPath);
  await zeroRootPage(libraryPath, tableName);

  const sqlDriver = createNodeSqlDriver(libraryPath);
  async function quarantineDatabase() {
    await sqlDriver.closeConnection();
    renameSync(libraryPath, quarantinePath);
    return createNodeSqlDriver(libraryPath);
  }
  const adapters = {
    ...createFakeAdapters(),
    ...storage,
    sqlDriver,
    quarantineDatabase,
    restartApp: jest.fn(),
  };
  const services = createServices(adapters);
  await Promise.allSettled([services.ready, services.playback.ready]);
  await flushPromises();
  return {
    ...addBackupHelpers({ ...adapters, ...services }),
    backupPath,
    quarantinePath,
    startNextLaunch: () =>
      createDevice({ ...storage, sqlDriver: createNodeSqlDriver(libraryPath) }),
  };
}

test('reports a corrupt schema at the start', async () => {
  const { libraryHealthStore } = await startCorruptDevice('sqlite_schema');

  expect(libraryHealthStore.getState().status).toBe('corrupt');
});

test('reports a corrupt table when it is first read', async () => {
  const { exportBackup, libraryHealthStore } = await startCorruptDevice();

  const message = await exportBackup().catch(getUserMessage);

  expect(message).toContain('Your library is damaged');
  expect(libraryHealthStore.getState().status).toBe('corrupt');
});

test('a file that is no database does not mark the library as corrupt', async () => {
  const { pickBackup, libraryHealthStore } = await createDevice();

  await expect(pickBackup(__filename)).rejects.toThrow();

  expect(libraryHealthStore.getState().status).toBe('healthy');
});

test.each([
  'sqlite_schema',
  'articles',
  'article_contents',
  'article_search_data',
  'article_search_config',
  'entitlements',
])('restores a backup over a corrupt %s', async (tableName) => {
  const device = await startCorruptDevice(tableName);

  await device.restoreBackup(device.backupPath);

  expect(device.restartApp).toHaveBeenCalledTimes(1);
  const { database } = await device.startNextLaunch();
  expect(await database.select().from(articles)).toMatchObject([{ title: 'Night trains' }]);
});

describe('a reset', () => {
  async function resetDevice() {
    const { backup, quarantinePath, startNextLaunch } = await startCorruptDevice();
    await backup.resetCorruptLibrary();
    return { ...(await startNextLaunch()), quarantinePath };
  }

  test('empties the library', async () => {
    const { database } = await resetDevice();

    expect(await database.$count(articles)).toBe(0);
  });

  test('keeps the corrupt file', async () => {
    const { quarantinePath } = await resetDevice();

    expect(readFileSync(quarantinePath).includes('Night trains')).toBe(true);
  });

  test('keeps the entitlement', async () => {
    const device = await resetDevice();

    expect(device.entitlements.isProUnlocked()).toBe(true);
  });

  test('deletes the passwords of the lost accounts', async () => {
    const { secrets } = await resetDevice();

    expect(secrets.size).toBe(0);
  });

  test('leaves no stored id or file that a new row could inherit', async () => {
    const { fileStore, summaries } = await resetDevice();

    expect(summaries.prefsStore.getState().weekFeedIds).toBeNull();
    expect(await fileStore.listFiles('images')).toEqual([]);
  });
});
