import { listUnfinishedItems } from '../../src/database/repositories/queueRepository';
import { articles as articleTable } from '../../src/database/schema';
import { createArticleFixture, EXTRACT_URL, EXTRACTED_PAGE } from '../articles/articleFixture';
import { buildItem, buildRss } from '../feeds/feedFixtures';
import { createListener, flushPromises } from '../support/createListener';
import { insertTestFeed } from '../support/libraryFixtures';

const PAGE_URL = 'https://courier.test/ferry';

async function createImportFixture() {
  const fixture = await createArticleFixture();
  return {
    ...fixture,
    async listQueuedArticles() {
      await flushPromises();
      const queuedRefs = await listUnfinishedItems(fixture.database);
      return Promise.all(queuedRefs.map(({ refId }) => fixture.loadArticle(refId)));
    },
  };
}

test('imports an address typed without a scheme as a saved, queued manual article', async () => {
  const { imports, listQueuedArticles } = await createImportFixture();

  await imports.importArticle(' courier.test/ferry ');

  expect(await listQueuedArticles()).toMatchObject([
    { url: PAGE_URL, title: EXTRACTED_PAGE.title, saved: true, feed: { kind: 'manual' } },
  ]);
});

test('announces an imported article by the name of its site', async () => {
  const { audioPlayer, fileStore, httpServer, imports, playback } = await createImportFixture();
  httpServer.setRoute(EXTRACT_URL, { body: { ...EXTRACTED_PAGE, siteName: 'The Harbor Courier' } });
  const refId = await imports.importArticle(PAGE_URL);
  await flushPromises();

  await playback.playItems([{ refType: 'article', refId }]);

  expect(await createListener(audioPlayer, fileStore).getSpokenText()).toBe(
    `The Harbor Courier. ${EXTRACTED_PAGE.title}`,
  );
});

test('reuses the article that the library has for a link with tracking parameters', async () => {
  const { imports, insertArticle } = await createImportFixture();
  const id = await insertArticle({ url: PAGE_URL });

  expect(await imports.importArticle(`${PAGE_URL}?utm_source=mail#top`)).toBe(id);
});

test.each(['', 'ftp://courier.test/ferry', 'two words'])(
  'rejects the address %j',
  async (input) => {
    const { imports } = await createImportFixture();

    await expect(imports.importArticle(input)).rejects.toThrow('starts with http or https');
  },
);

test('stores no row for a page without an article', async () => {
  const { database, failExtractions, imports } = await createImportFixture();
  failExtractions('noArticle');

  await expect(imports.importArticle(PAGE_URL)).rejects.toThrow('There is no story on this page.');

  expect(await database.select().from(articleTable)).toEqual([]);
});

test('refuses a shared link to a file', async () => {
  const { database, deliverSharedText, failExtractions, imports, shownNotices } =
    await createImportFixture();
  failExtractions('unsupportedContent');
  imports.receiveSharedLinks();

  deliverSharedText('https://courier.test/timetable.pdf');
  await flushPromises();

  expect(await database.select().from(articleTable)).toEqual([]);
  expect(shownNotices.at(-1)).toMatchObject({ message: 'The link is to a file, not a web page.' });
});

test.each(['internalError', 'fetchTimeout', 'publisherRateLimited'])(
  'keeps a link for later after %s',
  async (code) => {
    const { failExtractions, imports, listQueuedArticles } = await createImportFixture();
    failExtractions(code);

    await imports.importArticle(PAGE_URL);

    expect(await listQueuedArticles()).toMatchObject([{ url: PAGE_URL, saved: true }]);
  },
);

test('dates an imported article by its page', async () => {
  const { httpServer, imports, loadArticle } = await createImportFixture();
  const publishedAt = '2024-03-01T09:00:00Z';
  httpServer.setRoute(EXTRACT_URL, { body: { ...EXTRACTED_PAGE, publishedAt } });

  const id = await imports.importArticle(PAGE_URL);

  expect((await loadArticle(id)).publishedAt).toEqual(new Date(publishedAt));
});

test('imports a link that was shared before the app started', async () => {
  const { deliverSharedText, imports, listQueuedArticles } = await createImportFixture();
  deliverSharedText(`Read this: ${PAGE_URL}`);

  imports.receiveSharedLinks();

  expect(await listQueuedArticles()).toMatchObject([{ url: PAGE_URL, extractState: 'ok' }]);
});

test('imports a share that causes two events once', async () => {
  const { deliverSharedText, imports, listQueuedArticles } = await createImportFixture();
  imports.receiveSharedLinks();

  deliverSharedText(PAGE_URL);
  deliverSharedText(PAGE_URL);

  expect(await listQueuedArticles()).toHaveLength(1);
});

test('extracts a link that was shared offline on the next refresh', async () => {
  const { articles, deliverSharedText, imports, listQueuedArticles, networkMonitor } =
    await createImportFixture();
  networkMonitor.setState({ isOnline: false });
  deliverSharedText(PAGE_URL);
  imports.receiveSharedLinks();
  expect(await listQueuedArticles()).toMatchObject([{ title: 'Story from courier.test' }]);

  networkMonitor.setState({ isOnline: true });
  await articles.fetchMissingFullText();

  expect(await listQueuedArticles()).toMatchObject([{ title: EXTRACTED_PAGE.title }]);
});

test('says that shared text has no link', async () => {
  const { deliverSharedText, imports, listQueuedArticles, shownNotices } =
    await createImportFixture();
  imports.receiveSharedLinks();

  deliverSharedText('Only words');

  expect(await listQueuedArticles()).toEqual([]);
  expect(shownNotices).toMatchObject([{ message: 'There is no web link in what you shared' }]);
});

test.each([`${PAGE_URL}?utm_source=rss`, `${PAGE_URL}/`, 'http://www.courier.test/ferry'])(
  'saves and queues the article that a feed lists as %s',
  async (url) => {
    const { imports, insertArticle, listQueuedArticles } = await createImportFixture();
    const id = await insertArticle({ url });

    await imports.importArticle(PAGE_URL);

    expect(await listQueuedArticles()).toMatchObject([{ id, saved: true }]);
  },
);

test('moves an imported link to the feed that lists it later', async () => {
  const { database, feeds, httpServer, imports } = await createImportFixture();
  const id = await imports.importArticle(PAGE_URL);
  const feed = await insertTestFeed(database);
  const item = buildItem({ title: 'Ferry', link: `${PAGE_URL}/?utm_source=rss` });
  httpServer.setRoute(feed.url, { body: buildRss([item]) });

  await feeds.refreshFeeds();

  expect(await database.select().from(articleTable)).toMatchObject([
    { id, feedId: feed.id, title: 'Ferry', saved: true, extractState: 'ok' },
  ]);
});

test('keeps the addresses of two links that redirect to the home page', async () => {
  const { httpServer, imports, listQueuedArticles } = await createImportFixture();
  const urls = ['https://harbor.test/ferry', 'https://harbor.test/bridge'];
  httpServer.setRoute(EXTRACT_URL, {
    body: { ...EXTRACTED_PAGE, finalUrl: 'https://harbor.test/' },
  });

  for (const url of urls) await imports.importArticle(url);

  expect(await listQueuedArticles()).toMatchObject(urls.map((url) => ({ url })));
});

describe('a short link', () => {
  const SHORT_URL = 'https://short.test/x';

  async function createShortLinkFixture() {
    const fixture = await createImportFixture();
    fixture.httpServer.setRoute(EXTRACT_URL, { body: { ...EXTRACTED_PAGE, finalUrl: PAGE_URL } });
    return fixture;
  }

  test('is imported as the article that it leads to', async () => {
    const { database, imports, insertArticle } = await createShortLinkFixture();
    const id = await insertArticle({ url: PAGE_URL });

    expect(await imports.importArticle(SHORT_URL)).toBe(id);
    expect(await database.select().from(articleTable)).toMatchObject([{ id, saved: true }]);
  });

  test('that is shared passes its state and its queue item to that article', async () => {
    const { deliverSharedText, imports, insertArticle, listQueuedArticles } =
      await createShortLinkFixture();
    const id = await insertArticle({ url: PAGE_URL });
    deliverSharedText(SHORT_URL);

    imports.receiveSharedLinks();

    expect(await listQueuedArticles()).toMatchObject([{ id, saved: true, extractState: 'ok' }]);
  });

  test('and its target are one manual article', async () => {
    const { imports, listQueuedArticles } = await createShortLinkFixture();

    for (const url of [SHORT_URL, PAGE_URL, SHORT_URL]) await imports.importArticle(url);

    expect(await listQueuedArticles()).toMatchObject([{ url: PAGE_URL }]);
  });
});

describe('a link that names its story', () => {
  const STORY_URLS = [
    'https://courier.test/news/ferry-keeps-its-timetable',
    'https://courier.test/news/harbor-wall-needs-repairs',
  ];
  const OFFER_PAGE = { title: 'Choose your plan', html: '<p>Every plan has the crossword.</p>' };

  test.each(['https://courier.test/plans', 'https://courier.test/'])(
    'keeps its URL and gets no text from a redirect to %s',
    async (finalUrl) => {
      const { httpServer, imports, listQueuedArticles } = await createImportFixture();
      httpServer.setRoute(EXTRACT_URL, { body: { ...EXTRACTED_PAGE, ...OFFER_PAGE, finalUrl } });

      for (const url of STORY_URLS) await imports.importArticle(url);

      expect(await listQueuedArticles()).toMatchObject(
        STORY_URLS.map((url) => ({ url, content: { fullHtml: null } })),
      );
    },
  );

  test('follows a redirect to the new URL of that story', async () => {
    const { httpServer, imports, listQueuedArticles } = await createImportFixture();
    const finalUrl = 'https://courier.test/84213';
    httpServer.setRoute(EXTRACT_URL, { body: { ...EXTRACTED_PAGE, finalUrl } });

    await imports.importArticle(STORY_URLS[0]);

    expect(await listQueuedArticles()).toMatchObject([{ url: finalUrl, extractState: 'ok' }]);
  });
});
