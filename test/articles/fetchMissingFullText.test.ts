import { queueItems } from '../../src/database/schema';
import { installFakeClock, moveClock } from '../support/fakeClock';
import { createArticleFixture, EXTRACT_URL, EXTRACTED_PAGE } from './articleFixture';

installFakeClock();

test('fetches failed, saved and queued articles and no others', async () => {
  const { articles, database, insertArticle, loadArticle } = await createArticleFixture();
  const queuedId = await insertArticle();
  await database.insert(queueItems).values({ refType: 'article', refId: queuedId, order: 0 });
  const ids = [
    queuedId,
    await insertArticle({ extractState: 'failed' }),
    await insertArticle({ saved: true }),
    await insertArticle(),
  ];

  await articles.fetchMissingFullText();

  const states = (await Promise.all(ids.map(loadArticle))).map((article) => article.extractState);
  expect(states).toEqual(['ok', 'ok', 'ok', 'pending']);
});

test('retries a page later, however often it failed within a minute', async () => {
  const { articles, failExtractions, httpServer, insertArticle, loadArticle } =
    await createArticleFixture();
  const id = await insertArticle({ saved: true });
  failExtractions('fetchTimeout');
  for (let count = 0; count < 12; count += 1) await articles.fetchFullText(id);
  httpServer.setRoute(EXTRACT_URL, { body: EXTRACTED_PAGE });
  moveClock({ minutes: 5 });

  await articles.fetchMissingFullText();

  expect((await loadArticle(id)).extractState).toBe('ok');
});

test.each([
  ['fetchFailed', { seconds: 1 }, 2],
  ['fetchFailed', { days: 7 }, 9],
  ['unsupportedContent', { days: 7 }, 1],
])('after %s, 12 runs that are %j apart send %i requests', async (code, gap, expectedCount) => {
  const { articles, failExtractions, httpServer, insertArticle } = await createArticleFixture();
  await insertArticle({ saved: true });
  failExtractions(code);

  for (let count = 0; count < 12; count += 1) {
    await articles.fetchMissingFullText();
    moveClock(gap);
  }

  expect(httpServer.requests).toHaveLength(expectedCount);
});

test('retries after any number of offline refreshes', async () => {
  const { articles, insertArticle, loadArticle, networkMonitor } = await createArticleFixture();
  const id = await insertArticle({ saved: true });
  networkMonitor.setState({ isOnline: false });
  for (let count = 0; count < 6; count += 1) await articles.fetchMissingFullText();

  networkMonitor.setState({ isOnline: true });
  await articles.fetchMissingFullText();

  expect((await loadArticle(id)).extractState).toBe('ok');
});

test('ends after one batch when the server is rate limiting', async () => {
  const { articles, failExtractions, httpServer, insertArticle } = await createArticleFixture();
  for (let count = 0; count < 20; count += 1) await insertArticle({ saved: true });
  failExtractions('rateLimited');

  await articles.fetchMissingFullText();

  expect(httpServer.requests).toHaveLength(6);
});
