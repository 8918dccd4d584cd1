import { readFileSync } from 'node:fs';
import {
  getArticle,
  insertArticles,
  insertManualArticle,
  searchArticles,
} from '../../src/database/repositories/articleRepository';
import { listQueueEntries } from '../../src/database/repositories/queueRepository';
import { articles, entitlements, queueItems, syncAccounts } from '../../src/database/schema';
import { insertTestFeed } from '../support/libraryFixtures';
import { ACCOUNT, createDevice, createDeviceWithArticle } from './backupFixtures';

test('restores the settings', async () => {
  const [source, target] = [await createDevice(), await createDevice()];
  source.settingsStore.setState({ theme: 'amoled' });

  await target.restoreBackup(await source.exportBackup());

  expect(target.settingsStore.getState().theme).toBe('amoled');
});

test('restores the voice preferences', async () => {
  const [source, target] = [await createDevice(), await createDevice()];
  const voicePrefs = { speed: 1.5, pronunciations: [{ written: 'Ayr', spoken: 'air' }] };
  source.voiceStore.setState(voicePrefs);

  await target.restoreBackup(await source.exportBackup());

  expect(target.voiceStore.getState()).toMatchObject(voicePrefs);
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

test('keeps every index of the schema', async () => {
  const device = await createDeviceWithArticle('Night trains');
  const listIndexes = () =>
    device.database.values(
      `select name, sql from sqlite_schema where type = 'index' order by name`,
    );
  const expectedIndexes = await listIndexes();

  await device.restoreBackup(await device.exportBackup());

  expect(await listIndexes()).toEqual(expectedIndexes);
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
    { status: 'authError', errorCode: null },
  ]);
});

test('deletes the password of a replaced account', async () => {
  const device = await createDevice();
  await device.database.insert(syncAccounts).values(ACCOUNT);
  await device.secretStore.setSecret(ACCOUNT.secretRef, 'stored-password');

  await device.restoreBackup(await device.exportBackup());

  expect(device.secrets.size).toBe(0);
});

test('counts only the subscribed feeds of a backup', async () => {
  const device = await createDeviceWithArticle();
  await insertTestFeed(device.database, { subscribed: false });
  await insertManualArticle(device.database, 'https://valley.test/shop');

  const backup = await device.pickBackup(await device.exportBackup());

  expect(backup.subscribedFeedCount).toBe(1);
});

describe('with several batches of articles', () => {
  const ARTICLE_COUNT = 4001;

  async function restoreLargeBackup() {
    const device = await createDevice();
    const feed = await insertTestFeed(device.database);
    const newArticles = Array.from({ length: ARTICLE_COUNT }, (_, index) => ({
      guid: String(index),
      title: `Story ${index + 1}`,
      publishedAt: new Date(),
      excerptHtml: '',
      bodyText: '',
    }));
    await insertArticles(device.database, feed.id, newArticles);
    const progressValues: (number | null)[] = [];
    device.backup.restoreStore.subscribe(({ progress }) => progressValues.push(progress));
    await device.restoreBackup(await device.exportBackup());
    return { ...device, progressValues };
  }

  test('restores every article', async () => {
    const { database } = await restoreLargeBackup();

    expect(await database.$count(articles)).toBe(ARTICLE_COUNT);
  });

  test('indexes the last article', async () => {
    const { database } = await restoreLargeBackup();

    expect(await searchArticles(database, `Story ${ARTICLE_COUNT}`, 10)).toHaveLength(1);
  });

  test('reports progress up to 1', async () => {
    const { progressValues } = await restoreLargeBackup();

    expect(progressValues.slice(-2)).toEqual([1, null]);
  });
});
