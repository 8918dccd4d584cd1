import { getAdjacentArticles } from '../../src/database/repositories/articleRepository';
import { createArticleFixture } from '../articles/articleFixture';

/** Opens "Ferry 3" of five articles, of which "Tide 2" has just been read. */
async function findAdjacentTitles(list) {
  const { articles, database, insertArticle, loadArticle } = await createArticleFixture();
  const ids = [];
  for (const title of ['Ferry 1', 'Tide 2', 'Ferry 3', 'Tide 4', 'Ferry 5']) {
    ids.push(await insertArticle({ title, excerptHtml: '' }));
  }
  await articles.setRead([ids[1], ids[2]], true);
  const { previous, next } = await getAdjacentArticles(database, list, await loadArticle(ids[2]));
  return [previous?.title, next?.title];
}

test.each([
  [{ filter: { view: 'all' } }, ['Tide 4', 'Tide 2']],
  [{ filter: { view: 'all', isOldestFirst: true } }, ['Tide 2', 'Tide 4']],
  [{ filter: { view: 'all', searchText: 'ferry' } }, ['Ferry 5', 'Ferry 1']],
  [{ filter: { view: 'unread' } }, ['Tide 4', 'Ferry 1']],
  [{ filter: { view: 'unread' }, readSinceMs: 1 }, ['Tide 4', 'Tide 2']],
  [{ filter: { view: 'all', searchText: '?' } }, [undefined, undefined]],
  [{ filter: { view: 'saved' } }, [undefined, undefined]],
])('finds in the list %j the articles %j', async (list, expectedTitles) => {
  expect(await findAdjacentTitles(list)).toEqual(expectedTitles);
});
