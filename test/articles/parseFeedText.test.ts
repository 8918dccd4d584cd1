import { parseFeedText } from '../../src/articles/feedText/parseFeedText';
import { buildArticle } from '../../src/feeds/storing/buildArticle';
import { createArticleFixture } from './articleFixture';

const ITEM = {
  guid: 'ferry',
  title: 'Ferry',
  url: 'https://harbor.test/ferry',
  publishedAt: new Date(),
};
const BODY_HTML = '<p>It left.</p>';

function parseItem(excerptHtml: string) {
  return parseFeedText({ ...ITEM, content: { excerptHtml } });
}

test.each([
  ['<p>The post <a href="/ferry">Ferry</a> appeared first on <a href="/">Harbor</a>.</p>', false],
  ['<hr><p><a href="/ferry">Permalink</a> | <a href="/ferry#talk">3 comments</a></p>', false],
  ['<a href="/links/1">★</a>', false],
  ['<p><a href="/ferry?utm_source=rss">Weiterlesen</a></p>', true],
  ['<p><a href="/ferry">Read full article</a></p><p><a href="/ferry#talk">Comments</a></p>', true],
])('removes the footer %s', (footer, isTruncated) => {
  expect(parseItem(BODY_HTML + footer)).toMatchObject({
    blocks: [{ text: 'It left.' }],
    isTruncated,
  });
});

test('removes a link to the rest from the end of a paragraph', () => {
  expect(parseItem('It left at … <a href="/ferry">Continue <b>reading</b> →</a>').bodyText).toBe(
    'It left at …',
  );
});

test('removes a link to the item after its last sentence, in any language', () => {
  expect(parseItem('Färjan gick. <a href="/ferry">Läs mer</a>').bodyText).toBe('Färjan gick.');
});

test.each([
  ['&lt;p&gt;It left.&lt;/p&gt;', 'It left.'],
  ['Use &lt;br&gt; sparingly.', 'Use <br> sparingly.'],
  ['Flat to let\n2 rooms\n\nIt is near the pier.', 'Flat to let\n2 rooms\nIt is near the pier.'],
  [
    'The first ferry of the year left the northern pier on\nMonday.',
    'The first ferry of the year left the northern pier on Monday.',
  ],
])('reads the text without markup %j as %j', (html, expectedText) => {
  expect(parseItem(html).bodyText).toBe(expectedText);
});

test.each([
  '<p>The post office appeared first on a map of 1820.</p>',
  '<p>You can <a href="https://courier.test/">read more</a></p>',
  '<h2>Related work</h2><p>Marsh <a href="/marsh">studied</a> the tides.</p>',
])('keeps the ending %s', (ending) => {
  const expectedText = ending
    .replaceAll(/<\/(?:p|h2)>/g, '\n')
    .replaceAll(/<.*?>/g, '')
    .trim();

  expect(parseItem(BODY_HTML + ending).bodyText).toBe(`It left.\n${expectedText}`);
});

test.each([
  '<p>Read also: <a href="/tides">Tides rise</a></p>',
  '<h3>Related posts</h3><ul><li><a href="/tides">Tides rise</a></li></ul>',
])('moves %s to a box at the end', (html) => {
  expect(parseItem(html + BODY_HTML).blocks).toMatchObject([
    { text: 'It left.' },
    { type: 'related', links: [{ title: 'Tides rise', url: 'https://harbor.test/tides' }] },
  ]);
});

test.each([
  ['The gull had a ticket.', 'The gull had a ticket.'],
  ['IMG_2041', ''],
])('gives an image with title=%j the caption %j', (title, text) => {
  expect(parseItem(`<img src="/1.png" title="${title}">`).blocks).toMatchObject([
    { image: { caption: { text } } },
  ]);
});

test.each([
  '<span><math><mi>x</mi><annotation>x</annotation></math></span><span aria-hidden="true">x</span>',
  '<math><mi>x</mi></math><img src="/x.svg" aria-hidden="true">',
  '<span class="MathJax_Preview">x</span><nobr aria-hidden="true">x</nobr><span class="MJX_Assistive_MathML"><math>x</math></span>',
])('shows the formula %s once', (html) => {
  expect(parseItem(`Let ${html} grow.`).blocks).toMatchObject([{ text: 'Let x grow.' }]);
});

test.each([
  ['A winter without delays', ['A winter without delays', 'It left.']],
  ['It left.', ['It left.']],
  ['The harbor master said […]', ['It left.']],
])('shows an item with the summary %j as %j', async (summaryHtml, expectedTexts) => {
  const { insertArticle, loadDocument } = await createArticleFixture();

  const id = await insertArticle(buildArticle({ ...ITEM, contentHtml: BODY_HTML, summaryHtml }));

  expect((await loadDocument(id)).blocks).toMatchObject(expectedTexts.map((text) => ({ text })));
});
