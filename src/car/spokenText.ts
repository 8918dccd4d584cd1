import { distance } from 'fastest-levenshtein';
import { normalizeForMatching } from '../utils/normalizeForMatching';

export type ContentKind = 'news' | 'podcast';

interface SpokenText {
  kind: ContentKind | null;
  /** The words that can name a source. */
  nameWords: string[];
}

const PODCAST_WORDS = ['podcast', 'podcasts', 'episode', 'episodes', 'show'];
const NEWS_WORDS = ['news', 'stories', 'articles', 'headlines', 'feed', 'feeds', 'folder'];
const COMMAND_WORDS = ['play', 'read', 'listen', 'resume', 'continue', 'please', 'earshot'];
const QUALIFIER_WORDS = ['latest', 'newest', 'unread', 'some', 'something', 'anything'];
const FUNCTION_WORDS = ['a', 'an', 'the', 'me', 'my', 'by', 'from', 'in', 'of', 'on', 'to'];
const STOP_WORDS = new Set(
  [PODCAST_WORDS, NEWS_WORDS, COMMAND_WORDS, QUALIFIER_WORDS, FUNCTION_WORDS].flat(),
);

const MAX_TEXT_LENGTH = 200;

/** A match with part of a name ranks below an equally close match with a whole name. */
const PARTIAL_NAME_WEIGHT = 0.9;

/** Parses a request or a source's name. Both lose the same words, so "BBC News" still matches. */
export function parseSpokenText(text: string): SpokenText {
  const normalizedText = normalizeForMatching(text.slice(0, MAX_TEXT_LENGTH));
  const words = normalizedText.replaceAll('&', ' and ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return { kind: detectKind(words), nameWords: words.filter((word) => !STOP_WORDS.has(word)) };
}

/** Returns how closely `spokenWords` match all or part of `nameWords`, from 0 to 1. */
export function scoreName(spokenWords: string[], nameWords: string[]): number {
  const partScores = nameWords.flatMap((_word, startIndex) =>
    spokenWords.map((_spokenWord, offset) =>
      measureSimilarity(spokenWords, nameWords.slice(startIndex, startIndex + offset + 1)),
    ),
  );
  const partScore = Math.max(0, ...partScores) * PARTIAL_NAME_WEIGHT;
  return Math.max(measureSimilarity(spokenWords, nameWords), partScore);
}

function detectKind(words: string[]): ContentKind | null {
  if (words.some((word) => PODCAST_WORDS.includes(word))) return 'podcast';
  return words.some((word) => NEWS_WORDS.includes(word)) ? 'news' : null;
}

/** Ignores spaces, because speech recognition splits and joins words unpredictably. */
function measureSimilarity(firstWords: string[], secondWords: string[]): number {
  const first = firstWords.join('');
  const second = secondWords.join('');
  return 1 - distance(first, second) / Math.max(first.length, second.length);
}
