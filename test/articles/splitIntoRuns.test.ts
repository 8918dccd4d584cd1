import type { TextBlock } from '../../src/articles/blocks';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { splitIntoRuns } from '../../src/articles/splitIntoRuns';

test('divides a span that crosses a sentence boundary', () => {
  const block = parseBlocks('It <b>left. We</b> waved.')[0] as TextBlock;
  const sentences = [
    { startOffset: 0, endOffset: 8 },
    { startOffset: 9, endOffset: 18 },
  ];

  const runs = splitIntoRuns(block, sentences);

  expect(
    runs.map((run) => run.spans.map((span) => block.text.slice(span.startOffset, span.endOffset))),
  ).toEqual([['It ', 'left.'], [' '], ['We', ' waved.']]);
});
