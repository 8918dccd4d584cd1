import { createPhoneAudioPlayer } from '../../src/adapters/createPhoneAudioPlayer';
import { startNetworkMonitor } from '../../src/adapters/deviceNetworkMonitor';
import { setAudioModeAsync } from '../fakes/native/expoAudio';
import { changeNetwork } from '../fakes/native/expoNetwork';
import { mediaSessionModule, sendSessionEvent } from '../fakes/native/mediaSession';
import { Platform } from '../fakes/native/reactNative';
import { startAudio } from './startAudio';

jest.mock('expo-audio', () => jest.requireActual('../fakes/native/expoAudio'));
jest.mock('expo-network', () => jest.requireActual('../fakes/native/expoNetwork'));
jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));
jest.mock('../../modules/media-session', () => jest.requireActual('../fakes/native/mediaSession'));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test('resolves at the end of the source', async () => {
    const { native, onSettled } = await startAudio();

    await native.finishPlayback();

    expect(onSettled).toHaveBeenCalledWith(undefined);
  });

  test('plays the next clip at its speed', async () => {
    const { player, native, playAudio } = await startAudio();
    await native.finishPlayback();

    await playAudio({ uri: 'second', speed: 3 });
    await native.finishLoading();

    expect(player).toMatchObject({ playing: true, playbackRate: 3 });
  });

  test('starts again after a pause between two clips', async () => {
    const { player, native, playAudio, stopAudio } = await startAudio();
    await native.finishPlayback();
    player.pause();
    stopAudio();

    await playAudio({ uri: 'second' });
    await native.finishLoading();

    expect(player.playing).toBe(true);
  });

  test('reports progress', async () => {
    const onProgress = jest.fn();
    const { native } = await startAudio({ onProgress });

    await native.advanceTo(12);

    expect(onProgress).toHaveBeenLastCalledWith({
      positionSec: 12,
      durationSec: 60,
      isBuffering: false,
    });
  });

  test('ignores the end of a source that it has replaced', async () => {
    const { native, onSettled } = await startAudio();

    await native.sendStatus({ didJustFinish: true, duration: 0.25 });

    expect(onSettled).not.toHaveBeenCalled();
  });

  test('rejects when the player reports an error', async () => {
    const { native, onSettled } = await startAudio();

    await native.sendStatus({ error: 'Source error' });

    expect(onSettled).toHaveBeenCalledWith(new Error('Audio playback failed: Source error'));
  });

  test('rejects after 25 s without a status', async () => {
    const { onSettled } = await startAudio();

    await jest.advanceTimersByTimeAsync(25_000);

    expect(onSettled).toHaveBeenCalledWith(new Error('Audio playback stalled for 25000 ms'));
  });

  test('a status restarts the stall timeout', async () => {
    const { native, onSettled } = await startAudio();
    await jest.advanceTimersByTimeAsync(20_000);

    await native.advanceTo(20);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(onSettled).not.toHaveBeenCalled();
  });

  test('a stalled player stays paused when its connection returns', async () => {
    const { player, native } = await startAudio({}, { finishesLoading: false });
    await jest.advanceTimersByTimeAsync(25_000);

    await native.finishLoading();

    expect(player.playing).toBe(false);
  });

  test('pauses a stopped player that the system has resumed', async () => {
    const { player, native, stopAudio } = await startAudio();
    stopAudio();

    player.play();
    await native.sendStatus();

    expect(player.playing).toBe(false);
  });

  test('forwards an interruption', () => {
    const listener = jest.fn();
    createPhoneAudioPlayer().addInterruptionListener(listener);

    sendSessionEvent('interruption', { type: 'began' });

    expect(listener).toHaveBeenCalledWith('began');
  });
});

describe('only on Android', () => {
  test('buffers ten minutes', async () => {
    const { native } = await startAudio();

    expect(native.options.preferredForwardBufferDuration).toBe(600);
  });

  test('the next clip does not override a loss of audio focus', async () => {
    const { player, native, playAudio } = await startAudio();
    await native.finishPlayback();
    player.pause();

    await playAudio({ uri: 'second' });
    await native.finishLoading();

    expect(player.playing).toBe(false);
  });

  test('leaves audio focus to the media session, and the route to the system', async () => {
    const { player } = await startAudio();

    expect(mediaSessionModule.attachPlayer).toHaveBeenCalledWith(player);
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  test('activation corrects an outdated offline state', async () => {
    changeNetwork('NONE');
    const networkMonitor = startNetworkMonitor();
    changeNetwork('CELLULAR', { sendsEvent: false });

    await createPhoneAudioPlayer().activateSession();

    expect(networkMonitor.getState().isOnline).toBe(true);
  });
});

describe('only on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('measures the stall timeout with the native timer', async () => {
    await startAudio();

    expect(mediaSessionModule.waitForTimeout).toHaveBeenCalledWith(25_000);
  });

  test('explains an activation that a call prevents', async () => {
    mediaSessionModule.ensureForeground.mockRejectedValueOnce(new Error('insufficientPriority'));

    await expect(createPhoneAudioPlayer().activateSession()).rejects.toThrow('while a call');
  });
});

test('a stream’s login is sent as a header, not in the URL', async () => {
  const { player, playAudio, stopAudio } = await startAudio();
  const replaceSource = jest.spyOn(player, 'replace');
  stopAudio();

  await playAudio({ uri: 'https://ada:secret@audio.test/1.mp3' });

  expect(replaceSource).toHaveBeenCalledWith({
    uri: 'https://audio.test/1.mp3',
    headers: { Authorization: `Basic ${btoa('ada:secret')}` },
  });
});
