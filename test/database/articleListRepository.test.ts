import type { Database } from '../../src/database/createDatabase';
import {
  type ArticleFilter,
  getUnreadCountsByFeedId,
  listArticles,
  listCommuteArticles,
  listPlayableArticles,
  setArticlesRead,
} from '../../src/database/repositories/articleRepository';
import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { listHeadlineCandidates } from '../../src/database/repositories/headlineRepository';
import { addArticleTag, upsertTag } from '../../src/database/repositories/tagRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

let database: Database;
let feedId: number;

beforeEach(async () => {
  ({ database } = await createTestApp());
  feedId = (await insertTestFeed(database)).id;
});

async function listIds(filter: ArticleFilter, options = {}) {
  const articles = await listArticles(database, filter, { limit: 10, ...options });
  return articles.map(({ id }) => id);
}

test('lists the newest article first', async () => {
  const newerId = await insertTestArticle(database, feedId, { publishedAt: new Date(2000) });
  const olderId = await insertTestArticle(database, feedId, { publishedAt: new Date(1000) });

  expect(await listIds({ view: 'all' })).toEqual([newerId, olderId]);
});

test('continues after a cursor among articles with the same date', async () => {
  const publishedAt = new Date(1000);
  const firstId = await insertTestArticle(database, feedId, { publishedAt });
  const secondId = await insertTestArticle(database, feedId, { publishedAt });

  const ids = await listIds({ view: 'all' }, { cursor: { publishedAt, id: secondId } });

  expect(ids).toEqual([firstId]);
});

test('continues after a cursor in oldest-first order', async () => {
  const publishedAt = new Date(1000);
  const newestId = await insertTestArticle(database, feedId, { publishedAt: new Date(2000) });
  const firstId = await insertTestArticle(database, feedId, { publishedAt });
  const secondId = await insertTestArticle(database, feedId, { publishedAt });
  const cursor = { publishedAt, id: firstId };

  const ids = await listIds({ view: 'all', isOldestFirst: true }, { cursor });

  expect(ids).toEqual([secondId, newestId]);
});

test.each([
  ['unread', { read: true }],
  ['unread', { hidden: true }],
  ['saved', { saved: false }],
  ['all', { hidden: true }],
] as const)('the %s view omits an article with %j', async (view, state) => {
  await insertTestArticle(database, feedId, state);

  expect(await listIds({ view })).toEqual([]);
});

test('keeps an article that was read after the list was loaded', async () => {
  const articleId = await insertTestArticle(database, feedId);
  const readSince = new Date();

  await setArticlesRead(database, [articleId], true);

  expect(await listIds({ view: 'unread' }, { readSince })).toEqual([articleId]);
});

test('filters by folder', async () => {
  const folder = await getOrCreateFolder(database, 'Science');
  const folderFeed = await insertTestFeed(database, { folderId: folder.id });
  const articleId = await insertTestArticle(database, folderFeed.id);
  await insertTestArticle(database, feedId);

  expect(await listIds({ view: 'all', folderId: folder.id })).toEqual([articleId]);
});

test('requires all of the chosen tags', async () => {
  const travel = await upsertTag(database, { name: 'Travel', color: 'blue' });
  const rail = await upsertTag(database, { name: 'Rail', color: 'red' });
  const oneTagId = await insertTestArticle(database, feedId);
  const bothTagsId = await insertTestArticle(database, feedId);
  await addArticleTag(database, oneTagId, travel.id);
  await addArticleTag(database, bothTagsId, travel.id);
  await addArticleTag(database, bothTagsId, rail.id);

  expect(await listIds({ view: 'all', tagIds: [travel.id, rail.id] })).toEqual([bothTagsId]);
});

test('counts the visible unread articles of each feed', async () => {
  const emptyFeed = await insertTestFeed(database);
  await insertTestArticle(database, feedId);
  await insertTestArticle(database, feedId, { read: true });
  await insertTestArticle(database, feedId, { hidden: true });

  const counts = await getUnreadCountsByFeedId(database);

  expect(Object.fromEntries(counts)).toEqual({ [feedId]: 1, [emptyFeed.id]: 0 });
});

describe('a feed that is kept off Home', () => {
  let articleId: number;

  beforeEach(async () => {
    feedId = (await insertTestFeed(database, { showsOnHome: false })).id;
    articleId = await insertTestArticle(database, feedId, { saved: true });
  });

  test.each([
    ['Home', (filter) => listIds(filter)],
    ['Play all', (filter) => listPlayableArticles(database, filter)],
    ['the headlines', (filter) => listHeadlineCandidates(database, filter)],
    [
      'a commute',
      (filter) => listCommuteArticles(database, filter, { includesExcerpts: true, limit: 1 }),
    ],
  ])('is omitted from %s', async (_name, listRows) => {
    expect(await listRows({ view: 'unread' })).toEqual([]);
    expect(await listRows({ view: 'unread', feedId })).toHaveLength(1);
  });

  test('keeps its saved articles in Saved', async () => {
    expect(await listIds({ view: 'saved' })).toEqual([articleId]);
  });
});
