import { addDays } from 'date-fns/addDays';
import { addBackupHelpers } from '../backup/backupFixtures';
import { buildArticleItem, createFeedFixture, FEED_URL } from '../feeds/feedFixtures';

const RETENTION_DAYS = 7;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00Z'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

function moveClock(dayCount: number) {
  jest.setSystemTime(addDays(new Date(), dayCount));
}

async function createRetentionFixture() {
  const app = await createFeedFixture();
  app.settingsStore.setState({ retentionDays: RETENTION_DAYS });

  async function fetchArticle() {
    await app.subscribeToItems([buildArticleItem('Ferry')]);
    await app.library.refreshLibrary();
  }

  async function refreshRepeatedly(refreshCount: number, intervalDays = 1) {
    for (let index = 0; index < refreshCount; index += 1) {
      moveClock(intervalDays);
      await app.library.refreshLibrary();
    }
  }

  return { ...app, ...addBackupHelpers(app), fetchArticle, refreshRepeatedly };
}

test('keeps an article for the retention period', async () => {
  const { fetchArticle, refreshRepeatedly, listArticles } = await createRetentionFixture();
  await fetchArticle();

  await refreshRepeatedly(RETENTION_DAYS);

  expect(await listArticles()).toHaveLength(1);
});

test('deletes an article a day after the retention period', async () => {
  const { fetchArticle, refreshRepeatedly, listArticles } = await createRetentionFixture();
  await fetchArticle();

  await refreshRepeatedly(RETENTION_DAYS + 1);

  expect(await listArticles()).toEqual([]);
});

test('deletes the articles of a user who refreshes once a month', async () => {
  const { fetchArticle, refreshRepeatedly, listArticles } = await createRetentionFixture();
  await fetchArticle();

  await refreshRepeatedly(2, 30);

  expect(await listArticles()).toEqual([]);
});

test.each([10, 365])('deletes nothing with the clock %i days ahead', async (dayCount) => {
  const { fetchArticle, library, networkMonitor, listArticles } = await createRetentionFixture();
  await fetchArticle();
  networkMonitor.setState({ isOnline: false });
  moveClock(dayCount);

  await library.refreshLibrary();
  await library.refreshLibrary();

  expect(await listArticles()).toHaveLength(1);
});

test('deletes nothing while the publisher contradicts a clock that is 20 days ahead', async () => {
  const { fetchArticle, httpServer, refreshRepeatedly, listArticles } =
    await createRetentionFixture();
  await fetchArticle();
  httpServer.setRoute(FEED_URL, { status: 304, headers: { date: new Date().toUTCString() } });
  moveClock(20);

  await refreshRepeatedly(3);

  expect(await listArticles()).toHaveLength(1);
});

test('deletes on time while the publisher confirms the clock', async () => {
  const { fetchArticle, httpServer, refreshRepeatedly, listArticles } =
    await createRetentionFixture();
  await fetchArticle();
  httpServer.setRoute(FEED_URL, () => ({
    status: 304,
    headers: { date: new Date().toUTCString() },
  }));

  await refreshRepeatedly(RETENTION_DAYS + 1);

  expect(await listArticles()).toEqual([]);
});

test('deletes on time after a clock that was ahead is corrected', async () => {
  const { fetchArticle, refreshRepeatedly, listArticles } = await createRetentionFixture();
  await fetchArticle();
  await refreshRepeatedly(1, 365);
  moveClock(-365);

  await refreshRepeatedly(RETENTION_DAYS + 1);

  expect(await listArticles()).toEqual([]);
});

test('gives the whole period to an article fetched with the clock a year behind', async () => {
  const { fetchArticle, refreshRepeatedly, listArticles } = await createRetentionFixture();
  moveClock(-365);
  await fetchArticle();
  moveClock(365);

  await refreshRepeatedly(RETENTION_DAYS);

  expect(await listArticles()).toHaveLength(1);
});

test('gives the whole period to an article from a 100-day-old backup', async () => {
  const fixture = await createRetentionFixture();
  await fixture.fetchArticle();
  const filePath = await fixture.exportBackup();
  fixture.publishItems([]);
  await fixture.refreshRepeatedly(10, 10);

  await fixture.restoreBackup(filePath);
  await fixture.refreshRepeatedly(RETENTION_DAYS);

  expect(await fixture.listArticles()).toHaveLength(1);
});
