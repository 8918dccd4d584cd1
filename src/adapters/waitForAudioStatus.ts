import type { AudioPlayer, AudioStatus } from 'expo-audio';

/**
 * A playing source reports twice a second. On iOS, a stream that breaks off reports no error, and
 * the timeout must expire within the 30 s of a background task.
 */
const STALL_TIMEOUT_MS = 25_000;

export interface WaitOptions {
  signal: AbortSignal;
  /** Resolves after `durationMs`, also while the screen is locked. */
  waitForTimeout(durationMs: number): Promise<void>;
}

/**
 * Resolves at the first status that satisfies `isAwaited`, or on abort. Rejects if `player` reports
 * an error or stalls.
 */
export function waitForAudioStatus(
  player: AudioPlayer,
  { signal, waitForTimeout }: WaitOptions,
  isAwaited: (status: AudioStatus) => boolean,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let isWaiting = true;
    let lastStatusTime = performance.now();
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      lastStatusTime = performance.now();
      if (status.error) reject(new Error(`Audio playback failed: ${status.error}`));
      if (status.error || isAwaited(status)) stopWaiting();
    });
    signal.addEventListener('abort', stopWaiting);
    throwOnStall().catch((error: unknown) => {
      reject(error);
      stopWaiting();
    });

    async function throwOnStall(): Promise<void> {
      while (isWaiting) {
        const remainingMs = lastStatusTime + STALL_TIMEOUT_MS - performance.now();
        if (remainingMs <= 0) throw new Error(`Audio playback stalled for ${STALL_TIMEOUT_MS} ms`);
        await waitForTimeout(remainingMs);
      }
    }

    function stopWaiting(): void {
      isWaiting = false;
      subscription.remove();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
