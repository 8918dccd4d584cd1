import fc from 'fast-check';
import type { Block } from '../../src/articles/blocks';
import type { Narration } from '../../src/narration/buildNarration';
import { narrateHtml } from './narrationFixture';

// prettier-ignore
const WORDS = [
  'The', 'ferry', 'left', 'late.', 'Why?', 'U.S.', 'Dr.', 'LONDON (AP) —', '$5bn', '“Go!”', '…', ':', '*',
  '<br>', '<b>fog</b>', '<del>six</del>', '<sup>1</sup>', '<a href="/a">Read more</a>', '🎉', '港。',
  'https://ferry.test/a', '(dpa)', 'Advertisement', 'and on, '.repeat(40),
];

const textArbitrary = fc
  .array(
    fc.oneof({ arbitrary: fc.constantFrom(...WORDS), weight: 9 }, fc.string({ unit: 'grapheme' })),
    { maxLength: 30, size: 'max' },
  )
  .map((words) => words.join(' '));

// prettier-ignore
const TEMPLATES = [
  '<p>%</p>', '<h2>%</h2>', '<blockquote>%</blockquote>', '<ol><li>%</li></ol>', '<pre>%</pre>',
  '<img src="/a.png">', '<hr>',
  '<figure data-block="embed" data-url="https://x.com/a/status/1"><blockquote>%</blockquote></figure>',
];

const blockArbitrary = fc
  .tuple(fc.constantFrom(...TEMPLATES), textArbitrary)
  .map(([template, text]) => template.split('%').join(text));

const narrationArbitrary = fc
  .tuple(
    fc.array(blockArbitrary),
    fc.record({
      language: fc.constantFrom('en', 'de', 'ja'),
      speaksCues: fc.boolean(),
      readsPosts: fc.boolean(),
    }),
  )
  .map(([blocks, options]) => narrateHtml(blocks.join(''), options));

function getBlockText(block: Block) {
  if (block.type === 'media') return block.post.text;
  return block.type === 'text' ? block.text : '';
}

function checkNarrations(check: (narration: Narration) => void) {
  fc.assert(fc.property(narrationArbitrary, check), { seed: 16, numRuns: 200 });
}

test('each range lies in its block', () => {
  checkNarrations(({ document, utterances }) => {
    for (const { blockIndex, startOffset, endOffset } of utterances.slice(1)) {
      const text = getBlockText(document.blocks[blockIndex]!);

      expect(startOffset).toBeGreaterThanOrEqual(0);
      expect(endOffset).toBeGreaterThanOrEqual(startOffset);
      expect(endOffset).toBeLessThanOrEqual(text.length);
    }
  });
});

test('the ranges are in order and do not overlap', () => {
  checkNarrations(({ utterances }) => {
    const unorderedUtterances = utterances.slice(1).filter(({ blockIndex, startOffset }, index) => {
      const previous = utterances[index]!;
      return blockIndex === previous.blockIndex
        ? startOffset < previous.endOffset
        : blockIndex < previous.blockIndex;
    });

    expect(unorderedUtterances).toEqual([]);
  });
});

test('each utterance has either words or a tone', () => {
  checkNarrations(({ utterances }) => {
    expect(utterances.filter(({ text, tone }) => Boolean(text) === Boolean(tone))).toEqual([]);
  });
});
