import { getBodyText } from '../../src/articles/blocks';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { articleContents } from '../../src/database/schema';
import { MAX_HTML_LENGTH, MAX_TEXT_LENGTH } from '../../src/feeds/limits';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildJsonFeed,
  buildRss,
  createFeedFixture,
  parseFeedDocument,
} from './feedFixtures';

const NESTED_HTML = `${'<div>'.repeat(50_000)}Fares are frozen.${'</div>'.repeat(50_000)}`;

function buildDescription(html: string) {
  return `<description><![CDATA[${html}]]></description>`;
}

async function getExcerptHtml(database) {
  return (await database.select().from(articleContents).get()).excerptHtml;
}

test('keeps the text of an article inside 50,000 levels of nesting', async () => {
  const { subscribeToItems, database } = await createFeedFixture();

  await subscribeToItems([buildArticleItem('Ferry') + buildDescription(NESTED_HTML)]);

  expect(getBodyText(parseBlocks(await getExcerptHtml(database)))).toBe('Fares are frozen.');
});

test('keeps the text of show notes inside 50,000 levels of nesting', async () => {
  const { subscribeToItems, listEpisodes } = await createFeedFixture();

  await subscribeToItems([buildEpisodeItem('Ferry') + buildDescription(NESTED_HTML)]);

  expect(getBodyText(parseBlocks((await listEpisodes())[0].notesHtml))).toBe('Fares are frozen.');
});

test('stores an article of many sibling elements unchanged', async () => {
  const { subscribeToItems, database } = await createFeedFixture();
  const html = '<p>Fares<br>are <b>frozen</b>.'.repeat(2000);

  await subscribeToItems([buildArticleItem('Ferry') + buildDescription(html)]);

  expect(await getExcerptHtml(database)).toBe(html);
});

test('truncates an article at the length limit', async () => {
  const { subscribeToItems, database } = await createFeedFixture();

  await subscribeToItems([buildDescription('a'.repeat(MAX_HTML_LENGTH + 1))]);

  expect(await getExcerptHtml(database)).toHaveLength(MAX_HTML_LENGTH);
});

test('keeps the text after an inline image that exceeds the length limit', async () => {
  const { subscribeToItems, database } = await createFeedFixture();
  const imageUrl = `data:image/png;base64,${'A'.repeat(MAX_HTML_LENGTH)}`;

  await subscribeToItems([`<description>&lt;img src="${imageUrl}"&gt;Fares</description>`]);

  expect(await getExcerptHtml(database)).toBe('<img src="data:image/png,">Fares');
});

test('truncates the description of a feed at the length limit', () => {
  const rss = buildRss([], buildDescription('a'.repeat(MAX_TEXT_LENGTH + 1)));

  expect(parseFeedDocument(rss).description).toHaveLength(MAX_TEXT_LENGTH);
});

test('converts plain text to HTML only up to the length limit', () => {
  const json = buildJsonFeed([{ content_text: `${'a'.repeat(MAX_HTML_LENGTH)}\nFares` }]);

  expect(parseFeedDocument(json).items[0].contentHtml).not.toContain('Fares');
});
