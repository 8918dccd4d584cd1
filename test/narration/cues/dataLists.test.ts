import { range } from 'es-toolkit/math';
import { isDataList } from '../../../src/narration/cues/isDataList';
import { buildList, listMiddleTexts } from './storyFixture';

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
  expect(isDataList(rows, false)).toBe(true);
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
  expect(isDataList(rows, false)).toBe(false);
});

test('reads the names that are most of their story', () => {
  expect(
    isDataList(
      buildRows(40, (name) => name),
      true,
    ),
  ).toBe(false);
});

test('names a list of data with its length', () => {
  const list = buildList(buildRows(7, (name, index) => `${name} by ames${index}`));

  expect(listMiddleTexts(`<p>These drivers are new:</p>${list}`)).toEqual([
    'These drivers are new:',
    'A list of 7 entries.',
  ]);
});

test('names a row of numbers as a table', () => {
  expect(listMiddleTexts('<p>1: 4% 2: 5% 3: 11% 4: 13% 5: 14% 6: 15% 7: 20%</p>')).toEqual([
    'A table.',
  ]);
});
