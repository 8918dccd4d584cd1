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

test('omits the speaker of an omitted pull quote', () => {
  const html = `<p>${FIRST} ${SECOND}</p><blockquote>${SECOND}</blockquote><p>Ann Lee, pilot</p><p>${LAST}</p>`;

  expect(listBodyTexts(html)).toEqual([FIRST, SECOND, LAST]);
});

test('omits a plain callout that shortens a later sentence', () => {
  const callout = 'Thick fog had covered the sound since the evening before.';
  const html = `<p>${FIRST}</p><p>${callout}</p><p>${SECOND} ${LAST}</p>`;

  expect(listBodyTexts(html)).toEqual([FIRST, SECOND, LAST]);
});

test('omits a standfirst that rewords the lead', () => {
  const standfirst =
    'Fog meant that the first ferry of the year left the northern pier an hour late.';

  expect(listBodyTexts(`<p>${standfirst}</p>${BODY}`)).toEqual([FIRST, SECOND, LAST]);
});

test('keeps the first of several reports that differ in their numbers', () => {
  const reports = [4, 12].map((count) => `${FIRST.slice(0, -1)}, and it carried ${count} cars.`);

  expect(listBodyTexts(`<p>${reports.join('</p><p>')}</p>`)).toEqual(reports);
});

test('says a sentence that a paragraph has twice once', () => {
  expect(listBodyTexts(`<p>${FIRST} ${FIRST} ${LAST}</p>`)).toEqual([FIRST, LAST]);
});

test('says a sentence that a template adds to each entry once', () => {
  const html = ['Gull', 'Tern', 'Skua'].map((name) => `<p>${name} sailed. ${LAST}</p>`).join('');

  expect(listBodyTexts(html)).toEqual(['Gull sailed.', LAST, 'Tern sailed.', 'Skua sailed.']);
});

test('keeps the numbered one of two equal headings', () => {
  const html = `<h2>Northern Star</h2><h3>2. Northern star</h3><p>${LAST}</p>`;

  expect(listBodyTexts(html).join(' ')).toBe(`2. Northern star ${LAST}`);
});

test('omits a speaker and a quoted name that repeat the title', () => {
  const html = `<p>Ada Marsh<br>"Steering small ferries through fog."</p><p>${LAST}</p>`;

  expect(listBodyTexts(html, { title: 'Ada Marsh on Steering Ferries in Fog' })).toEqual([LAST]);
});

test('keeps a heading that asks about the subject of the title', () => {
  const html = `<h2>What are cable ferries?</h2><p>${LAST}</p>`;

  expect(listBodyTexts(html, { title: 'Cable ferries are what we need' })).toHaveLength(2);
});

test('keeps the steps that two variants share', () => {
  const steps = Array.from(
    { length: 15 },
    (_, day) => `<h3>Day ${day}</h3><p>${FIRST} ${day}.</p>`,
  );
  const html = ['Ayr', 'Oban'].map((name) => `<h2>${name}</h2>${steps.join('')}`).join('');

  expect(listBodyTexts(html).filter((text) => text === 'Day 14')).toHaveLength(2);
});

test('keeps a reply that repeats the question', () => {
  expect(listBodyTexts(`${BODY}<p>Sunk?</p><p>Sunk.</p>`).slice(-2)).toEqual(['Sunk?', 'Sunk.']);
});

test('keeps a last sentence that is the title', () => {
  expect(listBodyTexts(`${BODY}<p>We sailed.</p>`, { title: 'We Sailed' }).at(-1)).toBe(
    'We sailed.',
  );
});

test('keeps a standfirst that ends with the name of its author', () => {
  const html = `<p>The night ferry is ending. Ayr objects. By Ada Marsh</p>${BODY}`;

  expect(listBodyTexts(html, { title: 'Why the night ferry is ending' })).toContain('Ayr objects.');
});

test('keeps a labelled summary that rewords the lead', () => {
  expect(listBodyTexts(`<p>TL;DR: ${FIRST}</p>${BODY}`)).toHaveLength(4);
});
