import { sortBy } from 'es-toolkit/array';
import { escapeRegExp } from 'es-toolkit/string';
import type { CharacterRange } from '../../articles/blocks';
import type { Pronunciation } from '../../speech/voiceStore';
import { buildComparisonKey } from '../buildComparisonKey';
import { cleanSpokenText, isSpeakable } from './cleanSpokenText';

/** The letters of scripts that put spaces between words, and digits. */
const WORD_CHARACTER_PATTERN = /[\dA-Za-zÀ-ÖØ-öø-\u0dff\u1e00-\u1fff]/;

interface Replacement extends CharacterRange {
  spoken: string;
}

/** Keeps the length of `text`, so that an offset in the result is valid in `text`. */
function normalizeQuotes(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”„]/g, '"');
}

function isWordBoundary(text: string, offset: number): boolean {
  return ![offset - 1, offset].every((index) => WORD_CHARACTER_PATTERN.test(text.charAt(index)));
}

/** An entry in lower case matches any case. One with a capital, such as "US" or "Nice", needs it. */
function findOccurrences(text: string, written: string): CharacterRange[] {
  const pattern =
    written === written.toLowerCase()
      ? new RegExp(escapeRegExp(written), 'gi')
      : new RegExp([written, written.toUpperCase()].map(escapeRegExp).join('|'), 'g');
  return [...text.matchAll(pattern)]
    .map(({ 0: match, index }) => ({ startOffset: index, endOffset: index + match.length }))
    .filter(
      (range) => isWordBoundary(text, range.startOffset) && isWordBoundary(text, range.endOffset),
    );
}

/**
 * Replaces the whole words and phrases in an utterance's `text` that the user has entries for. The
 * longest entry wins, and a replacement is not replaced again.
 */
export function applyPronunciations(
  text: string,
  entries: Pronunciation[],
  language: string,
): string {
  const searchText = normalizeQuotes(text);
  const textKey = buildComparisonKey(text);
  const replacements = entries.flatMap(({ written, spoken }): Replacement[] => {
    // The utterance has been rewritten for the voice, so the entry must be too.
    const phrase = cleanSpokenText(written, language) || written;
    if (!textKey.includes(buildComparisonKey(phrase))) return [];
    return findOccurrences(searchText, normalizeQuotes(phrase)).map((range) => ({
      ...range,
      spoken,
    }));
  });
  if (replacements.length === 0) return text;

  let result = '';
  let offset = 0;
  for (const replacement of sortBy(replacements, ['startOffset', ({ endOffset }) => -endOffset])) {
    if (replacement.startOffset < offset) continue;
    result += text.slice(offset, replacement.startOffset) + replacement.spoken;
    offset = replacement.endOffset;
  }
  result = (result + text.slice(offset)).replace(/ +(?=[ .,])|^[\s.,:;]+/g, '').trim();
  return isSpeakable(result) ? result : '';
}
