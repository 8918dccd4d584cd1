import type { FakeResponse } from '../fakes/createFakeHttpServer';
import { createShowFixture } from './podcastFixture';

const CHAPTERS_URL = 'https://slow.test/chapters.json';
const CHAPTERS_JSON = JSON.stringify({
  chapters: [
    { startTime: 90.5, title: 'Radar' },
    { startTime: 0, title: 'The walk in' },
    { startTime: 30, title: 'A picture', toc: false },
    { startTime: 60 },
  ],
});
const EXPECTED_CHAPTERS = [
  { title: 'The walk in', startSec: 0 },
  { title: 'Radar', startSec: 90.5 },
];

async function createChapterFixture(response: FakeResponse) {
  const extraXml = `<podcast:chapters url="${CHAPTERS_URL}" type="application/json+chapters"/>`;
  const fixture = await createShowFixture([{ title: 'Glacier', day: 1, extraXml }]);
  fixture.app.httpServer.setRoute(CHAPTERS_URL, response);
  return fixture;
}

test.each([
  ['a plain file', CHAPTERS_JSON],
  ['a file with a byte order mark', `\uFEFF${CHAPTERS_JSON}`],
])('returns the listed chapters of %s in order', async (_name, body) => {
  const { podcasts, episodeId } = await createChapterFixture({ body });

  expect(await podcasts.loadChapters(episodeId)).toEqual(EXPECTED_CHAPTERS);
});

test.each([
  ['missing', { status: 404 }],
  ['not JSON', { body: '<html>' }],
  ['of another format', { body: '{"chapters": 3}' }],
])('returns no chapters if the file is %s', async (_name, response) => {
  const { podcasts, episodeId } = await createChapterFixture(response);

  expect(await podcasts.loadChapters(episodeId)).toEqual([]);
});

test('a download stores the chapters for offline use', async () => {
  const { app, podcasts, episodeId, requestDownloads, transfers } = await createChapterFixture({
    body: CHAPTERS_JSON,
  });
  await requestDownloads(episodeId);
  await transfers[0]!.finish();

  app.httpServer.setRoute(CHAPTERS_URL, { status: 503 });

  expect(await podcasts.loadChapters(episodeId)).toEqual(EXPECTED_CHAPTERS);
});
