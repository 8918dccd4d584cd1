import { setImmediate } from 'node:timers/promises';
import { MAX_FEED_BYTES } from '../../src/feeds/limits';
import { insertTestFeed } from '../support/libraryFixtures';
import { buildArticleItem, buildRss, createFeedFixture, FEED_URL } from './feedFixtures';

const MOVED_URL = 'https://quay.test/feed';

async function createRefreshFixture(urls = [FEED_URL]) {
  const fixture = await createFeedFixture();
  for (const url of urls) await insertTestFeed(fixture.database, { url });
  return fixture;
}

test('sends the validators of the last full response, also after a 304', async () => {
  const { service, httpServer } = await createRefreshFixture();
  const headers = { etag: '"v1"', 'last-modified': 'Tue, 05 Mar 2024 09:30:00 GMT' };
  httpServer.setRoute(FEED_URL, { headers, body: buildRss([]) });
  await service.refreshFeeds();
  httpServer.setRoute(FEED_URL, { status: 304 });
  await service.refreshFeeds();

  await service.refreshFeeds();

  expect(httpServer.requests[2].headers.toJSON()).toMatchObject({
    'If-None-Match': headers.etag,
    'If-Modified-Since': headers['last-modified'],
  });
});

test.each([
  [301, MOVED_URL],
  [308, MOVED_URL],
  [302, FEED_URL],
  [307, FEED_URL],
])('after a %i redirect, requests %s from then on', async (status, expectedUrl) => {
  const { service, httpServer, publishItems, listFeeds } = await createRefreshFixture();
  httpServer.setRoute(FEED_URL, { status, headers: { location: MOVED_URL } });
  publishItems([], MOVED_URL);

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ url: expectedUrl, errorCode: null }]);
});

test('keeps the URL when a permanent redirect leads to no feed', async () => {
  const { service, httpServer, listFeeds } = await createRefreshFixture();
  httpServer.setRoute(FEED_URL, { status: 301, headers: { location: MOVED_URL } });
  httpServer.setRoute(MOVED_URL, { body: '<html>Sign in to this network</html>' });

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ url: FEED_URL, errorCode: 'notAFeed' }]);
});

test('keeps the URL when a permanent redirect leads to another followed feed', async () => {
  const { service, httpServer, publishItems, listFeeds } = await createRefreshFixture([
    FEED_URL,
    MOVED_URL,
  ]);
  httpServer.setRoute(FEED_URL, { status: 301, headers: { location: MOVED_URL } });
  publishItems([], MOVED_URL);

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ url: FEED_URL }, { url: MOVED_URL }]);
});

test.each([
  ['3600', 1],
  ['Tue, 01 Jan 2999 00:00:00 GMT', 1],
  ['Tue, 05 Mar 2024 09:30:00 GMT', 2],
])('with Retry-After %s, two refreshes send %i requests', async (retryAfter, requestCount) => {
  const { service, httpServer } = await createRefreshFixture();
  httpServer.setRoute(FEED_URL, { status: 429, headers: { 'retry-after': retryAfter } });

  await service.refreshFeeds();
  await service.refreshFeeds();

  expect(httpServer.requests).toHaveLength(requestCount);
});

test('does not download an oversized feed again at the next refresh', async () => {
  const { service, httpServer } = await createRefreshFixture();
  httpServer.setRoute(FEED_URL, { body: new ArrayBuffer(MAX_FEED_BYTES + 1) });

  await service.refreshFeeds();
  await service.refreshFeeds();

  expect(httpServer.requests).toHaveLength(1);
});

test('keeps a feed that answers 404, and records the error', async () => {
  const { service, httpServer, listFeeds } = await createRefreshFixture();
  httpServer.setRoute(FEED_URL, { status: 404 });

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ errorCode: 'notFound' }]);
});

test('keeps the time of the first failure', async () => {
  const { service, database, listFeeds } = await createFeedFixture();
  const failingSince = new Date('2024-03-05');
  await insertTestFeed(database, { errorCode: 'timeout', failingSince });

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ errorCode: 'unreachable', failingSince }]);
});

test('clears the error when the feed answers again', async () => {
  const { service, publishItems, listFeeds } = await createRefreshFixture();
  await service.refreshFeeds();
  publishItems([]);

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ errorCode: null, failingSince: null }]);
});

test('records no error when the phone loses its connection', async () => {
  const { service, networkMonitor, listFeeds } = await createRefreshFixture();

  const refresh = service.refreshFeeds();
  networkMonitor.setState({ isOnline: false });
  await refresh;

  expect(await listFeeds()).toMatchObject([{ errorCode: null }]);
});

test('stores other feeds while the feeds of one host do not answer', async () => {
  const stalledUrls = Array.from({ length: 20 }, (_, index) => `${MOVED_URL}?section=${index}`);
  const { service, httpServer, tableChanges, publishItems, listArticles } =
    await createRefreshFixture([...stalledUrls, FEED_URL]);
  httpServer.setRoute(MOVED_URL, () => new Promise(() => {}));
  publishItems([buildArticleItem('Ferry')]);

  void service.refreshFeeds();
  await new Promise(tableChanges.subscribe);

  expect(await listArticles()).toHaveLength(1);
});

test.each([
  ['one host', (index: number) => `https://harbor.test/${index}`, 3],
  ['many hosts', (index: number) => `https://host-${index}.test/`, 10],
])('bounds the concurrent requests to %s', async (_target, buildUrl, expectedCount) => {
  const urls = Array.from({ length: 30 }, (_, index) => buildUrl(index));
  const { service, httpServer } = await createRefreshFixture(urls);
  urls.forEach((url) => httpServer.setRoute(url, () => new Promise(() => {})));

  void service.refreshFeeds();
  await setImmediate();

  expect(httpServer.requests).toHaveLength(expectedCount);
});

test('joins a refresh that is already running', async () => {
  const { service, httpServer } = await createRefreshFixture();

  await Promise.all([service.refreshFeeds(), service.refreshFeeds()]);

  expect(httpServer.requests).toHaveLength(1);
});

test('reports its progress', async () => {
  const { service } = await createRefreshFixture([FEED_URL, MOVED_URL]);
  const reports: (string | null)[] = [];
  service.refreshStore.subscribe(({ progress }) =>
    reports.push(progress && `${progress.completedCount} of ${progress.totalCount}`),
  );

  await service.refreshFeeds();

  expect(reports).toEqual(['0 of 2', '1 of 2', '2 of 2', null]);
});
