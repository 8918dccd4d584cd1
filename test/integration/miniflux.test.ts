import axios from 'axios';
import { getOrCreateFolder, listFolders } from '../../src/database/repositories/folderRepository';
import { createSyncClient } from '../../src/sync/clients/createSyncClient';
import { createTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from '../sync/installFakeTimers';
import { createSyncDevice } from '../sync/syncFixture';
import { startLoopbackServer } from './startLoopbackServer';
import { startMiniflux } from './startMiniflux';
import { PASSWORD } from './startService';

const ARTICLE_COUNT = 120;
const httpClient = axios.create({ proxy: false });
let miniflux;
let publisher;

/** Serves `/N` as a feed of N articles. Miniflux requests its links too, so they stay on loopback. */
function serveFeed(request, response) {
  const items = Array.from(
    { length: Number(request.url.slice(1)) },
    (
      _,
      index,
    ) => `<item><title>Story ${index}</title><link>${publisher.url}${request.url}/${index}</link>
      <description>The ferry left on time.</description></item>`,
  );
  response.writeHead(items.length > 0 ? 200 : 404, { 'Content-Type': 'application/rss+xml' });
  response.end(`<rss version="2.0"><channel><title>Harbor Post</title>
    <link>${publisher.url}/</link>${items.join('')}</channel></rss>`);
}

installFakeTimers();

beforeAll(async () => {
  publisher = await startLoopbackServer(serveFeed);
  miniflux = await startMiniflux();
});

afterAll(async () => {
  await miniflux?.stop();
  await publisher.stop();
});

/** Creates a Miniflux user with one feed, and a device that has synced with it once. */
async function connectDevice(type, articleCount = ARTICLE_COUNT) {
  const { username, api } = await miniflux.createUser();
  const { data: category } = await api.post('/v1/categories', { title: 'News' });
  await api.post('/v1/feeds', {
    feed_url: `${publisher.url}/${articleCount}`,
    category_id: category.id,
  });
  const credentials = { type, serverUrl: miniflux.url, username, password: PASSWORD };
  const device = createSyncDevice(await createTestApp({ httpClient }));
  const account = await device.storeAccount(credentials);
  await device.sync.syncAccounts();

  async function listEntries(params = {}) {
    return (await api.get('/v1/entries', { params: { limit: articleCount, ...params } })).data
      .entries;
  }
  const getEntry = async (title) => (await listEntries()).find((entry) => entry.title === title);
  return { ...device, account, credentials, api, listEntries, getEntry };
}

describe.each([
  ['Fever', 'fever'],
  ['Google Reader', 'miniflux'],
])('through the %s API', (_protocol, type) => {
  test('rejects a wrong password', async () => {
    const { sync, credentials } = await connectDevice(type, 1);

    const result = sync.testCredentials({ ...credentials, password: 'wrong' });

    await expect(result).rejects.toMatchObject({ code: 'authentication' });
  });

  test('downloads a feed, its folder and 1,500 articles', async () => {
    const { database, listFeeds, listArticles } = await connectDevice(type, 1500);

    expect(await listFeeds()).toMatchObject([{ title: 'Harbor Post' }]);
    expect(await listFolders(database)).toMatchObject([{ name: 'News' }]);
    expect(await listArticles()).toHaveLength(1500);
  });

  test('changes exactly the articles that were read and saved', async () => {
    const { sync, setRead, setSaved, listEntries } = await connectDevice(type);
    await setRead('Story 20');
    await setSaved('Story 32');

    await sync.syncAccounts();

    expect(await listEntries({ status: 'read' })).toMatchObject([{ title: 'Story 20' }]);
    expect(await listEntries({ starred: true })).toMatchObject([{ title: 'Story 32' }]);
  });

  test('pushes unread and unsaved', async () => {
    const { sync, setRead, setSaved, getEntry } = await connectDevice(type);

    for (const value of [true, false]) {
      await setRead('Story 20', value);
      await setSaved('Story 20', value);
      await sync.syncAccounts();
    }

    expect(await getEntry('Story 20')).toMatchObject({ status: 'unread', starred: false });
  });

  test('pulls changes that another device made', async () => {
    const { sync, api, getEntry, getArticle } = await connectDevice(type);
    const { id } = await getEntry('Story 20');
    await api.put('/v1/entries', { entry_ids: [id], status: 'read' });
    await api.put(`/v1/entries/${id}/bookmark`);

    await sync.syncAccounts();

    expect(await getArticle('Story 20')).toMatchObject({ read: true, saved: true });
  });

  test('does not toggle a state when a push is repeated', async () => {
    const { credentials, getArticle, getEntry } = await connectDevice(type);
    const { remoteId } = await getArticle('Story 20');
    const client = createSyncClient(credentials, httpClient);
    await client.login();

    for (const field of ['read', 'read', 'saved', 'saved']) {
      await client.pushDirty({ field, value: true, remoteIds: [remoteId] });
    }

    expect(await getEntry('Story 20')).toMatchObject({ status: 'read', starred: true });
  });

  test('keeps an article saved that the server has purged', async () => {
    const { sync, api, setSaved, getEntry, getAccount, getArticle } = await connectDevice(type, 2);
    await api.put('/v1/entries', {
      entry_ids: [(await getEntry('Story 0')).id],
      status: 'removed',
    });
    await setSaved('Story 0');

    await sync.syncAccounts();

    expect(await getAccount()).toMatchObject({ status: 'ok' });
    expect(await getArticle('Story 0')).toMatchObject({ saved: true });
  });

  test('links the articles that were read on the server before their feed joined', async () => {
    const { sync, api, account, credentials, storeAccount, setSaved, getEntry, getArticle } =
      await connectDevice(type);
    await sync.removeAccount(account, { keepsFeeds: true });
    await api.put('/v1/entries', { entry_ids: [(await getEntry('Story 60')).id], status: 'read' });
    await setSaved('Story 60');
    await storeAccount(credentials);

    await sync.syncAccounts();

    expect(await getArticle('Story 60')).toMatchObject({ read: true });
    expect(await getEntry('Story 60')).toMatchObject({ status: 'read', starred: true });
  });

  test('takes the latest reads when the account is removed', async () => {
    const { sync, api, account, getEntry, getArticle } = await connectDevice(type, 2);
    await api.put('/v1/entries', { entry_ids: [(await getEntry('Story 1')).id], status: 'read' });

    await sync.removeAccount(account, { keepsFeeds: true });

    expect(await getArticle('Story 1')).toMatchObject({ read: true });
  });

  test('removes the last feed after a remote unsubscribe', async () => {
    const { sync, api, getEntry, getAccount, listFeeds } = await connectDevice(type, 1);
    await api.delete(`/v1/feeds/${(await getEntry('Story 0')).feed_id}`);

    await sync.syncAccounts();

    expect(await getAccount()).toMatchObject({ status: 'ok' });
    expect(await listFeeds()).toEqual([]);
  });
});

describe('subscriptions through the Google Reader API', () => {
  test('subscribes in the folder of the local feed', async () => {
    const { sync, database, account, api, listArticles } = await connectDevice('miniflux', 1);
    const folder = await getOrCreateFolder(database, 'Science');
    const feed = await insertTestFeed(database, { url: `${publisher.url}/2`, folderId: folder.id });

    await sync.addFeedToAccount(feed.id, account.id);
    await sync.syncAccounts();

    const { data: remoteFeeds } = await api.get('/v1/feeds');
    expect(remoteFeeds.find(({ feed_url }) => feed_url === feed.url).category.title).toBe(
      'Science',
    );
    expect(await listArticles()).toHaveLength(3);
  });

  test('stays ok when the server cannot read a new feed', async () => {
    const { sync, database, account, getAccount, shownNotices } = await connectDevice(
      'miniflux',
      1,
    );
    const feed = await insertTestFeed(database, { url: `${publisher.url}/missing` });

    await sync.addFeedToAccount(feed.id, account.id);
    await sync.syncAccounts();

    expect(await getAccount()).toMatchObject({ status: 'ok' });
    expect(shownNotices).toHaveLength(1);
  });

  test('unsubscribes from a deleted feed', async () => {
    const { sync, library, api, listFeeds } = await connectDevice('miniflux', 1);

    await library.deleteFeeds([(await listFeeds())[0].id]);
    await sync.syncAccounts();

    expect((await api.get('/v1/feeds')).data).toEqual([]);
  });
});
