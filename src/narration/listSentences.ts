import type { FormattedSpan, TextBlock, TextRange } from '../articles/blocks';
import { cleanSpokenText } from './cleanSpokenText';
import { segmentSentences } from './segmentSentences';

export interface Sentence extends TextRange {
  /** What the voice is given: the range without URLs, emoji and footnote marks. */
  text: string;
}

export function listSentences(block: TextBlock, blockIndex: number, language: string): Sentence[] {
  const lines = [...blankUnspokenSpans(block).matchAll(/.+/g)];
  return lines
    .flatMap(({ 0: line, index: lineOffset }) =>
      segmentSentences(line, language).map(({ startOffset, endOffset }) => ({
        blockIndex,
        startOffset: lineOffset + startOffset,
        endOffset: lineOffset + endOffset,
        text: cleanSpokenText(line.slice(startOffset, endOffset)),
      })),
    )
    .filter((sentence) => sentence.text !== '');
}

/** Replaces deleted text and footnote marks with spaces, which keeps every offset valid. */
function blankUnspokenSpans({ text, spans }: TextBlock): string {
  return spans
    .map((span) =>
      span.marks.includes('del') || isFootnoteMark(span, text)
        ? ' '.repeat(span.endOffset - span.startOffset)
        : text.slice(span.startOffset, span.endOffset),
    )
    .join('');
}

/** An exponent or an ordinal's suffix is neither a link nor preceded by punctuation. */
function isFootnoteMark({ marks, href, startOffset }: FormattedSpan, text: string): boolean {
  return (
    marks.includes('sup') && (href !== null || /[.,;:!?”"]/.test(text.charAt(startOffset - 1)))
  );
}
