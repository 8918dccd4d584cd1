import {
  type SpeechSynthesizerModule,
  speechSynthesizerModule,
} from '../../modules/speech-synthesizer';
import { type ClipOutput, createClipVoice } from '../speech/createClipVoice';
import type { SpeechSynthesizer, Voice } from '../speech/voice';
import { UserError } from '../utils/userError';
import { createSystemVoice } from './createSystemVoice';

/** Android renders clips, because expo-speech there stops with the Activity. iOS speaks directly. */
export function createDeviceVoice(output: ClipOutput): Voice {
  return speechSynthesizerModule
    ? createClipVoice(createAndroidSynthesizer(speechSynthesizerModule), output)
    : createSystemVoice(convertSpeedToIosRate, output);
}

/** Above 1 the iOS scale is steeper: its maximum rate of 2 is about four times normal speed. */
function convertSpeedToIosRate(speed: number): number {
  return speed <= 1 ? speed : 1 + (speed - 1) / 3;
}

function createAndroidSynthesizer(nativeModule: SpeechSynthesizerModule): SpeechSynthesizer {
  return {
    async listVoices() {
      const voices = await nativeModule.getVoices().catch(throwEngineError);
      return voices
        .sort(
          (first, second) =>
            Number(second.isEnhanced) - Number(first.isEnhanced) ||
            first.id.localeCompare(second.id),
        )
        .map(({ id, language, isEnhanced, requiresNetwork }) => ({
          id,
          name: null,
          locale: language,
          quality: isEnhanced ? 'enhanced' : undefined,
          requiresNetwork,
        }));
    },
    synthesizeSpeech: ({ text, voiceId, pitch }) =>
      nativeModule.synthesizeSpeech(text, voiceId, pitch).catch(throwEngineError),
  };
}

function throwEngineError(cause: unknown): never {
  throw new UserError('Text-to-speech isn’t working. Check it in your phone’s settings.', {
    cause,
  });
}
