import { listAccounts } from '../../src/database/repositories/syncAccountRepository';
import { buildArticleItem, buildRss } from '../feeds/feedFixtures';
import { installFakeTimers } from './installFakeTimers';
import {
  createAccountFixture,
  createSyncedFixture,
  createSyncFixture,
  CREDENTIALS,
} from './syncFixture';

installFakeTimers();

const SECOND_CREDENTIALS = { ...CREDENTIALS, username: 'grace' };

describe('adding an account', () => {
  test('puts the password in the keystore only', async () => {
    const { sync, secrets, getAccount } = await createSyncFixture();

    const { secretRef } = await sync.addAccount(CREDENTIALS);

    expect(secrets.get(secretRef)).toBe(CREDENTIALS.password);
    expect(Object.values(await getAccount())).not.toContain(CREDENTIALS.password);
  });

  test('starts the first sync', async () => {
    const { sync, server, listArticles } = await createSyncFixture();
    server.addItem(server.addFeed());

    await sync.addAccount(CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listArticles()).toHaveLength(1);
  });

  test('stores nothing when the login fails', async () => {
    const { sync, database, secrets } = await createSyncFixture();

    const result = sync.addAccount({ ...CREDENTIALS, password: 'wrong' });

    await expect(result).rejects.toThrow('wasn’t accepted');
    expect([...(await listAccounts(database)), ...secrets]).toEqual([]);
  });

  test('refuses an account that is already connected', async () => {
    const { sync } = await createAccountFixture();

    await expect(sync.addAccount(CREDENTIALS)).rejects.toThrow('already connected');
  });

  test('refuses a second account on the free tier', async () => {
    const { sync } = await createAccountFixture();

    await expect(sync.addAccount(SECOND_CREDENTIALS)).rejects.toThrow('needs Earshot PRO');
  });
});

describe('with two accounts', () => {
  test.each([
    { isPro: true, expectedSynced: [true, true] },
    { isPro: false, expectedSynced: [true, false] },
  ])('syncs $expectedSynced when isPro is $isPro', async ({ isPro, expectedSynced }) => {
    const { sync, database, storeAccount, setProUnlocked } = await createAccountFixture();
    await storeAccount(SECOND_CREDENTIALS);
    setProUnlocked(isPro);

    await sync.syncAccounts();

    const accounts = await listAccounts(database);
    expect(accounts.map((account) => account.lastSync !== null)).toEqual(expectedSynced);
  });

  test('syncs the paused one at an unlock', async () => {
    const { database, entitlements, storeAccount } = await createAccountFixture();
    await storeAccount(SECOND_CREDENTIALS);

    await entitlements.purchaseTier('forever');
    await jest.advanceTimersByTimeAsync(0);

    expect(await listAccounts(database)).toMatchObject([{}, { lastSync: expect.any(Date) }]);
  });

  test('stores a feed that both follow once', async () => {
    const { sync, storeAccount, listFeeds, listArticles, setProUnlocked } =
      await createAccountFixture();
    await storeAccount(SECOND_CREDENTIALS);
    setProUnlocked(true);

    await sync.syncAccounts();

    expect(await listFeeds()).toHaveLength(1);
    expect(await listArticles()).toHaveLength(1);
  });
});

describe('removing an account', () => {
  test('deletes its password', async () => {
    const { sync, account, secrets } = await createSyncedFixture();

    await sync.removeAccount(account, { keepsFeeds: false });

    expect(secrets.size).toBe(0);
  });

  test('changes nothing on the service', async () => {
    const { sync, server, account } = await createSyncedFixture();

    await sync.removeAccount(account, { keepsFeeds: false });
    await jest.runOnlyPendingTimersAsync();

    expect(server.calls).toEqual([]);
  });

  test('keeps a saved article when the feeds are deleted', async () => {
    const { sync, account, setSaved, listFeeds, listArticles } = await createSyncedFixture();
    await setSaved('Ferry');

    await sync.removeAccount(account, { keepsFeeds: false });

    expect(await listFeeds()).toEqual([]);
    expect(await listArticles()).toMatchObject([{ saved: true, remoteId: null }]);
  });

  test('can keep its feeds as local ones', async () => {
    const { sync, account, listFeeds } = await createSyncedFixture();

    await sync.removeAccount(account, { keepsFeeds: true });

    expect(await listFeeds()).toMatchObject([{ accountId: null, remoteId: null }]);
  });

  test('does not duplicate a kept article at the next refresh', async () => {
    const { sync, feeds, httpServer, account, remoteFeed, item, listArticles } =
      await createSyncedFixture();
    await sync.removeAccount(account, { keepsFeeds: true });
    httpServer.setRoute(remoteFeed.url, {
      body: `<rss version="2.0"><channel><title>Harbor Post</title>
        <item><guid>1</guid><title>Ferry</title><link>${item.url}</link></item>
        <item><guid>2</guid><title>Bridge</title></item></channel></rss>`,
    });

    await feeds.refreshFeeds();

    expect(await listArticles()).toMatchObject([{ title: 'Ferry' }, { title: 'Bridge' }]);
  });

  test('stores an article that was read on the service as read', async () => {
    const { sync, feeds, httpServer, account, remoteFeed, getArticle } =
      await createSyncedFixture();
    await sync.removeAccount(account, { keepsFeeds: true });
    httpServer.setRoute(remoteFeed.url, {
      body: buildRss([`${buildArticleItem('Bridge')}<pubDate>2020-01-01</pubDate>`]),
    });

    await feeds.refreshFeeds();

    expect(await getArticle('Bridge')).toMatchObject({ read: true });
  });

  test('deletes the feeds that a running sync inserts', async () => {
    const { sync, server, account, listFeeds } = await createAccountFixture();
    let removal;
    server.beforeResponse = () => {
      removal ??= sync.removeAccount(account, { keepsFeeds: false });
    };

    await sync.syncAccounts();
    await removal;

    expect(await listFeeds()).toEqual([]);
  });
});
