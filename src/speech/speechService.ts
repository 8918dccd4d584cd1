import type { PersistedStore } from '../stores/createPersistedStore';
import type { VoicePrefs } from '../stores/voiceStore';
import type { VoiceOption, VoiceSource } from './voice';

/** A text for the voice. */
export interface Phrase {
  text: string;
  /** An ISO 639 code, which selects the voice. */
  language: string;
  /** Overrides the selected voice, with no fallback. */
  voice?: VoiceOption;
}

export interface SpeechOptions {
  signal: AbortSignal;
  /** Called with true while the speech is being synthesized, and with false when it starts. */
  onBufferingChange?: (isBuffering: boolean) => void;
}

export interface SpeechService {
  voiceStore: PersistedStore<VoicePrefs>;
  /** Lists the voices of `source`, those of the user's country first. */
  listVoices(source: VoiceSource): Promise<VoiceOption[]>;
  /** Makes `voice` the voice of its language. */
  selectVoice(voice: VoiceOption): void;
  /** Returns the voice selected for `language`, or else the device's best one, if it has any. */
  findVoice(language: string): Promise<VoiceOption | null>;
  /** Synthesizes `phrases` in the background, in place of those that earlier calls left waiting. */
  preparePhrases(phrases: Phrase[]): void;
  /** Resolves when the speech has ended or was aborted. An online voice falls back to the device. */
  speakPhrase(phrase: Phrase, options: SpeechOptions): Promise<void>;
  playSilence(durationMs: number, signal: AbortSignal): Promise<void>;
  /** Plays silence until `task` settles, for at most `timeoutMs`. Returns whether it settled. */
  waitInSilence(task: Promise<unknown>, timeoutMs: number, signal: AbortSignal): Promise<boolean>;
}
