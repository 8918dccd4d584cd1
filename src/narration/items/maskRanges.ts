import { groupBy } from 'es-toolkit/array';
import type { Block, CharacterRange, TextBlock, TextRange } from '../../articles/blocks';
import { splitIntoRuns } from '../../articles/splitIntoRuns';

/**
 * Replaces the text in `ranges` with spaces, which keeps every offset valid. A block with no words
 * left becomes a note, which the voice passes over.
 */
export function maskRanges(blocks: Block[], ranges: TextRange[]): Block[] {
  const rangesByBlock = groupBy(ranges, ({ blockIndex }) => blockIndex);
  return blocks.map((block, blockIndex) => {
    const blockRanges = rangesByBlock[blockIndex];
    return block.type === 'text' && blockRanges ? maskBlock(block, blockRanges) : block;
  });
}

function maskBlock(block: TextBlock, ranges: CharacterRange[]): Block {
  const codeUnits = block.text.split('');
  for (const { startOffset, endOffset } of ranges) codeUnits.fill(' ', startOffset, endOffset);
  const text = codeUnits.join('').trimEnd();
  const [run] = splitIntoRuns({ ...block, text }, []);
  if (!run || !/[\p{L}\p{N}]/u.test(text)) return { type: 'note', content: block };
  return { ...block, text, spans: run.spans };
}
