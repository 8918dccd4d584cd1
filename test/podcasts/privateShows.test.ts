import { buildBrowsableItem } from '../../src/car/mediaItems';
import { listShowEpisodes } from '../../src/database/repositories/episodeRepository';
import { getCurrentEntry } from '../../src/database/repositories/queueRepository';
import { getShow } from '../../src/database/repositories/showRepository';
import type { FakeResponse } from '../fakes/createFakeHttpServer';
import { createTestApp } from '../support/createTestApp';
import { buildShowXml, createPodcastFixture, EPISODES, SHOW_URL } from './podcastFixture';

const PRIVATE_URL = 'https://ada:secret@slow.test/feed';
const PRIVATE_EPISODE = { audioUrl: 'https://ada:secret@slow.test/Glacier.m4a' };
const AUDIO_URL = 'https://slow.test/Glacier.m4a';

async function createPrivateFixture(audioUrl: string, response: FakeResponse) {
  const fixture = await createPodcastFixture();
  const body = buildShowXml(EPISODES).replace(`${AUDIO_URL}?from=feed`, audioUrl);
  fixture.app.httpServer.setRoute(SHOW_URL, { body });
  fixture.app.httpServer.setRoute('https://cdn.test/1.m4a', {});
  fixture.app.httpServer.setRoute(audioUrl, response);
  const showId = await fixture.podcasts.loadShow(PRIVATE_URL);
  const [episode] = await listShowEpisodes(fixture.database, showId, { oldestFirst: false });
  return { ...fixture, episodeId: episode!.id };
}

describe.each([
  ['on the feed’s host', AUDIO_URL, {}, 'https://ada:secret@slow.test/Glacier.m4a'],
  ['on another host', 'https://cdn.test/1.m4a', {}, 'https://cdn.test/1.m4a'],
  ['on another port', 'https://slow.test:8443/1.m4a', {}, 'https://slow.test:8443/1.m4a'],
  ['without TLS', 'http://slow.test/1.m4a', {}, 'http://slow.test/1.m4a'],
  [
    'that redirects to another host',
    AUDIO_URL,
    { status: 302, headers: { location: 'https://cdn.test/1.m4a' } },
    'https://cdn.test/1.m4a',
  ],
])('a private show’s audio %s', (_condition, audioUrl, response, expectedUrl) => {
  test(`streams from ${expectedUrl}`, async () => {
    const { database, queue, episodeId } = await createPrivateFixture(audioUrl, response);
    await queue.appendItems([{ refType: 'episode', refId: episodeId }]);
    const { loadItem, getAudioUri } = queue.handlers.episode;

    const item = await loadItem((await getCurrentEntry(database))!);

    expect(await getAudioUri(item!)).toBe(expectedUrl);
  });

  test(`downloads from ${expectedUrl}`, async () => {
    const { requestDownloads, transfers, episodeId } = await createPrivateFixture(
      audioUrl,
      response,
    );

    await requestDownloads(episodeId);

    expect(transfers).toMatchObject([{ url: expectedUrl }]);
  });
});

test('the player gets no login while the audio’s redirects are unknown', async () => {
  const { podcasts } = await createPrivateFixture(AUDIO_URL, { status: 503 });

  await expect(podcasts.getStreamUrl(PRIVATE_EPISODE)).rejects.toThrow('status 503');
});

test('a download is unavailable if the host refuses the login', async () => {
  const fixture = await createPrivateFixture(AUDIO_URL, { status: 401 });

  await fixture.requestDownloads(fixture.episodeId);

  expect(await fixture.getDownloadState(fixture.episodeId)).toBe('unavailable');
});

test('the redirects of a private episode are not resolved again for a seek', async () => {
  const { app, podcasts } = await createPrivateFixture(AUDIO_URL, {});
  await podcasts.getStreamUrl(PRIVATE_EPISODE);
  const requestCount = app.httpServer.requests.length;

  await podcasts.getStreamUrl(PRIVATE_EPISODE);

  expect(app.httpServer.requests).toHaveLength(requestCount);
});

async function loadMovedShow(newUrl: string) {
  const { app, database, podcasts } = await createPodcastFixture();
  const moveXml = `<itunes:new-feed-url>${newUrl}</itunes:new-feed-url>`;
  app.httpServer.setRoute(SHOW_URL, { body: buildShowXml(EPISODES, moveXml) });
  app.httpServer.setRoute(newUrl, { body: buildShowXml(EPISODES) });
  return getShow(database, await podcasts.loadShow(PRIVATE_URL));
}

test('a private show that moves on its own host keeps its login', async () => {
  const show = await loadMovedShow('https://slow.test/members');

  expect(show).toMatchObject({ url: 'https://ada:secret@slow.test/members' });
});

test('a private show does not move to a feed without a login', async () => {
  const show = await loadMovedShow('https://moved.test/feed');

  expect(show).toMatchObject({ url: PRIVATE_URL });
});

test('a private show keeps its URL after a permanent redirect to another host', async () => {
  const { app, database, podcasts } = await createPodcastFixture();
  app.httpServer.setRoute(SHOW_URL, {
    status: 301,
    headers: { location: 'https://cdn.test/feed' },
  });
  app.httpServer.setRoute('https://cdn.test/feed', { body: buildShowXml(EPISODES) });

  const showId = await podcasts.loadShow(PRIVATE_URL);

  expect(await getShow(database, showId)).toMatchObject({ url: PRIVATE_URL, episodeCount: 3 });
});

test('the car gets an artwork URL without its login', () => {
  const artworkUrl = 'https://ada:secret@slow.test/cover.png';

  const item = buildBrowsableItem({ type: 'show', id: 1 }, { title: 'Slow Science', artworkUrl });

  expect(item.artworkUrl).toBe('https://slow.test/cover.png');
});

test('a shared link has no login', async () => {
  const shareText = jest.fn();
  const services = await createTestApp({ shareText });

  await services.shareText('Slow Science\nhttps://ada:secret@slow.test/');

  expect(shareText).toHaveBeenCalledWith('Slow Science\nhttps://slow.test/');
});
