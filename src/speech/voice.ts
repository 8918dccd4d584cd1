export const VOICE_SOURCES = ['online', 'device'] as const;

export type VoiceSource = (typeof VOICE_SOURCES)[number];

export const VOICE_QUALITIES = ['enhanced', 'premium'] as const;

/** A voice as its engine describes it. */
export interface VoiceDescriptor {
  id: string;
  /** Null if the engine gives only an identifier. */
  name: string | null;
  /** A BCP 47 tag, such as `en-GB`. */
  locale: string;
  /** Absent for a basic voice. */
  quality?: (typeof VOICE_QUALITIES)[number];
  /** Set on a voice of the device's engine that sends the text to that engine's maker. */
  requiresNetwork?: boolean;
}

/** A voice as the user sees and selects it. */
export interface VoiceOption extends VoiceDescriptor {
  name: string;
  source: VoiceSource;
}

export interface SynthesisRequest {
  text: string;
  voiceId: string;
  pitch: number;
}

export interface SpeechRequest extends SynthesisRequest {
  /** The silence after the text, at speed 1. */
  pauseMs: number;
  speed: number;
}

/** A source of speech: the device's engine or the server's. */
export interface Voice {
  /** Lists the voices, the best of each locale first. */
  listVoices(): Promise<VoiceDescriptor[]>;
  /** Resolves when `speakText` can start `request` with no delay. */
  prepareSpeech(request: SpeechRequest): Promise<void>;
  isPrepared(request: SpeechRequest): boolean;
  /** Resolves when the speech and its pause have ended, or `signal` has stopped them. */
  speakText(request: SpeechRequest, signal: AbortSignal): Promise<void>;
}

/** An engine that renders speech to audio instead of playing it. */
export interface SpeechSynthesizer extends Pick<Voice, 'listVoices'> {
  /** Returns a WAV file of the speech at speed 1. */
  synthesizeSpeech(request: SynthesisRequest): Promise<Uint8Array<ArrayBuffer>>;
}
