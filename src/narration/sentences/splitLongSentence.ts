import type { CharacterRange } from '../../articles/blocks';

/** About 25 s of speech. A longer clip can exceed the synthesis timeout, and a resume repeats it. */
const MAX_PART_LENGTH = 400;
/** A pause in mid-sentence is worse than a clip that is a little longer. */
const MAX_WHOLE_SENTENCE_LENGTH = 560;

/** From the best break point to the worst. Each matches up to its last one after 100 characters. */
const BREAK_PATTERNS = [
  /^.{100,}(?:[;•|]\s|[；。！？])/s,
  /^.{100,}(?:[:–—]\s|\s-\s)/s,
  // A comma before a clause, as opposed to one in an enumeration.
  /^.{100,},\s(?=(?:and|but|or|so|because|while|which|who|where|und|aber|dass|weil|obwohl|sondern|et|mais|qui|y|pero|que|e|ma|che|mas|maar)\s)/s,
  // A comma outside a short quotation or parenthesis.
  /^.{100,},\s(?<!(?:[„«(]|\s[“"])[^“”»")]{0,80})/s,
  /^.{100,}(?:,\s|[，、،])/s,
  /^.{100,}\s/s,
];
/** A text with no space is cut after this many code points, as engines limit a request's length. */
const UNBROKEN_PART_PATTERN = /^.{1,1000}/su;
const MAX_UNBROKEN_PART_LENGTH = 2000;

/** Splits a `sentence` that is too long for one clip. */
export function splitLongSentence(text: string, sentence: CharacterRange): CharacterRange[] {
  const { endOffset } = sentence;
  let { startOffset } = sentence;
  const parts: CharacterRange[] = [];
  while (endOffset - startOffset > MAX_WHOLE_SENTENCE_LENGTH) {
    const part = findFirstPart(
      text.slice(startOffset, Math.min(endOffset, startOffset + MAX_UNBROKEN_PART_LENGTH)),
    );
    parts.push({ startOffset, endOffset: startOffset + part.trimEnd().length });
    startOffset = endOffset - text.slice(startOffset + part.length, endOffset).trimStart().length;
  }
  return startOffset < endOffset ? [...parts, { startOffset, endOffset }] : parts;
}

function findFirstPart(text: string): string {
  const prefix = text.slice(0, MAX_PART_LENGTH);
  const [part] = BREAK_PATTERNS.flatMap((pattern) => pattern.exec(prefix)?.[0] ?? []);
  return part ?? UNBROKEN_PART_PATTERN.exec(text)?.[0] ?? text;
}
