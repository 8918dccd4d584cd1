import type { VoicePrefs } from './voiceStore';

/** The boundary that a pause marks. `section` is that of a heading. */
export type Pause = 'sentence' | 'paragraph' | 'section';

export type PausePrefs = Pick<VoicePrefs, 'sentencePauseMs' | 'paragraphPauseMs'>;

const SECTION_PAUSE_FACTOR = 2;

export function selectPausePrefs({ sentencePauseMs, paragraphPauseMs }: PausePrefs): PausePrefs {
  return { sentencePauseMs, paragraphPauseMs };
}

/** Returns the length of `pause` at speed 1. */
export function getPauseMs(
  pause: Pause,
  { sentencePauseMs, paragraphPauseMs }: PausePrefs,
): number {
  if (pause === 'sentence') return sentencePauseMs;
  return pause === 'section' ? paragraphPauseMs * SECTION_PAUSE_FACTOR : paragraphPauseMs;
}
