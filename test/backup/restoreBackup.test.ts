import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { getArticle } from '../../src/database/repositories/articleRepository';
import { searchArticles } from '../../src/database/repositories/articleSearchRepository';
import { listSubscribedFeeds } from '../../src/database/repositories/feedRepository';
import { listQueueEntries } from '../../src/database/repositories/queueEntryRepository';
import { entitlements, queueItems, syncAccounts } from '../../src/database/schema';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createDevice } from './backupFixtures';

const ACCOUNT = { type: 'fever', username: 'listener', secretRef: 'account.first' } as const;

async function createDeviceWithArticle(title = 'Night trains') {
  const device = await createDevice();
  const feed = await insertTestFeed(device.database);
  const articleId = await insertTestArticle(device.database, feed.id, { title });
  return { ...device, feed, articleId };
}

function editFile(statements: string) {
  return (filePath: string) => new Sqlite(filePath).exec(statements).close();
}

test('restores the settings and the voice preferences', async () => {
  const [source, target] = [await createDevice(), await createDevice()];
  source.settingsStore.setState({ theme: 'amoled' });
  source.voiceStore.setState({ speed: 1.5 });

  await target.restoreBackup(await source.exportBackup());

  expect(target.settingsStore.getState().theme).toBe('amoled');
  expect(target.voiceStore.getState().speed).toBe(1.5);
});

test('writes no secret, entitlement or server address', async () => {
  const device = await createDevice();
  await device.database.insert(syncAccounts).values(ACCOUNT);
  await device.secretStore.setSecret(ACCOUNT.secretRef, 'stored-password');
  await device.database.insert(entitlements).values({ id: 1, tier: 'forever' });
  device.settingsStore.setState({ serverUrl: 'https://private.test' });

  const content = readFileSync(await device.exportBackup(), 'latin1');

  expect(content).not.toMatch(/stored-password|forever|private\.test/);
});

test('replaces the search index', async () => {
  const source = await createDeviceWithArticle('Night trains');
  const target = await createDeviceWithArticle('Night buses');

  await target.restoreBackup(await source.exportBackup());

  expect(await searchArticles(target.database, 'night', 10)).toMatchObject([
    { title: 'Night trains' },
  ]);
});

test('reuses no id of the replaced library', async () => {
  const [source, target] = [await createDeviceWithArticle(), await createDeviceWithArticle()];

  await target.restoreBackup(await source.exportBackup());

  expect(await getArticle(target.database, target.articleId)).toBeUndefined();
});

test('keeps a queue item attached to its article', async () => {
  const device = await createDeviceWithArticle('Night trains');
  await device.database
    .insert(queueItems)
    .values({ refType: 'article', refId: device.articleId, order: 0 });

  await device.restoreBackup(await device.exportBackup());

  expect(await listQueueEntries(device.database)).toMatchObject([{ title: 'Night trains' }]);
});

test('signs a restored account out', async () => {
  const device = await createDevice();
  await device.database.insert(syncAccounts).values(ACCOUNT);

  await device.restoreBackup(await device.exportBackup());

  expect(await device.database.select().from(syncAccounts)).toMatchObject([
    { status: 'authError' },
  ]);
});

test('deletes the password of a replaced account', async () => {
  const device = await createDevice();
  await device.database.insert(syncAccounts).values(ACCOUNT);
  await device.secretStore.setSecret(ACCOUNT.secretRef, 'stored-password');

  await device.restoreBackup(await device.exportBackup());

  expect(device.secrets.size).toBe(0);
});

test.each([
  [
    'a text file',
    (path: string) => writeFileSync(path, 'Text. '.repeat(100)),
    'isn’t an Earshot backup',
  ],
  ['an empty file', (path: string) => truncateSync(path), 'isn’t an Earshot backup'],
  ['another SQLite database', editFile('DROP TABLE manifest'), 'isn’t an Earshot backup'],
  ['a file with a view', editFile('CREATE VIEW extra AS SELECT 1'), 'isn’t an Earshot backup'],
  ['half of a backup', (path: string) => truncateSync(path, statSync(path).size / 2), 'incomplete'],
  [
    'a backup that lacks its last bytes',
    (path: string) => truncateSync(path, statSync(path).size - 9),
    'incomplete',
  ],
  ['a backup with missing rows', editFile('DELETE FROM articles'), 'incomplete'],
  [
    'a newer backup',
    editFile("UPDATE manifest SET json = json_set(json, '$.formatVersion', 99)"),
    'newer Earshot',
  ],
  [
    'a backup that fails midway',
    editFile('UPDATE articles SET feed_id = 99'),
    'library is unchanged',
  ],
  [
    'an oversized manifest',
    editFile("UPDATE manifest SET json = json_set(json, '$.extra', hex(zeroblob(100000)))"),
    'incomplete',
  ],
])('leaves the library unchanged for %s', async (_description, damageFile, expectedMessage) => {
  const [source, target] = [await createDeviceWithArticle(), await createDeviceWithArticle()];
  const filePath = await source.exportBackup();
  damageFile(filePath);

  await expect(target.restoreBackup(filePath)).rejects.toThrow(expectedMessage);

  expect(await listSubscribedFeeds(target.database)).toEqual([target.feed]);
});
