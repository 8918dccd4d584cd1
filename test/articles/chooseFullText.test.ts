import { listPlayableArticles } from '../../src/database/repositories/articleRepository';
import { buildAnnouncement } from '../../src/narration/buildAnnouncement';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createArticleFixture, EXTRACT_URL, EXTRACTED_PAGE } from './articleFixture';

const ESSAY_HTML = '<p>The ferry left on time and crossed the bay.</p>'.repeat(40);
const ITEM = {
  title: 'Ferry keeps its timetable',
  excerptHtml: '<p>Despite winter storms, every crossing arrived before noon.</p>',
};
const CONSENT_PAGE = {
  title: 'Before you continue',
  html: '<p>We and our partners use cookies to store information on your device.</p>'.repeat(3),
  finalUrl: 'https://consent.test/ask',
};

/** Opens an article of a feed whose site is harbor.test, for which the server returns `page`. */
async function openArticle(item = {}, page = {}) {
  const fixture = await createArticleFixture();
  const feed = await insertTestFeed(fixture.database, { siteUrl: 'https://harbor.test/' });
  const id = await insertTestArticle(fixture.database, feed.id, { ...ITEM, ...item });
  fixture.httpServer.setRoute(EXTRACT_URL, { body: { ...EXTRACTED_PAGE, ...page } });
  await fixture.articles.fetchFullText(id);
  const loadFullHtml = async () => (await fixture.loadArticle(id)).content.fullHtml;
  return { ...fixture, id, feedId: feed.id, loadFullHtml };
}

const LONG_PAGE = { html: EXTRACTED_PAGE.html.repeat(5) };

describe('the automatic choice', () => {
  test.each([
    ['after a redirect', CONSENT_PAGE],
    ['at the address of the article', { ...CONSENT_PAGE, finalUrl: undefined }],
  ])('records an unrelated page %s as a failure', async (_condition, page) => {
    const { id, loadArticle } = await openArticle({}, page);

    expect(await loadArticle(id)).toMatchObject({
      extractErrorCode: 'unrelatedPage',
      author: null,
      content: { fullHtml: null },
    });
  });

  test('uses a page that has another title but contains the excerpt', async () => {
    const page = {
      title: 'No delays',
      html: ITEM.excerptHtml + ESSAY_HTML,
      finalUrl: 'https://harbor.test/moved',
    };

    const { loadFullHtml } = await openArticle({}, page);

    expect(await loadFullHtml()).toBe(page.html);
  });

  test('keeps a comment on the article of another site', async () => {
    const excerptHtml = '<blockquote>The ferry left on time.</blockquote><p>Mine never does.</p>';

    const { id, loadArticle } = await openArticle(
      { url: 'https://courier.test/ferry', excerptHtml },
      LONG_PAGE,
    );

    expect(await loadArticle(id)).toMatchObject({
      extractState: 'ok',
      author: null,
      content: { fullHtml: null },
    });
  });

  test.each([ITEM.excerptHtml, '94 points, <a href="https://harbor.test/1">8 comments</a>'])(
    'uses the page of another site for the aggregator item %s',
    async (excerptHtml) => {
      const { loadFullHtml } = await openArticle(
        { url: 'https://courier.test/ferry', excerptHtml },
        LONG_PAGE,
      );

      expect(await loadFullHtml()).toBe(LONG_PAGE.html);
    },
  );

  test('keeps a post that is one of many on its page', async () => {
    const { loadFullHtml } = await openArticle(
      { url: 'https://harbor.test/monday#a1030' },
      { title: 'Monday', html: ESSAY_HTML + ITEM.excerptHtml },
    );

    expect(await loadFullHtml()).toBeNull();
  });

  test('gives a photo story the introduction of its feed and the photos of its page', async () => {
    const url = 'https://harbor.test/photos';
    const excerptHtml = `${ITEM.excerptHtml}<a href="${url}">Continue reading…</a>`;

    const { id, loadDocument } = await openArticle(
      { url, excerptHtml },
      { html: '<img src="/1.jpg"><img src="/2.jpg">' },
    );

    expect((await loadDocument(id)).blocks.map(({ type }) => type)).toEqual([
      'text',
      'image',
      'image',
    ]);
  });

  test('keeps the order of the paragraphs where the feed has more of them than the page', async () => {
    const ending = '<p>Next spring a second vessel joins the route, and then…</p>';

    const { id, loadDocument } = await openArticle(
      { excerptHtml: ITEM.excerptHtml + ending },
      { html: `<img src="/1.jpg">${ITEM.excerptHtml}` },
    );

    expect((await loadDocument(id)).blocks).toMatchObject([
      { type: 'image' },
      { text: expect.stringContaining('Despite winter storms') },
      { text: expect.stringContaining('Next spring') },
    ]);
  });

  test('refuses a redirect to the home page, although that has the excerpt', async () => {
    const page = { html: ITEM.excerptHtml + ESSAY_HTML, finalUrl: 'https://harbor.test/' };

    const { loadFullHtml } = await openArticle({}, { ...page, title: 'Harbor News' });

    expect(await loadFullHtml()).toBeNull();
  });

  test('links to the pages that the server did not include', async () => {
    const { id, loadDocument } = await openArticle(
      {},
      { ...LONG_PAGE, nextPageUrl: 'https://harbor.test/11' },
    );

    expect((await loadDocument(id)).blocks.at(-1)).toMatchObject({
      type: 'note',
      content: { spans: [{ href: 'https://harbor.test/11' }] },
    });
  });
});

describe('a feed that carries whole articles', () => {
  test.each([
    ['a short post', '<p>No ferry today.</p>', 0],
    ['a truncated post', `${ESSAY_HTML}<p>And then […]</p>`, 1],
  ])('decides whether %s needs its page', async (_condition, excerptHtml, requestCount) => {
    const { articles, httpServer, insertArticle } = await createArticleFixture();
    for (let index = 0; index < 3; index += 1) await insertArticle({ excerptHtml: ESSAY_HTML });

    await articles.fetchFullText(await insertArticle({ excerptHtml }));

    expect(httpServer.requests).toHaveLength(requestCount);
  });
});

describe('a paywalled page', () => {
  test('is announced as a preview', async () => {
    const { id, loadDocument } = await openArticle({}, { isPreview: true });

    expect(buildAnnouncement(await loadDocument(id), 'en')).toContain('This is a preview.');
  });

  test('does not make a preview of a complete text in the feed', async () => {
    const { id, loadArticle } = await openArticle({ excerptHtml: ESSAY_HTML }, { isPreview: true });

    expect(await loadArticle(id)).toMatchObject({ isPreview: false, content: { fullHtml: null } });
  });

  test('is left out of automatic queueing', async () => {
    const { database } = await openArticle({}, { isPreview: true });

    expect(await listPlayableArticles(database, { view: 'all' })).toEqual([]);
  });
});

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
