import { subDays } from 'date-fns/subDays';
import { intersection } from 'es-toolkit/array';
import { deleteFeeds } from '../../src/database/repositories/feedRepository';
import { loadWeekScope } from '../../src/summaries/loadWeekScope';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

async function createWeekFixture() {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database);
  const otherFeed = await insertTestFeed(database);
  const articleId = await insertTestArticle(database, feed.id, {
    publishedAt: subDays(new Date(), 6),
  });
  return { database, feed, otherFeed, articleId };
}

test('omits articles older than 7 days', async () => {
  const { database, feed, articleId } = await createWeekFixture();
  await insertTestArticle(database, feed.id, { publishedAt: subDays(new Date(), 8) });

  const { articleIds } = await loadWeekScope(database, null);

  expect(articleIds).toEqual([articleId]);
});

test('omits feeds that are not selected', async () => {
  const { database, feed, otherFeed, articleId } = await createWeekFixture();
  await insertTestArticle(database, otherFeed.id);

  const { articleIds } = await loadWeekScope(database, [feed.id]);

  expect(articleIds).toEqual([articleId]);
});

test('shares the limit of 100 articles between feeds', async () => {
  const { database, otherFeed, articleId } = await createWeekFixture();
  await Promise.all(Array.from({ length: 110 }, () => insertTestArticle(database, otherFeed.id)));

  const { articleIds } = await loadWeekScope(database, null);

  expect(articleIds).toHaveLength(100);
  expect(articleIds).toContain(articleId);
});

test('selects every feed once the only selected one is deleted', async () => {
  const { database, otherFeed, articleId } = await createWeekFixture();
  await deleteFeeds(database, [otherFeed.id]);

  const { articleIds } = await loadWeekScope(database, [otherFeed.id]);

  expect(articleIds).toEqual([articleId]);
});

describe('with 151 articles in the week', () => {
  async function loadBusyWeek() {
    const { database, feed } = await createWeekFixture();
    const idsByDay = [];
    for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
      const publishedAt = subDays(new Date(), dayIndex);
      idsByDay.push(
        await Promise.all(
          Array.from({ length: 50 }, () => insertTestArticle(database, feed.id, { publishedAt })),
        ),
      );
    }
    return { idsByDay, ...(await loadWeekScope(database, null)) };
  }

  test('shares the limit between the days', async () => {
    const { articleIds, idsByDay } = await loadBusyWeek();

    expect(idsByDay.map((ids) => intersection(ids, articleIds).length)).toEqual([33, 33, 33]);
  });

  test('counts the articles beyond the limit too', async () => {
    expect((await loadBusyWeek()).totalCount).toBe(151);
  });
});
