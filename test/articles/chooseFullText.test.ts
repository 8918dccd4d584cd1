import { listPlayableArticles } from '../../src/database/repositories/articleRepository';
import { buildAnnouncement } from '../../src/narration/buildAnnouncement';
import { createArticleFixture } from './articleFixture';
import { CONSENT_PAGE, ESSAY_HTML, ITEM, LONG_PAGE, openArticle } from './fullTextFixture';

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

describe('a feed of excerpts', () => {
  const buildWords = (count: number) => 'ferry '.repeat(count).trim();
  const photo = `<figure><img src="/pier.jpg"><figcaption>${buildWords(25)}</figcaption></figure>`;

  test.each([
    ['captions', photo.repeat(8)],
    ['hidden text', `<div style="display: none">${buildWords(200)}</div>`],
  ])('still needs its pages if %s exceed the length of an excerpt', async (_name, extraHtml) => {
    const { articles, httpServer, insertArticle } = await createArticleFixture();
    const excerptHtml = `<p>${buildWords(150)}.</p>${extraHtml}`;
    for (let index = 0; index < 3; index += 1) await insertArticle({ excerptHtml });

    await articles.fetchFullText(await insertArticle({ excerptHtml }));

    expect(httpServer.requests).toHaveLength(1);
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
