import { createAudioOutput } from '../../src/adapters/createAudioOutput';
import { createEmitter } from '../../src/utils/createEmitter';
import { flushPromises } from '../support/createListener';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

afterEach(() => jest.useRealTimers());

/** Starts a 60 s source on a stand-in for expo-audio's player. */
async function startAudio({ startSec = 0, continuesAfterEnd = false } = {}) {
  const statuses = createEmitter();
  const player = {
    duration: 60,
    isLoaded: true,
    play: jest.fn(),
    pause: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    addListener: (_eventName, listener) => ({ remove: statuses.subscribe(listener) }),
  };
  const playAudio = createAudioOutput(player, { pitchCorrection: 'medium', continuesAfterEnd });
  const controller = new AbortController();
  const onSettled = jest.fn();
  playAudio({ uri: 'first', speed: 1, startSec }, controller.signal).then(onSettled, onSettled);
  await flushPromises();

  async function emitStatus(status) {
    statuses.emit({ duration: 60, currentTime: 0, error: null, ...status });
    await flushPromises();
  }

  async function playAgain(request) {
    const { signal } = controller.signal.aborted ? new AbortController() : controller;
    void playAudio({ speed: 1, ...request }, signal);
    await flushPromises();
  }

  return { player, controller, onSettled, emitStatus, playAgain };
}

test('ignores the end of a source that it has replaced', async () => {
  const { emitStatus, onSettled } = await startAudio();

  await emitStatus({ didJustFinish: true, duration: 0.25 });

  expect(onSettled).not.toHaveBeenCalled();
});

test('rejects when the player reports an error', async () => {
  const { emitStatus, onSettled } = await startAudio();

  await emitStatus({ error: 'Source error' });

  expect(onSettled).toHaveBeenCalledWith(new Error('Audio playback failed: Source error'));
});

test('rejects after 30 s without a status', async () => {
  const { onSettled } = await startAudio();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onSettled).toHaveBeenCalledWith(new Error('Audio playback stalled for 30000 ms'));
});

test('a status restarts the stall timeout', async () => {
  const { emitStatus, onSettled } = await startAudio();
  await jest.advanceTimersByTimeAsync(20_000);

  await emitStatus({ currentTime: 20 });
  await jest.advanceTimersByTimeAsync(20_000);

  expect(onSettled).not.toHaveBeenCalled();
});

test('pauses a stalled player', async () => {
  const { player } = await startAudio();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(player.pause).toHaveBeenCalled();
});

test('pauses a stopped player that the system has resumed', async () => {
  const { player, controller, emitStatus } = await startAudio();
  controller.abort();
  player.pause.mockClear();

  await emitStatus({ playing: true });

  expect(player.pause).toHaveBeenCalled();
});

test('does not play before it has reached the start position', async () => {
  const { player } = await startAudio({ startSec: 30 });

  expect(player.play).not.toHaveBeenCalled();
});

test('plays from the start position once the source has loaded', async () => {
  const { player, emitStatus } = await startAudio({ startSec: 30 });

  await emitStatus({ isLoaded: true });

  expect(player.seekTo).toHaveBeenCalledWith(30, 0, 0);
  expect(player.play).toHaveBeenCalled();
});

test('resumes a stopped source without loading it again', async () => {
  const { player, controller, playAgain } = await startAudio();
  controller.abort();

  await playAgain({ uri: 'first', startSec: 12 });

  expect(player.replace).toHaveBeenCalledTimes(1);
  expect(player.seekTo).toHaveBeenCalledWith(12, 0, 0);
});

test('ends at once when asked to start at the end of the source', async () => {
  const { player, emitStatus, onSettled } = await startAudio({ startSec: 60 });

  await emitStatus({ isLoaded: true });

  expect(onSettled).toHaveBeenCalledWith(undefined);
  expect(player.play).not.toHaveBeenCalled();
});

test('leaves the start of the next clip to a player that continues by itself', async () => {
  const { player, emitStatus, playAgain } = await startAudio({ continuesAfterEnd: true });
  await emitStatus({ didJustFinish: true });

  await playAgain({ uri: 'second' });

  expect(player.replace).toHaveBeenLastCalledWith({ uri: 'second' });
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('starts the player again after playback was paused between two clips', async () => {
  const { player, controller, emitStatus, playAgain } = await startAudio({
    continuesAfterEnd: true,
  });
  await emitStatus({ didJustFinish: true });
  controller.abort();

  await playAgain({ uri: 'second' });

  expect(player.play).toHaveBeenCalledTimes(2);
});
