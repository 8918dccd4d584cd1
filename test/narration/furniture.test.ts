import { listBodyTexts } from './narrationFixture';

const SENTENCES = Array.from(
  { length: 12 },
  (_, index) => `Ferry ${index} left the northern pier on time and with every seat sold.`,
);
const PARAGRAPHS = SENTENCES.map((sentence) => `<p>${sentence}</p>`);

function listTextsWith(html: string, paragraphIndex: number) {
  return listBodyTexts(
    [...PARAGRAPHS.slice(0, paragraphIndex), html, ...PARAGRAPHS.slice(paragraphIndex)].join(''),
  );
}

test.each([
  '<p>By Ada Marsh and Tom Quay | Shipping desk</p>',
  '<p>Medically reviewed by Ada Marsh, MD, of the Coast College clinic</p>',
])('omits the byline %s', (html) => {
  expect(listTextsWith(html, 1)).toEqual(SENTENCES);
});

test.each([
  '<p>Figure 2. Crossings in each month.</p>',
  '<p>Routes: <a href="/a">Ayr</a> | <a href="/b">Troon</a> | <a href="/c">Oban</a></p>',
  '<h3>More ferry news</h3><ul><li><a href="/a">Fares rise</a></li><li><a href="/b">Fog lifts</a></li></ul>',
  '<ul><li><a href="/a">Why the night ferry never sails on time</a></li></ul>',
  '<p>Marsh AB, Quay T. Fog at sea. Coast Journal. 2019;4(2):10-12.</p>',
])('omits %s from the middle of a story', (html) => {
  expect(listTextsWith(html, 6)).toEqual(SENTENCES);
});

test.each([
  '<h2>About Quay Lines</h2><p>Quay Lines runs nine ships from four ports.</p>',
  '<h2>Why you should trust us</h2><p>Nobody has ridden more ferries.</p>',
])('omits the closing section %s', (html) => {
  expect(listTextsWith(html, SENTENCES.length)).toEqual(SENTENCES);
});

test.each([
  ['<p>By Easter Monday, the fog had lifted.</p>', 'By Easter Monday, the fog had lifted.'],
  ['<h2>About Last Night</h2><p>Nobody slept.</p>', 'Nobody slept.'],
  ['<p>Further reading:</p><p>So ends the season.</p>', 'So ends the season.'],
])('keeps the prose of %s', (html, expectedText) => {
  expect(listTextsWith(html, SENTENCES.length).at(-1)).toBe(expectedText);
});
