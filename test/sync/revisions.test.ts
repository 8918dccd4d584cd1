import { searchArticles } from '../../src/database/repositories/articleRepository';
import { articles } from '../../src/database/schema';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createAccountFixture, createSyncedFixture } from './syncFixture';

installFakeTimers();

test('a revised title updates the article and keeps its state', async () => {
  const { sync, server, item, setSaved, listArticles } = await createSyncedFixture();
  await setSaved('Ferry');
  server.reviseItem(item, { title: 'Ferry delayed' });

  await sync.syncAccounts();

  expect(await listArticles()).toMatchObject([{ title: 'Ferry delayed', saved: true }]);
});

test('a revised text is indexed for search', async () => {
  const { sync, server, item, database } = await createSyncedFixture();
  server.reviseItem(item, { html: '<p>The ferry left an hour late.</p>' });

  await sync.syncAccounts();

  expect(await searchArticles(database, 'an hour late', 10)).toHaveLength(1);
});

test('a reported item with unchanged words keeps its full text', async () => {
  const { sync, server, item, database, getArticle } = await createSyncedFixture();
  await database.update(articles).set({ extractState: 'ok' });
  server.reviseItem(item, { html: '<p>The ferry left <em>on time.</em></p>' });

  await sync.syncAccounts();

  expect(await getArticle('Ferry')).toMatchObject({ extractState: 'ok' });
});

test('a revised item that is not stored is not downloaded', async () => {
  const { sync, server, remoteFeed } = await createSyncedFixture();
  server.reviseItem(server.addItem(remoteFeed, { read: true }), { title: 'Old news' });

  await sync.syncAccounts();

  expect(server.downloadedIds).toEqual([]);
});

test('an article that came from the feed itself keeps the feed’s text', async () => {
  const { sync, server, item, remoteFeed, database } = await createAccountFixture();
  const feed = await insertTestFeed(database, { url: remoteFeed.url });
  const { url, publishedAt } = item;
  const bodyText = 'The unabridged report.';
  await insertTestArticle(database, feed.id, {
    title: 'Ferry',
    url,
    publishedAt: publishedAt!,
    bodyText,
  });
  await sync.syncAccounts();
  server.reviseItem(item, {});

  await sync.syncAccounts();

  expect(await searchArticles(database, 'unabridged', 10)).toHaveLength(1);
});
