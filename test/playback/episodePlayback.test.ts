import { episodeDownloads } from '../../src/database/schema';
import { selectChapterIndex } from '../../src/playback/playbackStore';
import { createPlaybackFixture } from '../support/createPlaybackFixture';
import { playEpisode } from './playEpisode';

test('streams an episode that is not downloaded', async () => {
  const { listener } = await playEpisode();

  expect(await listener.getSound()).toMatchObject({ uri: 'https://audio.test/Glacier.mp3' });
});

test('prefers the downloaded file', async () => {
  const { listener } = await playEpisode({ downloadedUri: 'file:///episodes/1' });

  expect(await listener.getSound()).toMatchObject({ uri: 'file:///episodes/1' });
});

test('reports buffering', async () => {
  const { playback, listener } = await playEpisode();
  await listener.reportProgress(1);

  await listener.reportProgress(2, { isBuffering: true });

  expect(playback.store.getState().status).toBe('buffering');
});

test('the voice’s speed returns for the next article', async () => {
  const { playback, speech, listener } = await playEpisode();
  speech.voiceStore.setState({ speed: 1.2 });
  playback.setSpeed(2);

  await listener.listenUntil('Ferry begins.');

  expect(await listener.getSound()).toMatchObject({ speed: 1.2 });
  expect(playback.store.getState().speed).toBe(1.2);
});

test.each([
  { positionSec: 100, direction: 1, expectedSec: 115 },
  { positionSec: 100, direction: -1, expectedSec: 85 },
  { positionSec: 10, direction: -1, expectedSec: 0 },
] as const)('a step of $direction from $positionSec s plays from $expectedSec s', async (step) => {
  const { playback, listener } = await playEpisode();
  await listener.reportProgress(step.positionSec);

  playback.seekByStep(step.direction);

  expect(await listener.getSound()).toMatchObject({ startSec: step.expectedSec });
});

test('"previous" restarts an item that is past its start', async () => {
  const { playback, listener } = await playEpisode();
  await listener.reportProgress(100);

  playback.skipToPrevious();

  expect(await listener.getSound()).toMatchObject({ startSec: 0 });
});

test('follows the chapters', async () => {
  const chapters = [0, 450, 900].map((startSec) => ({ title: `From ${startSec}`, startSec }));
  const { playback, listener } = await playEpisode({ chapters });

  await listener.reportProgress(600);

  expect(selectChapterIndex(playback.store.getState())).toBe(1);
});

test('a notice names an item that cannot play', async () => {
  const { listener, listNoticeMessages } = await playEpisode();

  await listener.failSound();

  expect(listNoticeMessages()).toEqual([expect.stringContaining('Skipped “Glacier”')]);
});

test('a damaged download that nothing follows stops playback with the cause', async () => {
  const { app, playback, listener, addEpisode } = await createPlaybackFixture();
  const episode = await addEpisode('Glacier');
  await app.fileStore.writeFile({ directory: 'episodes', name: '1' }, 'damaged');
  await app.database
    .insert(episodeDownloads)
    .values({ episodeId: episode.refId, fileName: '1', state: 'complete' });
  await playback.playItems([episode]);

  await listener.failSound();
  await listener.listenToEnd();

  expect(playback.store.getState()).toMatchObject({
    status: 'paused',
    errorMessage: 'The episode’s file couldn’t be played.',
  });
});

test('a failed item is tried again once another item has played', async () => {
  const { listener } = await playEpisode();
  await listener.failSound();

  await listener.listenUntil('https://audio.test/Glacier.mp3');

  expect(await listener.getSound()).toMatchObject({ uri: 'https://audio.test/Glacier.mp3' });
});

test('an item that has failed twice is neither announced nor tried after each item', async () => {
  const { playback, listener, addArticles } = await playEpisode();
  await playback.appendItems(await addArticles('Gale', 'Tide'));
  await listener.failSound();
  await listener.listenUntil('https://audio.test/Glacier.mp3');

  await listener.failSound();

  const texts = await listener.listenUntil('https://audio.test/Glacier.mp3');
  expect([texts[0], texts.at(-1)]).toEqual(['Harbor Post. Gale', 'Tide ends.']);
});

test('"previous" undoes a skip onto a half-played episode', async () => {
  const { playback, listener, addArticles } = await playEpisode();
  await listener.reportProgress(100);
  await playback.playItems(await addArticles('Gale'));
  playback.skipToNext();

  playback.skipToPrevious();

  expect(await listener.getSpokenText()).toBe('Harbor Post. Gale');
});
