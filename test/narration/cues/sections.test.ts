import { buildElements, IMAGE, listMiddleTexts, TABLE } from './storyFixture';

test('omits the heading of a picture', () => {
  const html = `<p>It was cold.</p><h2>Brass lantern</h2>${IMAGE}<h2>Tugs</h2>`;

  expect(listMiddleTexts(html)).toEqual(['It was cold.', 'Tugs']);
});

test('keeps a name that a picture separates from its subtitle', () => {
  const html = `<h2>Skua Nine</h2>${IMAGE}<h2>Best for rough seas</h2><p>The Skua is stable.</p>`;

  expect(listMiddleTexts(html)).toEqual([
    'Skua Nine',
    'Best for rough seas',
    'The Skua is stable.',
  ]);
});

test('names a run of sections that have only tables with one cue', () => {
  const html = ['Ayr', 'Oban', 'Troon'].map((port) => `<h2>${port}</h2>${TABLE}`).join('');

  expect(listMiddleTexts(`${html}<h2>Tugs</h2>`)).toEqual(['Three tables.', 'Tugs']);
});

test('has no cue for the table of facts under the heading of a ranked entry', () => {
  expect(listMiddleTexts(`<h2>1. Ayr</h2>${TABLE}`)).not.toContain('A table.');
});

test('omits the question that an omitted lead-in answers', () => {
  const html = '<p>It sailed. How does it look now? Here is a photo of it:</p>';

  expect(listMiddleTexts(html)).toEqual(['It sailed.']);
});

test.each([
  ['a list', ['Bring a coat', 'Sit low', 'Face the bow']],
  ['questions', ['Is it safe?', 'Is it fast?']],
  [
    'prose',
    ['We thank all of the volunteers who came out on Saturday in the rain to paint the pier.'],
  ],
])('keeps %s that the author has set as headings', (_name, texts) => {
  const prose = ['It was cold.', 'It was wet.', 'It was dark.'];
  const html = `${buildElements('p', prose)}${buildElements('h3', texts)}<h2>Tugs</h2>`;

  expect(listMiddleTexts(html)).toEqual([...prose, ...texts, 'Tugs']);
});

test('ends a statement with a full stop instead of naming the links after it', () => {
  const links = buildElements('p', ['https://shop.test/a', 'https://shop.test/b']);

  expect(listMiddleTexts(`<p>A rope with knots is easier to grip:</p>${links}`)).toEqual([
    'A rope with knots is easier to grip.',
  ]);
});

test('keeps the names that a picture separates from a recurring subheading', () => {
  const html = ['Skua Nine', 'Puffin Two']
    .map((name, index) => `<h2>${name}</h2>${IMAGE}<h2>Features</h2><p>It has ${index} bars.</p>`)
    .join('<p>It was cold.</p><p>It was wet.</p>');

  expect(listMiddleTexts(html)).toEqual(expect.arrayContaining(['Skua Nine', 'Puffin Two']));
});
