import { getArticle } from '../../src/database/repositories/articleRepository';
import {
  deleteFeeds,
  getFeed,
  listSubscribedFeeds,
} from '../../src/database/repositories/feedRepository';
import { addArticleTag, upsertTag } from '../../src/database/repositories/tagRepository';
import { queueItems } from '../../src/database/schema';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

async function createFixture(articleOverrides = {}) {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database);
  const articleId = await insertTestArticle(database, feed.id, articleOverrides);
  return { database, feedId: feed.id, articleId };
}

test('deletes a feed that has no protected article', async () => {
  const { database, feedId } = await createFixture();

  await deleteFeeds(database, [feedId]);

  expect(await getFeed(database, feedId)).toBeUndefined();
});

test('keeps a saved article', async () => {
  const { database, feedId, articleId } = await createFixture({ saved: true });

  await deleteFeeds(database, [feedId]);

  expect(await getArticle(database, articleId)).toBeDefined();
});

test('keeps a tagged article', async () => {
  const { database, feedId, articleId } = await createFixture();
  const tag = await upsertTag(database, { name: 'Travel', color: 'blue' });
  await addArticleTag(database, articleId, tag.id);

  await deleteFeeds(database, [feedId]);

  expect(await getArticle(database, articleId)).toBeDefined();
});

test('keeps a queued article', async () => {
  const { database, feedId, articleId } = await createFixture();
  await database.insert(queueItems).values({ refType: 'article', refId: articleId, order: 0 });

  await deleteFeeds(database, [feedId]);

  expect(await getArticle(database, articleId)).toBeDefined();
});

test('stops listing a feed that remains for its saved article', async () => {
  const { database, feedId } = await createFixture({ saved: true });

  await deleteFeeds(database, [feedId]);

  expect(await listSubscribedFeeds(database)).toEqual([]);
});
