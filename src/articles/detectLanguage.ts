import type { eld } from 'eld/extrasmall';
import { maxBy } from 'es-toolkit/array';
import { countWords } from '../utils/countWords';
import { isKnownLanguage, parseLocale } from '../utils/locales';
import { getBodyText } from './blocks';
import type { ArticleDocument } from './buildArticleDocument';

/** The detector reads no more than this. */
const SAMPLE_LENGTH = 1000;

/**
 * Frequent words or characters that no similar language shares. They identify most prose without
 * the detector, which would otherwise load at launch, for the current item of the stored queue.
 */
const MARKER_PATTERNS = Object.entries({
  en: / (?:the|and|that|with|from)(?= )/gi,
  de: / (?:und|ist|nicht|mit|von|für|auf|sich|eine|auch|zu|ich)(?= )/gi,
  es: / (?:los|las|y el|y la|y en|y de|sus|más|fue|también|según|muy)(?= )/gi,
  fr: / (?:est|une|dans|pour|sur|avec|aux|sont|à la|et de)(?= )/gi,
  it: / (?:il|che|della|delle|nel|gli|è|più|anche|sono)(?= )/gi,
  nl: / (?:een|niet|zijn|voor|naar|wordt|van de|in de|op de)(?= )/gi,
  pl: / (?:się|jest|że|w|oraz|przez|dla)(?= )/gi,
  pt: / (?:não|uma|em|são|também|com o|com a|pelo|pela)(?= )/gi,
  ja: /[のはをに]/g,
  ko: /[는을를의] /g,
  zh: /[这這们們是的]/g,
});
const MIN_MARKERS_PER_WORD = 0.04;

/** In a shorter text, a few foreign names can outscore the text's own language by a little. */
const SHORT_TEXT_LENGTH = 200;
const CLOSE_SCORE_RATIO = 0.95;

/** A few unaccented words fit many languages, yet the detector calls its guess reliable. */
const AMBIGUOUS_LETTERS_PATTERN = /^[a-z]{0,30}$/i;

/**
 * Returns the ISO 639 code of the language of `text`. Feeds often declare the wrong language, so
 * `expectedLanguage` decides only when the text is too short or the detector does not know it.
 */
export function detectLanguage(text: string, expectedLanguage: string | null): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const { languageCode } = parseLocale(expectedLanguage ?? '');
  const expectedCode = isKnownLanguage(languageCode) ? languageCode : 'en';
  const markedLanguage = findLanguageByMarkers(sample, expectedCode);
  if (markedLanguage) return markedLanguage;
  if (AMBIGUOUS_LETTERS_PATTERN.test(sample.replace(/\P{L}/gu, ''))) return expectedCode;

  const detector = loadLanguageDetector();
  const isDetectable = Object.values(detector.info().Languages).includes(expectedCode);
  const result = detector.detect(sample);
  if (!isDetectable || !result.isReliable()) return expectedCode;
  const scores = result.getScores();
  const expectedScore = scores[expectedCode] ?? 0;
  const bestScore = scores[result.language] ?? 0;
  const isUndecided =
    sample.length < SHORT_TEXT_LENGTH && expectedScore > bestScore * CLOSE_SCORE_RATIO;
  return isUndecided && expectedLanguage ? expectedCode : result.language;
}

function findLanguageByMarkers(text: string, expectedCode: string): string | undefined {
  const threshold = Math.max(1, countWords(text) * MIN_MARKERS_PER_WORD);
  const candidates = MARKER_PATTERNS.map(([code, pattern]) => ({
    code,
    count: text.match(pattern)?.length ?? 0,
  })).filter(({ count }) => count > threshold);
  const best = maxBy(candidates, ({ count }) => count);
  const isExpectedAmongBest = candidates.some(
    ({ code, count }) => code === expectedCode && count === best?.count,
  );
  return isExpectedAmongBest ? expectedCode : best?.code;
}

/** The first call blocks the thread while it builds a table of 50,000 n-grams. */
export function loadLanguageDetector(): typeof eld {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load it at startup.
  return require('eld/extrasmall').eld;
}

/** `expectedLanguage` is the language to assume if the text does not show its own. */
export function detectDocumentLanguage(
  document: ArticleDocument,
  expectedLanguage: string | null,
): string {
  const sample = `${getBodyText(document.blocks)}\n${document.title}`;
  return detectLanguage(sample, document.translatedLanguage ?? expectedLanguage);
}
