import type { TableBlock } from '../../src/articles/blocks';
import { parseBlocks } from '../../src/articles/parseBlocks';

function parseCell(html: string) {
  const [table] = parseBlocks(`<table><tr><th>Fare<td>${html}</table>`, 'https://harbor.test/');
  return (table as TableBlock).rows[0]![1]!;
}

test('converts a data table to one block', () => {
  const html =
    '<table><caption>Fares</caption><tr><th colspan="2">Cabin<tr><td>One way<td>€49</table>';

  expect(parseBlocks(html)).toMatchObject([
    {
      type: 'table',
      caption: { text: 'Fares' },
      rows: [
        [{ text: 'Cabin', isHeader: true, columnSpan: 2 }],
        [{ text: 'One way' }, { text: '€49' }],
      ],
    },
  ]);
});

test('keeps the links and emphasis of a cell', () => {
  expect(parseCell('<a href="fares"><b>€49</b></a>').spans).toMatchObject([
    { marks: ['strong'], href: 'https://harbor.test/fares' },
  ]);
});

test('keeps the lines of a cell apart', () => {
  expect(parseCell('Adult<br>Child<ul><li>Dog<li>Bicycle</ul>').text).toBe(
    'Adult\nChild\nDog\nBicycle',
  );
});

test('uses the alternative text of an image that is alone in a cell', () => {
  expect(parseCell('<img src="check.png" alt="Included">').text).toBe('Included');
});

test('keeps the images of a layout table, although they have alternative text', () => {
  const html = `<table>
    <tr><td><img src="https://harbor.test/ferry.png" alt="A ferry"><td>The ferry is back.
    <tr><td><img src="https://harbor.test/pier.png" alt="A pier"><td>The pier is closed.
  </table>`;

  expect(parseBlocks(html).map(({ type }) => type)).toEqual(['image', 'text', 'image', 'text']);
});

test('converts a row of more than 50 cells to paragraphs', () => {
  expect(parseBlocks(`<table><tr>${'<th>Pier'.repeat(51)}</table>`)).toHaveLength(51);
});
