import { articleContents } from '../../src/database/schema';
import { buildArticleItem, buildEpisodeItem, createFeedFixture } from './feedFixtures';

const NESTED_HTML = `${'<div>'.repeat(50_000)}Fares are frozen.${'</div>'.repeat(50_000)}`;
const FLATTENED_PATTERN = /^(?:<div>){1000} +Fares are frozen\. +$/;

function buildDescription(html: string) {
  return `<description><![CDATA[${html}]]></description>`;
}

async function getExcerptHtml(database) {
  return (await database.select().from(articleContents).get()).excerptHtml;
}

test('keeps only the text of an article below 1,000 levels of nesting', async () => {
  const { subscribeToItems, database } = await createFeedFixture();

  await subscribeToItems([buildArticleItem('Ferry') + buildDescription(NESTED_HTML)]);

  expect(await getExcerptHtml(database)).toMatch(FLATTENED_PATTERN);
});

test('keeps only the text of show notes below 1,000 levels of nesting', async () => {
  const { subscribeToItems, listEpisodes } = await createFeedFixture();

  await subscribeToItems([buildEpisodeItem('Ferry') + buildDescription(NESTED_HTML)]);

  expect((await listEpisodes())[0].notesHtml).toMatch(FLATTENED_PATTERN);
});

test('stores an article of many sibling elements unchanged', async () => {
  const { subscribeToItems, database } = await createFeedFixture();
  const html = '<p>Fares<br>are <b>frozen</b>.'.repeat(2000);

  await subscribeToItems([buildArticleItem('Ferry') + buildDescription(html)]);

  expect(await getExcerptHtml(database)).toBe(html);
});
