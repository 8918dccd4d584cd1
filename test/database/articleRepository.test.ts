import { getArticle, insertArticles } from '../../src/database/repositories/articleRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';

const ARTICLE = {
  guid: 'ferry',
  title: 'Night ferry',
  publishedAt: new Date(1_700_000_000_000),
  excerptHtml: '<p>It left on time.</p>',
  bodyText: 'It left on time.',
};

async function createFixture() {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database);

  /** Inserts one article for each of `overrides`, and returns those that were stored. */
  async function insertAndLoad(...overrides: object[]) {
    const newArticles = overrides.map((fields) => ({ ...ARTICLE, ...fields }));
    const ids = await insertArticles(database, feed.id, newArticles);
    return Promise.all(ids.map((id) => getArticle(database, id)));
  }

  return { insertAndLoad };
}

test('ignores a guid that the feed already has', async () => {
  const { insertAndLoad } = await createFixture();
  await insertAndLoad({ guid: 'same' });

  expect(await insertAndLoad({ guid: 'same' })).toEqual([]);
});

test('stores the first of two articles with one guid', async () => {
  const { insertAndLoad } = await createFixture();

  const stored = await insertAndLoad({ excerptHtml: 'First' }, { excerptHtml: 'Second' });

  expect(stored).toMatchObject([{ content: { excerptHtml: 'First' } }]);
});

test('gives an omitted column its default', async () => {
  const { insertAndLoad } = await createFixture();

  expect(await insertAndLoad({})).toMatchObject([
    { extractState: 'pending', read: false, url: null },
  ]);
});

test.each(['007', 'null', '{"a": 1}', 'A \\ "quote"\n', '渡し船 ⛴️🌊'])(
  'stores the title %j unchanged',
  async (title) => {
    const { insertAndLoad } = await createFixture();

    expect(await insertAndLoad({ title })).toMatchObject([{ title }]);
  },
);
