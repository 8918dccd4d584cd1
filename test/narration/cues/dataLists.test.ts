import { range } from 'es-toolkit/math';
import { classifyRows } from '../../../src/narration/cues/classifyRows';
import { buildElements, buildList, CODE, listMiddleTexts } from './storyFixture';

function buildRows(rowCount: number, buildRow: (name: string, index: number) => string) {
  return range(rowCount).map((index) =>
    buildRow(`Kil${String.fromCharCode(97 + (index % 26))}ran${'e'.repeat(index / 26)}`, index + 1),
  );
}

test.each([
  ['code names', buildRows(6, (name, index) => `${name} - kr${index}x - maintainer: ames`)],
  ['changes', buildRows(20, (name, index) => `Fix the ${name} driver (#${index})`)],
  ['commits', buildRows(40, (name, index) => `Fix ${index % 9 ? name : 'dockShip'} at low tide`)],
  ['tour dates', buildRows(12, (name, index) => `June ${index} – ${name} Town Hall`)],
  ['a weekly class', buildRows(8, (_name, index) => `May ${index} 12pm to 1pm Pier Hall Ann Ames`)],
  ['names', buildRows(40, (name) => `${name} Shipping`)],
])('takes rows of %s for data', (_name, rows) => {
  expect(classifyRows(rows, false)).toBe('list');
});

test.each([
  ['ingredients', buildRows(20, (name) => `1/2 cup ${name} flour`)],
  ['a ranking', buildRows(50, (name, index) => `${index}. ${name} Shipping`)],
  ['a timeline', buildRows(15, (name, index) => `June ${index}: The ferry reaches ${name}.`)],
  ['specifications', buildRows(8, (name, index) => `${name}: ${index}00MHz, 16GB`)],
  ['a few changes', buildRows(6, (name, index) => `Fix the ${name} driver (#${index})`)],
  ['many tips', buildRows(40, (name) => `Avoid ${name} at low tide`)],
  ['a dozen names', buildRows(12, (name) => name)],
])('reads %s', (_name, rows) => {
  expect(classifyRows(rows, false)).toBeNull();
});

test('reads the names that are most of their story', () => {
  expect(
    classifyRows(
      buildRows(40, (name) => name),
      true,
    ),
  ).toBeNull();
});

test('names a list of data with its length', () => {
  const list = buildList(buildRows(7, (name, index) => `${name} by ames${index}`));

  expect(listMiddleTexts(`<p>These drivers are new:</p>${list}`)).toEqual([
    'These drivers are new:',
    'A list of 7 entries.',
  ]);
});

test.each([
  ['scores', buildRows(4, (name, index) => `${name}</p><p>${index}.5/5`)],
  ['standings', ['Ayr 12 9 2 29', 'Oban 12 8 2 26', 'Wick 12 4 2 14']],
  ['bordered cells', ['| Port | Fare |', '| Ayr | $5 |', '| Oban | $9 |']],
  ['numbers', ['1: 4% 2: 5% 3: 11% 4: 13% 5: 14% 6: 15% 7: 20%']],
])('names a grid of %s as a table', (_name, texts) => {
  expect(listMiddleTexts(buildElements('p', texts))).toEqual(['A table.']);
});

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

test('omits the name of the language above a block of code', () => {
  expect(listMiddleTexts(`<p>bash</p>${CODE}`)).toEqual(['A block of code.']);
});
