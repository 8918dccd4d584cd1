import type { CharacterRange } from '../articles/blocks';

/** About 25 s of speech. A longer clip can exceed the synthesis timeout, and a resume repeats it. */
const MAX_SENTENCE_LENGTH = 400;

/** Each matches up to its last break point after 100 characters. The first that matches is used. */
const BREAK_PATTERNS = [
  // sentencex does not split inside quotation marks or parentheses.
  /^.{100,}(?:[.!?]\s|[。！？])/s,
  /^.{100,}(?:[,;:–—]\s|[，、；])/s,
  /^.{100,}\s/s,
];

/** Splits `sentence` into parts of at most `MAX_SENTENCE_LENGTH`, but never inside a word. */
export function splitLongSentence(text: string, sentence: CharacterRange): CharacterRange[] {
  const { startOffset, endOffset } = sentence;
  if (endOffset - startOffset <= MAX_SENTENCE_LENGTH) return [sentence];

  const prefix = text.slice(startOffset, startOffset + MAX_SENTENCE_LENGTH);
  const [firstPart] = BREAK_PATTERNS.flatMap((pattern) => pattern.exec(prefix)?.[0] ?? []);
  if (!firstPart) return [sentence];

  const remainder = text.slice(startOffset + firstPart.length, endOffset).trimStart();
  return [
    { startOffset, endOffset: startOffset + firstPart.trimEnd().length },
    ...splitLongSentence(text, { startOffset: endOffset - remainder.length, endOffset }),
  ];
}
