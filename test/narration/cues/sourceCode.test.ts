import { buildElements, buildList, listMiddleTexts } from './storyFixture';

test.each([
  ['paragraphs', buildElements('p', ['route = ferry.plan(', "origin='Ayr',", 'is_return=True'])],
  ['one paragraph', '<p>git clone ferry<br>cd ferry<br>npm install --omit dev</p>'],
  [
    'list items',
    buildList(['<code>berth add ayr --tidal</code>', '<code>berth set depth=4 -f</code>']),
  ],
])('names code that is written as %s', (_name, html) => {
  expect(listMiddleTexts(html)).toEqual(['A block of code.']);
});

test('reads a sentence that starts with the name of a program', () => {
  const text = 'git keeps every version of the timetable that we ever had.';

  expect(listMiddleTexts(`<p>${text}</p>`)).toEqual([text]);
});

test('reads a definition that starts as an assignment does', () => {
  const html = '<p>profit = the fares minus the cost of fuel and wages</p>';

  expect(listMiddleTexts(html)[0]).toContain('the cost of fuel');
});
