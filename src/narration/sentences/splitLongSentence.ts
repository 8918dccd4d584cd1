import type { CharacterRange } from '../../articles/blocks';

/** About 25 s of speech. A longer clip can exceed the synthesis timeout, and a resume repeats it. */
const MAX_PART_LENGTH = 400;
/** A pause in mid-sentence is worse than a clip that is a little longer. */
const MAX_WHOLE_SENTENCE_LENGTH = 560;

// Each pattern matches up to its last break point after 100 characters.
/** sentencex does not split inside quotation marks or parentheses. A short word may be abbreviated. */
const SENTENCE_BREAK_PATTERN = /^.{100,}(?:(?:\p{L}\p{Ll}{3}\.|[!?])\s(?![\p{Ll}\d])|[。！？])/su;
const BREAK_PATTERNS = [
  SENTENCE_BREAK_PATTERN,
  /^.{100,}(?:[;:–—]\s|；)/s,
  /^.{100,}(?:,\s|[，、])/s,
  /^.{100,}\s/s,
];

/** Splits a `sentence` that is too long for one clip, but never inside a word. */
export function splitLongSentence(text: string, sentence: CharacterRange): CharacterRange[] {
  const length = sentence.endOffset - sentence.startOffset;
  const patterns = length > MAX_WHOLE_SENTENCE_LENGTH ? BREAK_PATTERNS : [SENTENCE_BREAK_PATTERN];
  return splitRange(text, sentence, patterns);
}

function splitRange(text: string, range: CharacterRange, patterns: RegExp[]): CharacterRange[] {
  const { startOffset, endOffset } = range;
  if (endOffset - startOffset <= MAX_PART_LENGTH) return [range];

  const prefix = text.slice(startOffset, startOffset + MAX_PART_LENGTH);
  const [firstPart] = patterns.flatMap((pattern) => pattern.exec(prefix)?.[0] ?? []);
  if (!firstPart) return [range];

  const remainder = text.slice(startOffset + firstPart.length, endOffset).trimStart();
  return [
    { startOffset, endOffset: startOffset + firstPart.trimEnd().length },
    ...splitRange(text, { startOffset: endOffset - remainder.length, endOffset }, patterns),
  ];
}
