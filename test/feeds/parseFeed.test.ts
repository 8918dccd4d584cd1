import { MAX_FEED_BYTES, MAX_FEED_ITEM_COUNT } from '../../src/feeds/limits';
import { parseFeed } from '../../src/feeds/parseFeed';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildRss,
  FEED_URL,
  FILE_VARIANTS,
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
const JSON_FEED = JSON.stringify({
  version: 'https://jsonfeed.org/version/1.1',
  title: 'Harbor Post',
  items: [{ id: '1', title: 'Café opens', url: '/cafe', date_published: '2024-03-05T09:30:00Z' }],
});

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
  expect(parseFeedText(text)).toMatchObject({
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
  expect(parseFeed({ bytes: encodeText(RSS), feedUrl: FEED_URL })).toEqual(parseFeedText(RSS));
});

test('ignores a server warning before the XML', () => {
  expect(parseFeedText(`<br><b>Warning</b>: headers already sent<br>${RSS}`)).toEqual(
    parseFeedText(RSS),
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

  expect(parseFeedText(atom).items[0].url).toBe('https://quay.test/news/cafe');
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

  expect(parseFeedText(atom).items[0].contentHtml).toBe('<p>1 &lt; 2</p><p>Always.</p>');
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

describe('podcasts', () => {
  test.each([
    ['audio enclosures', [buildEpisodeItem('One')], 'podcast'],
    ['untyped audio enclosures', ['<enclosure url="/one.mp3?source=rss"/>'], 'podcast'],
    ['image enclosures', ['<enclosure url="/one.jpg" type="image/jpeg"/>'], 'rss'],
    ['occasional audio', [buildEpisodeItem('One'), buildArticleItem('Two')], 'rss'],
    ['links to videos', ['<link>https://www.youtube.com/watch?v=abc</link>'], 'channel'],
  ])('classifies a feed with %s', (_content, items, expectedKind) => {
    expect(parseFeedText(buildRss(items)).kind).toBe(expectedKind);
  });

  test.each([
    '3725',
    '3725.2',
    '62:05',
    '1:02:05',
    '1:2:5',
    '01:02:05.200',
    '1h 2m 5s',
    'PT1H2M5S',
    '<![CDATA[62 min 5 sec]]>',
  ])('reads the duration %s', (duration) => {
    const item = `${buildEpisodeItem('One')}<itunes:duration>${duration}</itunes:duration>`;

    expect(parseRssItem(item).durationSec).toBe(3725);
  });

  test('reads inline chapters in time order', () => {
    const item = `<psc:chapters>
      <psc:chapter start="07:30" title="Radar"/><psc:chapter start="0" title="The walk in"/>
    </psc:chapters>`;

    expect(parseRssItem(item).chapters).toEqual([
      { title: 'The walk in', startSec: 0 },
      { title: 'Radar', startSec: 450 },
    ]);
  });

  test('reads the URL of a chapters file', () => {
    const item = '<podcast:chapters url="/chapters.json" type="application/json+chapters"/>';

    expect(parseRssItem(item).chaptersUrl).toBe('https://harbor.test/chapters.json');
  });
});

test.each([
  ['an empty document', '', 'notAFeed'],
  ['a web page', '<!doctype html><html><title>Harbor Post</title></html>', 'notAFeed'],
  [
    'a web page that quotes a feed',
    `<!doctype html><html><textarea>${RSS}</textarea></html>`,
    'notAFeed',
  ],
  ['other JSON', '{"status":"ok"}', 'notAFeed'],
  ['a truncated feed', RSS.slice(0, RSS.indexOf('Second')), 'malformed'],
  ['a truncated JSON Feed', JSON_FEED.slice(0, -5), 'malformed'],
  ['an unsupported encoding', RSS.replace('?>', ' encoding="ISO-2022-KR"?>'), 'notAFeed'],
  ['deep nesting', buildRss(['<a>'.repeat(50_000)]), 'malformed'],
  ['deeply nested JSON', `{"items":${'['.repeat(1_000_000)}`, 'tooLarge'],
  ['too many elements', buildRss(['<a/>'.repeat(1_000_000)]), 'tooLarge'],
  ['too many items', buildRss(Array(MAX_FEED_ITEM_COUNT + 1).fill('<title>A</title>')), 'tooLarge'],
  ['too many bytes', RSS.padEnd(MAX_FEED_BYTES + 1), 'tooLarge'],
])('rejects %s', (_input, text, code) => {
  expect(() => parseFeedText(text)).toThrow(expect.objectContaining({ code }));
});
