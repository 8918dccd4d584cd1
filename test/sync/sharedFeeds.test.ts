import { createFakeSyncClient, createFakeSyncServer } from '../fakes/createFakeSyncServer';
import { createTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createSyncDevice, CREDENTIALS } from './syncFixture';

installFakeTimers();

const FEED_URL = 'https://harbor.test/feed';

/** Two accounts list the feed at `FEED_URL`. It synced with the first, and the user has deleted it. */
async function createDeletedFeedFixture() {
  const servers = { first: createFakeSyncServer(), second: createFakeSyncServer() };
  const device = createSyncDevice(
    await createTestApp({
      createSyncClient: (credentials) =>
        createFakeSyncClient(servers[credentials.username], credentials),
    }),
  );
  device.setProUnlocked(true);
  for (const [username, server] of Object.entries(servers)) {
    server.addItem(server.addFeed({ url: FEED_URL }), { title: 'Ferry' });
    await device.storeAccount({ ...CREDENTIALS, username });
    await device.sync.syncAccounts();
  }
  await device.library.deleteFeeds([(await device.listFeeds())[0].id]);
  await device.sync.syncAccounts();
  return { ...device, servers };
}

test('a deleted feed does not return through a second account', async () => {
  const { sync, listFeeds } = await createDeletedFeedFixture();

  await sync.syncAccounts();

  expect(await listFeeds()).toEqual([]);
});

test('only the account that synced the feed unsubscribes', async () => {
  const { servers } = await createDeletedFeedFixture();

  expect([servers.first.feeds.size, servers.second.feeds.size]).toEqual([0, 1]);
});

test('following the feed again restores its articles', async () => {
  const { sync, database, listArticles } = await createDeletedFeedFixture();
  await insertTestFeed(database, { url: FEED_URL });

  await sync.syncAccounts();

  expect(await listArticles()).toMatchObject([{ title: 'Ferry' }]);
});

test('subscribing again on the service restores the feed', async () => {
  const { sync, servers, listFeeds } = await createDeletedFeedFixture();
  servers.first.addFeed({ url: FEED_URL });

  await sync.syncAccounts();

  expect(await listFeeds()).toMatchObject([{ url: FEED_URL }]);
});

test('a feed that the second account links during a subscription request stays with it', async () => {
  const { sync, servers, database, getAccount, listFeeds } = await createDeletedFeedFixture();
  const firstAccount = await getAccount();
  servers.first.beforeResponse = (method) =>
    method === 'addFeed' && jest.advanceTimersByTimeAsync(0);

  await sync.addFeedToAccount(
    (await insertTestFeed(database, { url: FEED_URL })).id,
    firstAccount.id,
  );
  await sync.syncAccounts();

  expect(await listFeeds()).toMatchObject([{ accountId: firstAccount.id + 1 }]);
});
