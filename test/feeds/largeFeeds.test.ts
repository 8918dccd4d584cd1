import { parseFeedAsync } from '../../src/feeds/parseFeed';
import { splitXml } from '../../src/feeds/parsing/splitXml';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildJsonFeed,
  buildRss,
  createFeedFixture,
  FEED_URL,
  parseFeedDocument,
} from './feedFixtures';

const TITLES = Array.from({ length: 1000 }, (_, index) => `Item-${index}`);
const TEXT = 'The tide is out. '.repeat(60);

function buildLargeRss({ content = '', channelElements = '' } = {}) {
  const description = `<description>${TEXT}${content}</description>`;
  const items = TITLES.map((title) => `<title>${title}</title>${description}`);
  return buildRss(items, channelElements);
}

function buildLargeAtom() {
  const entries = TITLES.map(
    (title) => `<entry><title>${title}</title><link href="a"/><summary>${TEXT}</summary></entry>`,
  );
  return `<feed xml:base="https://quay.test/">${entries.join('')}<title>Quay News</title></feed>`;
}

function parseTitles(text: string) {
  return parseFeedDocument(text).items.map(({ title }) => title);
}

describe.each([
  ['RSS', buildLargeRss()],
  ['Atom', buildLargeAtom()],
  ['JSON', buildJsonFeed(TITLES.map((title) => ({ title, content_text: TEXT })))],
])('a large %s feed', (_format, text) => {
  test('has each item once, in document order', () => {
    expect(parseTitles(text)).toEqual(TITLES);
  });

  test('yields to the event loop between batches', async () => {
    const yieldToEventLoop = jest.fn();

    await parseFeedAsync({ bytes: Buffer.from(text), feedUrl: FEED_URL }, yieldToEventLoop);

    expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(4);
  });
});

test.each([
  ['a CDATA section', { content: '<![CDATA[</item><item>]]>' }],
  ['a comment', { channelElements: '<!-- <item><title>Example</title></item> -->' }],
  ['unescaped content', { content: '<item>A</item><item>B</item>' }],
  ['another element', { channelElements: '<menu><item>Sport</item></menu>' }],
])('does not split a large feed at an item tag in %s', (_container, options) => {
  expect(parseTitles(buildLargeRss(options))).toEqual(TITLES);
});

test('puts more text in a batch if it is in CDATA sections', () => {
  const content = TEXT.repeat(4);

  const cdataBatches = splitXml(buildLargeRss({ content: `<![CDATA[${content}]]>` }));

  expect(cdataBatches.length).toBeLessThan(splitXml(buildLargeRss({ content })).length / 2);
});

test('applies xml:base to the last batch', () => {
  expect(parseFeedDocument(buildLargeAtom()).items.at(-1).url).toBe('https://quay.test/a');
});

test('reads the metadata that follows the items', () => {
  expect(parseFeedDocument(buildLargeAtom()).title).toBe('Quay News');
});

test.each([
  ['listArticles', buildArticleItem],
  ['listEpisodes', buildEpisodeItem],
])('stores every batch of items, as %s shows', async (listMethod, buildItem) => {
  const fixture = await createFeedFixture();

  await fixture.subscribeToItems(TITLES.map((title) => buildItem(title)));

  expect(await fixture[listMethod]()).toHaveLength(TITLES.length);
});

test('yields to the event loop before it parses even a small feed', async () => {
  const yieldToEventLoop = jest.fn();
  const source = { bytes: Buffer.from('Not a feed'), feedUrl: FEED_URL };

  await expect(parseFeedAsync(source, yieldToEventLoop)).rejects.toThrow();

  expect(yieldToEventLoop).toHaveBeenCalledTimes(1);
});
