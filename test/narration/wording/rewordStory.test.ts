import { createTextBlock } from '../../../src/articles/blocks';
import { rewordStory } from '../../../src/narration/wording/rewordStory';

function rewordTexts(texts: string[]): string[] {
  const paragraphs = texts.map((text, blockIndex) => ({
    block: createTextBlock(text),
    blockIndex,
    sentences: [{ blockIndex, startOffset: 0, endOffset: text.length, text }],
  }));
  return rewordStory(paragraphs, 'en').flatMap(({ sentences }) =>
    sentences.map(({ text }) => text),
  );
}

test('reads the Roman numerals of sections', () => {
  expect(rewordTexts(['I. Hulls', 'II. Sails'])).toEqual(['1. Hulls', '2. Sails']);
});

test('keeps an initial that looks like a numeral', () => {
  expect(rewordTexts(['V. Marsh sails.'])).toEqual(['V. Marsh sails.']);
});
