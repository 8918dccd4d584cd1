import { updateFeeds } from '../../src/database/repositories/feedRepository';
import { listFolders } from '../../src/database/repositories/folderRepository';
import { episodes } from '../../src/database/schema';
import { SyncError } from '../../src/sync/syncError';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createAccountFixture, createSyncedFixture } from './syncFixture';

installFakeTimers();

const PODCAST_XML = `<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
  <channel><title>Green Hour</title><itunes:category text="Nature"/>
    <item><title>Owls</title><enclosure url="https://green.test/owls.mp3" type="audio/mpeg"/></item>
  </channel></rss>`;

test('applies a remote rename and move', async () => {
  const { sync, database, remoteFeed, listFeeds } = await createSyncedFixture();
  Object.assign(remoteFeed, { title: 'Harbor Times', folderName: 'News' });

  await sync.syncAccounts();

  const [folder] = await listFolders(database);
  expect(folder.name).toBe('News');
  expect(await listFeeds()).toMatchObject([{ title: 'Harbor Times', folderId: folder.id }]);
});

test('renames a folder that the service has renamed', async () => {
  const { sync, database, remoteFeed } = await createAccountFixture();
  remoteFeed.folderName = 'News';
  await sync.syncAccounts();
  const [{ id }] = await listFolders(database);
  remoteFeed.folderName = 'Local';

  await sync.syncAccounts();

  expect(await listFolders(database)).toMatchObject([{ id, name: 'Local' }]);
});

test('deletes a folder that the service has emptied', async () => {
  const { sync, database, remoteFeed } = await createAccountFixture();
  remoteFeed.folderName = 'News';
  await sync.syncAccounts();
  remoteFeed.folderName = null;

  await sync.syncAccounts();

  expect(await listFolders(database)).toEqual([]);
});

test.each([
  { title: 'Harbor Post', read: false },
  { title: 'Harbor Times', read: false },
  { title: 'Harbor Times', read: true },
])(
  'applies a new address with the title $title, and keeps an article with read=$read',
  async ({ title, read }) => {
    const { sync, remoteFeed, item, listFeeds, listArticles } = await createSyncedFixture();
    const [{ id, feedId }] = await listArticles();
    Object.assign(remoteFeed, { title, url: 'https://moved.test/feed' });
    item.read = read;

    await sync.syncAccounts();

    expect(await listFeeds()).toMatchObject([{ id: feedId, title, url: remoteFeed.url }]);
    expect(await listArticles()).toMatchObject([{ id, remoteId: item.remoteId }]);
  },
);

test('keeps a title that the user set on the device', async () => {
  const { sync, database, listFeeds } = await createSyncedFixture();
  await updateFeeds(database, [(await listFeeds())[0].id], { title: 'My paper' });

  await sync.syncAccounts();

  expect(await listFeeds()).toMatchObject([{ title: 'My paper' }]);
});

test('keeps only the saved articles after a remote unsubscribe', async () => {
  const { sync, server, remoteFeed, listFeeds, listArticles } = await createAccountFixture();
  server.addItem(remoteFeed, { title: 'Keeper', saved: true });
  await sync.syncAccounts();
  server.removeFeed(remoteFeed.remoteId);

  await sync.syncAccounts();

  expect(await listFeeds()).toEqual([]);
  expect(await listArticles()).toMatchObject([{ title: 'Keeper', saved: true }]);
});

test('keeps one feed and its saved article when the same URL gets a new remote id', async () => {
  const { sync, server, remoteFeed, item, setSaved, listFeeds, listArticles } =
    await createSyncedFixture();
  await setSaved('Ferry');
  await sync.syncAccounts();
  server.removeFeed(remoteFeed.remoteId);
  const newFeed = server.addFeed({ url: remoteFeed.url });
  const newItem = server.addItem(newFeed, { title: 'Ferry', url: item.url });

  await sync.syncAccounts();

  expect(await listFeeds()).toMatchObject([{ remoteId: newFeed.remoteId }]);
  expect(await listArticles()).toMatchObject([{ remoteId: newItem.remoteId, saved: true }]);
});

test('does not mix two feeds when the service reuses a feed id', async () => {
  const { sync, server, remoteFeed, listFeeds, listArticles } = await createSyncedFixture();
  server.removeFeed(remoteFeed.remoteId);
  const newFeed = server.addFeed({ remoteId: remoteFeed.remoteId, title: 'Field Notes' });
  server.addItem(newFeed, { title: 'Pond' });

  await sync.syncAccounts();

  expect(await listFeeds()).toMatchObject([{ title: 'Field Notes', url: newFeed.url }]);
  expect(await listArticles()).toMatchObject([{ title: 'Pond' }]);
});

test('downloads a newsletter, whose feed has no web address', async () => {
  const { sync, remoteFeed, listArticles } = await createAccountFixture();
  remoteFeed.url = 'newsletter:7:editor@harbor.test';

  await sync.syncAccounts();

  expect(await listArticles()).toHaveLength(1);
});

test('turns a podcast into a show with episodes and no articles', async () => {
  const { sync, database, httpServer, remoteFeed, listFeeds, listArticles } =
    await createAccountFixture();
  httpServer.setRoute(remoteFeed.url, { body: PODCAST_XML });

  await sync.syncAccounts();

  expect(await listFeeds()).toMatchObject([{ kind: 'podcast' }]);
  expect(await database.select().from(episodes)).toMatchObject([{ title: 'Owls' }]);
  expect(await listArticles()).toEqual([]);
});

test('identifies a podcast at the sync after a failed fetch', async () => {
  const { sync, httpServer, remoteFeed, listFeeds } = await createSyncedFixture();
  httpServer.setRoute(remoteFeed.url, { body: PODCAST_XML });

  await sync.syncAccounts();

  expect(await listFeeds()).toMatchObject([{ kind: 'podcast' }]);
});

test('waits before the third fetch of a feed that keeps failing', async () => {
  const { sync, httpServer } = await createSyncedFixture();

  await sync.syncAccounts();
  await sync.syncAccounts();

  expect(httpServer.requests).toHaveLength(2);
});

describe('a feed that the user already follows', () => {
  async function createOverlapFixture(localState = {}) {
    const fixture = await createAccountFixture();
    const { database, remoteFeed, item } = fixture;
    const feed = await insertTestFeed(database, { url: remoteFeed.url.replace('https', 'http') });
    await insertTestArticle(database, feed.id, { title: 'Ferry', url: item.url, ...localState });
    return fixture;
  }

  test('appears once, as do its articles', async () => {
    const { sync, account, item, listFeeds, listArticles } = await createOverlapFixture();

    await sync.syncAccounts();

    expect(await listFeeds()).toMatchObject([{ accountId: account.id }]);
    expect(await listArticles()).toMatchObject([{ remoteId: item.remoteId }]);
  });

  test('loses the error of its last refresh', async () => {
    const { sync, database, remoteFeed, listFeeds } = await createAccountFixture();
    await insertTestFeed(database, { url: remoteFeed.url, errorCode: 'timeout' });

    await sync.syncAccounts();

    expect(await listFeeds()).toMatchObject([{ errorCode: null }]);
  });

  test.each(['read', 'saved'])('keeps an article %s and pushes that state', async (field) => {
    const { sync, item, listArticles } = await createOverlapFixture({ [field]: true });

    await sync.syncAccounts();

    expect(await listArticles()).toMatchObject([{ [field]: true, remoteId: item.remoteId }]);
    expect(item[field]).toBe(true);
  });

  test('links a read article although the response to its push is lost', async () => {
    const { sync, server, item, listArticles } = await createOverlapFixture({ read: true });
    server.beforeResponse = (method) => {
      if (method === 'pushDirty') throw new SyncError('unreachable', 'Injected fault');
    };
    await sync.syncAccounts();
    server.beforeResponse = () => undefined;

    await sync.syncAccounts();

    expect(await listArticles()).toMatchObject([{ read: true, remoteId: item.remoteId }]);
  });
});
