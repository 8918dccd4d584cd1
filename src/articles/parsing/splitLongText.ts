import type { RichText } from '../blocks';
import { clipSpans } from '../splitIntoRuns';

/** The Reader lays out a whole block again for each sentence that it highlights. */
const MAX_BLOCK_LENGTH = 3000;

/** In order of preference: the end of the text, of a line, of a sentence, of a word, or anywhere. */
const PART_ENDINGS = ['$', '(?=\\n)', '(?<=[.!?](?= )|[。！？])', '(?= )', ''];
const PART_PATTERN = new RegExp(
  PART_ENDINGS.map((ending) => `\\S.{0,${MAX_BLOCK_LENGTH - 1}}${ending}`).join('|'),
  'gsu',
);

function sliceText({ text, spans }: RichText, startOffset: number, endOffset: number): RichText {
  return {
    text: text.slice(startOffset, endOffset),
    spans: clipSpans(spans, { startOffset, endOffset }).map((span) => ({
      ...span,
      startOffset: span.startOffset - startOffset,
      endOffset: span.endOffset - startOffset,
    })),
  };
}

/** Splits `content` into parts of at most `MAX_BLOCK_LENGTH` code points. */
export function splitLongText(content: RichText): RichText[] {
  if (content.text.length <= MAX_BLOCK_LENGTH) return [content];
  return [...content.text.matchAll(PART_PATTERN)].map(({ 0: part, index }) =>
    sliceText(content, index, index + part.trimEnd().length),
  );
}
