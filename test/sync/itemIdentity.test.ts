import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createSyncFixture, CREDENTIALS } from './syncFixture';

const PAGE_URL = 'https://harbor.test/ferry';

installFakeTimers();

test('links an article whose address, title and date the service has rewritten', async () => {
  const { database, server, sync, storeAccount, listArticles } = await createSyncFixture();
  const feed = await insertTestFeed(database);
  const id = await insertTestArticle(database, feed.id, {
    url: `${PAGE_URL}?utm_source=rss`,
    publishedAt: new Date('2024-03-05T09:30:20Z'),
  });
  const { remoteId } = server.addItem(server.addFeed({ url: feed.url }), {
    url: PAGE_URL,
    title: '2024-03-05 09:30:20',
    publishedAt: new Date('2024-03-05T09:30:00Z'),
  });
  await storeAccount(CREDENTIALS);

  await sync.syncAccounts();

  expect(await listArticles()).toMatchObject([{ id, remoteId }]);
});

test('links a saved link to the item that the service lists later', async () => {
  const { imports, server, sync, storeAccount, listArticles } = await createSyncFixture();
  const id = await imports.importArticle(PAGE_URL);
  const { remoteId } = server.addItem(server.addFeed(), { url: `${PAGE_URL}/` });
  await storeAccount(CREDENTIALS);

  await sync.syncAccounts();

  expect(await listArticles()).toMatchObject([{ id, remoteId, saved: true }]);
});
