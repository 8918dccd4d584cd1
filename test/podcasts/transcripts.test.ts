import { buildParagraphs } from '../../src/podcasts/transcripts/buildParagraphs';
import {
  buildTranscript,
  findSentenceAtTime,
} from '../../src/podcasts/transcripts/episodeTranscript';
import { MAX_TRANSCRIPT_BYTES } from '../../src/podcasts/transcripts/loadTranscript';
import { parseCues } from '../../src/podcasts/transcripts/parseCues';
import type { FakeResponse } from '../fakes/createFakeHttpServer';
import { createShowFixture } from './podcastFixture';

const TRANSCRIPT_URL = 'https://slow.test/glacier.vtt';
const VTT = `WEBVTT

NOTE Edited by hand

intro
00:01.000 --> 00:03.000 align:start
<v Imogen>So you drag

00:03.000 --> 00:05.000
<v Imogen>the <i>radar</i>?</v>

01:00:06.500 --> 01:00:08.000
<v.guest Tomas>Up &amp; down.
`;
const SRT = `1
00:00:01,000 --> 00:00:03,000
Imogen: So you
drag

2
00:00:03,000 --> 00:00:05,000
the radar?

3
01:00:06,500 --> 01:00:08,000
Tomas: Up & down.
`;
const SEGMENTS = [
  { speaker: 'Imogen', startTime: 1, endTime: 3, body: 'So you drag' },
  { startTime: 3, endTime: 5, body: 'the radar?' },
  { speaker: 'Tomas', startTime: '3606.5', body: 'Up & down.' },
];

function parseTranscript(text: string) {
  return buildTranscript([...buildParagraphs(parseCues(text), 'en')]);
}

function listStartTimes(segments: object[]) {
  return parseTranscript(JSON.stringify({ segments })).sentences.map(({ startSec }) => startSec);
}

async function createTranscriptFixture(response: FakeResponse) {
  const extraXml = `<podcast:transcript url="https://slow.test/glacier.html" type="text/html"/>
    <podcast:transcript url="https://slow.test/de.json" type="application/json" language="de"/>
    <podcast:transcript url="${TRANSCRIPT_URL}" type="text/vtt"/>`;
  const fixture = await createShowFixture([{ title: 'Glacier', day: 1, extraXml }]);
  fixture.app.httpServer.setRoute(TRANSCRIPT_URL, response);
  return fixture;
}

test.each([
  ['WebVTT', VTT],
  ['WebVTT with bare seconds', VTT.replaceAll(/(?<=\s)00:0/g, '')],
  ['SubRip', SRT],
  ['SubRip with CRLF', SRT.replaceAll('\n', '\r\n')],
  ['SubRip without empty lines', SRT.replaceAll('\n\n', '\n')],
  ['JSON', JSON.stringify({ segments: SEGMENTS })],
  [
    'JSON with an untimed segment in HTML',
    JSON.stringify({
      segments: [SEGMENTS[0], { startTime: null, body: 'the <b>radar</b>?' }, SEGMENTS[2]],
    }),
  ],
])('the cues of %s are joined into sentences under their speakers', (_format, text) => {
  expect(parseTranscript(text)).toMatchObject({
    speakers: ['Imogen', 'Tomas'],
    blocks: [{ text: 'So you drag the radar?' }, { text: 'Up & down.' }],
    sentences: [{ startSec: 1 }, { startSec: 3606.5 }],
  });
});

test('a sentence that starts inside a cue gets a share of its time', () => {
  expect(listStartTimes([{ startTime: 10, endTime: 20, body: 'It snows. It thawed.' }])).toEqual([
    10, 15,
  ]);
});

test('segments with the same times count as one cue', () => {
  const segments = ['It snows.', 'It thawed.'].map((body) => ({
    startTime: 10,
    endTime: 20,
    body,
  }));

  expect(listStartTimes(segments)).toEqual([10, 15]);
});

test('overlapping cues keep the sentences in order', () => {
  const segments = [
    { speaker: 'Imogen', startTime: 10, endTime: 20, body: 'It snows. It thawed.' },
    { speaker: 'Tomas', startTime: 12, endTime: 13, body: 'Yes.' },
  ];

  expect(listStartTimes(segments)).toEqual([10, 11, 12]);
});

test('a long turn is split into paragraphs under one name', () => {
  const segments = Array.from({ length: 400 }, (_, startTime) => ({
    speaker: 'Tomas',
    startTime,
    body: 'The ice is very deep.',
  }));

  const { speakers } = parseTranscript(JSON.stringify({ segments }));

  expect(speakers).toEqual(['Tomas', ...Array(27).fill(null)]);
});

test.each([
  [0, undefined],
  [0.99, 0],
  [3000, 0],
  [3606.5, 1],
  [9000, 1],
])('at %d s the spoken block is %s', (positionSec, expectedIndex) => {
  expect(findSentenceAtTime(parseTranscript(VTT).sentences, positionSec)?.blockIndex).toBe(
    expectedIndex,
  );
});

test('an episode without a transcript has none', async () => {
  const { podcasts, episodeId } = await createShowFixture();

  expect(await podcasts.loadTranscript(episodeId)).toBeNull();
});

test.each([
  ['no longer there', { status: 404 }],
  ['damaged', { body: '{"segments": [' }],
  ['has no times', { body: '<h1>Sign in</h1>' }],
  ['too large', { body: VTT.padEnd(MAX_TRANSCRIPT_BYTES + 1) }],
])('reports a transcript as "%s"', async (expectedMessage, response) => {
  const { podcasts, episodeId } = await createTranscriptFixture(response);

  await expect(podcasts.loadTranscript(episodeId)).rejects.toThrow(expectedMessage);
});

test('a download includes the transcript', async () => {
  const { app, podcasts, episodeId, requestDownloads, transfers } = await createTranscriptFixture({
    body: VTT,
  });
  await requestDownloads(episodeId);
  await transfers[0]!.finish();

  app.networkMonitor.setState({ isOnline: false });

  expect(await podcasts.loadTranscript(episodeId)).toMatchObject({ speakers: ['Imogen', 'Tomas'] });
});

test('a download completes without its broken transcript', async () => {
  const { episodeId, requestDownloads, transfers, getDownloadState } =
    await createTranscriptFixture({ status: 500 });
  await requestDownloads(episodeId);

  await transfers[0]!.finish();

  expect(await getDownloadState(episodeId)).toBe('complete');
});
