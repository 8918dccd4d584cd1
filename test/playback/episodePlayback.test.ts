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

test('an item that cannot play moves to the end', async () => {
  const { listener, listUnfinishedTitles } = await playEpisode();

  await listener.failSound();

  expect(await listUnfinishedTitles()).toEqual(['Ferry', 'Glacier']);
});

test('a notice names an item that cannot play', async () => {
  const { listener, listNoticeMessages } = await playEpisode();

  await listener.failSound();

  expect(listNoticeMessages()).toEqual([expect.stringContaining('Skipped “Glacier”')]);
});

test('a queue of items that cannot play stops with the cause', async () => {
  const { app, playback, listener, addEpisode } = await createPlaybackFixture();
  app.networkMonitor.setState({ isOnline: false });
  await playback.playItems([await addEpisode('Glacier'), await addEpisode('Vault')]);

  await listener.failSound();
  await listener.failSound();

  expect(playback.store.getState()).toMatchObject({
    status: 'paused',
    errorMessage: 'You’re offline and the episode isn’t downloaded.',
  });
});

test('a failed item is tried again once another item has played', async () => {
  const { playback, listener, addEpisode } = await playEpisode();
  await playback.appendItems([await addEpisode('Vault')]);
  await listener.failSound();
  await listener.listenUntil('https://audio.test/Vault.mp3');

  await listener.failSound();

  expect(await listener.getSound()).toMatchObject({ uri: 'https://audio.test/Glacier.mp3' });
});
