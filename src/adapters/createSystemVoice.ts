import { orderBy } from 'es-toolkit/array';
import * as Speech from 'expo-speech';
import type { ClipOutput } from '../speech/createClipVoice';
import { createSilencePlayer } from '../speech/createSilencePlayer';
import type { SynthesisRequest, Voice, VoiceDescriptor } from '../speech/voice';
import { UserError } from '../utils/userError';

const SCORES_BY_QUALITY = { basic: 1, enhanced: 2, premium: 3 };

/** Creates a voice that speaks through expo-speech. `convertSpeed` returns its `rate` option. */
export function createSystemVoice(
  convertSpeed: (speed: number) => number,
  output: ClipOutput,
): Voice {
  const { playSilence } = createSilencePlayer(output);
  return {
    async listVoices() {
      const voices = await Speech.getAvailableVoicesAsync();
      return orderBy(voices, [scoreVoice], ['desc']).map((voice) => ({
        id: voice.identifier,
        name: voice.name,
        locale: voice.language,
        quality: getQuality(voice),
      }));
    },

    isPrepared: () => true,
    prepareSpeech: () => Promise.resolve(),

    async speakText(request, signal) {
      if (signal.aborted) return;
      await speakToEnd(request, convertSpeed(request.speed), signal);
      await playSilence(Math.round(request.pauseMs / request.speed), signal);
    },
  };
}

async function speakToEnd(
  { text, voiceId, pitch }: SynthesisRequest,
  rate: number,
  signal: AbortSignal,
): Promise<void> {
  signal.addEventListener('abort', Speech.stop);
  try {
    await new Promise<void>((resolve, reject) => {
      const callbacks = { onDone: resolve, onStopped: resolve, onError: reject };
      Speech.speak(text, { voice: voiceId, pitch, rate, ...callbacks });
      assertSpeechAccepted(voiceId).catch(reject);
    });
  } catch (error) {
    // Some engines report a stop as an error.
    if (!signal.aborted) throw error;
  } finally {
    signal.removeEventListener('abort', Speech.stop);
  }
}

/** iOS rejects a deleted voice, but `Speech.speak` discards that rejection and calls no callback. */
async function assertSpeechAccepted(voiceId: string): Promise<void> {
  if (await Speech.isSpeakingAsync()) return;
  const voices = await Speech.getAvailableVoicesAsync();
  if (!voices.some(({ identifier }) => identifier === voiceId)) {
    throw new UserError('That voice is no longer installed. Choose another one.');
  }
}

/** expo-speech reports a premium voice as `Default`. */
function getQuality({ identifier, quality }: Speech.Voice): VoiceDescriptor['quality'] {
  if (identifier.includes('premium')) return 'premium';
  return quality === Speech.VoiceQuality.Enhanced ? 'enhanced' : undefined;
}

/** Apple's novelty and Eloquence voices sound robotic, so they must not become the default. */
function scoreVoice(voice: Speech.Voice): number {
  if (/speech\.synthesis|eloquence/.test(voice.identifier)) return 0;
  return SCORES_BY_QUALITY[getQuality(voice) ?? 'basic'];
}
