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
  ['en', 'We sell ropes and oars.', 'Ropes/Oars', 'Ropes and Oars'],
  ['en', 'A wicket fell.', 'Ayr are 245/6.', 'Ayr are 245 for 6.'],
  ['en', 'Stocks fell.', 'Coastline (CSTL) rose.', 'Coastline rose.'],
  ['en', 'See Erie, Ohio and Waco, Texas.', 'See Gary, IN too.', 'See Gary, Indiana too.'],
  ['de', 'Zur Halbzeit regnete es.', 'Kai (90.+2) traf.', 'Kai (92. Minute) traf.'],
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

test('says one substitute for a run of formulas', () => {
  expect(rewordTexts(['(a formula)', '(a formula), so (a formula).', 'It holds.'])).toEqual([
    '(a formula)',
    'It holds.',
  ]);
});

test('omits an aside that is mostly a substitute', () => {
  expect(rewordTexts(['It has a hash (like (a long identifier)).'])).toEqual(['It has a hash.']);
});
