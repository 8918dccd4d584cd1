import { listUnreadArticleIds } from '../../src/database/repositories/articleRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

test('leaves the articles outside the filter unread', async () => {
  const app = await createTestApp();
  const feed = await insertTestFeed(app.database);
  const otherFeed = await insertTestFeed(app.database);
  await insertTestArticle(app.database, feed.id);
  const otherId = await insertTestArticle(app.database, otherFeed.id);

  await app.articles.markAllRead({ view: 'unread', feedId: feed.id });

  expect(await listUnreadArticleIds(app.database, { view: 'all' })).toEqual([otherId]);
});

test('undoes only its own change', async () => {
  const app = await createTestApp();
  const feed = await insertTestFeed(app.database);
  const unreadId = await insertTestArticle(app.database, feed.id);
  await insertTestArticle(app.database, feed.id, { read: true });
  await app.articles.markAllRead({ view: 'all' });

  await app.shownNotices[0]?.action?.onPress();

  expect(await listUnreadArticleIds(app.database, { view: 'all' })).toEqual([unreadId]);
});

test('leaves the articles from `publishedBefore` on unread', async () => {
  const app = await createTestApp();
  const feed = await insertTestFeed(app.database);
  await insertTestArticle(app.database, feed.id, { publishedAt: new Date(999) });
  const newerId = await insertTestArticle(app.database, feed.id, { publishedAt: new Date(1000) });

  await app.articles.markAllRead({ view: 'unread' }, { publishedBefore: new Date(1000) });

  expect(await listUnreadArticleIds(app.database, { view: 'all' })).toEqual([newerId]);
});

test('reports no count when nothing is unread', async () => {
  const app = await createTestApp();

  await app.articles.markAllRead({ view: 'all' });

  expect(app.shownNotices).toMatchObject([{ message: 'Nothing to mark read' }]);
});
