import type { Block } from '../../articles/blocks';
import type { Paragraph } from './paragraphs';

/** A longer note explains itself. */
const MAX_FOOTNOTE_LENGTH = 220;
/** In paragraphs. The bound keeps the time linear. */
const MAX_REFERENCE_DISTANCE = 30;
/** A mark at the end of a word. German has an asterisk within words too. */
const REFERENCE_PATTERN = /[^\s*](?:\*+|[†‡※¹])(?![a-z])/;
/** A footnote ends with a link back to its mark, which the voice has omitted. */
const BACKLINK_PATTERN = /↩\S?$/;
/** A second asterisk would close an emphasis or start another bullet. */
const MARK_PATTERN = /^(?:\*{1,3}|[†‡※¹])(?=[^*\n]+$)/;

/** Finds the notes whose mark, in an earlier paragraph or a table, the listener has not heard. */
export function findFootnotes(paragraphs: Paragraph[], blocks: Block[]): Paragraph[] {
  return paragraphs.filter(({ block: { text, tag }, blockIndex }, index) => {
    if (BACKLINK_PATTERN.test(text.slice(-2))) return true;
    if (tag !== 'p' || text.length > MAX_FOOTNOTE_LENGTH || !MARK_PATTERN.test(text)) return false;
    return (
      blocks[blockIndex - 1]?.type === 'table' ||
      paragraphs
        .slice(Math.max(0, index - MAX_REFERENCE_DISTANCE), index)
        .some(({ block }) => REFERENCE_PATTERN.test(block.text))
    );
  });
}
