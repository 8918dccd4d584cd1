import { listBodyTexts } from '../narrationFixture';

const HERE = '<a href="https://other.test/">here</a>';
const CLAUSE = 'Much has been said about the winter in which the harbor froze';

test.each([
  ['an aside', `The soup (recipe ${HERE}) was hot.`, ['The soup was hot.']],
  ['a closing clause', `${CLAUSE}, but you can find the log ${HERE}.`, [`${CLAUSE}.`]],
  ['a conditional sentence', `It sank. If the log matters to you, it is ${HERE}.`, ['It sank.']],
])('omits %s that only points at a link', (_kind, html, expectedTexts) => {
  expect(listBodyTexts(`<p>${html}</p>`)).toEqual(expectedTexts);
});

test('keeps "here" if it is no link', () => {
  expect(listBodyTexts('<p>The soup (made here) is sold here.</p>')).toEqual([
    'The soup (made here) is sold here.',
  ]);
});

test('keeps a numbered step that ends with a link named "here"', () => {
  const html = '<ol><li>Buy a ticket <a href="/tickets">here</a>.</li><li>Board.</li></ol>';

  expect(listBodyTexts(html)).toEqual(['1. Buy a ticket here.', '2. Board.']);
});
