import { delay } from 'es-toolkit/promise';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { mediaSessionModule } from '../../modules/media-session';
import type { AudioPlayer } from '../speech/audioPlayer';
import { UserError } from '../utils/userError';
import { createAudioOutput } from './createAudioOutput';
import { reloadNetworkState } from './deviceNetworkMonitor';

/** Android's default is 50 s. iOS sizes its own buffer for a source that replaces another. */
const FORWARD_BUFFER_SEC = 600;

export function createPhoneAudioPlayer(): AudioPlayer {
  const isAndroid = Platform.OS === 'android';
  // Without `keepAudioSessionActive`, iOS deactivates the audio session between two clips.
  const player = createAudioPlayer(null, {
    keepAudioSessionActive: true,
    preferredForwardBufferDuration: FORWARD_BUFFER_SEC,
  });
  const configuration = Promise.all([
    setAudioModeAsync({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      // On Android this disables expo-audio's transient audio focus; `attachPlayer` replaces it.
      interruptionMode: isAndroid ? 'mixWithOthers' : 'doNotMix',
    }),
    isAndroid && mediaSessionModule.attachPlayer(player),
  ]);

  return {
    // `medium` selects the iOS algorithm that is meant for speech.
    playAudio: createAudioOutput(player, {
      pitchCorrection: 'medium',
      continuesAfterEnd: isAndroid,
      waitForTimeout: isAndroid
        ? delay
        : (durationMs) => mediaSessionModule.waitForTimeout(durationMs),
    }),
    async activateSession() {
      await configuration;
      await mediaSessionModule.ensureForeground().catch((cause: unknown) => {
        throw new UserError('Earshot can’t play while a call or another app is using the audio.', {
          cause,
        });
      });
      // The foreground service ends Android's block on an idle app's network access.
      if (isAndroid) await reloadNetworkState();
    },
    addInterruptionListener(listener) {
      mediaSessionModule.addListener('interruption', ({ type }) => listener(type));
    },
  };
}
