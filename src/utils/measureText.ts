import { sumBy } from 'es-toolkit/math';

/** What the listening time of a text depends on. */
export interface TextSize {
  /** From `countSpokenCharacters`. */
  characterCount: number;
  sentenceCount: number;
  paragraphCount: number;
}

/** A character of each class takes as long to speak as `weight` letters of an alphabet. */
const WEIGHTED_CLASSES = [
  { name: 'digits', pattern: /\d+/g, weight: 6 },
  { name: 'Han', pattern: /[\u3400-\u9fff\uf900-\ufaff]+/g, weight: 4 },
  { name: 'Hangul', pattern: /[\uac00-\ud7a3]+/g, weight: 3 },
  { name: 'kana', pattern: /[\u3040-\u30ff]+/g, weight: 2 },
];
/** A superset of `WEIGHTED_CLASSES`, so that a whole text is scanned only once. */
const WEIGHTED_RUN_PATTERN = /[\d\u3040-\ufaff]+/g;
const SENTENCE_END_PATTERN = /[.!?؟।]["'”’“»)]?\s(?![a-z\d])|[。！？](?!$)/g;
const PARAGRAPH_START_PATTERN = /<(?:p|li|h[1-6])[\s>]/gi;

/**
 * Returns the length of `text` in letters, or in their equivalent. A voice speaks characters at a
 * nearly constant rate, whereas the length of a word depends on the language and the author.
 */
export function countSpokenCharacters(text: string): number {
  const weightedText = text.match(WEIGHTED_RUN_PATTERN)?.join('') ?? '';
  const extraCount = sumBy(
    WEIGHTED_CLASSES,
    ({ pattern, weight }) => (weightedText.match(pattern)?.join('').length ?? 0) * (weight - 1),
  );
  return text.length + extraCount;
}

/** Measures `text`, the plain text of `html`. It runs on every stored article, so it uses no parser. */
export function measureText(text: string, html = ''): TextSize {
  const paragraphCount = html.match(PARAGRAPH_START_PATTERN)?.length ?? text.split('\n\n').length;
  const sentenceCount = (text.match(SENTENCE_END_PATTERN)?.length ?? 0) + 1;
  return {
    characterCount: countSpokenCharacters(text),
    sentenceCount: Math.max(sentenceCount, paragraphCount),
    paragraphCount,
  };
}
