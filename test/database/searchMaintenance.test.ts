import { lte, sql } from 'drizzle-orm';
import {
  maintainSearchIndex,
  searchArticles,
} from '../../src/database/repositories/articleRepository';
import { articleContents, articles } from '../../src/database/schema';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

test('adds the excerpt that an earlier release dropped from the index', async () => {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database);
  await insertTestArticle(database, feed.id, { excerptHtml: '<p>Ferry</p>', bodyText: 'Glacier' });
  await database.update(articleContents).set({ fullHtml: '<p>Glacier</p>' });

  await maintainSearchIndex(database);

  expect(await searchArticles(database, 'glacier ferry', 10)).toHaveLength(1);
});

test('keeps the index within twice its size while articles are replaced', async () => {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database);
  const keptCount = 30;
  const sizes: number[] = [];

  for (let day = 0; day < 200; day += 1) {
    const bodyText = Array.from({ length: 100 }, (_, index) => `w${index}x${day}`).join(' ');
    const id = await insertTestArticle(database, feed.id, { bodyText });
    await database.delete(articles).where(lte(articles.id, id - keptCount));
    await maintainSearchIndex(database);
    sizes.push(...(await database.get(sql`select sum(length(block)) from article_search_data`)));
  }

  expect(Math.max(...sizes)).toBeLessThan(2 * sizes[keptCount - 1]);
});
