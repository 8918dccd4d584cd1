import { listArticles, searchArticles } from '../../src/database/repositories/articleRepository';
import { deleteFeeds } from '../../src/database/repositories/feedRepository';
import { articleTags, tags } from '../../src/database/schema';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

/** Creates a deleted feed with a saved and a tagged article, both of which a rule hides. */
async function createFixture() {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database);
  const savedId = await insertTestArticle(database, feed.id, { hidden: true, saved: true });
  const taggedId = await insertTestArticle(database, feed.id, { hidden: true });
  const [tag] = await database.insert(tags).values({ name: 'Boats', color: 'blue' }).returning();
  await database.insert(articleTags).values({ articleId: taggedId, tagId: tag.id });
  await deleteFeeds(database, [feed.id]);
  return { database, savedId, taggedId, tagId: tag.id };
}

test.each(['unread', 'all'] as const)(
  'a tag lists its hidden article in the %s view',
  async (view) => {
    const { database, taggedId, tagId } = await createFixture();

    const listedArticles = await listArticles(database, { view, tagIds: [tagId] }, { limit: 10 });

    expect(listedArticles).toMatchObject([{ id: taggedId }]);
  },
);

test('search finds the hidden articles that are saved or tagged, and no other', async () => {
  const { database, savedId, taggedId } = await createFixture();
  await insertTestArticle(database, (await insertTestFeed(database)).id, { hidden: true });

  const results = await searchArticles(database, 'ferry', 10);

  expect(results).toMatchObject([{ id: taggedId }, { id: savedId }]);
});
