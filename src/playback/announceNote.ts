import { compact } from 'es-toolkit/array';
import { type Translations, translatePhrase } from '../narration/phrases/buildPhrase';
import { logUnexpectedError } from '../utils/userError';
import type { EngineContext } from './engineContext';
import { selectNarration } from './playbackStore';

/** What playback has done by itself, or why it cannot do what the user asked. */
export interface PlaybackNote {
  translations?: Translations;
  /** Fills the placeholders of `translations`. */
  values?: Record<string, string>;
  /** Precedes `translations`. */
  cause?: Translations;
}

/** Shows `note` as a toast and speaks it, because a driver cannot read one. */
export async function announceNote(
  context: EngineContext,
  note: PlaybackNote,
  signal: AbortSignal,
): Promise<void> {
  context.notices.showNotice(formatNote(note, 'en'));
  try {
    await speakNote(context, note, signal);
  } catch (error) {
    // The voice may be what has failed, and the toast already says so.
    logUnexpectedError(error);
  }
}

/** Returns an empty string if Earshot has no words in `language`. */
function formatNote({ cause, translations, values }: PlaybackNote, language: string): string {
  const texts = [cause, translations].map(
    (part) => part && translatePhrase(part, language, values),
  );
  return compact(texts).join(' ');
}

/** Uses the current story's language if it has a voice, and else the app's. */
async function speakNote(
  { speech, store }: EngineContext,
  note: PlaybackNote,
  signal: AbortSignal,
): Promise<void> {
  const storyLanguage = selectNarration(store.getState())?.language ?? 'en';
  const language =
    storyLanguage !== 'en' && (await speech.findVoice(storyLanguage)) ? storyLanguage : 'en';
  const text = formatNote(note, language);
  if (text) await speech.speakPhrase({ text, language }, { signal, defersFallbackNotice: true });
  else await speech.playTone('cue', signal);
}
