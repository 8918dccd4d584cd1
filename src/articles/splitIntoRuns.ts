import type { OffsetRange, TextBlock, TextSpan } from './blocks';

/** A sentence, or the text between two sentences. */
export interface TextRun extends OffsetRange {
  spans: TextSpan[];
}

/** Divides `block` at both ends of each of `sentences`, which are in order. */
export function splitIntoRuns(block: TextBlock, sentences: OffsetRange[]): TextRun[] {
  const boundaries = sentences.flatMap(({ startOffset, endOffset }) => [startOffset, endOffset]);
  const runs: TextRun[] = [];
  let spanIndex = 0;

  for (const endOffset of [...boundaries, block.text.length]) {
    const startOffset = runs.at(-1)?.endOffset ?? 0;
    if (endOffset <= startOffset) continue;

    const spans: TextSpan[] = [];
    let span = block.spans[spanIndex];
    while (span && span.startOffset < endOffset) {
      spans.push({
        ...span,
        startOffset: Math.max(span.startOffset, startOffset),
        endOffset: Math.min(span.endOffset, endOffset),
      });
      if (span.endOffset > endOffset) break;
      spanIndex += 1;
      span = block.spans[spanIndex];
    }
    runs.push({ startOffset, endOffset, spans });
  }
  return runs;
}
