import { uniq, windowed } from 'es-toolkit/array';
import { splitIntoWords } from '../utils/splitIntoWords';

export interface ComparedText {
  id: number;
  feedId: number;
  /** From `listShingles`. */
  shingles: string[];
}

const SHINGLE_WORD_COUNT = 4;
/** A publisher shortens a wire story from its end, so the openings are what copies share. */
const COMPARED_CHARACTER_COUNT = 1500;
/** Two reports of one event share quotations, which stay well below this fraction. */
const MIN_SHARED_FRACTION = 0.5;
/** A few shared phrases say nothing about a very short or repetitive text. */
const MIN_SHARED_COUNT = 20;

/** Returns the distinct sequences of consecutive words in the opening of `text`. */
export function listShingles(text: string): string[] {
  const words = splitIntoWords(text.slice(0, COMPARED_CHARACTER_COUNT));
  return uniq(windowed(words, SHINGLE_WORD_COUNT).map((shingle) => shingle.join(' ')));
}

/**
 * Lists the texts that mostly repeat an earlier one from another feed. Texts of one feed are never
 * duplicates, because they can share a long preamble.
 */
export function findDuplicateIds(texts: ComparedText[]): number[] {
  const originalsByShingle = new Map<string, ComparedText[]>();
  const duplicateIds: number[] = [];

  for (const text of texts) {
    const sharedCounts = countSharedShingles(text, originalsByShingle);
    if ([...sharedCounts].some(([original, count]) => isDuplicate(text, original, count))) {
      duplicateIds.push(text.id);
      continue;
    }
    for (const shingle of text.shingles) {
      originalsByShingle.set(shingle, [...(originalsByShingle.get(shingle) ?? []), text]);
    }
  }
  return duplicateIds;
}

function countSharedShingles(
  { shingles }: ComparedText,
  originalsByShingle: Map<string, ComparedText[]>,
): Map<ComparedText, number> {
  const countsByOriginal = new Map<ComparedText, number>();
  for (const original of shingles.flatMap((shingle) => originalsByShingle.get(shingle) ?? [])) {
    countsByOriginal.set(original, (countsByOriginal.get(original) ?? 0) + 1);
  }
  return countsByOriginal;
}

function isDuplicate(text: ComparedText, original: ComparedText, sharedCount: number): boolean {
  const shorterCount = Math.min(text.shingles.length, original.shingles.length);
  const threshold = Math.max(MIN_SHARED_COUNT, shorterCount * MIN_SHARED_FRACTION);
  return text.feedId !== original.feedId && sharedCount >= threshold;
}
