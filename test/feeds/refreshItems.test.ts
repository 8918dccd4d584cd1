import { deleteFeeds, updateFeeds } from '../../src/database/repositories/feedRepository';
import { articles, episodes } from '../../src/database/schema';
import { hashBytes } from '../../src/feeds/fetching/hashBytes';
import { SYNC_GUID_PREFIX } from '../../src/feeds/storing/matchItems';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildRss,
  createFeedFixture,
  FEED_URL,
} from './feedFixtures';

test('adds only the new items', async () => {
  const { service, subscribeToItems, publishItems, listArticles } = await createFeedFixture();
  await subscribeToItems([buildArticleItem('Ferry')]);
  publishItems([buildArticleItem('Bridge'), buildArticleItem('Ferry')]);

  await service.refreshFeeds();

  expect(await listArticles()).toMatchObject([{ title: 'Ferry' }, { title: 'Bridge' }]);
});

test('notices a change that keeps the length of the feed', async () => {
  const { service, subscribeToItems, publishItems, listArticles } = await createFeedFixture();
  await subscribeToItems([buildArticleItem('Ferry')]);
  publishItems([buildArticleItem('Berry')]);

  await service.refreshFeeds();

  expect(await listArticles()).toHaveLength(2);
});

test('does not parse a download whose hash is unchanged', async () => {
  const { service, database, httpServer, listFeeds } = await createFeedFixture();
  const body = 'text that the parser would reject';
  await insertTestFeed(database, { url: FEED_URL, contentHash: hashBytes(Buffer.from(body)) });
  httpServer.setRoute(FEED_URL, { body });

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ errorCode: null, lastFetched: expect.any(Date) }]);
});

test('adds no duplicate when the publisher changes its guids', async () => {
  const { service, subscribeToItems, publishItems, listArticles } = await createFeedFixture();
  await subscribeToItems([buildArticleItem('Ferry', 'old-guid')]);
  publishItems([buildArticleItem('Ferry', 'new-guid')]);

  await service.refreshFeeds();

  expect(await listArticles()).toHaveLength(1);
});

test('adds no duplicate of an article that a sync service supplied', async () => {
  const { service, database, subscribeToItems, publishItems, listArticles } =
    await createFeedFixture();
  const feed = await subscribeToItems([]);
  await insertTestArticle(database, feed.id, {
    guid: `${SYNC_GUID_PREFIX}1`,
    url: 'https://harbor.test/stories/Ferry',
  });
  publishItems([buildArticleItem('Ferry')]);

  await service.refreshFeeds();

  expect(await listArticles()).toHaveLength(1);
});

test('keeps the position of an episode whose show changes its host', async () => {
  const { service, database, subscribeToItems, publishItems, listEpisodes } =
    await createFeedFixture();
  await subscribeToItems([buildEpisodeItem('Glacier', 'old.test')]);
  await database.update(episodes).set({ positionSec: 600 });
  publishItems([buildEpisodeItem('Glacier', 'new.test')]);

  await service.refreshFeeds();

  expect(await listEpisodes()).toMatchObject([
    { audioUrl: 'https://new.test/Glacier.mp3', positionSec: 600 },
  ]);
});

test('keeps the title that the user gave a feed', async () => {
  const { service, database, subscribeToItems, publishItems, listFeeds } =
    await createFeedFixture();
  const feed = await subscribeToItems([]);
  await updateFeeds(database, [feed.id], { title: 'Local news' });
  publishItems([buildArticleItem('Ferry')]);

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ title: 'Local news' }]);
});

test.each([
  ['Harbor Post - Sport', true],
  ['Harbor Post - All the news from the northern coast', false],
])('for the stored title %j, a refresh sets isRenamed to %s', async (title, isRenamed) => {
  const { service, database, subscribeToItems, publishItems, listFeeds } =
    await createFeedFixture();
  const feed = await subscribeToItems([]);
  await updateFeeds(database, [feed.id], { title });
  publishItems([buildArticleItem('Ferry')]);

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ isRenamed }]);
});

test('stores nothing for a feed that is deleted during its download', async () => {
  const { service, database, httpServer, subscribeToItems, listArticles } =
    await createFeedFixture();
  const feed = await subscribeToItems([]);
  httpServer.setRoute(FEED_URL, async () => {
    await deleteFeeds(database, [feed.id]);
    return { body: buildRss([buildArticleItem('Ferry')]) };
  });

  await service.refreshFeeds();

  expect(await listArticles()).toEqual([]);
});

describe('items that share a URL', () => {
  function buildBulletin(guid: string, day: number, title = 'Forecast') {
    return `<title>${title}</title><guid>${guid}</guid><link>/weather</link>
      <pubDate>2024-03-0${day}</pubDate>`;
  }

  test.each([
    { day: 2, expectedCount: 2 },
    { day: 1, expectedCount: 1 },
  ])(
    'and a title are $expectedCount articles for days 1 and $day',
    async ({ day, expectedCount }) => {
      const { service, subscribeToItems, publishItems, listArticles } = await createFeedFixture();
      await subscribeToItems([buildBulletin('first', 1)]);
      publishItems([buildBulletin('second', day), buildBulletin('first', 1)]);

      await service.refreshFeeds();

      expect(await listArticles()).toHaveLength(expectedCount);
    },
  );

  test('are not taken for an article that a sync service supplied', async () => {
    const { service, database, subscribeToItems, publishItems, listArticles } =
      await createFeedFixture();
    await subscribeToItems([buildBulletin('first', 1)]);
    await database.update(articles).set({ guid: `${SYNC_GUID_PREFIX}1` });
    publishItems([buildBulletin('second', 2, 'Gale'), buildBulletin('first', 1)]);

    await service.refreshFeeds();

    expect(await listArticles()).toMatchObject([{ title: 'Forecast' }, { title: 'Gale' }]);
  });
});
