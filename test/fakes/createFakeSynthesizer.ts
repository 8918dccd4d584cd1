import type { SpeechSynthesizer, SynthesisRequest, VoiceDescriptor } from '../../src/speech/voice';
import { encodeWav, SAMPLE_RATE } from '../../src/speech/wav';

const WAV_HEADER_BYTE_COUNT = 44;

const DEVICE_VOICES: VoiceDescriptor[] = [
  { id: 'network-gb', name: null, locale: 'en-GB', quality: 'enhanced', requiresNetwork: true },
  { id: 'device-de', name: null, locale: 'de-DE' },
  { id: 'device-ru', name: null, locale: 'ru-RU' },
  { id: 'device-us', name: null, locale: 'en-US' },
  { id: 'device-gb', name: null, locale: 'en-GB' },
];

/** A fake clip holds its request as JSON in its samples, so that a test can tell what a clip says. */
export function encodeClip({ text, voiceId, pitch }: SynthesisRequest) {
  const json = JSON.stringify({ text, voiceId, pitch });
  return encodeWav(Int16Array.from(json.split(''), (character) => character.charCodeAt(0)));
}

/** Returns null for silence or a tone. */
export function decodeClip(bytes: Uint8Array): (SynthesisRequest & { pauseMs: number }) | null {
  if (bytes[WAV_HEADER_BYTE_COUNT] !== '{'.charCodeAt(0)) return null;
  const content = Buffer.from(bytes).toString('utf16le', WAV_HEADER_BYTE_COUNT);
  const json = content.slice(0, content.lastIndexOf('}') + 1);
  return { ...JSON.parse(json), pauseMs: ((content.length - json.length) * 1000) / SAMPLE_RATE };
}

export function createFakeSynthesizer(): SpeechSynthesizer & { synthesizedTexts: string[] } {
  const synthesizedTexts: string[] = [];
  return {
    synthesizedTexts,
    listVoices: async () => DEVICE_VOICES,
    async synthesizeSpeech(request) {
      synthesizedTexts.push(request.text);
      return encodeClip(request);
    },
  };
}
