import localeNames from './localeNames.generated.json';

export interface Locale {
  /** ISO 639. */
  languageCode: string;
  /** ISO 3166, or the number of an area. */
  regionCode: string | null;
}

const LANGUAGE_NAMES = new Map(Object.entries(localeNames.languages));
const REGION_NAMES = new Map(Object.entries(localeNames.regions));

/** Speech engines and the language detector use different codes for these languages. */
const LANGUAGE_ALIASES = new Map(
  Object.entries({ cmn: 'zh', fil: 'tl', in: 'id', iw: 'he', nb: 'no', nn: 'no' }),
);

/** Reads a tag such as `en`, `en_gb` or `zh-Hant-TW`. */
export function parseLocale(tag: string): Locale {
  const [language = '', ...subtags] = tag.trim().toLowerCase().split(/[-_]/);
  const region = subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag));
  return {
    languageCode: LANGUAGE_ALIASES.get(language) ?? language,
    regionCode: region?.toUpperCase() ?? null,
  };
}

export function isKnownLanguage(languageCode: string): boolean {
  return LANGUAGE_NAMES.has(languageCode);
}

/** Returns "German" for `de` and for `de-AT`. */
export function getLanguageName(tag: string): string {
  return LANGUAGE_NAMES.get(parseLocale(tag).languageCode) ?? 'Other language';
}

/** Returns "Austria" for `de-AT`, and null for `de`. */
export function getRegionName(tag: string): string | null {
  return REGION_NAMES.get(parseLocale(tag).regionCode ?? '') ?? null;
}
