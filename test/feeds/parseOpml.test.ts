import {
  MAX_OPML_BYTES,
  MAX_OPML_ENTRY_COUNT,
  MAX_OPML_FOLDER_COUNT,
  MAX_XML_NODE_LENGTH,
} from '../../src/feeds/limits';
import { parseOpml } from '../../src/feeds/parseOpml';
import { buildOpml, buildRss, FEED_URL, FILE_VARIANTS } from './feedFixtures';

const NESTED_OPML = buildOpml(`
  <outline text="News">
    <outline text="Local"><outline text="Küstenblatt" xmlUrl="https://coast.test/feed"/></outline>
  </outline>
  <outline xmlUrl="${FEED_URL}"/>`);

function parseOutlines(outlines: string) {
  return parseOpml(Buffer.from(buildOpml(outlines)));
}

test('gives each feed its innermost folder', () => {
  expect(parseOpml(Buffer.from(NESTED_OPML)).feeds).toEqual([
    { url: 'https://coast.test/feed', title: 'Küstenblatt', folderName: 'Local' },
    { url: FEED_URL, title: null, folderName: null },
  ]);
});

test.each(FILE_VARIANTS)('gives the same result with %s', (_variant, encodeText) => {
  expect(parseOpml(encodeText(NESTED_OPML))).toEqual(parseOpml(Buffer.from(NESTED_OPML)));
});

test('accepts a bare ampersand', () => {
  const { feeds } = parseOutlines(`<outline text="Salt & Tide" xmlUrl="${FEED_URL}?a=1&copy=2"/>`);

  expect(feeds).toMatchObject([{ title: 'Salt & Tide', url: `${FEED_URL}?a=1&copy=2` }]);
});

test('ignores a title that only repeats the URL', () => {
  const { feeds } = parseOutlines(`<outline text="${FEED_URL}" xmlUrl="${FEED_URL}"/>`);

  expect(feeds).toMatchObject([{ title: null }]);
});

test.each(['xmlUrl="ftp://harbor.test/feed"', 'xmlUrl="not a url"', 'type="rss"'])(
  'lists an entry with %s as invalid',
  (attribute) => {
    expect(parseOutlines(`<outline text="Gazette" ${attribute}/>`)).toMatchObject({
      feeds: [],
      invalidTitles: ['Gazette'],
    });
  },
);

test('accepts an export with no feeds', () => {
  expect(parseOutlines('')).toMatchObject({ feeds: [], invalidTitles: [] });
});

test.each([
  ['an empty file', ''],
  ['plain text', 'Harbor Post, Field Notes'],
  ['a feed', buildRss([])],
  ['a file that ends inside a tag', NESTED_OPML.slice(0, NESTED_OPML.indexOf('coast'))],
  ['a file that ends between tags', NESTED_OPML.slice(0, NESTED_OPML.indexOf('</outline>'))],
  ['deep nesting', buildOpml('<outline text="a">'.repeat(50_000))],
  ['an oversized tag', buildOpml(`<outline text="a"${' b'.repeat(MAX_XML_NODE_LENGTH / 2)}/>`)],
])('rejects %s', (_input, text) => {
  expect(() => parseOpml(Buffer.from(text))).toThrow('Not a valid OPML file');
});

test('rejects a file over the entry limit', () => {
  const outlines = `<outline xmlUrl="${FEED_URL}"/>`.repeat(MAX_OPML_ENTRY_COUNT + 1);

  expect(() => parseOutlines(outlines)).toThrow('more than 5,000 sources');
});

test('rejects a file over the size limit', () => {
  expect(() => parseOpml(new Uint8Array(MAX_OPML_BYTES + 1))).toThrow('2 MB limit');
});

test('does not expand a declared entity', () => {
  const opml = `<!DOCTYPE opml [<!ENTITY name "Harbor Post">]>
    <opml><body><outline text="&name;" xmlUrl="${FEED_URL}"/></body></opml>`;

  expect(parseOpml(Buffer.from(opml)).feeds).toMatchObject([{ title: '&name;' }]);
});

test('names folders by their path if they share a name', () => {
  const { feeds } = parseOutlines(`
    <outline text="Work"><outline text="News"><outline xmlUrl="https://a.test/"/></outline></outline>
    <outline text="Home"><outline text="News"><outline xmlUrl="https://b.test/"/></outline></outline>`);

  expect(feeds).toMatchObject([{ folderName: 'Work / News' }, { folderName: 'Home / News' }]);
});

test.each([
  ['feed://harbor.test/feed', 'http://harbor.test/feed'],
  [`feed:${FEED_URL}`, FEED_URL],
])('reads %s as %s', (xmlUrl, url) => {
  expect(parseOutlines(`<outline xmlUrl="${xmlUrl}"/>`).feeds).toMatchObject([{ url }]);
});

test('rejects a file over the folder limit', () => {
  const outlines = '<outline text="News"/>'.repeat(MAX_OPML_FOLDER_COUNT + 1);

  expect(() => parseOutlines(outlines)).toThrow('more than 1,000 folders');
});
