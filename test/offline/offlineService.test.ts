import { getArticle, type NewArticle } from '../../src/database/repositories/articleRepository';
import { deleteFeeds, updateFeeds } from '../../src/database/repositories/feedRepository';
import {
  countOfflineArticles,
  getOfflineSaveFailure,
} from '../../src/database/repositories/offlineSaveRepository';
import { createArticleFixture, EXTRACT_URL } from '../articles/articleFixture';
import { IMAGE_RESPONSE } from '../fakes/createFakeHttpServer';
import { installFakeClock, moveClock } from '../support/fakeClock';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const IMAGE_URL = 'https://harbor.test/ferry.png';
const PAGE = {
  title: 'Ferry',
  html: `<p>The ferry left on time and arrived early.</p><figure><img src="${IMAGE_URL}"></figure>`,
  relatedCount: 0,
};

async function createFixture() {
  const fixture = await createArticleFixture();
  fixture.setProUnlocked(true);
  const { database, httpServer } = fixture;
  const service = fixture.offline;
  const feed = await insertTestFeed(database, { offlineSave: true });
  httpServer.setRoute(EXTRACT_URL, { body: PAGE });
  httpServer.setRoute(IMAGE_URL, IMAGE_RESPONSE);

  async function runRepeatedly(runCount: number) {
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) await service.saveArticles();
  }

  return {
    ...fixture,
    service,
    feed,
    runRepeatedly,
    addArticle: (article: Partial<NewArticle> = {}) =>
      insertTestArticle(database, feed.id, article),
    countSavedArticles: () => countOfflineArticles(database, feed.id),
    countRequests: (href: string) =>
      httpServer.requests.filter(({ url }) => url.href === href).length,
  };
}

test('stores the full text and the images', async () => {
  const { database, fileStore, service, addArticle } = await createFixture();
  const articleId = await addArticle();

  await service.saveArticles();

  expect((await getArticle(database, articleId))?.content.fullHtml).toBe(PAGE.html);
  expect(await fileStore.listFiles('images')).toHaveLength(1);
});

test('stores the images again after they are cleared', async () => {
  const { service, addArticle, countRequests } = await createFixture();
  await addArticle();
  await service.saveArticles();

  await service.clearImages();
  await service.saveArticles();

  expect(countRequests(IMAGE_URL)).toBe(2);
});

test('requests nothing twice in overlapping runs', async () => {
  const { httpServer, service, addArticle } = await createFixture();
  await addArticle();

  await Promise.all([service.saveArticles(), service.saveArticles()]);

  expect(httpServer.requests.map(({ url }) => url.href)).toEqual([EXTRACT_URL, IMAGE_URL]);
});

test.each([
  [{ read: true }, 0],
  [{ hidden: true }, 0],
  [{ read: true, saved: true }, 1],
])('of an article that is %j, stores %i', async (article, expectedCount) => {
  const { service, addArticle, countSavedArticles } = await createFixture();
  await addArticle(article);

  await service.saveArticles();

  expect(await countSavedArticles()).toBe(expectedCount);
});

test('skips a feed without offlineSave', async () => {
  const { database, httpServer, service, feed, addArticle } = await createFixture();
  await addArticle();
  await updateFeeds(database, [feed.id], { offlineSave: false });

  await service.saveArticles();

  expect(httpServer.requests).toEqual([]);
});

test('does nothing while PRO is locked', async () => {
  const { httpServer, service, addArticle, setProUnlocked } = await createFixture();
  await addArticle();
  setProUnlocked(false);

  await service.saveArticles();

  expect(httpServer.requests).toEqual([]);
});

test('stores 60 articles in one run and the rest in the next', async () => {
  const { service, addArticle, countSavedArticles } = await createFixture();
  for (let index = 0; index < 62; index += 1) await addArticle();

  await service.saveArticles();
  const firstRunCount = await countSavedArticles();
  await service.saveArticles();

  expect([firstRunCount, await countSavedArticles()]).toEqual([60, 62]);
});

test('resumes after a long outage of the server', async () => {
  const { httpServer, service, addArticle, runRepeatedly, countSavedArticles } =
    await createFixture();
  await addArticle();
  httpServer.setRoute(EXTRACT_URL, {
    status: 503,
    body: { code: 'databaseUnavailable', message: '' },
  });
  await runRepeatedly(5);

  httpServer.setRoute(EXTRACT_URL, { body: PAGE });
  await service.saveArticles();

  expect(await countSavedArticles()).toBe(1);
});

describe('after an outage of the publisher', () => {
  installFakeClock();

  async function createOutageFixture() {
    const fixture = await createFixture();
    await fixture.addArticle();
    fixture.httpServer.setRoute(IMAGE_URL, { status: 500 });
    await fixture.runRepeatedly(12);
    fixture.httpServer.setRoute(IMAGE_URL, IMAGE_RESPONSE);
    return fixture;
  }

  test('runs within one minute have requested the image twice', async () => {
    const { countRequests } = await createOutageFixture();

    expect(countRequests(IMAGE_URL)).toBe(2);
  });

  test('the feed reports the failure', async () => {
    const { database, feed } = await createOutageFixture();

    const failure = await getOfflineSaveFailure(database, feed.id);

    expect(failure).toEqual({ articleCount: 1, extractErrorCode: null });
  });

  test('a later run stores the article', async () => {
    const { service, countSavedArticles } = await createOutageFixture();
    moveClock({ minutes: 30 });

    await service.saveArticles();

    expect(await countSavedArticles()).toBe(1);
  });

  test('Retry clears the failure at once', async () => {
    const { database, service, feed } = await createOutageFixture();

    await service.retrySaves(feed.id);

    expect(await getOfflineSaveFailure(database, feed.id)).toBeNull();
  });
});

test('finishes when the feed is deleted during a run', async () => {
  const { database, httpServer, service, feed, addArticle } = await createFixture();
  await addArticle();
  httpServer.setRoute(EXTRACT_URL, async () => {
    await deleteFeeds(database, [feed.id]);
    return { body: PAGE };
  });

  await expect(service.saveArticles()).resolves.toBeUndefined();
});
