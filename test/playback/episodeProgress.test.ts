import { markEpisodePlayed } from '../../src/database/repositories/episodeRepository';
import { createPlaybackFixture, type PlaybackFixture } from '../support/createPlaybackFixture';
import { playEpisode } from './playEpisode';

test('saves the position every 5 s', async () => {
  const { listener, getStoredEpisode } = await playEpisode();

  for (const positionSec of [2, 5, 9]) await listener.reportProgress(positionSec);

  expect(await getStoredEpisode()).toMatchObject({ positionSec: 5 });
});

test.each<[string, (fixture: PlaybackFixture) => unknown]>([
  ['a pause', ({ playback }) => playback.pausePlayback()],
  ['a skip', ({ playback }) => playback.skipToNext()],
  ['a call', ({ audioPlayer }) => audioPlayer.emitInterruption('began')],
  ['clearing the queue', ({ playback }) => playback.clearQueue()],
])('saves the position on %s', async (_name, stopEpisode) => {
  const fixture = await playEpisode();
  await fixture.listener.reportProgress(3);

  await stopEpisode(fixture);

  expect(await fixture.getStoredEpisode()).toMatchObject({ positionSec: 3, played: false });
});

test.each([
  { positionSec: 949, played: false },
  { positionSec: 950, played: true },
])('played is $played at $positionSec of 1000 s', async ({ positionSec, played }) => {
  const { listener, getStoredEpisode } = await playEpisode();

  await listener.reportProgress(positionSec);

  expect(await getStoredEpisode()).toMatchObject({ played });
});

test('a finished episode is played and rewound', async () => {
  const { listener, getStoredEpisode } = await playEpisode();
  await listener.reportProgress(900);

  await listener.listenToEnd();

  expect(await getStoredEpisode()).toMatchObject({ played: true, positionSec: 0 });
});

test('resumes at its position and its show’s speed after a restart', async () => {
  const { app, playback, listener } = await playEpisode();
  playback.setSpeed(1.5);
  await listener.reportProgress(600);

  const restarted = await createPlaybackFixture(app);
  restarted.playback.startPlayback();

  expect(await restarted.listener.getSound()).toMatchObject({ startSec: 600, speed: 1.5 });
});

test('a finished episode of unknown length is played', async () => {
  const { listener, getStoredEpisode } = await playEpisode();
  await listener.reportProgress(3, { durationSec: 0 });

  await listener.listenToEnd();

  expect(await getStoredEpisode()).toMatchObject({ played: true, positionSec: 0 });
});

test('an episode keeps its position after a seek to its end and back', async () => {
  const { playback, getStoredEpisode } = await playEpisode();
  playback.seekToTime(990);
  playback.seekToTime(400);

  playback.skipToNext();

  expect(await getStoredEpisode()).toMatchObject({ played: false, positionSec: 400 });
});

test('marking the audible episode played leaves it rewound', async () => {
  const { database, episode, listener, getStoredEpisode } = await playEpisode();
  for (const positionSec of [600, 602]) await listener.reportProgress(positionSec);

  await markEpisodePlayed(database, episode.refId);

  expect(await getStoredEpisode()).toMatchObject({ played: true, positionSec: 0 });
});
