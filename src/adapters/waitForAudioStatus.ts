import { debounce } from 'es-toolkit/function';
import type { AudioPlayer, AudioStatus } from 'expo-audio';

/** A playing source reports twice a second. On iOS, a stream that breaks off reports no error. */
const STALL_TIMEOUT_MS = 30_000;

/**
 * Resolves at the first status that satisfies `isAwaited`, or on abort. Rejects if `player` reports
 * an error or stalls.
 */
export function waitForAudioStatus(
  player: AudioPlayer,
  signal: AbortSignal,
  isAwaited: (status: AudioStatus) => boolean,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const restartStallTimeout = debounce(() => {
      reject(new Error(`Audio playback stalled for ${STALL_TIMEOUT_MS} ms`));
      stopWaiting();
    }, STALL_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      restartStallTimeout();
      if (status.error) reject(new Error(`Audio playback failed: ${status.error}`));
      if (status.error || isAwaited(status)) stopWaiting();
    });
    signal.addEventListener('abort', stopWaiting);
    restartStallTimeout();

    function stopWaiting(): void {
      restartStallTimeout.cancel();
      subscription.remove();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
