import { type Translations, translatePhrase } from '../narration/phrases/buildPhrase';
import type { Phrase } from '../speech/createSpeaker';
import { logUnexpectedError } from '../utils/userError';
import type { EngineContext } from './engineContext';
import { selectNarration } from './playbackStore';

/** What playback has done by itself, or why it cannot do what the user asked. */
export interface PlaybackNote {
  translations?: Translations;
  /** Fills the placeholder of `translations`. */
  title?: string;
  /** An error's message, which exists only in English. */
  cause?: string;
}

/** Shows `note` as a toast and speaks it, because a driver cannot read one. */
export async function announceNote(
  context: EngineContext,
  note: PlaybackNote,
  signal: AbortSignal,
): Promise<void> {
  context.notices.showNotice(formatEnglishText(note));
  try {
    const phrase = await buildNotePhrase(context, note);
    await context.speech.speakPhrase(phrase, { signal, defersFallbackNotice: true });
  } catch (error) {
    // The voice may be what has failed, and the toast already says so.
    logUnexpectedError(error);
  }
}

function formatEnglishText({ translations, title = '', cause }: PlaybackNote): string {
  const action = translations && translatePhrase(translations, 'en', { title });
  return [cause, action].filter(Boolean).join(' ');
}

/** Uses the current story's language if it has a translation and a voice, and else the app's. */
async function buildNotePhrase(
  { speech, store }: EngineContext,
  note: PlaybackNote,
): Promise<Phrase> {
  const { translations = {}, title = '' } = note;
  const language = selectNarration(store.getState())?.language ?? 'en';
  const text = language === 'en' ? null : translatePhrase(translations, language, { title });
  if (text && (await speech.findVoice(language))) return { text, language };
  return { text: formatEnglishText(note), language: 'en' };
}
