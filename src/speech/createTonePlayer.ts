import type { ClipOutput } from './createClipVoice';
import { renderTone, type Tone } from './tones';
import { encodeWav, SAMPLE_RATE } from './wav';

export interface TonePlayer {
  /** Resolves when `tone` has ended or `signal` has stopped it. A tone ignores the speed. */
  playTone(tone: Tone, signal: AbortSignal): Promise<void>;
}

export function createToneWav(tone: Tone): Uint8Array<ArrayBuffer> {
  return encodeWav(renderTone(tone, SAMPLE_RATE));
}

export function createTonePlayer({ clipCache, audioPlayer }: ClipOutput): TonePlayer {
  return {
    async playTone(tone, signal) {
      const uri = await clipCache.loadClip(`tone:${tone}`, async () => createToneWav(tone));
      await audioPlayer.playAudio({ uri, speed: 1 }, signal);
    },
  };
}
