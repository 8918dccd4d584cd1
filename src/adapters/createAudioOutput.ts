import type {
  AudioPlayer as ExpoAudioPlayer,
  AudioStatus,
  PitchCorrectionQuality,
} from 'expo-audio';
import type { AudioPlayer, AudioProgress, AudioRequest } from '../speech/audioPlayer';
import { extractLogin } from '../utils/urlLogins';
import { waitForAudioStatus, type WaitOptions } from './waitForAudioStatus';

interface OutputOptions extends Pick<WaitOptions, 'waitForTimeout'> {
  pitchCorrection: PitchCorrectionQuality;
  /**
   * Whether the player starts a new source by itself after one has ended. Calling `play` then would
   * override a loss of audio focus between two clips.
   */
  continuesAfterEnd: boolean;
}

const DURATION_TOLERANCE_SEC = 0.05;
/** The last reported position is up to 500 ms old, which is 1.5 s of audio at speed 3. */
const RESUME_TOLERANCE_SEC = 2;

/** Implements `playAudio` on an expo-audio player. */
export function createAudioOutput(
  player: ExpoAudioPlayer,
  { pitchCorrection, continuesAfterEnd, waitForTimeout }: OutputOptions,
): AudioPlayer['playAudio'] {
  /** A source that was stopped before its end keeps its buffer for a resume or a seek. */
  let unfinishedUri: string | null = null;
  /** The signal of the last call to `play`, until a pause. */
  let playSignal: AbortSignal | null = null;

  function pausePlayer(): void {
    playSignal = null;
    player.pause();
  }

  /** A player that starts at the end restarts or stays idle, and never reports `didJustFinish`. */
  function isEndPosition(positionSec: number): boolean {
    return player.duration > 0 && positionSec >= player.duration;
  }

  function canResumeWithoutSeek(startSec: number): boolean {
    const { currentTime } = player;
    return !isEndPosition(currentTime) && Math.abs(currentTime - startSec) < RESUME_TOLERANCE_SEC;
  }

  async function loadSource({ uri, startSec }: AudioRequest, signal: AbortSignal): Promise<void> {
    const isLoaded = uri === unfinishedUri && player.isLoaded;
    unfinishedUri = uri;
    // A seek can reload a stream, and restarts one that is not seekable.
    if (isLoaded && startSec !== undefined && canResumeWithoutSeek(startSec)) return;
    if (!isLoaded) {
      if (startSec) pausePlayer();
      const { url, headers } = extractLogin(uri);
      player.replace({ uri: url, headers });
      if (!startSec) return;
      await waitForAudioStatus(player, { signal, waitForTimeout }, () => player.isLoaded);
    }
    // Without the two tolerances, iOS may seek to any nearby position.
    if (!signal.aborted) await player.seekTo(startSec ?? 0, 0, 0);
  }

  async function playToEnd(request: AudioRequest, signal: AbortSignal): Promise<void> {
    const { speed, startSec = 0, onProgress } = request;
    if (startSec > 0 && isEndPosition(startSec)) return;

    player.setPlaybackRate(speed, pitchCorrection);
    const startsAutomatically = continuesAfterEnd && signal === playSignal;
    playSignal = signal;
    if (!startsAutomatically) player.play();
    await waitForAudioStatus(player, { signal, waitForTimeout }, (status) => {
      // Status events are delivered asynchronously, so one may still describe the previous audio
      // source.
      if (Math.abs(status.duration - player.duration) > DURATION_TOLERANCE_SEC) return false;
      if (!status.didJustFinish) onProgress?.(convertStatus(status));
      return status.didJustFinish;
    });
  }

  // After a call, expo-audio on iOS resumes the player even if the user has paused in the meantime.
  player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing && !playSignal) player.pause();
  });

  return async (request, signal) => {
    if (signal.aborted) return;
    signal.addEventListener('abort', pausePlayer);
    try {
      await loadSource(request, signal);
      if (!signal.aborted) await playToEnd(request, signal);
    } catch (error) {
      // A stalled player would start by itself when its connection returns.
      pausePlayer();
      throw error;
    } finally {
      signal.removeEventListener('abort', pausePlayer);
      if (!signal.aborted) unfinishedUri = null;
    }
  };
}

function convertStatus({ currentTime, duration, isBuffering }: AudioStatus): AudioProgress {
  const durationSec = duration > 0 ? duration : null;
  const hasStarted = durationSec !== null || currentTime > 0;
  return { positionSec: currentTime, durationSec, isBuffering: isBuffering || !hasStarted };
}
