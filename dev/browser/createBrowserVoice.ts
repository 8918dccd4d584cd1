import { createSystemVoice } from '../../src/adapters/createSystemVoice';
import { type ClipOutput, createClipVoice } from '../../src/speech/createClipVoice';
import { estimateSpeechSec } from '../../src/speech/listeningTime';
import type { SpeechSynthesizer, Voice } from '../../src/speech/voice';
import { createSilentWav } from '../../src/speech/wav';

// prettier-ignore
const SILENT_VOICE_LOCALES = [
  'en-GB', 'en-GB', 'en-US', 'en-US', 'en-AU', 'ar-EG', 'cs-CZ', 'da-DK', 'de-DE', 'el-GR', 'es-ES',
  'fa-IR', 'fi-FI', 'fr-FR', 'he-IL', 'hi-IN', 'hu-HU', 'it-IT', 'ja-JP', 'ko-KR', 'nb-NO', 'nl-NL',
  'pl-PL', 'pt-BR', 'ru-RU', 'sv-SE', 'tr-TR', 'uk-UA', 'zh-CN',
];

/** Like Android's engine, it has unnamed voices and renders clips, here silent but of spoken length. */
const silentSynthesizer: SpeechSynthesizer = {
  listVoices: async () =>
    SILENT_VOICE_LOCALES.map((locale, index) => ({ id: `silent-${index}`, name: null, locale })),
  synthesizeSpeech: async ({ text }) => createSilentWav(estimateSpeechSec(text) * 1000),
};

export function hasBrowserVoices(): boolean {
  return window.speechSynthesis.getVoices().length > 0;
}

/**
 * Speaks with the browser's voices, or silently if it has none. Each text is also dispatched on
 * `window` as a `devicespeech` event, through which the end-to-end tests observe the voice.
 */
export function createBrowserVoice(output: ClipOutput): Voice {
  const systemVoice = createSystemVoice((speed) => speed, output);
  const silentVoice = createClipVoice(silentSynthesizer, output);
  let voice = hasBrowserVoices() ? systemVoice : silentVoice;
  window.speechSynthesis.addEventListener('voiceschanged', () => {
    if (hasBrowserVoices()) voice = systemVoice;
  });

  return {
    listVoices: () => voice.listVoices(),
    isPrepared: (request) => voice.isPrepared(request),
    prepareSpeech: (request) => voice.prepareSpeech(request),
    speakText(request, signal) {
      window.dispatchEvent(new CustomEvent('devicespeech', { detail: request }));
      return voice.speakText(request, signal);
    },
  };
}
