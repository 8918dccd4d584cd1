import { getArticle, searchArticles } from '../../src/database/repositories/articleRepository';
import { articleContents, episodes } from '../../src/database/schema';
import { EXTRACT_URL, EXTRACTED_PAGE } from '../articles/articleFixture';
import { buildEpisodeItem, buildItem, createFeedFixture } from './feedFixtures';

const ITEM = { guid: 'mayor', link: '/mayor', title: 'Mayor resigns', description: 'She quits.' };
const CORRECTION = { title: 'Mayor does not resign', description: 'She stays.' };

async function createCorrectionFixture() {
  const fixture = await createFeedFixture();
  fixture.httpServer.setRoute(EXTRACT_URL, { body: EXTRACTED_PAGE });
  await fixture.subscribeToItems([buildItem(ITEM)]);
  const [{ id }] = await fixture.listArticles();
  return {
    ...fixture,
    id,
    loadArticle: () => getArticle(fixture.database, id),
    async publishCorrection(changes: object = CORRECTION) {
      fixture.publishItems([buildItem({ ...ITEM, ...changes })]);
      await fixture.service.refreshFeeds();
    },
  };
}

test('updates the title and the text, and keeps the state', async () => {
  const { articles, id, loadArticle, publishCorrection } = await createCorrectionFixture();
  await articles.setRead([id], true);
  await articles.setSaved([id], true);

  await publishCorrection();

  expect(await loadArticle()).toMatchObject({
    title: CORRECTION.title,
    content: { excerptHtml: expect.stringContaining(CORRECTION.description) },
    read: true,
    saved: true,
  });
});

test.each([
  ['stays', 1],
  ['does not', 1],
  ['quits', 0],
])('a search for "%s" finds %i after the correction', async (query, expectedCount) => {
  const { articles, database, id, publishCorrection } = await createCorrectionFixture();
  await articles.fetchFullText(id);

  await publishCorrection();

  expect(await searchArticles(database, query, 10)).toHaveLength(expectedCount);
});

test('fetches the full text again, past the cache of the server', async () => {
  const { articles, httpServer, id, loadArticle, publishCorrection } =
    await createCorrectionFixture();
  await articles.fetchFullText(id);
  const html = '<p>The mayor stays in office until May.</p>';
  httpServer.setRoute(EXTRACT_URL, ({ body }) => ({
    body: JSON.parse(body).bypassCache ? { ...EXTRACTED_PAGE, html } : EXTRACTED_PAGE,
  }));
  await publishCorrection();

  await articles.fetchMissingFullText();

  expect((await loadArticle()).content.fullHtml).toBe(html);
});

test('keeps the full text until the new one has arrived', async () => {
  const { articles, networkMonitor, id, loadArticle, publishCorrection } =
    await createCorrectionFixture();
  await articles.fetchFullText(id);
  await publishCorrection();
  networkMonitor.setState({ isOnline: false });

  await articles.fetchFullText(id);

  expect((await loadArticle()).content.fullHtml).toBe(EXTRACTED_PAGE.html);
});

test('deletes the translation of the old headline', async () => {
  const { database, loadArticle, publishCorrection } = await createCorrectionFixture();
  await database.update(articleContents).set({ translatedTitle: 'La maire démissionne' });

  await publishCorrection();

  expect((await loadArticle()).content.translatedTitle).toBeNull();
});

test('does not fetch the full text again for a change of markup', async () => {
  const { articles, id, loadArticle, publishCorrection } = await createCorrectionFixture();
  await articles.fetchFullText(id);

  await publishCorrection({ description: '<![CDATA[<p class="a7">She quits.</p>]]>' });

  expect((await loadArticle()).extractState).toBe('ok');
});

test.each([
  ['does not', true],
  ['resigns', false],
  ['mayor', true],
])('a rule that hides "%s" leaves the corrected article hidden: %s', async (value, hidden) => {
  const { filters, setProUnlocked, loadArticle, publishCorrection } =
    await createCorrectionFixture();
  setProUnlocked(true);
  const { feedId } = await loadArticle();
  await filters.saveRule({ feedId, field: 'title', op: 'contains', value, action: 'hide' });
  await publishCorrection();

  await filters.applyRules();

  expect(await loadArticle()).toMatchObject({ hidden });
});

describe('an episode', () => {
  const CORRECTED_EPISODE = `${buildEpisodeItem('Glacier').replace('>Glacier<', '>Glaciers<')}
    <description>New notes</description><itunes:duration>900</itunes:duration>`;

  test('takes its corrected title, notes and duration, and keeps its position', async () => {
    const { service, database, subscribeToItems, publishItems, listEpisodes } =
      await createFeedFixture();
    await subscribeToItems([buildEpisodeItem('Glacier')]);
    await database.update(episodes).set({ positionSec: 60, durationSec: 600 });
    publishItems([CORRECTED_EPISODE]);

    await service.refreshFeeds();

    expect(await listEpisodes()).toMatchObject([
      {
        title: 'Glaciers',
        notesHtml: expect.stringContaining('New notes'),
        durationSec: 900,
        positionSec: 60,
      },
    ]);
  });

  test('keeps the duration that the player measured', async () => {
    const { service, database, subscribeToItems, publishItems, listEpisodes } =
      await createFeedFixture();
    await subscribeToItems([buildEpisodeItem('Glacier')]);
    await database.update(episodes).set({ durationSec: 930, lastPlayedAt: new Date() });
    publishItems([CORRECTED_EPISODE]);

    await service.refreshFeeds();

    expect(await listEpisodes()).toMatchObject([{ durationSec: 930 }]);
  });
});
