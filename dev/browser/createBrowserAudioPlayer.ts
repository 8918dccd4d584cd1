import { delay } from 'es-toolkit/promise';
import { createAudioPlayer } from 'expo-audio';
import { createAudioOutput } from '../../src/adapters/createAudioOutput';
import type { AudioPlayer } from '../../src/speech/audioPlayer';

/** How `HTMLMediaElement.play` rejects after a pause, and after a failure that a status reports. */
const PLAY_REJECTION_NAMES = ['AbortError', 'NotSupportedError'];

/** The phone's audio output without its media session: a browser has no calls and no lock screen. */
export function createBrowserAudioPlayer(): AudioPlayer {
  // expo-audio discards the promise that `play` returns.
  window.addEventListener('unhandledrejection', ignorePlayRejection, { capture: true });
  const player = createAudioPlayer(null);
  return {
    // A browser preserves the pitch only at `high`.
    playAudio: createAudioOutput(player, {
      pitchCorrection: 'high',
      continuesAfterEnd: false,
      waitForTimeout: delay,
    }),
    activateSession: async () => {},
    addInterruptionListener: () => {},
  };
}

function ignorePlayRejection(event: PromiseRejectionEvent): void {
  if (event.reason instanceof DOMException && PLAY_REJECTION_NAMES.includes(event.reason.name)) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
