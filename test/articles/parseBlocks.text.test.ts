import { parseBlocks } from '../../src/articles/parseBlocks';

function parseTextBlocks(html: string) {
  return parseBlocks(html, 'https://harbor.test/news/').filter((block) => block.type === 'text');
}

test.each([
  ['plain text', 'The ferry left.', ['The ferry left.']],
  ['entities', '<p>Fish &amp; chips &mdash; &#163;5</p>', ['Fish & chips — £5']],
  ['an escaped entity', '<p>Write &amp;lt; for &lt;b&gt;</p>', ['Write &lt; for <b>']],
  ['whitespace around inline tags', '<p>\n  The <b> ferry </b>\n left. </p>', ['The ferry left.']],
  ['a word divided by a tag', '<p><b>F</b>erry</p>', ['Ferry']],
  ['one line break', 'First line <br> second line<br>', ['First line\nsecond line']],
  ['two line breaks', 'First<br> <br>Second', ['First', 'Second']],
  ['unclosed paragraphs', '<p>First<p>Second', ['First', 'Second']],
  [
    'text around a nested block',
    '<div>Before<p>Inside</p>After</div>',
    ['Before', 'Inside', 'After'],
  ],
  ['a paragraph of no-break spaces', '<p>&nbsp;</p>', []],
  ['scripts and styles', '<style>p{}</style>Text<script>alert(1)</script>', ['Text']],
  ['hidden elements', '<p hidden>A</p><p style="display: none"><b>B</b></p>C', ['C']],
  ['an emoji image', 'Hello <img class="wp-smiley" src="/wave.png" alt="👋">', ['Hello 👋']],
  [
    'a layout table',
    '<table><tr><td><p>First</p><p>Second</p></td></tr></table>',
    ['First', 'Second'],
  ],
  ['the fallback text of a player', '<video>Your browser is too old.</video>', []],
  [
    'the attribution of a quote',
    '<figure><blockquote>Go.</blockquote><figcaption>Ada</figcaption></figure>',
    ['Go.', 'Ada'],
  ],
])('reads %s', (_condition, html, expectedTexts) => {
  expect(parseTextBlocks(html).map((block) => block.text)).toEqual(expectedTexts);
});

test('records formatting as spans over the text', () => {
  const [block] = parseTextBlocks('<p>A <a href="fares"><b>new</b></a> fare</p>');

  expect(block?.spans).toEqual([
    { startOffset: 0, endOffset: 2, marks: [], href: null },
    { startOffset: 2, endOffset: 5, marks: ['strong'], href: 'https://harbor.test/news/fares' },
    { startOffset: 5, endOffset: 10, marks: [], href: null },
  ]);
});

test('decodes a link without taking a parameter for an entity', () => {
  const [block] = parseTextBlocks('<a href="/fares?from=a&amp;to=b&copy=2">Fares</a>');

  expect(block?.spans).toMatchObject([{ href: 'https://harbor.test/fares?from=a&to=b&copy=2' }]);
});

test('reduces six heading levels to three', () => {
  const blocks = parseTextBlocks('<h1>A</h1><h3>B</h3><h6>C</h6>');

  expect(blocks.map((block) => block.tag)).toEqual(['h2', 'h3', 'h4']);
});

test('marks only the first block of each list item', () => {
  const blocks = parseTextBlocks('<ol start="3"><li><p>A</p><p>B</p><ul><li>C</ul><li>D</ol>');

  expect(blocks.map((block) => block.listMarker)).toEqual(['3.', null, '•', '4.']);
});

test('marks the blocks that continue a quote', () => {
  const blocks = parseTextBlocks('<blockquote><p>A<p>B</blockquote><blockquote>C</blockquote>');

  expect(blocks.map((block) => block.continuesQuote)).toEqual([false, true, false]);
});

test('links a URL that is written as text', () => {
  const url = 'https://harbor.test/fares';

  expect(parseBlocks(`See ${url}.`)).toEqual(parseBlocks(`See <a href="${url}">${url}</a>.`));
});

test('does not link a URL in code', () => {
  const [block] = parseTextBlocks('<code>https://harbor.test/api</code>');

  expect(block?.spans).toMatchObject([{ href: null }]);
});
