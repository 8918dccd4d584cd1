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

  test('does not play before it has reached the start position', async () => {
    const { player, native, playAudio } = await startAudio();
    await native.finishPlayback();
    player.seekTo = () => new Promise(() => {});

    await playAudio({ uri: 'second', startSec: 30 });
    await native.finishLoading();

    expect(player.playing).toBe(false);
  });

  test('plays from the start position once the source has loaded', async () => {
    const { player } = await startAudio({ startSec: 30 });

    expect(player).toMatchObject({ playing: true, currentTime: 30 });
  });

  test('ends at once when asked to start at the end of the source', async () => {
    const { player, onSettled } = await startAudio({ startSec: 60 });

    expect(onSettled).toHaveBeenCalledWith(undefined);
    expect(player.playing).toBe(false);
  });

  test('resumes at the last reported position without a reload or a seek', async () => {
    const { player, native, playAudio, stopAudio } = await startAudio({ startSec: 0 });
    await native.advanceTo(13.5);
    stopAudio();

    await playAudio({ startSec: 12 });

    expect(native).toMatchObject({ loadedUris: ['first'], seekCount: 0 });
    expect(player.playing).toBe(true);
  });

  test('seeks back in a source that reached its end as it was stopped', async () => {
    const { player, native, playAudio, stopAudio } = await startAudio({ startSec: 0 });
    stopAudio();
    await native.advanceTo(60);

    await playAudio({ startSec: 59.5 });

    expect(player.currentTime).toBe(59.5);
  });

  test('seeks in a stopped source without loading it again', async () => {
    const { player, native, playAudio, stopAudio } = await startAudio({ startSec: 0 });
    stopAudio();

    await playAudio({ startSec: 12 });

    expect(native.loadedUris).toEqual(['first']);
    expect(player.currentTime).toBe(12);
  });

  test('restarts a stopped clip, which has no start position', async () => {
    const { player, native, playAudio, stopAudio } = await startAudio();
    await native.advanceTo(1);
    stopAudio();

    await playAudio();

    expect(player.currentTime).toBe(0);
  });
});
