import type { SpeechSynthesizer, SynthesisRequest, VoiceDescriptor } from '../../src/speech/voice';

const DEVICE_VOICES: VoiceDescriptor[] = [
  { id: 'device-de', name: null, locale: 'de-DE' },
  { id: 'device-ru', name: null, locale: 'ru-RU' },
  { id: 'device-us', name: null, locale: 'en-US' },
  { id: 'device-gb', name: null, locale: 'en-GB' },
];

/** A fake clip holds its request as JSON, so that a test can tell what a clip says. */
export function encodeClip({ text, voiceId, pitch }: SynthesisRequest) {
  return new TextEncoder().encode(JSON.stringify({ text, voiceId, pitch }));
}

/** Returns null for a clip of silence. */
export function decodeClip(bytes: Uint8Array): SynthesisRequest | null {
  return bytes[0] === '{'.charCodeAt(0) ? JSON.parse(new TextDecoder().decode(bytes)) : null;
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
