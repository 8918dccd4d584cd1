import type { OffsetRange, RichText, TextSpan } from './blocks';

/** A sentence, or the text between two sentences. */
export interface TextRun extends OffsetRange {
  spans: TextSpan[];
}

/** Returns the parts of `spans` that lie inside `range`. */
export function clipSpans(spans: TextSpan[], range: OffsetRange): TextSpan[] {
  return spans
    .filter((span) => span.endOffset > range.startOffset && span.startOffset < range.endOffset)
    .map((span) => ({
      ...span,
      startOffset: Math.max(span.startOffset, range.startOffset),
      endOffset: Math.min(span.endOffset, range.endOffset),
    }));
}

/** Splits a text at both ends of each of `sentences`, which are in order. */
export function splitIntoRuns({ text, spans }: RichText, sentences: OffsetRange[]): TextRun[] {
  const boundaries = sentences.flatMap(({ startOffset, endOffset }) => [startOffset, endOffset]);
  return [...boundaries, text.length]
    .map((endOffset, index) => ({ startOffset: boundaries[index - 1] ?? 0, endOffset }))
    .filter(({ startOffset, endOffset }) => endOffset > startOffset)
    .map((range) => ({ ...range, spans: clipSpans(spans, range) }));
}
