import { articleContents } from '../../src/database/schema';
import { CAPTIVE_PORTAL_RESPONSE } from '../fakes/createFakeHttpServer';
import { flushPromises } from '../support/createListener';
import { createArticleFixture, EXTRACT_URL, EXTRACTED_PAGE } from './articleFixture';

test('stores the extracted text with its word count and author', async () => {
  const { articles, insertArticle, loadArticle } = await createArticleFixture();
  const id = await insertArticle();

  await articles.fetchFullText(id);

  expect(await loadArticle(id)).toMatchObject({
    extractState: 'ok',
    wordCount: 11,
    author: 'Ada Marsh',
    content: { fullHtml: EXTRACTED_PAGE.html },
  });
});

test('keeps the text of a feed that is longer than the extraction', async () => {
  const { articles, insertArticle, loadArticle } = await createArticleFixture();
  const id = await insertArticle({ excerptHtml: '<p>The feed has the whole story.</p>'.repeat(5) });

  await articles.fetchFullText(id);

  expect(await loadArticle(id)).toMatchObject({ extractState: 'ok', content: { fullHtml: null } });
});

test('keeps the audio of the feed when the page has none', async () => {
  const { articles, insertArticle, loadDocument } = await createArticleFixture();
  const id = await insertArticle({
    excerptHtml: '<audio src="/ferry.mp3"></audio>The ferry left.',
  });

  await articles.fetchFullText(id);

  expect((await loadDocument(id)).blocks).toMatchObject([
    { kind: 'audio' },
    { text: expect.stringContaining('at noon') },
  ]);
});

test('keeps the image of a feed item that has no text', async () => {
  const { articles, insertArticle, loadDocument } = await createArticleFixture();
  const id = await insertArticle({ excerptHtml: '<img src="/comic.png">' });

  await articles.fetchFullText(id);

  expect((await loadDocument(id)).blocks).toMatchObject([{ type: 'image' }, { type: 'text' }]);
});

test('sends one request for simultaneous and repeated calls', async () => {
  const { articles, httpServer, insertArticle } = await createArticleFixture();
  const id = await insertArticle();

  await Promise.all([articles.fetchFullText(id), articles.fetchFullText(id)]);
  await articles.fetchFullText(id);

  expect(httpServer.requests).toHaveLength(1);
});

test.each([
  ['a timeout', { status: 504, body: { code: 'fetchTimeout' } }, 'fetchTimeout'],
  ['a gateway error', { status: 503, body: 'Unavailable' }, 'serverUnreachable'],
  ['a captive portal', CAPTIVE_PORTAL_RESPONSE, 'serverUnreachable'],
])('records %s as a failure', async (_condition, response, extractErrorCode) => {
  const { articles, httpServer, insertArticle, loadArticle } = await createArticleFixture();
  const id = await insertArticle();
  httpServer.setRoute(EXTRACT_URL, response);

  await articles.fetchFullText(id);

  expect(await loadArticle(id)).toMatchObject({ extractState: 'failed', extractErrorCode });
});

test.each([
  ['has no URL', { url: null }],
  ['is only a video', { videoOnly: true }],
])('sends no request for an article that %s', async (_condition, overrides) => {
  const { articles, httpServer, insertArticle } = await createArticleFixture();

  await articles.fetchFullText(await insertArticle(overrides));

  expect(httpServer.requests).toEqual([]);
});

test('replaces the translation of an excerpt with the full text', async () => {
  const { articles, database, insertArticle, loadDocument } = await createArticleFixture();
  const id = await insertArticle();
  await database
    .update(articleContents)
    .set({ translatedHtml: 'Die Fähre', translatedLang: 'de', translationActive: true });

  await articles.fetchFullText(id);

  expect((await loadDocument(id)).blocks).toMatchObject([
    { text: expect.stringContaining('at noon') },
  ]);
});

test('saving an article requests its full text', async () => {
  const { articles, httpServer, insertArticle } = await createArticleFixture();
  const id = await insertArticle({ url: 'https://harbor.test/ferry' });

  await articles.setSaved([id], true);
  await flushPromises();

  expect(httpServer.requests).toMatchObject([{ body: '{"url":"https://harbor.test/ferry"}' }]);
});
