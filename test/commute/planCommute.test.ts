import fc from 'fast-check';
import { sumDurations } from '../../src/commute/commutePlan';
import { queueItems } from '../../src/database/schema';
import { createCommuteFixture, PACE_PREFS } from './commuteFixture';

const SHARED_URL = 'https://harbor.test/shared';
const WIRE_TEXT = `The coast guard rescued eleven sailors on Tuesday after their trawler lost power in
  heavy seas north of the islands. A helicopter reached the vessel shortly before dawn and lifted the
  crew to safety in under an hour. Nobody was seriously hurt, a spokeswoman said. The owners hope to
  tow the ship into port once the wind drops, and an inquiry will examine why both engines failed.`;
const OWN_REPORT = `Eleven fishermen are home tonight, cold but well, after a night adrift. Their skipper
  told this paper that the lights went out at midnight and that waves broke over the wheelhouse until
  help arrived. Nobody was seriously hurt, a spokeswoman said. Families had gathered on the quay since
  the small hours, where the mission served tea and volunteers handed out dry clothes to everyone.`;

test.each([
  [1, 2],
  [2, 4],
])('at speed %d, fits %d five-minute articles in 11 minutes', async (speed, expectedCount) => {
  const { insertArticle, planMinutes } = await createCommuteFixture();
  await Promise.all(Array.from({ length: 6 }, () => insertArticle(5)));

  expect(await planMinutes(11, { pacePrefs: { ...PACE_PREFS, speed } })).toHaveLength(
    expectedCount,
  );
});

test('fills the time beside one long essay with older short articles', async () => {
  const { insertArticle, insertOtherFeed, planMinutes } = await createCommuteFixture();
  for (let index = 0; index < 20; index += 1) await insertArticle(2);
  for (let index = 0; index < 8; index += 1) await insertArticle(11, {}, await insertOtherFeed());

  const items = await planMinutes(20);

  expect(items.map(({ durationSec }) => durationSec / 60)).toEqual([11, 2, 2, 2, 2]);
});

test('takes one article from each feed before a second from any', async () => {
  const { insertArticle, insertOtherFeed, planMinutes } = await createCommuteFixture();
  const oldestId = await insertArticle(5, {}, await insertOtherFeed());
  await insertArticle(5);
  const newestId = await insertArticle(5);

  expect(await planMinutes(10)).toMatchObject([{ refId: newestId }, { refId: oldestId }]);
});

test.each([
  { read: true },
  { hidden: true },
  { videoOnly: true },
  { extractState: 'pending' },
] as const)('omits a short article with %j', async (state) => {
  const { insertArticle, planMinutes } = await createCommuteFixture();
  await insertArticle(1, state);

  expect(await planMinutes(30)).toEqual([]);
});

test('plans an article that was played and marked unread again', async () => {
  const { database, insertArticle, planMinutes } = await createCommuteFixture();
  const refId = await insertArticle(5);
  await database.insert(queueItems).values({ refType: 'article', refId, order: 0, state: 'done' });

  expect(await planMinutes(5)).toMatchObject([{ refId }]);
});

test('plans only the articles that match the filter', async () => {
  const { insertArticle, planMinutes } = await createCommuteFixture();
  const refId = await insertArticle(5, { saved: true });
  await insertArticle(5);

  expect(await planMinutes(30, { filter: { view: 'saved' } })).toMatchObject([{ refId }]);
});

test('replaces a removed article and keeps the others', async () => {
  const { insertArticle, planMinutes } = await createCommuteFixture();
  const replacementId = await insertArticle(6);
  const keptId = await insertArticle(4);
  await insertArticle(10);
  const removedId = await insertArticle(6);

  const items = await planMinutes(10, {
    keptArticleIds: [removedId, keptId],
    removedRefs: [{ refType: 'article', refId: removedId }],
  });

  expect(items).toMatchObject([{ refId: keptId }, { refId: replacementId }]);
});

describe('copies', () => {
  test.each([
    ['the same URL', { url: SHARED_URL }, { url: `${SHARED_URL}?utm_source=rss` }, 1],
    [
      'one wire text',
      { bodyText: WIRE_TEXT },
      {
        bodyText: `NORTH CAPE (Wire) — ${WIRE_TEXT.replace('Tuesday', 'Monday night').slice(0, -60)}`,
      },
      1,
    ],
    ['their own reports of one event', { bodyText: WIRE_TEXT }, { bodyText: OWN_REPORT }, 2],
  ])('counts the articles of two feeds with %s', async (_name, first, second, expectedCount) => {
    const { insertArticle, insertOtherFeed, planMinutes } = await createCommuteFixture();
    await insertArticle(5, first);
    await insertArticle(5, second, await insertOtherFeed());

    expect(await planMinutes(30)).toHaveLength(expectedCount);
  });

  test('counts each article of a feed that links all of them to one page', async () => {
    const { insertArticle, planMinutes } = await createCommuteFixture();
    await insertArticle(5, { url: SHARED_URL });
    await insertArticle(5, { url: SHARED_URL });

    expect(await planMinutes(30)).toHaveLength(2);
  });

  test.each([
    ['URL', { url: SHARED_URL }],
    ['text', { bodyText: WIRE_TEXT }],
  ])('omits an article that has the %s of a queued one', async (_name, overrides) => {
    const { database, insertArticle, insertOtherFeed, planMinutes } = await createCommuteFixture();
    await insertArticle(5, overrides);
    const refId = await insertArticle(5, overrides, await insertOtherFeed());
    await database.insert(queueItems).values({ refType: 'article', refId, order: 0 });

    expect(await planMinutes(30)).toEqual([]);
  });
});

describe('with an episode', () => {
  test('ends with one that runs past the arrival', async () => {
    const { insertArticle, insertShow, planMinutes } = await createCommuteFixture();
    await Promise.all([insertArticle(10), insertArticle(10)]);
    await insertShow({}, [{ durationSec: 3600, positionSec: 600 }]);

    expect(await planMinutes(20, { endsWithEpisode: true })).toMatchObject([
      { refType: 'article' },
      { refType: 'episode', durationSec: 3000, isStored: false },
    ]);
  });

  test('omits one that is not downloaded while offline', async () => {
    const { insertShow, planMinutes } = await createCommuteFixture();
    await insertShow({}, [{ durationSec: 3600 }]);

    expect(await planMinutes(20, { endsWithEpisode: true, isOnline: false })).toEqual([]);
  });
});

test('fills 90% whenever the articles allow it, and with articles never more than 105%', async () => {
  const library = fc.record({
    minutes: fc.integer({ min: 5, max: 60 }),
    durations: fc.array(fc.integer({ min: 20, max: 1500 }), { maxLength: 12, size: 'max' }),
    episodeSec: fc.option(fc.integer({ min: 60, max: 3600 }), { freq: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(library, async ({ minutes, durations, episodeSec }) => {
      const { insertArticle, insertOtherFeed, insertShow, planMinutes } =
        await createCommuteFixture();
      const feedIds = [await insertOtherFeed(), await insertOtherFeed(), await insertOtherFeed()];
      for (const [index, durationSec] of durations.entries()) {
        await insertArticle(durationSec / 60, {}, feedIds[index % feedIds.length]);
      }
      await insertShow({}, [{ durationSec: episodeSec }]);
      const [minSec, maxSec] = [minutes * 54, minutes * 63];
      const subsetSums = durations.reduce(
        (sums, next) => sums.flatMap((sum) => [sum, sum + next]),
        [0],
      );
      const isFillable = subsetSums.some(
        (sum) => sum + (episodeSec ?? 0) >= minSec && sum <= maxSec,
      );

      const items = await planMinutes(minutes, { endsWithEpisode: episodeSec !== null });

      expect(sumDurations(items)).toBeGreaterThanOrEqual(isFillable ? minSec : 0);
      expect(
        sumDurations(items.filter(({ refType }) => refType === 'article')),
      ).toBeLessThanOrEqual(maxSec);
    }),
    { seed: 18, numRuns: 80 },
  );
}, 60_000);
