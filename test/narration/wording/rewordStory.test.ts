import { createTextBlock } from '../../../src/articles/blocks';
import { rewordStory } from '../../../src/narration/wording/rewordStory';

function rewordTexts(texts: string[], language = 'en'): string[] {
  const paragraphs = texts.map((text, blockIndex) => ({
    block: createTextBlock(text),
    blockIndex,
    sentences: [{ blockIndex, startOffset: 0, endOffset: text.length, text }],
  }));
  return rewordStory(paragraphs, language).flatMap(({ sentences }) =>
    sentences.map(({ text }) => text),
  );
}

describe.each([
  ['en', 'It is 90 centimeters wide.', 'It has 21m of rope.', 'It has 21 meters of rope.'],
  ['en', 'It cost 2 million pounds.', 'It has 4m Scots aboard.', 'It has 4 million Scots aboard.'],
  ['en', 'The temperature rose.', 'It hit 75C.', 'It hit 75 degrees Celsius.'],
  ['en', 'A berth is £9.', 'Tea is 80p.', 'Tea is 80 pence.'],
  ['en', 'Stocks fell.', 'Coastline (CSTL) rose.', 'Coastline rose.'],
  ['en', 'See Erie, Ohio and Waco, Texas.', 'See Gary, IN.', 'See Gary, Indiana.'],
])('in %s, the evidence %j', (language, evidence, text, expectedText) => {
  test(`turns "${text}" into "${expectedText}"`, () => {
    expect(rewordTexts([evidence, text], language)).toEqual([evidence, expectedText]);
  });

  test(`is needed to change "${text}"`, () => {
    expect(rewordTexts([text], language)).toEqual([text]);
  });
});

test('reads the Roman numerals of sections', () => {
  expect(rewordTexts(['I. Hulls', 'II. Sails'])).toEqual(['1. Hulls', '2. Sails']);
});

test('keeps an initial that looks like a numeral', () => {
  expect(rewordTexts(['V. Marsh sails.'])).toEqual(['V. Marsh sails.']);
});

test('omits a reference number in parentheses', () => {
  expect(rewordTexts(['It is fixed (HULL-1262).'])).toEqual(['It is fixed.']);
});

test('keeps a reference number that the story uses again', () => {
  const texts = ['It leaks (HULL-1262).', 'HULL-1262 is urgent.'];

  expect(rewordTexts(texts)).toEqual(texts);
});

test('does not take an initialism that opens a clause for a state', () => {
  const texts = ['See Erie, Ohio and Waco, Texas.', 'In May, CT scans rose.'];

  expect(rewordTexts(texts)).toEqual(texts);
});
