import type { Translations } from '../narration/phrases/buildPhrase';
import { MissingVoiceError } from '../speech/createVoiceResolver';
import { getUserMessage, UserError } from '../utils/userError';
import { CAUSES } from './causes';

/** An expected failure that the voice can explain in a story's language. */
export class PlaybackError extends UserError {
  readonly translations: Translations;

  constructor(translations: Translations, options?: ErrorOptions) {
    super(translations.en, options);
    this.translations = translations;
  }
}

/** An item could not play for lack of data from the network, so a later attempt may succeed. */
export class ConnectionError extends PlaybackError {}

/** Returns what to say for `error`. For any other than a `PlaybackError`, only English has details. */
export function translateError(error: unknown): Translations {
  if (error instanceof PlaybackError) return error.translations;
  const cause = error instanceof MissingVoiceError ? CAUSES.missingVoice : CAUSES.unknown;
  return { ...cause, en: getUserMessage(error) };
}
