import { getSnapshot } from '../../src/database/repositories/syncAccountRepository';
import { articles, episodes, queueItems } from '../../src/database/schema';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildOpml,
  buildRss,
  FEED_URL,
} from '../feeds/feedFixtures';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createAccountFixture, createSyncedFixture } from './syncFixture';

installFakeTimers();

const OLD_DATE = new Date('2020-01-01');

/** The device follows the account's feed locally, and has its one article. */
async function createLocalCopyFixture() {
  const fixture = await createAccountFixture();
  const { database, feeds, httpServer, remoteFeed, item } = fixture;
  Object.assign(item, { url: 'https://harbor.test/stories/Ferry', publishedAt: OLD_DATE });
  httpServer.setRoute(remoteFeed.url, {
    body: buildRss([`${buildArticleItem('Ferry')}<pubDate>${OLD_DATE.toISOString()}</pubDate>`]),
  });
  await insertTestFeed(database, { url: remoteFeed.url });
  await feeds.refreshFeeds();
  return fixture;
}

test('an article that was pruned before its feed joined the account is not stored', async () => {
  const { sync, feeds, database, listArticles } = await createLocalCopyFixture();
  await database.update(articles).set({ fetchedAt: OLD_DATE });
  await feeds.pruneArticles();

  await sync.syncAccounts();

  expect(await listArticles()).toEqual([]);
});

test('an article appears once when the service has rewritten its URL', async () => {
  const { sync, item, listArticles } = await createLocalCopyFixture();
  item.url = 'https://harbor.test/canonical/ferry';

  await sync.syncAccounts();

  expect(await listArticles()).toMatchObject([{ remoteId: item.remoteId }]);
});

test('an article that the service has purged stays saved', async () => {
  const { sync, server, item, setSaved, getArticle } = await createSyncedFixture();
  server.items.delete(item.remoteId);
  await setSaved('Ferry');

  await sync.syncAccounts();

  expect(await getArticle('Ferry')).toMatchObject({ saved: true });
});

test('the cursor is dropped when a listed item is not delivered', async () => {
  const { sync, server, database, account } = await createAccountFixture();
  server.beforeResponse = (method) => method === 'pullChanges' && server.items.clear();

  await sync.syncAccounts();

  expect(await getSnapshot(database, account.id)).not.toHaveProperty('cursor');
});

test('a new feed with a login in its address is not sent to the service', async () => {
  const { feeds, server, database } = await createSyncedFixture();
  const feed = await insertTestFeed(database, { url: 'https://ada:hunter2@harbor.test/members' });

  feeds.subscriptionsAdded.emit([feed.id]);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.calls).not.toContain('addFeed');
});

test('an imported feed joins the account although the import never ends', async () => {
  const { feeds, server, httpServer } = await createSyncedFixture();
  httpServer.setRoute(FEED_URL, { body: buildRss([]) });
  httpServer.setRoute('https://slow.test/', () => new Promise(() => {}));
  const bytes = Buffer.from(
    buildOpml(`<outline xmlUrl="${FEED_URL}"/><outline xmlUrl="https://slow.test/"/>`),
  );

  void feeds.importOpml({ byteCount: bytes.length, readBytes: async () => bytes });
  await jest.advanceTimersByTimeAsync(0);

  expect([...server.feeds.values()]).toMatchObject([{}, { url: FEED_URL }]);
});

describe('a local feed that the service lists under its former URL', () => {
  async function syncMovedFeed() {
    const fixture = await createLocalCopyFixture();
    const { sync, httpServer, remoteFeed, item, listFeeds } = fixture;
    const [localFeed] = await listFeeds();
    remoteFeed.url = 'https://former.test/feed';
    httpServer.setRoute(remoteFeed.url, { status: 301, headers: { location: localFeed.url } });
    item.saved = true;
    await sync.syncAccounts();
    return { ...fixture, localFeed };
  }

  test('appears once', async () => {
    const { localFeed, account, listFeeds } = await syncMovedFeed();

    expect(await listFeeds()).toMatchObject([{ id: localFeed.id, accountId: account.id }]);
  });

  test('has its saved article once after the next sync', async () => {
    const { sync, item, listArticles } = await syncMovedFeed();

    await sync.syncAccounts();

    expect(await listArticles()).toMatchObject([{ remoteId: item.remoteId, saved: true }]);
  });
});

describe('a podcast', () => {
  const body = buildRss([buildEpisodeItem('Glacier'), buildEpisodeItem('Vault')]);

  test('loses its articles when the app was stopped after identifying it', async () => {
    const { sync, feeds, httpServer, remoteFeed, listFeeds, listArticles } =
      await createSyncedFixture();
    httpServer.setRoute(remoteFeed.url, { body });
    await feeds.identifyFeeds([{ ...(await listFeeds())[0], retryAfter: null }]);

    await sync.syncAccounts();

    expect(await listArticles()).toEqual([]);
  });

  test('keeps the text posts of its own feed', async () => {
    const { sync, database, remoteFeed, listArticles } = await createAccountFixture();
    const show = await insertTestFeed(database, { kind: 'podcast', url: remoteFeed.url });
    await insertTestArticle(database, show.id, { title: 'Summer break' });

    await sync.syncAccounts();

    expect(await listArticles()).toMatchObject([{ title: 'Summer break' }]);
  });

  test('has all its episodes after it is removed and added on the service', async () => {
    const { sync, feeds, server, database, httpServer, remoteFeed } = await createAccountFixture();
    httpServer.setRoute(remoteFeed.url, { body });
    await sync.syncAccounts();
    const [episode] = await database.select().from(episodes);
    await database.insert(queueItems).values({ refType: 'episode', refId: episode.id, order: 0 });
    server.removeFeed(remoteFeed.remoteId);
    await sync.syncAccounts();
    server.addFeed({ url: remoteFeed.url });

    await sync.syncAccounts();
    await feeds.refreshFeeds();

    expect(await database.$count(episodes)).toBe(2);
  });
});
