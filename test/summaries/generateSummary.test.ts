import { getSummary, setSummarySaved } from '../../src/database/repositories/summaryRepository';
import { articleContents, queueItems } from '../../src/database/schema';
import { createSummaryFixture, SUMMARIZE_URL } from './summaryFixture';

test('stores the summary unsaved', async () => {
  const { articleId, database, generateSummary } = await createSummaryFixture();

  const id = await generateSummary();

  expect(await getSummary(database, id)).toMatchObject({
    title: 'Ferry',
    text: 'Harbor Post reports no delay.',
    articleIds: [articleId],
    provider: 'openai',
    model: 'large',
    saved: false,
  });
});

test('sends the full text with its source and title', async () => {
  const { generateSummary, getLastRequestBody } = await createSummaryFixture();

  await generateSummary();

  expect(getLastRequestBody().text).toBe(
    'Source: Harbor Post\nTitle: Ferry\n\nThe ferry left on time. It reached the island at noon.',
  );
});

test.each([
  [true, 'Title: Fähre\n\nPünktlich.'],
  [false, 'Title: Ferry\n\nThe ferry left on time.'],
])('follows translationActive=%s', async (translationActive, expectedText) => {
  const { database, articleId, articles, generateSummary, getLastRequestBody } =
    await createSummaryFixture();
  await articles.fetchFullText(articleId);
  await database
    .update(articleContents)
    .set({ translatedTitle: 'Fähre', translatedHtml: '<p>Pünktlich.</p>', translationActive });

  await generateSummary();

  expect(getLastRequestBody().text).toContain(expectedText);
});

test('sends Japanese text without the separators of the search index', async () => {
  const { generateSummary, getLastRequestBody, insertArticle } = await createSummaryFixture();
  const articleId = await insertArticle({ excerptHtml: '船は出ました。', url: null });

  await generateSummary({ articleIds: [articleId] });

  expect(getLastRequestBody().text).toContain('船は出ました。');
});

test('sends only the selected passage', async () => {
  const { generateSummary, getLastRequestBody } = await createSummaryFixture();

  await generateSummary({ passage: 'It rained.' });

  expect(getLastRequestBody().text).toBe('Source: Harbor Post\nTitle: Ferry\n\nIt rained.');
});

test('uses the preferred model', async () => {
  const { summaries, generateSummary, getLastRequestBody } = await createSummaryFixture();
  summaries.prefsStore.setState({ modelByProvider: { openai: 'small' } });

  await generateSummary();

  expect(getLastRequestBody().model).toBe('small');
});

test('uses the first model when the preferred one is no longer listed', async () => {
  const { summaries, generateSummary, getLastRequestBody } = await createSummaryFixture();
  summaries.prefsStore.setState({ modelByProvider: { openai: 'retired' } });

  await generateSummary();

  expect(getLastRequestBody().model).toBe('large');
});

test.each([
  ['keyRejected', 401, 'Key rejected'],
  ['providerRateLimited', 429, 'Rate limited, try later'],
  ['workspaceRequired', 403, 'Key needs a workspace'],
  ['accountRestricted', 403, 'Account restricted'],
  ['outOfCredit', 402, 'Out of credit'],
  ['providerUnavailable', 502, 'Provider unavailable'],
  ['summaryFailed', 502, 'No summary came back'],
])('reports %s and stores nothing', async (code, status, expectedMessage) => {
  const { httpServer, generateSummary, listSummaryIds } = await createSummaryFixture();
  httpServer.setRoute(SUMMARIZE_URL, { status, body: { code, message: code } });

  await expect(generateSummary()).rejects.toMatchObject({ message: expectedMessage });

  expect(await listSummaryIds()).toEqual([]);
});

test('sends no request on the free tier', async () => {
  const { httpServer, generateSummary, setProUnlocked } = await createSummaryFixture();
  setProUnlocked(false);

  await expect(generateSummary()).rejects.toThrow('Summaries need PRO');

  expect(httpServer.requests).toEqual([]);
});

test('rejects more than 100 articles', async () => {
  const { generateSummary } = await createSummaryFixture();
  const articleIds = Array.from({ length: 101 }, (_, index) => index);

  await expect(generateSummary({ scope: 'batch', articleIds })).rejects.toThrow(
    'Select at most 100 stories',
  );
});

test('reports a request as running until it ends', async () => {
  const { generateSummary, summaries } = await createSummaryFixture();
  const states = [];
  summaries.generationStore.subscribe(({ isRunning }) => states.push(isRunning));

  await generateSummary();

  expect(states).toEqual([true, false]);
});

describe('after ten newer summaries', () => {
  async function createPruningFixture() {
    const fixture = await createSummaryFixture();
    const oldestId = await fixture.generateSummary();

    /** Returns their ids, newest first. */
    async function generateTenSummaries() {
      const ids: number[] = [];
      while (ids.length < 10) ids.unshift(await fixture.generateSummary());
      return ids;
    }
    return { ...fixture, oldestId, generateTenSummaries };
  }

  test('deletes a summary that is neither saved nor queued', async () => {
    const { generateTenSummaries, listSummaryIds } = await createPruningFixture();

    const newerIds = await generateTenSummaries();

    expect(await listSummaryIds()).toEqual(newerIds);
  });

  test('keeps a saved summary', async () => {
    const { database, oldestId, generateTenSummaries, listSummaryIds } =
      await createPruningFixture();
    await setSummarySaved(database, oldestId, true);

    await generateTenSummaries();

    expect(await listSummaryIds()).toContain(oldestId);
  });

  test('keeps a queued summary', async () => {
    const { database, oldestId, generateTenSummaries, listSummaryIds } =
      await createPruningFixture();
    await database.insert(queueItems).values({ refType: 'summary', refId: oldestId, order: 0 });

    await generateTenSummaries();

    expect(await listSummaryIds()).toContain(oldestId);
  });
});

test('refuses an article that has only a title', async () => {
  const { generateSummary, insertArticle } = await createSummaryFixture();
  const articleId = await insertArticle({ excerptHtml: '', url: null });

  await expect(generateSummary({ articleIds: [articleId] })).rejects.toThrow('no text');
});
