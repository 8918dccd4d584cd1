import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createArticleFixture, EXTRACT_URL, EXTRACTED_PAGE } from './articleFixture';
import { CONSENT_PAGE, ESSAY_HTML, LONG_PAGE, openArticle } from './fullTextFixture';

describe('the choice of the user', () => {
  test('switches to the feed text', async () => {
    const { articles, id, loadFullHtml } = await openArticle({}, LONG_PAGE);

    await articles.switchText(id, 'feed');

    expect(await loadFullHtml()).toBeNull();
  });

  test('switches back to the page offline', async () => {
    const { articles, id, loadFullHtml, networkMonitor } = await openArticle({}, LONG_PAGE);
    networkMonitor.setState({ isOnline: false });
    await articles.switchText(id, 'feed');

    await articles.switchText(id, 'page');

    expect(await loadFullHtml()).toBe(LONG_PAGE.html);
  });

  test('overrides the refusal of an unrelated page', async () => {
    const { articles, id, loadFullHtml } = await openArticle({}, CONSENT_PAGE);

    await articles.switchText(id, 'page');

    expect(await loadFullHtml()).toBe(CONSENT_PAGE.html);
  });

  test('for a feed applies to its stored articles', async () => {
    const { articles, feedId, id, library, loadFullHtml } = await openArticle({
      excerptHtml: ESSAY_HTML,
    });

    await library.setTextSource(feedId, 'page');
    await articles.fetchFullText(id);

    expect(await loadFullHtml()).toBe(EXTRACTED_PAGE.html);
  });

  test('of the feed text sends no request', async () => {
    const { articles, database, httpServer } = await createArticleFixture();
    const feed = await insertTestFeed(database, { textSource: 'feed' });

    await articles.fetchFullText(await insertTestArticle(database, feed.id));

    expect(httpServer.requests).toEqual([]);
  });
});

describe('fetching the page again', () => {
  test('bypasses the cache of the server', async () => {
    const { articles, httpServer, id } = await openArticle({}, LONG_PAGE);

    await articles.refetchPage(id);

    expect(httpServer.requests.at(-1)?.body).toContain('"bypassCache":true');
  });

  test('keeps a text that the user chose if the site now sends an unrelated page', async () => {
    const { articles, httpServer, id, loadFullHtml } = await openArticle({
      excerptHtml: ESSAY_HTML,
    });
    await articles.switchText(id, 'page');
    httpServer.setRoute(EXTRACT_URL, { body: { ...EXTRACTED_PAGE, ...CONSENT_PAGE } });

    await expect(articles.refetchPage(id)).rejects.toThrow('a different page');

    expect(await loadFullHtml()).toBe(EXTRACTED_PAGE.html);
  });

  test('keeps the text if it fails', async () => {
    const { articles, failExtractions, id, loadArticle } = await openArticle({}, LONG_PAGE);
    failExtractions('fetchTimeout');

    await expect(articles.refetchPage(id)).rejects.toThrow('took too long');

    expect(await loadArticle(id)).toMatchObject({
      extractState: 'ok',
      content: { fullHtml: LONG_PAGE.html },
    });
  });
});
