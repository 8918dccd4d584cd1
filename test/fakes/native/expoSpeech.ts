export const VoiceQuality = { Default: 'Default', Enhanced: 'Enhanced' };

/** The state of `AVSpeechSynthesizer`. */
export const synthesizer = { voiceIds: [] as string[], utterance: null };

/** SpeechModule.swift reports a premium voice with the quality `Default`. */
export async function getAvailableVoicesAsync() {
  return synthesizer.voiceIds.map((identifier) => ({
    identifier,
    name: identifier.split('.').at(-1),
    language: 'en-GB',
    quality: identifier.includes('enhanced') ? VoiceQuality.Enhanced : VoiceQuality.Default,
  }));
}

/** For an unknown voice, the native call rejects and Speech.ts calls no callback. */
export function speak(text: string, options) {
  if (synthesizer.voiceIds.includes(options.voice)) synthesizer.utterance = { text, ...options };
}

export function endUtterance(callbackName: 'onDone' | 'onStopped' | 'onError', error?: Error) {
  const { utterance } = synthesizer;
  synthesizer.utterance = null;
  utterance?.[callbackName](error);
}

export const isSpeakingAsync = async () => synthesizer.utterance !== null;
export const stop = async () => endUtterance('onStopped');

afterEach(() => {
  Object.assign(synthesizer, { voiceIds: [], utterance: null });
});
