import type { Block, FormattedSpan, TextBlock, TextRange } from '../../articles/blocks';
import { segmentSentences } from '../segmentSentences';

/** A part of a text block, such as a line or a sentence. */
export interface Segment extends TextRange {
  block: TextBlock;
  /** The block's text in the range. */
  text: string;
}

const TRIMMED_LINE_PATTERN = /\S(?:.*\S)?/g;

/** Lists the lines of the text blocks, without the whitespace around them. */
export function listLines(blocks: Block[]): Segment[] {
  return blocks.flatMap((block, blockIndex) => {
    if (block.type !== 'text') return [];
    return [...block.text.matchAll(TRIMMED_LINE_PATTERN)].map(({ 0: text, index }) => ({
      block,
      blockIndex,
      text,
      startOffset: index,
      endOffset: index + text.length,
    }));
  });
}

/** `startIndex` and `endIndex` are relative to `segment.text`. */
export function sliceSegment(
  segment: Segment,
  startIndex: number,
  endIndex = segment.text.length,
): Segment {
  return {
    ...segment,
    text: segment.text.slice(startIndex, endIndex),
    startOffset: segment.startOffset + startIndex,
    endOffset: segment.startOffset + endIndex,
  };
}

/** `pattern` must have the `g` flag. */
export function listMatches(segment: Segment, pattern: RegExp): Segment[] {
  return [...segment.text.matchAll(pattern)].map(({ 0: text, index }) =>
    sliceSegment(segment, index, index + text.length),
  );
}

export function splitSentences(line: Segment, language: string): Segment[] {
  return segmentSentences(line.text, language).map(({ startOffset, endOffset }) =>
    sliceSegment(line, startOffset, endOffset),
  );
}

/** Lists the spans that overlap the segment. */
export function listSpans({ block, startOffset, endOffset }: Segment): FormattedSpan[] {
  return block.spans.filter((span) => span.startOffset < endOffset && span.endOffset > startOffset);
}

export function getUnlinkedText(segment: Segment): string {
  const { text, startOffset } = segment;
  return listSpans(segment)
    .filter(({ href }) => href === null)
    .map((span) =>
      text.slice(Math.max(0, span.startOffset - startOffset), span.endOffset - startOffset),
    )
    .join('');
}
