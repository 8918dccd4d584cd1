import { sumBy } from 'es-toolkit/math';
import { UNSPACED_CHARACTER_PATTERN } from '../../../utils/countWords';
import { SYMBOL_CLASS } from '../../buildComparisonKey';

const SEPARATOR_PATTERN = new RegExp(`${SYMBOL_CLASS}+`, 'g');

/** Lists the words of `text` as comparison keys. In Chinese and Japanese, each character is one. */
export function listWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(UNSPACED_CHARACTER_PATTERN, '$& ')
    .replace(SEPARATOR_PATTERN, ' ')
    .split(' ')
    .filter(Boolean);
}

/** Two texts on one subject share words, but they share these only where one copies the other. */
export function listWordPairs(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}

/** Returns the fraction of `terms`, weighted by their length, that the comparison key `key` has. */
export function measureOverlap(terms: string[], key: string): number {
  const sharedLength = sumBy(terms, (term) => (key.includes(term) ? term.length : 0));
  return sharedLength && sharedLength / sumBy(terms, ({ length }) => length);
}
