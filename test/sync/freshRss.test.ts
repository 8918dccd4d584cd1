import { range } from 'es-toolkit/math';
import { setArticlesRead } from '../../src/database/repositories/articleRepository';
import { FIRST_ITEM_ID, setFreshRssRoutes } from '../fakes/setFreshRssRoutes';
import { createTestApp } from '../support/createTestApp';
import { createClientFixture } from './clients/clientFixture';
import { installFakeTimers } from './installFakeTimers';
import { createSyncDevice, CREDENTIALS } from './syncFixture';

installFakeTimers();

/** An account, not yet synced, with one feed of unread items, of which the first is saved. */
async function createFreshRssFixture(type, itemCount = 2) {
  const device = createSyncDevice(await createTestApp());
  const feed = { id: 1, priority: 'main' };
  const content = { feeds: [feed], items: [] };
  function addItem() {
    const index = content.items.length;
    content.items.push({ id: FIRST_ITEM_ID + index, feedId: 1, read: false, saved: index === 0 });
  }
  while (content.items.length < itemCount) addItem();
  setFreshRssRoutes(device.httpServer, content);
  await device.storeAccount({ ...CREDENTIALS, type });

  async function syncAndCount() {
    await device.sync.syncAccounts();
    const articles = await device.listArticles();
    return {
      unreadCount: articles.filter(({ read }) => !read).length,
      savedCount: articles.filter(({ saved }) => saved).length,
    };
  }
  return { ...device, content, feed, addItem, syncAndCount };
}

describe.each(['fever', 'freshRss'])('with the account type %s', (type) => {
  test('the default category is not a folder', async () => {
    const { sync, listFeeds } = await createFreshRssFixture(type);

    await sync.syncAccounts();

    expect(await listFeeds()).toMatchObject([{ folderId: null }]);
  });

  test('a feed that was read to its end elsewhere is read', async () => {
    const { content, syncAndCount } = await createFreshRssFixture(type, 120);
    await syncAndCount();
    content.items.forEach((item) => Object.assign(item, { read: true, saved: false }));

    expect(await syncAndCount()).toEqual({ unreadCount: 0, savedCount: 0 });
  });

  test('a feed that is set to "Do not show" keeps its articles', async () => {
    const { feed, syncAndCount } = await createFreshRssFixture(type);
    await syncAndCount();
    feed.priority = 'hidden';
    await syncAndCount();

    expect(await syncAndCount()).toEqual({ unreadCount: 2, savedCount: 1 });
  });

  describe('a feed that is set to "Show in its feed"', () => {
    test('is downloaded by the first sync', async () => {
      const { feed, syncAndCount } = await createFreshRssFixture(type, 120);
      feed.priority = 'feed';

      expect(await syncAndCount()).toEqual({ unreadCount: 120, savedCount: 1 });
    });

    test('is downloaded although another feed has 600 later, read items', async () => {
      const { feed, content, syncAndCount } = await createFreshRssFixture(type, 602);
      feed.priority = 'feed';
      content.feeds.push({ id: 2, priority: 'main' });
      content.items.slice(2).forEach((item) => Object.assign(item, { feedId: 2, read: true }));

      expect(await syncAndCount()).toEqual({ unreadCount: 2, savedCount: 1 });
    });

    test('keeps the state of its stored articles', async () => {
      const { feed, syncAndCount } = await createFreshRssFixture(type, 120);
      await syncAndCount();
      feed.priority = 'feed';

      expect(await syncAndCount()).toEqual({ unreadCount: 120, savedCount: 1 });
    });

    test('keeps the state of its oldest articles when it joins an account', async () => {
      const { sync, feed, content, getAccount, storeAccount, syncAndCount } =
        await createFreshRssFixture(type, 510);
      await syncAndCount();
      content.items.at(-1).read = true;
      await sync.removeAccount(await getAccount(), { keepsFeeds: true });
      feed.priority = 'feed';
      await storeAccount({ ...CREDENTIALS, type });

      expect(await syncAndCount()).toEqual({ unreadCount: 509, savedCount: 1 });
    });

    test('gets a new article', async () => {
      const { feed, addItem, syncAndCount } = await createFreshRssFixture(type);
      feed.priority = 'feed';
      await syncAndCount();
      addItem();

      expect(await syncAndCount()).toMatchObject({ unreadCount: 3 });
    });

    test('gets a change from another device', async () => {
      const { feed, content, syncAndCount } = await createFreshRssFixture(type);
      feed.priority = 'feed';
      await syncAndCount();
      Object.assign(content.items[0], { read: true, saved: false });

      expect(await syncAndCount()).toEqual({ unreadCount: 1, savedCount: 0 });
    });
  });

  test('100 reads take one request', async () => {
    const { client, requests, setRoute } = createClientFixture({ type });
    setFreshRssRoutes({ setRoute }, { feeds: [], items: [] });
    await client.login();
    requests.length = 0;

    await client.pushDirty({ field: 'read', value: true, remoteIds: range(100).map(String) });

    expect(requests).toHaveLength(1);
  });

  test('a batch of reads reaches the service', async () => {
    const { sync, database, content, listArticles } = await createFreshRssFixture(type);
    await sync.syncAccounts();
    await setArticlesRead(
      database,
      (await listArticles()).map(({ id }) => id),
      true,
    );

    await sync.syncAccounts();

    expect(content.items).toMatchObject([{ read: true }, { read: true }]);
  });
});

test('a feed is deleted when the Google Reader API shows that its items are gone too', async () => {
  const { sync, content, listFeeds } = await createFreshRssFixture('freshRss');
  await sync.syncAccounts();
  Object.assign(content, { feeds: [], items: [] });

  await sync.syncAccounts();

  expect(await listFeeds()).toEqual([]);
});
