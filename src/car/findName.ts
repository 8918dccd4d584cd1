import { dropRightWhile, dropWhile, uniq, zip } from 'es-toolkit/array';
import { distance } from 'fastest-levenshtein';
import { splitIntoWords } from '../utils/splitIntoWords';
import { isUnknownWord, listIntents } from './requestWords';

export interface NameMatch {
  /** From 0 to 1. */
  score: number;
  /** The words of the request that are not part of the name. */
  otherWords: string[];
}

/** Accepts "Harbour Coast" for Harbor Post, and rejects "Daily Mail" for Daily Brief. */
const MIN_SIMILARITY = 0.7;
/** Applies beside an unknown word, which may be the rest of another source's name. */
const MIN_SIMILARITY_BESIDE_UNKNOWN_WORD = 0.85;
const MIN_WORD_SIMILARITY = 0.55;
/** A match with part of a name ranks below an equally close match with a whole name. */
const PARTIAL_NAME_WEIGHT = 0.9;
const MAX_TEXT_LENGTH = 200;
/** Separates a name from its slogan or section, as in "Circuit Weekly - All content". */
const TITLE_SEPARATOR_PATTERN = /\s[-–—|·»]\s|:\s|\s\(/;

export function listSpokenWords(text: string): string[] {
  return splitIntoWords(text.slice(0, MAX_TEXT_LENGTH).replaceAll('&', ' and '));
}

/** Lists the ways in which `requestWords` name `title`: in whole at any position, or in part. */
export function findName(requestWords: string[], title: string): NameMatch[] {
  const names = uniq([title, title.split(TITLE_SEPARATOR_PATTERN, 1).join('')]).map(
    listSpokenWords,
  );
  return [
    ...names.flatMap((nameWords) => findWholeName(requestWords, nameWords)),
    ...findPartialName(requestWords, names[0] ?? []),
  ];
}

function findWholeName(requestWords: string[], nameWords: string[]): NameMatch[] {
  return listSpans(requestWords, nameWords.length + 2).flatMap(({ words, startIndex }) => {
    const score = measureSimilarity(words, nameWords);
    if (score < MIN_SIMILARITY || hasDifferentWord(words, nameWords)) return [];

    const otherWords = [
      ...requestWords.slice(0, startIndex),
      ...requestWords.slice(startIndex + words.length),
    ];
    if (startsLongerName(words, requestWords[startIndex + words.length], otherWords)) return [];
    const minScore = otherWords.some(isUnknownWord) ? MIN_SIMILARITY_BESIDE_UNKNOWN_WORD : 0;
    const isMatch = words.some(isUnknownWord)
      ? score >= minScore
      : score === 1 && isMeantAsName(words, otherWords);
    return isMatch ? { score, otherWords } : [];
  });
}

/** A misheard word resembles the right one, so "This Week in Rowing" is not This Week in Fishing. */
function hasDifferentWord(words: string[], nameWords: string[]): boolean {
  if (words.length !== nameWords.length) return false;
  return zip(words, nameWords).some(
    (pair) =>
      pair.every((word) => isUnknownWord(word) && /^\D{3}/.test(word)) &&
      measureSimilarity([pair[0]], [pair[1]]) < MIN_WORD_SIMILARITY,
  );
}

/**
 * As "Tides" does in "play Tides Weekly". Without a known word, the request's language has no word
 * list, and `nextWord` may be its verb.
 */
function startsLongerName(
  words: string[],
  nextWord: string | undefined,
  otherWords: string[],
): boolean {
  if (!nextWord || otherWords.every(isUnknownWord)) return false;
  return words.filter(isUnknownWord).length === 1 && isUnknownWord(nextWord);
}

/**
 * Decides for a name of request words. Several, as in "Latest Headlines", are a name. A single one
 * is a name only in a request such as "the News folder". An unknown word means another source.
 */
function isMeantAsName(words: string[], otherWords: string[]): boolean {
  const namesKind = listIntents(otherWords).some(
    (intent) => intent === 'folder' || intent === 'podcast',
  );
  return (words.length > 1 || namesKind) && !otherWords.some(isUnknownWord);
}

/** The part must account for every unknown word, so that "Harbor Times" is not Harbor Post. */
function findPartialName(requestWords: string[], titleWords: string[]): NameMatch[] {
  const isKnownWord = (word: string): boolean => !isUnknownWord(word);
  const spokenWords = dropRightWhile(dropWhile(requestWords, isKnownWord), isKnownWord);
  const similarities = listSpans(titleWords, spokenWords.length).map(({ words }) => {
    const similarity = measureSimilarity(spokenWords, words);
    // A single word often resembles one of a long title's, as "context" does "Contest".
    const mustBeExact = spokenWords.length === 1 && words[0] !== titleWords.find(isUnknownWord);
    return mustBeExact && similarity < 1 ? 0 : similarity;
  });
  const score = Math.max(0, ...similarities) * PARTIAL_NAME_WEIGHT;
  const otherWords = requestWords.filter((word) => !spokenWords.includes(word));
  return score >= MIN_SIMILARITY ? [{ score, otherWords }] : [];
}

/** Lists each sequence of at most `maxLength` consecutive `words`. */
function listSpans(words: string[], maxLength: number): { words: string[]; startIndex: number }[] {
  return words.flatMap((_word, startIndex) =>
    Array.from({ length: Math.min(maxLength, words.length - startIndex) }, (_, offset) => ({
      words: words.slice(startIndex, startIndex + offset + 1),
      startIndex,
    })),
  );
}

/** Ignores spaces, because speech recognition splits and joins words unpredictably. */
function measureSimilarity(firstWords: string[], secondWords: string[]): number {
  const first = firstWords.join('');
  const second = secondWords.join('');
  return 1 - distance(first, second) / Math.max(first.length, second.length);
}
