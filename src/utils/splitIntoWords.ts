import { UNSPACED_CHARACTER_PATTERN } from './countWords';
import { normalizeForMatching } from './normalizeForMatching';

/** Returns the normalized words of `text`. Each Chinese or Japanese character counts as one. */
export function splitIntoWords(text: string): string[] {
  const spacedText = normalizeForMatching(text.replace(UNSPACED_CHARACTER_PATTERN, ' $& '));
  return spacedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
