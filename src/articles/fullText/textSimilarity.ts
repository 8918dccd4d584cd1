import { UNSPACED_CHARACTER_PATTERN } from '../../utils/countWords';
import { splitIntoWords } from '../../utils/splitIntoWords';

/** A prefix of this length stands for every inflection of its word. */
const STEM_LENGTH = 5;
/** Shorter words are mostly articles and prepositions. */
const MIN_KEYWORD_LENGTH = 4;
const MIN_SHARED_PAIR_FRACTION = 0.6;

/** Returns the pairs of adjacent words, which two texts share mostly where one quotes the other. */
function listWordPairs(text: string): Set<string> {
  const words = splitIntoWords(text);
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

/** Returns the terms that two texts on one subject share, even if their wording differs. */
export function listKeywords(text: string): Set<string> {
  const stems = splitIntoWords(text)
    .filter((word) => word.length >= MIN_KEYWORD_LENGTH)
    .map((word) => word.slice(0, STEM_LENGTH));
  const unspacedText = text.match(UNSPACED_CHARACTER_PATTERN)?.join('') ?? '';
  return new Set([...stems, ...listWordPairs(unspacedText)]);
}

/** Returns the fraction of `terms` that are in `otherTerms`, or 0 if there are no `terms`. */
export function getSharedFraction(terms: Set<string>, otherTerms: Set<string>): number {
  if (terms.size === 0) return 0;
  return [...terms].filter((term) => otherTerms.has(term)).length / terms.size;
}

/** Whether `text` has most of the wording of `part`. */
export function containsText(text: string, part: string): boolean {
  return getSharedFraction(listWordPairs(part), listWordPairs(text)) >= MIN_SHARED_PAIR_FRACTION;
}
