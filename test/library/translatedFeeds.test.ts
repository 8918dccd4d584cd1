import { listArticles } from '../../src/database/repositories/articleRepository';
import { updateFeeds } from '../../src/database/repositories/feedRepository';
import { EXTRACT_URL, EXTRACTED_PAGE } from '../articles/articleFixture';
import { buildArticleItem, createFeedFixture } from '../feeds/feedFixtures';
import { TRANSLATE_URL } from '../translation/translationFixture';

/** A translated feed has published "Ferry", which translates to "Fähre". Notifications are on. */
async function createFixture() {
  const app = await createFeedFixture();
  const feed = await app.subscribeToItems([]);
  await updateFeeds(app.database, [feed.id], { translateAll: true });
  app.publishItems([buildArticleItem('Ferry')]);
  app.httpServer.setRoute(EXTRACT_URL, { body: EXTRACTED_PAGE });
  app.httpServer.setRoute(TRANSLATE_URL, ({ body }) => ({
    body: { html: JSON.parse(body!).html.replaceAll('Ferry', 'Fähre') },
  }));
  app.setProUnlocked(true);
  app.settingsStore.setState({
    notificationsEnabled: true,
    quietHoursEnabled: false,
    translateMode: 'online',
    targetLang: 'de',
  });
  app.appLifecycle.setState({ isForeground: false });
  return { ...app, feed };
}

afterEach(() => jest.useRealTimers());

test('notifies with the translated headline', async () => {
  const { library, notifier } = await createFixture();

  await library.refreshLibrary();

  expect(notifier.shownNotifications).toMatchObject([[{ headlines: ['Fähre'] }]]);
});

test('notifies with the original headline after the translation timeout', async () => {
  const { httpServer, library, notifier } = await createFixture();
  jest.useFakeTimers({ advanceTimers: true });
  const translationRequest = new Promise((resolve) =>
    httpServer.setRoute(TRANSLATE_URL, () => new Promise(resolve)),
  );
  void library.refreshLibrary();
  await translationRequest;

  await jest.advanceTimersByTimeAsync(15_000);

  expect(notifier.shownNotifications).toMatchObject([[{ headlines: ['Ferry'] }]]);
});

test.each(['Ferry', 'Fähre'])(
  'a rule for %j hides the article before it notifies',
  async (value) => {
    const { database, feed, filters, library, notifier } = await createFixture();
    await filters.saveRule({
      feedId: feed.id,
      field: 'title',
      op: 'contains',
      value,
      action: 'hide',
    });

    await library.refreshLibrary();

    expect(await listArticles(database, { view: 'all' }, { limit: 1 })).toEqual([]);
    expect(notifier.shownNotifications).toEqual([]);
  },
);
