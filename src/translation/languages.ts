import { getLanguageName } from '../utils/locales';

/** ISO 639 codes. */
export interface LanguagePair {
  source: string;
  target: string;
}

/** Languages that both ML Kit and LibreTranslate have. Apple's translator has fewer. */
// prettier-ignore
export const TARGET_LANGUAGES = [
  'ar', 'cs', 'da', 'de', 'el', 'en', 'es', 'fi', 'fr', 'he', 'hi', 'hu', 'id', 'it', 'ja', 'ko',
  'nl', 'no', 'pl', 'pt', 'ro', 'ru', 'sv', 'th', 'tr', 'uk', 'vi', 'zh',
];

/** "German to English". */
export function formatLanguagePair({ source, target }: LanguagePair): string {
  return `${getLanguageName(source)} to ${getLanguageName(target)}`;
}
