import type { ClipOutput } from './createClipVoice';
import { createSilentWav } from './wav';

/**
 * Measures time by playing silence. On a locked phone, Android stops JavaScript timers and iOS
 * suspends an app that plays nothing.
 */
export interface SilencePlayer {
  playSilence(durationMs: number, signal: AbortSignal): Promise<void>;
  /** Plays silence until `task` settles, for at most `timeoutMs`. Returns whether it settled. */
  waitInSilence(task: Promise<unknown>, timeoutMs: number, signal: AbortSignal): Promise<boolean>;
}

export function createSilencePlayer({ clipCache, audioPlayer }: ClipOutput): SilencePlayer {
  async function playSilence(durationMs: number, signal: AbortSignal): Promise<void> {
    if (durationMs === 0) return;
    const key = `silence:${durationMs}`;
    const uri = await clipCache.loadClip(key, async () => createSilentWav(durationMs));
    await audioPlayer.playAudio({ uri, speed: 1 }, signal);
  }

  return {
    playSilence,
    async waitInSilence(task, timeoutMs, signal) {
      const settlement = new AbortController();
      void Promise.allSettled([task]).then(() => settlement.abort());
      await playSilence(timeoutMs, AbortSignal.any([signal, settlement.signal]));
      return settlement.signal.aborted;
    },
  };
}
