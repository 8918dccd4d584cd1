import { buildElements, buildList, IMAGE, listMiddleTexts, TABLE } from './storyFixture';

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

test('reads the linked names that a sentence promises', () => {
  const names = ['Hull', 'Engine', 'Rigging'];
  const links = buildList(names.map((name) => `<a href="#${name}">${name}</a>`));
  const sections = names.map((name) => `<h2>${name}</h2><p>${name} work is slow.</p>`).join('');
  const html = `<p>A survey of a boat falls into three parts:</p>${links}<p>None is easy.</p>${sections}`;

  expect(listMiddleTexts(html).slice(1, 5)).toEqual([...names, 'None is easy.']);
});

test('omits the question that an omitted lead-in answers', () => {
  const html = '<p>It sailed. How does it look now? Here is a photo of it:</p>';

  expect(listMiddleTexts(html)).toEqual(['It sailed.']);
});

test('omits the title of a chart', () => {
  const html = `<p><b>Fares by port</b></p>${IMAGE}<p>Source: Harbor Board</p>`;

  expect(listMiddleTexts(html)).toEqual([]);
});

test('omits a question that has no answer', () => {
  const prose = ['It was cold.', 'It was wet.', 'It was dark.'];
  const html = `${buildElements('p', prose)}<h2>Is it safe?</h2><h2>Is it fast?</h2>`;

  expect(listMiddleTexts(html)).toEqual([...prose, 'Is it fast?']);
});

test('ends a statement with a full stop instead of naming the links after it', () => {
  const links = buildElements('p', ['https://shop.test/a', 'https://shop.test/b']);

  expect(listMiddleTexts(`<p>A rope with knots is easier to grip:</p>${links}`)).toEqual([
    'A rope with knots is easier to grip.',
  ]);
});

test('reads the link that is the value of a label', () => {
  const html = '<p>Region:</p><p><a href="/isles">Western Isles</a></p><h2>Tugs</h2>';

  expect(listMiddleTexts(html)).toEqual(['Region:', 'Western Isles', 'Tugs']);
});
