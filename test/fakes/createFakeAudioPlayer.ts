import type { AudioPlayer, AudioRequest, Interruption } from '../../src/speech/audioPlayer';
import { createEmitter } from '../../src/utils/createEmitter';

interface FakeSound extends AudioRequest {
  finish(): void;
  fail(): void;
}

/** Each sound lasts until the test finishes or fails it, or its signal aborts it. */
export function createFakeAudioPlayer() {
  const activeSounds = new Set<FakeSound>();
  const interruptions = createEmitter<Interruption>();

  const audioPlayer: AudioPlayer = {
    activateSession: async () => {},
    addInterruptionListener: interruptions.subscribe,
    playAudio: (request, signal) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) return resolve();
        const sound: FakeSound = {
          ...request,
          finish() {
            activeSounds.delete(sound);
            signal.removeEventListener('abort', sound.finish);
            resolve();
          },
          fail() {
            reject(new Error(`Cannot play ${request.uri}`));
            sound.finish();
          },
        };
        activeSounds.add(sound);
        signal.addEventListener('abort', sound.finish);
      }),
  };

  return { ...audioPlayer, activeSounds, emitInterruption: interruptions.emit };
}
