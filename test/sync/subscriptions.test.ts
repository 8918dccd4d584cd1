import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { SyncError } from '../../src/sync/syncError';
import { insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createAccountFixture, createSyncedFixture, createSyncFixture } from './syncFixture';

installFakeTimers();

describe('subscribing', () => {
  test('adds a local feed to the account, in its folder', async () => {
    const { sync, server, database, account } = await createSyncedFixture();
    const folder = await getOrCreateFolder(database, 'News');
    const feed = await insertTestFeed(database, { folderId: folder.id });

    await sync.addFeedToAccount(feed.id, account.id);
    await sync.syncAccounts();

    expect([...server.feeds.values()]).toMatchObject([{}, { url: feed.url, folderName: 'News' }]);
  });

  test.each([
    { kind: 'rss', expectedCount: 2 },
    { kind: 'podcast', expectedCount: 1 },
  ])(
    'leaves $expectedCount remote feeds after a new $kind subscription',
    async ({ kind, expectedCount }) => {
      const { feeds, server, database } = await createSyncedFixture();
      const feed = await insertTestFeed(database, { kind });

      feeds.subscriptionsAdded.emit([feed.id]);
      await jest.advanceTimersByTimeAsync(0);

      expect(server.feeds.size).toBe(expectedCount);
    },
  );

  test('keeps one feed when the service lists it under another URL', async () => {
    const { sync, server, database, account, listFeeds } = await createSyncedFixture();
    const feed = await insertTestFeed(database);
    server.beforeResponse = () => ([...server.feeds.values()][1].url = 'https://moved.test/feed');

    await sync.addFeedToAccount(feed.id, account.id);
    await sync.syncAccounts();

    expect(await listFeeds()).toHaveLength(2);
  });

  test('keeps only the user’s feed when the account already has it under another URL', async () => {
    const { sync, server, database, account, remoteFeed, listFeeds } = await createSyncedFixture();
    const feed = await insertTestFeed(database);
    server.addFeed = () => remoteFeed;

    await sync.addFeedToAccount(feed.id, account.id);
    await sync.syncAccounts();

    expect(await listFeeds()).toMatchObject([{ id: feed.id, remoteId: remoteFeed.remoteId }]);
  });

  test('says so when the service rejects a feed', async () => {
    const { sync, server, database, account, shownNotices } = await createSyncedFixture();
    const feed = await insertTestFeed(database, { title: 'Intranet' });
    server.rejectedKeys.add(feed.url);

    await sync.addFeedToAccount(feed.id, account.id);
    await sync.syncAccounts();

    expect(shownNotices).toEqual([
      { message: 'FreshRSS couldn’t add Intranet. It stays on this device.' },
    ]);
  });

  test('still pulls when the service always fails on one feed', async () => {
    const { sync, server, database, account, listArticles } = await createAccountFixture();
    server.addFeed = () => {
      throw new SyncError('unreachable', 'The response has status 504');
    };

    await sync.addFeedToAccount((await insertTestFeed(database)).id, account.id);
    await sync.syncAccounts();

    expect(await listArticles()).toMatchObject([{ title: 'Ferry' }]);
  });

  test('keeps a subscription pending through an outage', async () => {
    const { sync, server, database, account } = await createSyncedFixture();
    server.errorCode = 'unreachable';
    await sync.addFeedToAccount((await insertTestFeed(database)).id, account.id);
    await sync.syncAccounts();
    server.errorCode = null;

    await sync.syncAccounts();

    expect(server.feeds.size).toBe(2);
  });

  test('unsubscribes from a feed that is deleted during the request', async () => {
    const { sync, server, database, account, library } = await createSyncedFixture();
    const feed = await insertTestFeed(database);
    server.beforeResponse = (method) => method === 'addFeed' && library.deleteFeeds([feed.id]);

    await sync.addFeedToAccount(feed.id, account.id);
    await sync.syncAccounts();

    expect(server.feeds.size).toBe(1);
  });
});

test('unsubscribes after a deletion that preceded an outage and a restart', async () => {
  const fixture = await createSyncedFixture();
  fixture.server.errorCode = 'unreachable';
  await fixture.library.deleteFeeds([(await fixture.listFeeds())[0].id]);
  await fixture.sync.syncAccounts();
  fixture.server.errorCode = null;

  await (await createSyncFixture(fixture)).sync.syncAccounts();

  expect(fixture.server.feeds.size).toBe(0);
});

test('keeps a saved article once when the service keeps it after an unsubscribe', async () => {
  const { sync, server, setSaved, listFeeds, listArticles, library } = await createSyncedFixture();
  server.removeFeed = (remoteFeedId) => server.feeds.delete(remoteFeedId);
  await setSaved('Ferry');
  await jest.runOnlyPendingTimersAsync();

  await library.deleteFeeds([(await listFeeds())[0].id]);
  await sync.syncAccounts();

  expect(await listArticles()).toMatchObject([{ title: 'Ferry', saved: true }]);
});

describe('with a protocol that cannot unsubscribe', () => {
  async function createDeletedFeedFixture() {
    const fixture = await createAccountFixture();
    fixture.server.canEditSubscriptions = false;
    await fixture.sync.syncAccounts();
    await fixture.library.deleteFeeds([(await fixture.listFeeds())[0].id]);
    await fixture.sync.syncAccounts();
    return fixture;
  }

  test('a deleted feed is not restored', async () => {
    const { listFeeds } = await createDeletedFeedFixture();

    expect(await listFeeds()).toEqual([]);
  });

  test('following the feed again restores its articles', async () => {
    const { sync, database, remoteFeed, item, listArticles } = await createDeletedFeedFixture();
    await insertTestFeed(database, { url: remoteFeed.url });

    await sync.syncAccounts();

    expect(await listArticles()).toMatchObject([{ remoteId: item.remoteId }]);
  });
});
