import type { VoicePrefs } from '../speech/voiceStore';

/** The silence after an utterance. `section` precedes a heading or a divider. */
export type Pause = 'sentence' | 'paragraph' | 'section';

const SECTION_PAUSE_FACTOR = 2;

/** Returns the length of `pause` at speed 1. */
export function getPauseMs(
  pause: Pause,
  { sentencePauseMs, paragraphPauseMs }: Pick<VoicePrefs, 'sentencePauseMs' | 'paragraphPauseMs'>,
): number {
  if (pause === 'sentence') return sentencePauseMs;
  return pause === 'section' ? paragraphPauseMs * SECTION_PAUSE_FACTOR : paragraphPauseMs;
}
