import { searchArticles, storeFullText } from '../../src/database/repositories/articleRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

async function createFixture(bodyText: string) {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database);
  const articleId = await insertTestArticle(database, feed.id, { title: 'Headline', bodyText });
  return { database, articleId };
}

test.each([
  ['the title', 'Body.', 'headline'],
  ['a word without its accents or case', 'The Café reopened.', 'CAFE'],
  ['the start of the last word', 'The ferry left.', 'the fer'],
  ['the first two letters of the last word', 'The ferry left.', 'the fe'],
  ['Cyrillic in another case', 'Паром ушёл вовремя.', 'паром'],
  ['Chinese', '今天北京天气很好', '北京'],
  ['Japanese', '東京でラーメンを食べた', 'ラーメン'],
  ['an operator as a word', 'To be or not to be.', 'be OR NOT'],
  ['text with query syntax', 'The title: ferry (late).', '"title:ferry (late* ^ -'],
])('finds %s', async (_description, bodyText, query) => {
  const { database } = await createFixture(bodyText);

  expect(await searchArticles(database, query, 10)).toHaveLength(1);
});

test.each([
  ['a query with one missing word', 'The ferry left.', 'ferry OR train'],
  ['Chinese characters that are not adjacent', '北方的京剧', '北京'],
  ['a query of punctuation only', 'The ferry left.', '"*'],
])('finds nothing for %s', async (_description, bodyText, query) => {
  const { database } = await createFixture(bodyText);

  expect(await searchArticles(database, query, 10)).toEqual([]);
});

test('splits the snippet around the match', async () => {
  const { database } = await createFixture('今天北京天气');

  const [result] = await searchArticles(database, '北京', 10);

  expect(result?.snippetParts).toEqual(['今天', '北京', '天气']);
});

test('searches the full text once it is stored', async () => {
  const { database, articleId } = await createFixture('An excerpt.');

  await storeFullText(database, articleId, { fullHtml: '<p>Glacier</p>', bodyText: 'Glacier' });

  expect(await searchArticles(database, 'glacier', 10)).toHaveLength(1);
});
