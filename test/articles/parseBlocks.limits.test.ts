import { getBodyText, type TextBlock } from '../../src/articles/blocks';
import { parseBlocks } from '../../src/articles/parseBlocks';

test.each(['div', 'b', 'blockquote', 'figure', 'pre', 'table'])(
  'keeps the text inside 20,000 nested %s elements',
  (tagName) => {
    const html = `${`<${tagName}>`.repeat(20_000)}Deep text<script>alert(1)</script>`;

    const serializedBlocks = JSON.stringify(parseBlocks(html));

    expect(serializedBlocks).toContain('Deep text');
    expect(serializedBlocks).not.toContain('alert');
  },
);

test('parses only the first 1,000,000 characters', () => {
  const html = `<p>First${' '.repeat(1_000_000)}<p>Last`;

  expect(getBodyText(parseBlocks(html))).toBe('First');
});

test('does not count an inline image towards the length limit', () => {
  const html = `<img src="data:image/png;base64,${'A'.repeat(2_000_000)}"><p>Last`;

  expect(getBodyText(parseBlocks(html))).toBe('Last');
});

test('drops a link longer than 2,048 characters', () => {
  const html = `<a href="https://harbor.test/${'a'.repeat(2048)}">Fares</a>`;

  expect(parseBlocks(html)).toEqual(parseBlocks('Fares'));
});

test('parses only the first 50,000 tags', () => {
  const html = `<p>First${'<br>'.repeat(49_999)}<p>Last`;

  expect(getBodyText(parseBlocks(html))).toBe('First');
});

test.each([
  ['line', 'It left. We waved<br>', 'waved'],
  ['sentence', 'The ferry left on time. ', 'time.'],
  ['Japanese sentence', '船は出ました。', '。'],
  ['word', 'harbours ', 'harbours'],
  ['code point', '🚢', '🚢'],
])('splits a very long paragraph at the end of a %s', (_unit, html, expectedEnding) => {
  const [first, second] = parseBlocks(html.repeat(4000)) as TextBlock[];

  expect(first?.text.endsWith(expectedEnding)).toBe(true);
  expect(second?.text.slice(0, 2)).toBe(html.slice(0, 2));
});

test('keeps the formatting of the last part of a split paragraph', () => {
  const blocks = parseBlocks(`${'a'.repeat(3000)} The <b>end</b>`);

  expect(blocks.at(-1)).toEqual(parseBlocks('The <b>end</b>')[0]);
});
