import { listShowEpisodes } from '../../src/database/repositories/episodeRepository';
import { getCurrentEntry } from '../../src/database/repositories/queueRepository';
import type { FakeResponse } from '../fakes/createFakeHttpServer';
import { buildShowXml, createPodcastFixture, EPISODES, SHOW_URL } from './podcastFixture';

const AUDIO_URL = 'https://slow.test/Glacier.m4a';

async function createPrivateFixture(audioUrl: string, response: FakeResponse) {
  const fixture = await createPodcastFixture();
  const body = buildShowXml(EPISODES).replace(`${AUDIO_URL}?from=feed`, audioUrl);
  fixture.app.httpServer.setRoute(SHOW_URL, { body });
  fixture.app.httpServer.setRoute('https://cdn.test/1.m4a', {});
  fixture.app.httpServer.setRoute(audioUrl, response);
  const showId = await fixture.podcasts.loadShow('https://ada:secret@slow.test/feed');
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
