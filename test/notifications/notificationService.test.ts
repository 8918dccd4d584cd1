import type { NewArticle } from '../../src/database/repositories/articleRepository';
import { type NewFeed, updateFeeds } from '../../src/database/repositories/feedRepository';
import { syncAccounts } from '../../src/database/schema';
import { buildArticleItem, createFeedFixture } from '../feeds/feedFixtures';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

/** The app is in the background with notifications enabled, and follows Harbor Post. */
async function createFixture() {
  const app = await createFeedFixture();
  const { feeds, notifications: service } = app;
  app.setProUnlocked(true);
  const feed = await app.subscribeToItems([buildArticleItem('Archive')]);
  app.settingsStore.setState({ notificationsEnabled: true });
  app.appLifecycle.setState({ isForeground: false });

  function publishAndRefresh(...titles: string[]) {
    app.publishItems(titles.map((title) => buildArticleItem(title)));
    return service.refreshAndNotify(feeds.refreshFeeds);
  }

  function receiveArticle(feedId: number, article: Partial<NewArticle> = {}) {
    return service.refreshAndNotify(() => insertTestArticle(app.database, feedId, article));
  }

  /** Adds Field Notes, whose article "Otters" arrives with the next refresh. */
  async function addSecondFeed(overrides: Partial<NewFeed> = {}) {
    const { url } = await insertTestFeed(app.database, {
      title: 'Field Notes',
      lastFetched: new Date(),
      ...overrides,
    });
    app.publishItems([buildArticleItem('Otters')], url);
  }

  return {
    ...app,
    service,
    feed,
    publishAndRefresh,
    receiveArticle,
    addSecondFeed,
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('shows one count across all feeds on the free tier', async () => {
  const { notifier, addSecondFeed, publishAndRefresh, setProUnlocked } = await createFixture();
  setProUnlocked(false);
  await addSecondFeed({ notify: false });

  await publishAndRefresh('Ferry', 'Trains');

  expect(notifier.shownNotifications).toEqual([
    [{ feed: null, articleCount: 3, headlines: [], includesMutedFeed: true }],
  ]);
});

test('shows the headlines of the chosen feeds on PRO', async () => {
  const { notifier, feed, addSecondFeed, publishAndRefresh } = await createFixture();
  await addSecondFeed({ notify: false });

  await publishAndRefresh('Ferry');

  expect(notifier.shownNotifications).toEqual([
    [{ feed: { id: feed.id, title: 'Harbor Post' }, articleCount: 1, headlines: ['Ferry'] }],
  ]);
});

test('notifies of a show’s text post', async () => {
  const { database, notifier, receiveArticle } = await createFixture();
  const show = await insertTestFeed(database, { kind: 'podcast', lastFetched: new Date() });

  await receiveArticle(show.id, { title: 'Tour dates' });

  expect(notifier.shownNotifications).toMatchObject([[{ headlines: ['Tour dates'] }]]);
});

test('omits the headlines of a feed that disables them', async () => {
  const { database, notifier, feed, publishAndRefresh } = await createFixture();
  await updateFeeds(database, [feed.id], { showHeadlines: false });

  await publishAndRefresh('Ferry');

  expect(notifier.shownNotifications).toMatchObject([[{ articleCount: 1, headlines: [] }]]);
});

test('reports each article in one notification only', async () => {
  const { notifier, publishAndRefresh } = await createFixture();

  await Promise.all([publishAndRefresh('Ferry'), publishAndRefresh('Ferry')]);
  await publishAndRefresh('Ferry', 'Trains');

  expect(notifier.shownNotifications).toMatchObject([
    [{ headlines: ['Ferry'] }],
    [{ headlines: ['Trains'] }],
  ]);
});

test('shows nothing at 23:00 with quiet hours from 22:00 to 07:00', async () => {
  const { settingsStore, notifier, publishAndRefresh } = await createFixture();
  settingsStore.setState({
    quietHoursEnabled: true,
    quietStartMinute: 22 * 60,
    quietEndMinute: 7 * 60,
  });
  jest.setSystemTime(new Date('2027-03-01T23:00'));

  await publishAndRefresh('Ferry');

  expect(notifier.shownNotifications).toEqual([]);
});

test('shows nothing while the app is on screen', async () => {
  const { appLifecycle, notifier, publishAndRefresh } = await createFixture();
  appLifecycle.setState({ isForeground: true });

  await publishAndRefresh('Ferry');

  expect(notifier.shownNotifications).toEqual([]);
});

test('shows nothing while notifications are disabled', async () => {
  const { settingsStore, notifier, publishAndRefresh } = await createFixture();
  settingsStore.setState({ notificationsEnabled: false });

  await publishAndRefresh('Ferry');

  expect(notifier.shownNotifications).toEqual([]);
});

test('shows nothing without permission', async () => {
  const { notifier, publishAndRefresh } = await createFixture();
  notifier.denyPermission();

  await publishAndRefresh('Ferry');

  expect(notifier.shownNotifications).toEqual([]);
});

test.each(['read', 'hidden'])('shows nothing for a %s article', async (field) => {
  const { notifier, feed, receiveArticle } = await createFixture();

  await receiveArticle(feed.id, { [field]: true });

  expect(notifier.shownNotifications).toEqual([]);
});

test("shows nothing for a feed's first fetch", async () => {
  const { notifier, addSecondFeed, publishAndRefresh, listArticles } = await createFixture();
  await addSecondFeed({ lastFetched: null });

  await publishAndRefresh('Archive');

  expect(await listArticles()).toHaveLength(2);
  expect(notifier.shownNotifications).toEqual([]);
});

test.each([
  { sync: 'first', lastSync: null, expectedCount: 0 },
  { sync: 'second', lastSync: new Date(0), expectedCount: 1 },
])(
  "shows $expectedCount notifications for an account's $sync sync",
  async ({ lastSync, expectedCount }) => {
    const { database, notifier, feed, receiveArticle } = await createFixture();
    await database
      .insert(syncAccounts)
      .values({ id: 1, type: 'feedbin', username: 'ada', secretRef: 'ada', lastSync });
    await updateFeeds(database, [feed.id], { accountId: 1 });

    await receiveArticle(feed.id);

    expect(notifier.shownNotifications).toHaveLength(expectedCount);
  },
);
