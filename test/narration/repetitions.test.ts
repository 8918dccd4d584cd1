import { listBodyTexts } from './narrationFixture';

const FIRST = 'The first ferry of the year left the northern pier an hour late on Monday.';
const SECOND = 'Thick fog had covered the whole of the sound since the evening before.';
const LAST = 'The captain expects no further delays for the rest of the winter season.';
const BODY = `<p>${FIRST} ${SECOND}</p><p>${LAST}</p>`;

test.each([
  ['as a heading', `<h3>${SECOND}</h3>`],
  ['in bold', `<p><b>${SECOND}</b></p>`],
  ['with its speaker', `<p>“${SECOND.slice(0, -1)},” said Lee.</p>`],
  [
    'above its speaker',
    `<blockquote>${SECOND}<br>Ann Lee, harbor master of the northern isles</blockquote>`,
  ],
])('omits a pull quote %s', (_description, pullQuote) => {
  const html = `<p>${FIRST} ${SECOND}</p>${pullQuote}<p>${LAST}</p>`;

  expect(listBodyTexts(html)).toEqual([FIRST, SECOND, LAST]);
});

test('keeps a repeated sentence that the author introduces', () => {
  const html = `${BODY}<p>Consider that again:</p><blockquote>${LAST}</blockquote>`;

  expect(listBodyTexts(html).slice(-2)).toEqual(['Consider that again:', LAST]);
});

test('omits a standfirst that joins sentences of the body', () => {
  expect(listBodyTexts(`<p>${FIRST} ${LAST}</p>${BODY}`)).toEqual([FIRST, SECOND, LAST]);
});

test('omits the copy that follows a labelled paragraph', () => {
  const card = `<p>In short:</p><p>${LAST}</p>`;

  expect(listBodyTexts(`<p>${FIRST}</p>${card}${card}`)).toEqual([FIRST, 'In short:', LAST]);
});

test('omits a table of contents that is neither a list nor linked', () => {
  const names = ['Fog', 'Fares', 'Trains'];
  const contents = names.map((name) => `<p>${name}</p>`).join('');
  const sections = names.map((name) => `<h2>${name}</h2><p>On ${name}.</p>`).join('');

  expect(listBodyTexts(contents + sections).slice(0, 2)).toEqual(['Fog', 'On Fog.']);
});
