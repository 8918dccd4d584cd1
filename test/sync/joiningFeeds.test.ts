import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { range } from 'es-toolkit/math';
import { articles, syncAccounts } from '../../src/database/schema';
import { SyncError } from '../../src/sync/syncError';
import { buildRss } from '../feeds/feedFixtures';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createAccountFixture } from './syncFixture';

installFakeTimers();

/** The device has six unread articles of the account's feed. The service has read the first four. */
async function createJoiningFixture() {
  const fixture = await createAccountFixture();
  const { database, server, remoteFeed } = fixture;
  server.items.clear();
  const feed = await insertTestFeed(database, { url: remoteFeed.url });
  const items = range(6).map((index) =>
    server.addItem(remoteFeed, { read: index < 4, publishedAt: subDays(new Date(), index + 2) }),
  );
  for (const { title, url, publishedAt } of items) {
    await insertTestArticle(database, feed.id, { title, url, publishedAt });
  }
  const countUnread = async () => (await fixture.listArticles()).filter(({ read }) => !read).length;
  return { ...fixture, feed, items, countUnread };
}

function failMethod(server, failingMethod, code) {
  server.beforeResponse = (method) => {
    if (method === failingMethod) throw new SyncError(code, 'Injected fault');
  };
}

describe('a feed that joins the account', () => {
  test('takes the reads of the service, also for a saved article', async () => {
    const { sync, items, setSaved, countUnread } = await createJoiningFixture();
    await setSaved(items[3].title);

    await sync.syncAccounts();

    expect(await countUnread()).toBe(2);
  });

  test.each([0, 1])('sends the save of a read item after %i syncs', async (syncCount) => {
    const { sync, items, setSaved } = await createJoiningFixture();
    if (syncCount > 0) await sync.syncAccounts();
    await setSaved(items[3].title);

    await sync.syncAccounts();

    expect(items[3].saved).toBe(true);
  });

  test.each(['unreachable', 'invalidResponse'])('is looked up again after %s', async (code) => {
    const { sync, server, countUnread } = await createJoiningFixture();
    failMethod(server, 'fetchHistory', code);
    await sync.syncAccounts();
    failMethod(server, null);

    await sync.syncAccounts();

    expect(await countUnread()).toBe(2);
  });

  test('keeps its unread articles when a hosted service starts it with only the latest', async () => {
    const { sync, server, database, account, feed, remoteFeed, countUnread } =
      await createJoiningFixture();
    await database.update(syncAccounts).set({ type: 'feedbin' });
    server.addFeed = () => remoteFeed;

    await sync.addFeedToAccount(feed.id, account.id);
    await sync.syncAccounts();

    expect(await countUnread()).toBe(6);
  });

  test('is looked up only once for an old article that the service lacks', async () => {
    const { sync, server, items } = await createJoiningFixture();
    server.items.delete(items[0].remoteId);
    await sync.syncAccounts();
    server.calls = [];

    await sync.syncAccounts();

    expect(server.calls).toEqual(['pullChanges']);
  });

  test('links a recent article that the service fetches and reads later', async () => {
    const { sync, server, database, feed, remoteFeed, getArticle } = await createJoiningFixture();
    const fields = { title: 'Tide', url: 'https://harbor.test/tide', publishedAt: new Date() };
    await insertTestArticle(database, feed.id, fields);
    await sync.syncAccounts();
    server.items.clear();
    server.addItem(remoteFeed, { ...fields, read: true });

    await sync.syncAccounts();

    expect(await getArticle('Tide')).toMatchObject({ read: true });
  });

  test.each([
    ['another title', 'Forecast for Tuesday'],
    ['the same title', 'Forecast'],
  ])('keeps a bulletin apart from a later issue at its link with %s', async (_case, title) => {
    const { sync, database, remoteFeed, item, listArticles } = await createAccountFixture();
    const feed = await insertTestFeed(database, { url: remoteFeed.url });
    const publishedAt = subHours(new Date(), 24);
    await insertTestArticle(database, feed.id, { title: 'Forecast', url: item.url, publishedAt });
    await database.update(articles).set({ fetchedAt: subHours(new Date(), 23) });
    item.title = title;

    await sync.syncAccounts();

    expect(await listArticles()).toHaveLength(2);
  });
});

describe('a feed that the user had before the account', () => {
  test('stays when the account is removed with its feeds', async () => {
    const { sync, server, account, feed, listFeeds } = await createJoiningFixture();
    server.addFeed();
    await sync.syncAccounts();

    await sync.removeAccount(account, { keepsFeeds: false });

    expect(await listFeeds()).toMatchObject([{ id: feed.id, accountId: null }]);
  });

  test('stays local while the service has muted it', async () => {
    const { sync, feed, remoteFeed, listFeeds } = await createJoiningFixture();
    remoteFeed.isMuted = true;

    await sync.syncAccounts();

    expect(await listFeeds()).toMatchObject([{ id: feed.id, accountId: null }]);
  });

  test('stays when the service identifies it with another such feed', async () => {
    const { sync, server, database, account, remoteFeed, listFeeds } = await createJoiningFixture();
    await sync.syncAccounts();
    const secondFeed = await insertTestFeed(database);
    server.addFeed = () => remoteFeed;

    await sync.addFeedToAccount(secondFeed.id, account.id);
    await sync.syncAccounts();

    expect(await listFeeds()).toHaveLength(2);
  });

  test('keeps its articles when it redirects to a local feed', async () => {
    const { sync, httpServer, database, feed, listArticles } = await createJoiningFixture();
    const { url } = await insertTestFeed(database);
    httpServer.setRoute(feed.url, { status: 301, headers: { location: url } });
    httpServer.setRoute(url, { body: buildRss([]) });

    await sync.syncAccounts();

    expect(await listArticles()).toHaveLength(6);
  });

  test('stays, with a notice, when the service no longer lists it', async () => {
    const { sync, server, remoteFeed, listArticles, shownNotices } = await createJoiningFixture();
    await sync.syncAccounts();
    server.removeFeed(remoteFeed.remoteId);

    await sync.syncAccounts();

    expect(await listArticles()).toHaveLength(6);
    expect(shownNotices).toEqual([
      { message: 'FreshRSS no longer lists Harbor Post. Kept on this device.' },
    ]);
  });
});
