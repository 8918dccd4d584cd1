import { lte, sql } from 'drizzle-orm';
import { createDatabase } from '../../src/database/createDatabase';
import {
  maintainSearchIndex,
  searchArticles,
} from '../../src/database/repositories/articleRepository';
import { articles } from '../../src/database/schema';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createReleasedDatabase } from './createReleasedDatabase';

test('finds the excerpt of an article that was opened before the upgrade', async () => {
  const driver = await createReleasedDatabase();
  await driver.executeStatement("UPDATE article_contents SET excerpt_html = '<p>Glacier</p>'");
  const { database } = createDatabase(driver);

  expect(await searchArticles(database, 'glacier early', 10)).toHaveLength(1);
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
