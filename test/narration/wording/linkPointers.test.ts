import type { TextBlock } from '../../../src/articles/blocks';
import { parseBlocks } from '../../../src/articles/parseBlocks';
import { listSentences } from '../../../src/narration/listSentences';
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

test.each([
  [`He admitted the fraud ${HERE}.`, 'He admitted the fraud here.'],
  ['The new <a href="/f">ferry is here</a>.', 'The new ferry is here.'],
])('keeps the statement %s', (html, expectedText) => {
  const block = parseBlocks(`<p>${html}</p>`)[0] as TextBlock;

  const sentences = listSentences(block, { blockIndex: 0, language: 'en' });

  expect(sentences.map(({ text }) => text)).toEqual([expectedText]);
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
