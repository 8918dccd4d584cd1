import { parseFeed } from '../../src/feeds/parseFeed';
import {
  buildJsonFeed,
  buildRss,
  FEED_URL,
  FILE_VARIANTS,
  parseFeedDocument,
  parseRssItem,
} from './feedFixtures';

const RSS = buildRss([
  `<title>Café opens</title><link>/cafe</link><pubDate>Tue, 05 Mar 2024 09:30:00 GMT</pubDate>
  <description>First line.\nSecond line.</description><enclosure url="/cafe.jpg" type="image/jpeg"/>`,
]);
const RDF = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
  xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
  <channel><title>Harbor Post</title></channel>
  <item><title>Café opens</title><link>/cafe</link><dc:date>2024-03-05T09:30Z</dc:date></item>
</rdf:RDF>`;
const JSON_FEED = buildJsonFeed([
  { id: '1', title: 'Café opens', url: '/cafe', date_published: '2024-03-05T09:30:00Z' },
]);

function buildAtom(entry: string, feedAttributes = '') {
  return `<feed xmlns="http://www.w3.org/2005/Atom" ${feedAttributes}>
    <title>Harbor Post</title><entry><title>Café opens</title>${entry}</entry></feed>`;
}

test.each([
  ['RSS 2.0', RSS],
  ['RSS 1.0', RDF],
  ['Atom', buildAtom('<link href="/cafe"/><updated>2024-03-05T10:30:00+01:00</updated>')],
  ['JSON Feed', JSON_FEED],
])('parses %s', (_format, text) => {
  expect(parseFeedDocument(text)).toMatchObject({
    title: 'Harbor Post',
    items: [
      {
        title: 'Café opens',
        url: 'https://harbor.test/cafe',
        publishedAt: new Date('2024-03-05T09:30:00Z'),
      },
    ],
  });
});

test.each(FILE_VARIANTS)('gives the same result with %s', (_variant, encodeText) => {
  expect(parseFeed({ bytes: encodeText(RSS), feedUrl: FEED_URL })).toEqual(parseFeedDocument(RSS));
});

test('ignores a server warning before the XML', () => {
  expect(parseFeedDocument(`<br><b>Warning</b>: headers already sent<br>${RSS}`)).toEqual(
    parseFeedDocument(RSS),
  );
});

test.each(['', '\r\n\r\n'])('decodes the encoding that is declared after %j', (prefix) => {
  const bytes = Buffer.from(prefix + RSS.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1');

  expect(parseFeed({ bytes, feedUrl: FEED_URL }).items[0].title).toBe('Café opens');
});

test('decodes the charset of the response', () => {
  const source = { bytes: Buffer.from(RSS, 'latin1'), feedUrl: FEED_URL, charset: 'iso-8859-1' };

  expect(parseFeed(source).items[0].title).toBe('Café opens');
});

test('gives null for a missing value', () => {
  expect(parseRssItem('<description>A note.</description>')).toMatchObject({
    guid: null,
    title: null,
    url: null,
    publishedAt: null,
  });
});

test.each([
  ['Fish &amp;amp; chips', 'Fish & chips'],
  ['<![CDATA[A <em>late</em> ferry]]>', 'A late ferry'],
  ['Why Vec&lt;T&gt; is fast', 'Why Vec<T> is fast'],
  ['Two\n   lines', 'Two lines'],
])('converts the title %j to plain text', (title, expected) => {
  expect(parseRssItem(`<title>${title}</title>`).title).toBe(expected);
});

test('resolves a link against xml:base', () => {
  const atom = buildAtom('<link href="cafe"/>', 'xml:base="https://quay.test/news/"');

  expect(parseFeedDocument(atom).items[0].url).toBe('https://quay.test/news/cafe');
});

test('drops a link that is not http(s)', () => {
  expect(parseRssItem('<title>A</title><link>javascript:alert(1)</link>').url).toBeNull();
});

test('unwraps a Bing News link', () => {
  const link = 'https://www.bing.com/news/apiclick.aspx?tid=1&amp;url=https%3a%2f%2fquay.test%2fa';

  expect(parseRssItem(`<link>${link}</link>`).url).toBe('https://quay.test/a');
});

test('keeps the password of a private feed out of its links', () => {
  const feed = parseFeed({
    bytes: Buffer.from(RSS),
    feedUrl: 'https://ada:secret@harbor.test/feed',
  });

  expect(feed.items[0].url).toBe('https://harbor.test/cafe');
});

test('escapes plain-text content', () => {
  const atom = buildAtom('<content type="text">1 &lt; 2\nAlways.</content>');

  expect(parseFeedDocument(atom).items[0].contentHtml).toBe('<p>1 &lt; 2</p><p>Always.</p>');
});

test.each([
  '<media:thumbnail url="/a.jpg"/>',
  '<media:content url="/a.jpg" medium="image"/>',
  '<media:group><media:thumbnail url="/a.jpg"/></media:group>',
  '<enclosure url="/a.jpg" type="image/jpeg"/>',
  '<itunes:image href="/a.jpg"/>',
])('takes the thumbnail from %s', (element) => {
  expect(parseRssItem(element).imageUrl).toBe('https://harbor.test/a.jpg');
});

test.each([
  ['&lt;a href=&quot;/a?b=1&amp;amp;c=2&quot;&gt;Caf&#233;', '<a href="/a?b=1&amp;c=2">Café'],
  ['&lt;code&gt;&amp;lt;b&amp;gt;', '<code>&lt;b&gt;'],
  ['&lt;code&gt;a[b[0]]&gt;1', '<code>a[b[0]]>1'],
  ['&lt;!--more--&gt;Fares', '<!--more-->Fares'],
  ['&lt;itunes:duration&gt;1:00&lt;/', '<itunes:duration>1:00</'],
])('decodes the escaped content %s once', (description, expected) => {
  expect(parseRssItem(`<description>${description}</description>`).contentHtml).toBe(expected);
});

test('keeps the entities of an HTML summary element in a CDATA section', () => {
  const html = '<details><summary>The &lt;script&gt; tag</summary>Fares</details>';

  expect(parseRssItem(`<description><![CDATA[${html}]]></description>`).contentHtml).toBe(html);
});

test('parses an Atom feed whose content quotes RSS', () => {
  const atom = buildAtom('<content><![CDATA[Start with <rss version="2.0">.]]></content>');

  expect(parseFeedDocument(atom).items).toHaveLength(1);
});

test('keeps an RSS 1.0 item that the channel’s sequence omits', () => {
  const rdf = RDF.replace(
    '</channel>',
    `<items><rdf:Seq><rdf:li rdf:resource="/ferry"/></rdf:Seq></items></channel>
    <item rdf:about="/ferry"><title>Ferry</title></item>`,
  );

  expect(parseFeedDocument(rdf).items).toMatchObject([{ title: 'Ferry' }, { title: 'Café opens' }]);
});

test('does not read an item with a length element as an array of that length', () => {
  expect(parseRssItem('<title>Ferry</title><length>3600</length>').title).toBe('Ferry');
});

test('does not expand a declared entity', () => {
  const rss = `<!DOCTYPE rss [<!ENTITY name "Ferry">]>${buildRss(['<title>&name;</title>'])}`;

  expect(parseFeedDocument(rss).items[0].title).toBe('&name;');
});

test.each([
  ['undeclared Windows-1252', Buffer.from(RSS, 'latin1'), undefined],
  ['UTF-8 that the response labels ISO-8859-1', Buffer.from(RSS), 'iso-8859-1'],
  [
    'declared ISO-8859-1 that the response labels UTF-8',
    Buffer.from(RSS.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1'),
    'utf-8',
  ],
  [
    'UTF-8 that is declared ISO-8859-1',
    Buffer.from(RSS.replace('?>', ' encoding="ISO-8859-1"?>')),
    undefined,
  ],
])('decodes %s', (_encoding, bytes, charset) => {
  expect(parseFeed({ bytes, feedUrl: FEED_URL, charset }).items[0].title).toBe('Café opens');
});
