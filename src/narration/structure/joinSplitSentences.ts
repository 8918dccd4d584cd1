import type { Block, TextBlock } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import type { ScriptLine } from '../addCues';
import { isHeading } from '../omissions/paragraphs';
import { hasOpenEnding, SENTENCE_END_PATTERN } from '../sentences/textEndings';

/** A shorter line with no final punctuation is a label. */
const MIN_FIRST_PART_WORD_COUNT = 6;
const UNFINISHED_END_PATTERN = /[A-Za-zÀ-ӿ][,)]?$/;
/** An ordinary word in lower case, unlike "iPhone", an address or a speaker's "ann:". */
const CONTINUATION_PATTERN = /^[a-zß-žа-џ'’]+,? /;

/**
 * Joins the parts of each sentence that a paragraph break divides. The result has the range of the
 * first part, because a range lies in one block.
 */
export function joinSplitSentences(
  lines: ScriptLine[],
  blocks: Block[],
  language: string,
): ScriptLine[] {
  function isSplit(first: ScriptLine, second: ScriptLine): boolean {
    if (second.blockIndex !== first.blockIndex + 1 || first.isCue || second.isCue) return false;
    const [block, nextBlock] = blocks.slice(first.blockIndex, first.blockIndex + 2);
    return (
      UNFINISHED_END_PATTERN.test(first.text.slice(-2)) &&
      isParagraph(block) &&
      isParagraph(nextBlock) &&
      SENTENCE_END_PATTERN.test(second.text) &&
      countWords(first.text) >= MIN_FIRST_PART_WORD_COUNT &&
      (CONTINUATION_PATTERN.test(nextBlock.text) || hasOpenEnding(block.text, language))
    );
  }

  const joinedLines: ScriptLine[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    if (previous && isSplit(previous, line)) {
      joinedLines.splice(-1, 1, { ...previous, text: `${previous.text} ${line.text}` });
    } else joinedLines.push(line);
  }
  return joinedLines;
}

function isParagraph(block: Block | undefined): block is TextBlock {
  return block?.type === 'text' && block.listMarker === null && !isHeading(block);
}
