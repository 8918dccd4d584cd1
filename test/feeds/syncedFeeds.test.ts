import { syncAccounts } from '../../src/database/schema';
import { insertTestFeed } from '../support/libraryFixtures';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildRss,
  createFeedFixture,
  FEED_URL,
} from './feedFixtures';

async function createSyncedFeedFixture() {
  const fixture = await createFeedFixture();
  const [account] = await fixture.database
    .insert(syncAccounts)
    .values({ type: 'fever', username: 'ada', secretRef: 'secret' })
    .returning();
  const feed = await insertTestFeed(fixture.database, { url: FEED_URL, accountId: account.id });
  return { ...fixture, feed };
}

test('a refresh skips a feed whose articles a sync service supplies', async () => {
  const { service, httpServer } = await createSyncedFeedFixture();

  await service.refreshFeeds();

  expect(httpServer.requests).toEqual([]);
});

test('identifying a feed stores its language', async () => {
  const { service, feed, httpServer, listFeeds } = await createSyncedFeedFixture();
  httpServer.setRoute(FEED_URL, {
    body: buildRss([buildArticleItem('Ferry')], '<language>de</language>'),
  });

  await service.identifyFeeds([feed]);

  expect(await listFeeds()).toMatchObject([{ language: 'de' }]);
});

test('identifying a feed stores no articles', async () => {
  const { service, feed, publishItems, listArticles } = await createSyncedFeedFixture();
  publishItems([buildArticleItem('Ferry')]);

  await service.identifyFeeds([feed]);

  expect(await listArticles()).toEqual([]);
});

test('a feed that is identified as a show gets its episodes from refreshes', async () => {
  const { service, feed, publishItems, listEpisodes } = await createSyncedFeedFixture();
  publishItems([buildEpisodeItem('Glacier')]);
  await service.identifyFeeds([feed]);
  publishItems([buildEpisodeItem('Vault')]);

  await service.refreshFeeds();

  expect(await listEpisodes()).toMatchObject([{ title: 'Glacier' }, { title: 'Vault' }]);
});

test('failing to identify a feed records no error', async () => {
  const { service, feed, listFeeds } = await createSyncedFeedFixture();

  await service.identifyFeeds([feed]);

  expect(await listFeeds()).toMatchObject([{ errorCode: null, retryAfter: expect.any(Date) }]);
});

test('losing the connection does not postpone the identification of a feed', async () => {
  const { service, feed, networkMonitor, listFeeds } = await createSyncedFeedFixture();
  networkMonitor.setState({ isOnline: false });

  await service.identifyFeeds([feed]);

  expect(await listFeeds()).toMatchObject([{ retryAfter: null }]);
});
