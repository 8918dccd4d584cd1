import { reuseEqualParts } from '../../src/queries/reuseEqualParts';

function createRow(id: number, publishedTime = 0) {
  return { id, publishedAt: new Date(publishedTime) };
}

test('returns the previous result when its rows and dates are equal', () => {
  const previous = [createRow(1), createRow(2)];

  expect(reuseEqualParts(previous, [createRow(1), createRow(2)])).toBe(previous);
});

test('reuses the unchanged row beside a changed one', () => {
  const previous = [createRow(1), createRow(2)];

  const [firstRow] = reuseEqualParts(previous, [createRow(1), createRow(2, 5)]) as unknown[];

  expect(firstRow).toBe(previous[0]);
});

test('reuses a row that has moved', () => {
  const previous = [createRow(1), createRow(2)];

  const [firstRow] = reuseEqualParts(previous, [createRow(2)]) as unknown[];

  expect(firstRow).toBe(previous[1]);
});

test.each([
  ['a changed date', [createRow(1, 5)]],
  ['an added row', [createRow(1), createRow(2)]],
  ['a removed row', []],
  ['a removed field', [{ id: 1 }]],
  ['another type', null],
])('equals the next result after %s', (_change, next) => {
  expect(reuseEqualParts([createRow(1)], next)).toStrictEqual(next);
});
