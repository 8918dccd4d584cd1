import { createToneWav } from '../../src/speech/createTonePlayer';
import type { createFakeAudioPlayer } from '../fakes/createFakeAudioPlayer';
import type { FakeFileStore } from '../fakes/createFakeFileStore';
import { decodeClip } from '../fakes/createFakeSynthesizer';

const MAX_SOUND_COUNT = 500;

const TONES = (['cue', 'chime'] as const).map((tone) => ({ tone, wav: createToneWav(tone) }));

function decodeSound(bytes: Uint8Array) {
  const tone = TONES.find(({ wav }) => Buffer.compare(wav, bytes) === 0)?.tone;
  return { tone, ...decodeClip(bytes) };
}

/** The fakes settle through microtasks alone, all of which run before the next macrotask. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Observes the fake audio player as a user would hear it, and lets its sounds run to their end. */
export function createListener(
  audioPlayer: ReturnType<typeof createFakeAudioPlayer>,
  fileStore: FakeFileStore,
) {
  async function getSound() {
    await flushPromises();
    const [sound] = audioPlayer.activeSounds;
    if (!sound) return null;
    const content = fileStore.contentByUri.get(sound.uri);
    return { ...sound, ...(typeof content === 'object' ? decodeSound(content) : null) };
  }

  /** Finishes sounds until one has `textOrUri` or nothing plays. Returns the spoken texts. */
  async function listenUntil(textOrUri?: string) {
    const texts: string[] = [];
    for (let soundCount = 0; soundCount < MAX_SOUND_COUNT; soundCount += 1) {
      const sound = await getSound();
      if (!sound || (sound.text ?? sound.uri) === textOrUri) return texts;
      if (sound.text) texts.push(sound.text);
      sound.finish();
    }
    throw new Error(`Playback did not stop after ${MAX_SOUND_COUNT} sounds`);
  }

  return {
    getSound,
    getSpokenText: async () => (await getSound())?.text,
    listenUntil,
    listenToEnd: () => listenUntil(),
    async reportProgress(positionSec: number, { durationSec = 1000, isBuffering = false } = {}) {
      (await getSound())?.onProgress?.({ positionSec, durationSec, isBuffering });
      await flushPromises();
    },
    async failSound() {
      (await getSound())?.fail();
      await flushPromises();
    },
  };
}
