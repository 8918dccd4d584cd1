import { parseFeed } from '../../src/feeds/parseFeed';
import {
  buildJsonFeed,
  buildRss,
  FEED_URL,
  FILE_VARIANTS,
  parseFeedBytes,
  parseFeedText,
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
])('parses %s', async (_format, text) => {
  expect(await parseFeedText(text)).toMatchObject({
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

test.each(FILE_VARIANTS)('gives the same result with %s', async (_variant, encodeText) => {
  expect(await parseFeedBytes(encodeText(RSS))).toEqual(await parseFeedText(RSS));
});

test('ignores a server warning before the XML', async () => {
  expect(await parseFeedText(`<br><b>Warning</b>: headers already sent<br>${RSS}`)).toEqual(
    await parseFeedText(RSS),
  );
});

test.each(['', '\r\n\r\n'])('decodes the encoding that is declared after %j', async (prefix) => {
  const bytes = Buffer.from(prefix + RSS.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1');

  expect((await parseFeedBytes(bytes)).items[0].title).toBe('Café opens');
});

test('decodes the charset of the response', async () => {
  const source = { bytes: Buffer.from(RSS, 'latin1'), feedUrl: FEED_URL, charset: 'iso-8859-1' };

  expect((await parseFeed(source, jest.fn())).items[0].title).toBe('Café opens');
});

test('gives null for a missing value', async () => {
  expect(await parseRssItem('<description>A note.</description>')).toMatchObject({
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
])('converts the title %j to plain text', async (title, expected) => {
  expect((await parseRssItem(`<title>${title}</title>`)).title).toBe(expected);
});

test('resolves a link against xml:base', async () => {
  const atom = buildAtom('<link href="cafe"/>', 'xml:base="https://quay.test/news/"');

  expect((await parseFeedText(atom)).items[0].url).toBe('https://quay.test/news/cafe');
});

test('drops a link that is not http(s)', async () => {
  expect((await parseRssItem('<title>A</title><link>javascript:alert(1)</link>')).url).toBeNull();
});

test('unwraps a Bing News link', async () => {
  const link = 'https://www.bing.com/news/apiclick.aspx?tid=1&amp;url=https%3a%2f%2fquay.test%2fa';

  expect((await parseRssItem(`<link>${link}</link>`)).url).toBe('https://quay.test/a');
});

test('keeps the password of a private feed out of its links', async () => {
  const feed = await parseFeed(
    {
      bytes: Buffer.from(RSS),
      feedUrl: 'https://ada:secret@harbor.test/feed',
    },
    jest.fn(),
  );

  expect(feed.items[0].url).toBe('https://harbor.test/cafe');
});

test('escapes plain-text content', async () => {
  const atom = buildAtom('<content type="text">1 &lt; 2\nAlways.</content>');

  expect((await parseFeedText(atom)).items[0].contentHtml).toBe('<p>1 &lt; 2</p><p>Always.</p>');
});

test.each([
  '<media:thumbnail url="/a.jpg"/>',
  '<media:content url="/a.jpg" medium="image"/>',
  '<media:group><media:thumbnail url="/a.jpg"/></media:group>',
  '<enclosure url="/a.jpg" type="image/jpeg"/>',
  '<itunes:image href="/a.jpg"/>',
])('takes the thumbnail from %s', async (element) => {
  expect((await parseRssItem(element)).imageUrl).toBe('https://harbor.test/a.jpg');
});

test.each([
  ['&lt;a href=&quot;/a?b=1&amp;amp;c=2&quot;&gt;Caf&#233;', '<a href="/a?b=1&amp;c=2">Café'],
  ['&lt;code&gt;&amp;lt;b&amp;gt;', '<code>&lt;b&gt;'],
  ['&lt;code&gt;a[b[0]]&gt;1', '<code>a[b[0]]>1'],
  ['&lt;!--more--&gt;Fares', '<!--more-->Fares'],
  ['&lt;itunes:duration&gt;1:00&lt;/', '<itunes:duration>1:00</'],
])('decodes the escaped content %s once', async (description, expected) => {
  expect((await parseRssItem(`<description>${description}</description>`)).contentHtml).toBe(
    expected,
  );
});

test('keeps the entities of an HTML summary element in a CDATA section', async () => {
  const html = '<details><summary>The &lt;script&gt; tag</summary>Fares</details>';

  expect((await parseRssItem(`<description><![CDATA[${html}]]></description>`)).contentHtml).toBe(
    html,
  );
});

test('parses an Atom feed whose content quotes RSS', async () => {
  const atom = buildAtom('<content><![CDATA[Start with <rss version="2.0">.]]></content>');

  expect((await parseFeedText(atom)).items).toHaveLength(1);
});

test('keeps an RSS 1.0 item that the channel’s sequence omits', async () => {
  const rdf = RDF.replace(
    '</channel>',
    `<items><rdf:Seq><rdf:li rdf:resource="/ferry"/></rdf:Seq></items></channel>
    <item rdf:about="/ferry"><title>Ferry</title></item>`,
  );

  expect((await parseFeedText(rdf)).items).toMatchObject([
    { title: 'Ferry' },
    { title: 'Café opens' },
  ]);
});

test('does not read an item with a length element as an array of that length', async () => {
  expect((await parseRssItem('<title>Ferry</title><length>3600</length>')).title).toBe('Ferry');
});

test('does not expand a declared entity', async () => {
  const rss = `<!DOCTYPE rss [<!ENTITY name "Ferry">]>${buildRss(['<title>&name;</title>'])}`;

  expect((await parseFeedText(rss)).items[0].title).toBe('&name;');
});
