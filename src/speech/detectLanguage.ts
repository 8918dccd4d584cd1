import type { eld } from 'eld/extrasmall';
import { countWords } from '../utils/countWords';
import { isKnownLanguage, parseLocale } from '../utils/locales';

/** The detector reads no more than this. */
const SAMPLE_LENGTH = 1000;

/** These make up about a tenth of English prose. */
const ENGLISH_WORD_PATTERN = / (?:the|and|that|with|from)(?= )/gi;
const MIN_ENGLISH_WORD_RATIO = 0.05;

/** A few unaccented words fit many languages, yet the detector calls its guess reliable. */
const AMBIGUOUS_LETTERS_PATTERN = /^[a-z]{0,30}$/i;

/**
 * Returns the ISO 639 code of the language of `text`. Feeds often declare the wrong language, so
 * `expectedLanguage` decides only when the text is too short or the detector does not know it.
 */
export function detectLanguage(text: string, expectedLanguage: string | null): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (isEnglish(sample)) return 'en';

  const { languageCode } = parseLocale(expectedLanguage ?? '');
  const expectedCode = isKnownLanguage(languageCode) ? languageCode : 'en';
  if (AMBIGUOUS_LETTERS_PATTERN.test(sample.replace(/\P{L}/gu, ''))) return expectedCode;

  const detector = loadDetector();
  const isDetectable = Object.values(detector.info().Languages).includes(expectedCode);
  const result = detector.detect(sample);
  return isDetectable && result.isReliable() ? result.language : expectedCode;
}

function isEnglish(text: string): boolean {
  const englishWordCount = text.match(ENGLISH_WORD_PATTERN)?.length ?? 0;
  return englishWordCount > countWords(text) * MIN_ENGLISH_WORD_RATIO;
}

/** The detector's table takes 30 MB of memory, so it is loaded only when a text needs it. */
function loadDetector(): typeof eld {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load it at startup.
  return require('eld/extrasmall').eld;
}
