import type { Tone } from '../../speech/tones';

const PHRASE_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl'] as const;

/** A language that Earshot has words for. */
export type PhraseLanguage = (typeof PHRASE_LANGUAGES)[number];

/** `{name}` is a placeholder. */
export type Translations = Record<PhraseLanguage, string>;

type PlaceholderValues = Record<string, string | number>;

/** Words for the voice, or a `tone` with an empty `text`. */
export interface Sound {
  text: string;
  tone?: Tone;
}

export function isPhraseLanguage(language: string): language is PhraseLanguage {
  return PHRASE_LANGUAGES.some((phraseLanguage) => phraseLanguage === language);
}

/** Returns null if `translations` lacks `language`, an ISO 639 code. */
export function translatePhrase(
  translations: Partial<Record<string, string>>,
  language: string,
  values: PlaceholderValues = {},
): string | null {
  const template = translations[language];
  return template?.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name] ?? '')) ?? null;
}

/** A tone stands in for a missing translation, so that the voice never changes its language. */
export function buildPhrase(
  translations: Translations,
  language: string,
  values?: PlaceholderValues,
): Sound & { language: string } {
  const text = translatePhrase(translations, language, values);
  return text === null ? { text: '', tone: 'cue', language } : { text, language };
}
