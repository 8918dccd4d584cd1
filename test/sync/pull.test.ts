import { subDays } from 'date-fns/subDays';
import { searchArticles } from '../../src/database/repositories/articleRepository';
import { articleContents } from '../../src/database/schema';
import { SyncError } from '../../src/sync/syncError';
import { installFakeTimers } from './installFakeTimers';
import { createAccountFixture, createSyncedFixture, createSyncFixture } from './syncFixture';

installFakeTimers();

describe('first sync', () => {
  test('downloads an unread article of any age', async () => {
    const { sync, item, getArticle } = await createAccountFixture();
    item.publishedAt = new Date('2009-03-01');

    await sync.syncAccounts();

    expect(await getArticle('Ferry')).toMatchObject({ read: false, publishedAt: item.publishedAt });
  });

  test('stores an old saved article as read', async () => {
    const { sync, item, getArticle } = await createAccountFixture();
    Object.assign(item, { read: true, saved: true });

    await sync.syncAccounts();

    expect(await getArticle('Ferry')).toMatchObject({ read: true, saved: true });
  });

  test('stores a saved article whose feed is no longer subscribed', async () => {
    const { sync, server, getArticle, listFeeds } = await createAccountFixture();
    server.addItem({ remoteId: '0' }, { title: 'Orphan', saved: true });

    await sync.syncAccounts();

    expect(await getArticle('Orphan')).toMatchObject({ saved: true });
    expect(await listFeeds()).toHaveLength(1);
  });

  test('indexes an article for search', async () => {
    const { database } = await createSyncedFixture();

    expect(await searchArticles(database, 'left on time', 10)).toHaveLength(1);
  });

  test('derives a title for an article that has none', async () => {
    const { sync, item, listArticles } = await createAccountFixture();
    item.title = null;

    await sync.syncAccounts();

    expect(await listArticles()).toMatchObject([{ title: 'The ferry left on time.' }]);
  });

  test('stores an article’s picture and audio enclosures', async () => {
    const { sync, database, item, getArticle } = await createAccountFixture();
    item.enclosures = [
      { url: 'https://harbor.test/ferry', type: 'image/jpeg' },
      { url: 'https://harbor.test/horn.mp3' },
    ];

    await sync.syncAccounts();

    const [{ excerptHtml }] = await database.select().from(articleContents);
    expect(excerptHtml).toContain('<audio src="https://harbor.test/horn.mp3"');
    expect(await getArticle('Ferry')).toMatchObject({ imageUrl: 'https://harbor.test/ferry' });
  });

  test('drops a link that is not http(s)', async () => {
    const { sync, item, getArticle } = await createAccountFixture();
    item.url = 'javascript:alert(1)';

    await sync.syncAccounts();

    expect(await getArticle('Ferry')).toMatchObject({ url: null });
  });

  test('reports progress for each batch', async () => {
    const { sync, server, remoteFeed, account } = await createAccountFixture();
    while (server.items.size < 150) server.addItem(remoteFeed);
    const reports = [];
    sync.progressStore.subscribe((state) => reports.push(state[account.id]));

    await sync.syncAccounts();

    expect(reports).toEqual([
      { completedCount: 0, totalCount: 0 },
      { completedCount: 0, totalCount: 150 },
      { completedCount: 100, totalCount: 150 },
      undefined,
    ]);
  });

  test('resumes after a restart without repeating a stored batch', async () => {
    const fixture = await createAccountFixture();
    const { server } = fixture;
    while (server.items.size < 250) server.addItem(fixture.remoteFeed);
    server.beforeResponse = () => {
      if (server.downloadedIds.length === 200) throw new SyncError('unreachable', 'Dropped');
    };
    await fixture.sync.syncAccounts();
    server.downloadedIds = [];

    await (await createSyncFixture(fixture)).sync.syncAccounts();

    expect(server.downloadedIds).toHaveLength(150);
    expect(await fixture.listArticles()).toHaveLength(250);
  });
});

test('emits a completion only for a sync that downloaded an article', async () => {
  const { sync } = await createAccountFixture();
  const listener = jest.fn();
  sync.syncCompletions.subscribe(listener);

  await sync.syncAccounts();
  await sync.syncAccounts();

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('later syncs', () => {
  test('download no body when nothing changed', async () => {
    const { sync, server } = await createSyncedFixture();

    await sync.syncAccounts();

    expect(server.calls).toEqual(['pullChanges']);
  });

  test.each([
    ['read', true],
    ['read', false],
    ['saved', true],
    ['saved', false],
  ])('apply a remote change of %s to %s', async (field, value) => {
    const { sync, item, getArticle } = await createSyncedFixture();
    item[field] = !value;
    await sync.syncAccounts();
    item[field] = value;

    await sync.syncAccounts();

    expect(await getArticle('Ferry')).toMatchObject({ [field]: value });
  });

  test('create no outbox row for a remote change', async () => {
    const { sync, item, listOutbox } = await createSyncedFixture();
    Object.assign(item, { read: true, saved: true });

    await sync.syncAccounts();

    expect(await listOutbox()).toEqual([]);
  });

  test('leave an article unread when its feed has an incomplete id set', async () => {
    const { sync, server, item, remoteFeed, getArticle } = await createSyncedFixture();
    server.items.delete(item.remoteId);
    server.truncatedFeedIds = [remoteFeed.remoteId];

    await sync.syncAccounts();

    expect(await getArticle('Ferry')).toMatchObject({ read: false });
  });

  test('request an article again that the service listed but did not send', async () => {
    const { sync, server, item, listArticles } = await createAccountFixture();
    server.beforeResponse = (method) => method === 'pullChanges' && server.items.clear();
    await sync.syncAccounts();
    server.beforeResponse = () => undefined;
    server.items.set(item.remoteId, item);

    await sync.syncAccounts();

    expect(await listArticles()).toHaveLength(1);
  });
});

describe('a pruned article', () => {
  async function createPrunedFixture() {
    const now = new Date();
    jest.setSystemTime(subDays(now, 400));
    const fixture = await createSyncedFixture();
    jest.setSystemTime(now);
    await fixture.feeds.pruneArticles();
    return fixture;
  }

  test('is not downloaded again while it stays unread on the service', async () => {
    const { sync, listArticles } = await createPrunedFixture();

    await sync.syncAccounts();

    expect(await listArticles()).toEqual([]);
  });

  test('is downloaded again when it is saved on another device', async () => {
    const { sync, item, getArticle } = await createPrunedFixture();
    item.saved = true;

    await sync.syncAccounts();

    expect(await getArticle('Ferry')).toMatchObject({ saved: true });
  });
});
