import {
  listArticleTexts,
  searchArticles,
  storeFullText,
} from '../../src/database/repositories/articleRepository';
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
  ['Polish typed in plain letters', 'A day in Łódź.', 'lodz'],
  ['Norwegian typed in plain letters', 'Tromsø and Bodø.', 'tromso bodo'],
  ['German typed in plain letters', 'Die Straße.', 'strasse'],
  ['Turkish typed in plain letters', 'Kırmızı bayrak.', 'kirmizi'],
  ['Greek without its accent', 'Η Αθήνα σήμερα.', 'Αθηνα'],
  ['Greek capitals by their accented form', 'ΑΘΗΝΑ', 'Αθήνα'],
  ['plain letters by their Polish form', 'A day in Lodz.', 'Łódź'],
  ['the start of a Polish word', 'A day in Wrocław.', 'wrocl'],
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

test('shows the spelling of the author in the snippet', async () => {
  const { database } = await createFixture('In Łódź today');

  const [result] = await searchArticles(database, 'lodz', 10);

  expect(result?.snippetParts).toEqual(['In ', 'Łódź', ' today']);
});

describe('after the full text has replaced the excerpt', () => {
  async function createOpenedFixture() {
    const { database, articleId } = await createFixture('The ferry left on time.');
    await storeFullText(database, articleId, { fullHtml: '<p>Glacier</p>', bodyText: 'Glacier' });
    return { database, articleId };
  }

  test('the excerpt is still searched', async () => {
    const { database } = await createOpenedFixture();

    expect(await searchArticles(database, 'ferry', 10)).toHaveLength(1);
  });

  test('a summary gets only the full text', async () => {
    const { database, articleId } = await createOpenedFixture();

    expect(await listArticleTexts(database, [articleId])).toMatchObject([{ bodyText: 'Glacier' }]);
  });
});
