import type { RichText } from '../blocks';
import { splitIntoRuns, type TextRun } from '../splitIntoRuns';

/** The Reader lays out a whole block again for each sentence that it highlights. */
const MAX_BLOCK_LENGTH = 3000;

/** In order of preference: the end of the text, of a line, of a sentence, of a word, or anywhere. */
const PART_ENDINGS = ['$', '(?=\\n)', '(?<=[.!?](?= )|[。！？])', '(?= )', ''];
const PART_PATTERN = new RegExp(
  PART_ENDINGS.map((ending) => `\\S.{0,${MAX_BLOCK_LENGTH - 1}}${ending}`).join('|'),
  'gsu',
);

function sliceText(text: string, { startOffset, endOffset, spans }: TextRun): RichText {
  return {
    text: text.slice(startOffset, endOffset),
    spans: spans.map((span) => ({
      ...span,
      startOffset: span.startOffset - startOffset,
      endOffset: span.endOffset - startOffset,
    })),
  };
}

/** Splits `content` into parts of at most `MAX_BLOCK_LENGTH` code points. */
export function splitLongText(content: RichText): RichText[] {
  if (content.text.length <= MAX_BLOCK_LENGTH) return [content];
  const ranges = [...content.text.matchAll(PART_PATTERN)].map((match) => ({
    startOffset: match.index,
    endOffset: match.index + match[0].trimEnd().length,
  }));
  return splitIntoRuns(content, ranges)
    .map((run) => sliceText(content.text, run))
    .filter(({ text }) => text.trim());
}
