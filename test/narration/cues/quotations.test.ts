import { listBodyTexts } from '../narrationFixture';
import { buildList, listMiddleTexts } from './storyFixture';

const FACT = 'A tidal berth is one that a boat can reach for only a few hours around high water.';
const STATEMENT = 'I waited at the pier for three hours and nobody came to tell me why.';

test.each([
  ['a highlighted remark', `<blockquote>${FACT}</blockquote>`],
  ['a point in bold', `<p>It comes to this:</p><blockquote><b>${FACT}</b></blockquote>`],
  ['a callout with an emoji', `<p>Remember this:</p><blockquote>💡 ${FACT}</blockquote>`],
  ['a German tip', `<p>Kurz:</p><blockquote>Schon gewusst? ${FACT}</blockquote>`],
  ['a list', `<p>It has two rules:</p><blockquote>${buildList([FACT, 'Be early.'])}</blockquote>`],
  [
    'a formula',
    '<p>It is given by:</p><blockquote>h(t) = a + b + c + d + e + f + g + h + i</blockquote>',
  ],
])('does not announce %s as a quotation', (_name, html) => {
  expect(listMiddleTexts(html)).not.toContain('Quote.');
});

test('encloses a statement in the first person in an impersonal story', () => {
  expect(listMiddleTexts(`<blockquote>${STATEMENT}</blockquote>`)[0]).toBe('Quote.');
});

test('encloses an unlabelled quote in a language whose reporting verbs are unknown', () => {
  const html =
    '<blockquote>Esperamos en el muelle durante tres horas y nadie vino a decirnos por qué no salía el barco.</blockquote>';

  expect(listMiddleTexts(html, { language: 'es' })[0]).toBe('Cita.');
});

test.each([
  ['in the quote', `<blockquote><p>${STATEMENT}</p><p>Ann Ames, passenger</p></blockquote>`],
  ['on its last line', `<blockquote>${STATEMENT}<br>Ann Ames, passenger</blockquote>`],
  ['after a testimonial', `<p><em>${STATEMENT}</em></p><p>Ann Ames, passenger</p>`],
])('ends a quotation before the speaker’s name %s', (_name, html) => {
  expect(listMiddleTexts(html)).toEqual(['Quote.', STATEMENT, 'End quote.', 'Ann Ames, passenger']);
});

test('encloses a short quote that a name follows', () => {
  expect(listMiddleTexts('<blockquote>Never again.</blockquote><p>Ann Ames</p>')).toEqual([
    'Quote.',
    'Never again.',
    'End quote.',
    'Ann Ames',
  ]);
});

test('encloses the quotation that opens a story', () => {
  expect(listBodyTexts(`<p>“${FACT}”</p><p>That is false.</p>`)[0]).toBe('Quote.');
});
