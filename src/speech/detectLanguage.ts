import type { eld } from 'eld/extrasmall';
import { isKnownLanguage, parseLocale } from '../utils/locales';

/** The detector reads no more than this. */
const SAMPLE_LENGTH = 1000;

/**
 * Returns the ISO 639 code of the language of `text`. Feeds often declare the wrong language, so
 * `expectedLanguage` decides only when the text is too short or the detector does not know it.
 */
export function detectLanguage(text: string, expectedLanguage: string | null): string {
  const detector = loadDetector();
  const expectedCode = parseLocale(expectedLanguage ?? '').languageCode;
  const languageCode = isKnownLanguage(expectedCode) ? expectedCode : 'en';
  const isDetectable = Object.values(detector.info().Languages).includes(languageCode);
  const result = detector.detect(text.slice(0, SAMPLE_LENGTH));
  // An unknown language is reported as its nearest relative, which English is for none.
  const isTrusted = result.isReliable() && (isDetectable || result.language === 'en');
  return isTrusted ? result.language : languageCode;
}

function loadDetector(): typeof eld {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its 1 MB table would delay startup.
  return require('eld/extrasmall').eld;
}
