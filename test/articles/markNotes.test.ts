import { parseFeedText } from '../../src/articles/feedText/parseFeedText';

const BODY = 'The council voted on Tuesday to freeze the ferry fares for another year.';
const BODY_HTML = `<p>${BODY}</p>`;
const IMAGE_HTML = '<img src="/ferry.jpg">';

function parseItem(excerptHtml: string) {
  return parseFeedText({
    title: 'Ferry',
    url: 'https://harbor.test/ferry',
    content: { excerptHtml },
  });
}

function listBlockTypes(html: string) {
  return parseItem(html).blocks.map(({ type }) => type);
}

test.each([
  `<div class="wp-caption">${IMAGE_HTML}<p class="wp-caption-text">At dawn.</p></div>`,
  `${IMAGE_HTML}<span class="photo-credit">At dawn.</span>`,
  `<p style="text-align: center">${IMAGE_HTML}<br>At dawn.</p>`,
  `<p>${IMAGE_HTML}</p><center>At dawn.</center>`,
])('converts the caption in %s to a note', (html) => {
  expect(parseItem(BODY_HTML + html).blocks).toMatchObject([
    { text: BODY },
    { type: 'image' },
    { type: 'note', content: { text: 'At dawn.' } },
  ]);
});

test.each([
  '<div class="author-bio"><p>Ann sails.</p></div>',
  '<figure><img src="data:,"><figcaption>At dawn.</figcaption></figure>',
  '<form><p>Join 900 readers.</p></form>',
  '<noscript>Turn on scripts.</noscript>',
  '<ul><li><a href="#fares">Fares</a></li><li><a href="#costs">Costs</a></li></ul>',
])('converts %s to a note', (html) => {
  expect(listBlockTypes(BODY_HTML + html)).toEqual(['text', 'note']);
});

test('keeps the numbers of footnotes', () => {
  const html = '<div class="footnotes"><ol><li><p>Or so.</p></li><li>Twice.</li></ol></div>';

  expect(parseItem(BODY_HTML + html).blocks.at(-1)).toMatchObject({
    content: { text: '1. Or so.\n2. Twice.' },
  });
});

test.each([
  ['a body with the class of a widget', `<div class="post tag-sharing">${BODY_HTML}</div>`],
  [
    'the speaker of a quote',
    `${BODY_HTML}<figure><blockquote>Aye.</blockquote><figcaption>Ann</figcaption></figure>`,
  ],
  ['a centered body', `<center>${IMAGE_HTML}${BODY}</center>`],
  ['centered text that follows no image', `${BODY_HTML}<center>It left.</center>`],
  ['a centered heading', `${BODY_HTML}<center>${IMAGE_HTML}<b>The costs</b></center>`],
])('keeps %s as text', (_description, html) => {
  expect(listBlockTypes(html)).not.toContain('note');
});

test('detects a truncated text by a link with the class of a button', () => {
  const html = '<p class="button-wrapper"><a href="/ferry">Read more</a></p>';

  expect(parseItem(BODY_HTML + html).isTruncated).toBe(true);
});

test('removes text that is only for screen readers', () => {
  const html = `<p>${BODY}<span class="sr-only"> (opens a window)</span></p>`;

  expect(parseItem(html).bodyText).toBe(BODY);
});

test('removes the line numbers of a listing', () => {
  const html = '<table><tr><td><pre>1\n2</pre></td><td><pre>moor()\nsail()</pre></td></tr></table>';

  expect(parseItem(html).blocks).toEqual([{ type: 'code', code: 'moor()\nsail()' }]);
});
