import type { CharacterRange, RichText, FormattedSpan } from './blocks';

/** A range such as a sentence, or the text between two ranges. */
export interface TextRun extends CharacterRange {
  spans: FormattedSpan[];
}

/** Splits `content` at both ends of each of `ranges`, which are in order. */
export function splitIntoRuns(content: RichText, ranges: CharacterRange[]): TextRun[] {
  const boundaries = ranges.flatMap(({ startOffset, endOffset }) => [startOffset, endOffset]);
  const runs: TextRun[] = [];
  let spanIndex = 0;

  for (const endOffset of [...boundaries, content.text.length]) {
    const startOffset = runs.at(-1)?.endOffset ?? 0;
    if (endOffset <= startOffset) continue;

    const spans: FormattedSpan[] = [];
    let span = content.spans[spanIndex];
    while (span && span.startOffset < endOffset) {
      spans.push({
        ...span,
        startOffset: Math.max(span.startOffset, startOffset),
        endOffset: Math.min(span.endOffset, endOffset),
      });
      if (span.endOffset > endOffset) break;
      spanIndex += 1;
      span = content.spans[spanIndex];
    }
    runs.push({ startOffset, endOffset, spans });
  }
  return runs;
}
