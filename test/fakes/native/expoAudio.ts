import { flushPromises } from '../../support/createListener';
import { createNativeEmitter } from './createNativeEmitter';
import { Platform } from './reactNative';

/** Follows AudioPlayer.kt and AudioPlayer.swift. `native` stands for the platform's own player. */
function createFakePlayer(options: object) {
  const events = createNativeEmitter();
  let playWhenReady = false;
  let hasEnded = false;

  async function sendStatus(overrides = {}) {
    const { currentTime, duration, isLoaded, playing } = player;
    const status = { currentTime, duration, isLoaded, playing, isBuffering: !isLoaded };
    events.emit('playbackStatusUpdate', { ...status, didJustFinish: false, ...overrides });
    await flushPromises();
  }

  const native = {
    options,
    loadedUris: [] as string[],
    seekCount: 0,
    sendStatus,
    async finishLoading(duration = 60) {
      Object.assign(player, { duration, isLoaded: true });
      await sendStatus();
    },
    async advanceTo(positionSec: number) {
      player.currentTime = positionSec;
      await sendStatus();
    },
    async finishPlayback() {
      hasEnded = true;
      // AVPlayer pauses at the end, and ExoPlayer keeps `playWhenReady`.
      if (Platform.OS === 'ios') playWhenReady = false;
      await sendStatus({ didJustFinish: true });
    },
  };

  const player = {
    native,
    currentTime: 0,
    duration: 0,
    isLoaded: false,
    playbackRate: 1,
    get playing() {
      return playWhenReady && player.isLoaded && !hasEnded;
    },
    addListener: events.addListener,
    play: () => void (playWhenReady = true),
    pause: () => void (playWhenReady = false),
    setPlaybackRate: (rate: number) => void (player.playbackRate = Math.min(rate, 3)),
    replace({ uri }) {
      native.loadedUris.push(uri);
      hasEnded = false;
      Object.assign(player, { currentTime: 0, duration: 0, isLoaded: false });
    },
    async seekTo(positionSec: number, toleranceBeforeMs = Infinity) {
      native.seekCount += 1;
      const toleranceSec = Platform.OS === 'ios' ? toleranceBeforeMs / 1000 : 0;
      player.currentTime = Math.max(0, positionSec - toleranceSec);
    },
  };
  return player;
}

export const createAudioPlayer = jest.fn((_source, options) => createFakePlayer(options));
export const setAudioModeAsync = jest.fn(async () => {});
