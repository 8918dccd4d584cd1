import { episodes, queueItems } from '../../src/database/schema';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const SHARED_URL = 'https://harbor.test/shared';
const FIVE_MINUTE_TEXT = 'word '.repeat(1035);

async function createFixture() {
  const { database, queue } = await createTestApp();
  const feed = await insertTestFeed(database);
  return {
    database,
    feed,
    insertArticle: (overrides = {}, feedId = feed.id) =>
      insertTestArticle(database, feedId, { bodyText: FIVE_MINUTE_TEXT, ...overrides }),
    planMinutes: (minutes: number, options = {}) =>
      queue.planCommute({
        durationSec: minutes * 60,
        voiceSpeed: 1,
        includesEpisodes: false,
        ...options,
      }),
  };
}

test.each([
  [1, 2],
  [2, 4],
])('at speed %d, fits %d five-minute articles in 12 minutes', async (voiceSpeed, expectedCount) => {
  const { insertArticle, planMinutes } = await createFixture();
  await Promise.all(Array.from({ length: 6 }, () => insertArticle()));

  expect(await planMinutes(12, { voiceSpeed })).toHaveLength(expectedCount);
});

test('takes one article from each feed before a second from any', async () => {
  const { database, insertArticle, planMinutes } = await createFixture();
  const otherFeed = await insertTestFeed(database);
  const oldestId = await insertArticle({}, otherFeed.id);
  await insertArticle();
  const newestId = await insertArticle();

  expect(await planMinutes(10)).toMatchObject([{ refId: newestId }, { refId: oldestId }]);
});

test.each([{ read: true }, { hidden: true }, { videoOnly: true }])(
  'omits an article with %j',
  async (state) => {
    const { insertArticle, planMinutes } = await createFixture();
    await insertArticle(state);

    expect(await planMinutes(30)).toEqual([]);
  },
);

test.each(['', '?utm_source=rss'])(
  'counts an article once if another feed has its URL with the query "%s"',
  async (query) => {
    const { database, insertArticle, planMinutes } = await createFixture();
    const otherFeed = await insertTestFeed(database);
    await insertArticle({ url: SHARED_URL });
    await insertArticle({ url: SHARED_URL + query }, otherFeed.id);

    expect(await planMinutes(30)).toHaveLength(1);
  },
);

test('counts each article of a feed that links all of them to one page', async () => {
  const { insertArticle, planMinutes } = await createFixture();
  await insertArticle({ url: SHARED_URL });
  await insertArticle({ url: SHARED_URL });

  expect(await planMinutes(30)).toHaveLength(2);
});

test('omits an article whose copy from another feed is queued', async () => {
  const { database, insertArticle, planMinutes } = await createFixture();
  const otherFeed = await insertTestFeed(database);
  await insertArticle({ url: SHARED_URL });
  const refId = await insertArticle({ url: SHARED_URL }, otherFeed.id);
  await database.insert(queueItems).values({ refType: 'article', refId, order: 0 });

  expect(await planMinutes(30)).toEqual([]);
});

test('includes an episode whose remaining time fits', async () => {
  const { database, feed, planMinutes } = await createFixture();
  await database.insert(episodes).values({
    feedId: feed.id,
    guid: 'glacier',
    title: 'Glacier',
    audioUrl: 'https://slow.test/glacier.mp3',
    publishedAt: new Date(),
    notesHtml: '',
    durationSec: 3600,
    positionSec: 3000,
  });

  const items = await planMinutes(20, { includesEpisodes: true });

  expect(items).toMatchObject([{ refType: 'episode', durationSec: 600 }]);
});
