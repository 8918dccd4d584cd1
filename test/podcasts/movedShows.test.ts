import { getShow } from '../../src/database/repositories/showRepository';
import type { FakeResponse } from '../fakes/createFakeHttpServer';
import { buildShowXml, createShowFixture, EPISODES, SHOW_URL } from './podcastFixture';

const NEW_URL = 'https://moved.test/feed';
const MOVED_EPISODES = [{ title: 'Forest', day: 9 }, ...EPISODES];

function buildMoveXml(url: string) {
  return `<itunes:new-feed-url>${url}</itunes:new-feed-url>`;
}

async function createMoveFixture() {
  const { app, database, feeds, showId } = await createShowFixture();
  app.httpServer.setRoute(SHOW_URL, { body: buildShowXml(EPISODES, buildMoveXml(NEW_URL)) });
  return async function refreshShow(newUrlResponse: FakeResponse) {
    app.httpServer.setRoute(NEW_URL, newUrlResponse);
    await feeds.refreshFeeds();
    return getShow(database, showId);
  };
}

test('a show follows its new feed URL', async () => {
  const refreshShow = await createMoveFixture();

  const show = await refreshShow({ body: buildShowXml(MOVED_EPISODES, buildMoveXml(NEW_URL)) });

  expect(show).toMatchObject({ url: NEW_URL, episodeCount: 4 });
});

test.each([
  ['is missing', { status: 404 }],
  ['is a web page', { body: '<html><body>Soon</body></html>' }],
  ['leads back', { body: buildShowXml(EPISODES, buildMoveXml(SHOW_URL)) }],
  ['is outdated', { body: buildShowXml(EPISODES.slice(2)) }],
])('a show keeps its URL if the new feed %s', async (_condition, response) => {
  const refreshShow = await createMoveFixture();

  expect(await refreshShow(response)).toMatchObject({ url: SHOW_URL, errorCode: null });
});

test('a new feed that was down is followed at the next refresh', async () => {
  const refreshShow = await createMoveFixture();
  await refreshShow({ status: 503 });

  expect(await refreshShow({ body: buildShowXml(MOVED_EPISODES) })).toMatchObject({ url: NEW_URL });
});
