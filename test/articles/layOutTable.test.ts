import type { TableBlock } from '../../src/articles/blocks';
import { layOutTable } from '../../src/articles/layOutTable';
import { parseBlocks } from '../../src/articles/parseBlocks';

function layOutRows(rowsHtml: string) {
  return layOutTable((parseBlocks(`<table>${rowsHtml}</table>`)[0] as TableBlock).rows);
}

test.each([
  ['a row span', '<tr><th rowspan="2">A<td>B<tr><td>C<tr><td>D<td>E', ['A|B', '|C', 'D|E']],
  ['a short row', '<tr><th>A<th>B<tr><td>C', ['A|B', 'C|']],
])('fills the gap that %s leaves', (_condition, rowsHtml, expectedRows) => {
  const { rows } = layOutRows(rowsHtml);

  expect(rows.map((row) => row.map((cell) => cell.text).join('|'))).toEqual(expectedRows);
});

test('finds the columns that hold amounts', () => {
  const { columns } = layOutRows(
    '<tr><th>Class<th>Fare<th>Limit<tr><td>Cabin 2<td>€1,190<td>20 kg',
  );

  expect(columns.map((column) => column.isNumeric)).toEqual([false, true, true]);
});

test('omits a row without text', () => {
  const { rows } = layOutRows('<tr><th>Class<th>Fare<tr><td><td><tr><td>Cabin<td>€49');

  expect(rows).toHaveLength(2);
});

test('sizes a column by its longest line', () => {
  const { columns } = layOutRows('<tr><th>Day<tr><td>Monday<br>Friday');

  expect(columns).toMatchObject([{ characterCount: 'Monday'.length }]);
});
