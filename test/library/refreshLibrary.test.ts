import { countArticles } from '../../src/database/repositories/articleRepository';
import { updateFeeds } from '../../src/database/repositories/feedRepository';
import { countOfflineArticles } from '../../src/database/repositories/offlineSaveRepository';
import { createArticleFixture, EXTRACT_URL, EXTRACTED_PAGE } from '../articles/articleFixture';
import { buildArticleItem, createFeedFixture } from '../feeds/feedFixtures';
import { flushPromises } from '../support/createListener';
import type { TestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createSyncedFixture } from '../sync/syncFixture';
import { createTranslationFixture } from '../translation/translationFixture';

const HIDE_RULE = { field: 'title', op: 'contains', value: 'Ferry', action: 'hide' } as const;

/** PRO is unlocked, and the followed feed has published "Ferry" and "Trains" since its last fetch. */
async function createFixture() {
  const app = await createFeedFixture();
  const feed = await app.subscribeToItems([]);
  app.publishItems([buildArticleItem('Ferry'), buildArticleItem('Trains')]);
  app.httpServer.setRoute(EXTRACT_URL, { body: EXTRACTED_PAGE });
  app.setProUnlocked(true);
  return { ...app, feed };
}

function enableNotifications({ appLifecycle, settingsStore }: TestApp) {
  settingsStore.setState({ notificationsEnabled: true, quietHoursEnabled: false });
  appLifecycle.setState({ isForeground: false });
}

test('applies the rules to fetched articles before it notifies', async () => {
  const app = await createFixture();
  await app.filters.saveRule({ ...HIDE_RULE, feedId: app.feed.id });
  enableNotifications(app);

  await app.library.refreshLibrary();

  expect(app.notifier.shownNotifications).toMatchObject([[{ headlines: ['Trains'] }]]);
});

describe('with a hide rule on a synced feed', () => {
  async function createSyncedRuleFixture() {
    const app = await createSyncedFixture();
    app.setProUnlocked(true);
    await app.filters.saveRule({ ...HIDE_RULE, feedId: (await app.listFeeds())[0].id });
    app.server.addItem(app.remoteFeed, { title: 'Ferry fares' });
    app.server.addItem(app.remoteFeed, { title: 'Trains' });
    return app;
  }

  test('applies it before it notifies', async () => {
    const app = await createSyncedRuleFixture();
    enableNotifications(app);

    await app.library.refreshLibrary();

    expect(app.notifier.shownNotifications).toMatchObject([[{ headlines: ['Trains'] }]]);
  });

  test('applies it after a sync that is not part of a refresh', async () => {
    const { sync, getArticle } = await createSyncedRuleFixture();

    await sync.syncAccounts().then(flushPromises);

    expect((await getArticle('Ferry fares')).hidden).toBe(true);
  });
});

test.each([
  ['storing a feed', 'insert into "articles"'],
  ['offline saving', 'join "offline_saves"'],
])('runs the later steps when %s fails', async (_step, sqlFragment) => {
  const { fileStore, library, sqlDriver } = await createFixture();
  await fileStore.writeFile({ directory: 'images', name: '999-orphan' }, 'image');
  const { executeStatement } = sqlDriver;
  sqlDriver.executeStatement = (sql, parameters) =>
    sql.includes(sqlFragment)
      ? Promise.reject(new Error('Injected fault'))
      : executeStatement(sql, parameters);
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await library.refreshLibrary();

  expect(logError).toHaveBeenCalled();
  expect(await fileStore.listFiles('images')).toEqual([]);
  logError.mockRestore();
});

test('rejects a requested refresh offline', async () => {
  const { library, networkMonitor } = await createFixture();
  networkMonitor.setState({ isOnline: false });

  await expect(library.fetchNewArticles()).rejects.toThrow('Offline');
});

describe('an unlock', () => {
  async function fetchWhileLockedAndUnlock({ entitlements, library, setProUnlocked }: TestApp) {
    setProUnlocked(false);
    await library.refreshLibrary();
    await entitlements.purchaseTier('week').then(flushPromises);
  }

  test('applies the rules', async () => {
    const app = await createFixture();
    await app.filters.saveRule({ ...HIDE_RULE, feedId: app.feed.id });

    await fetchWhileLockedAndUnlock(app);

    expect(await countArticles(app.database, { view: 'all' })).toBe(1);
  });

  test('saves articles for offline use', async () => {
    const app = await createFixture();
    await updateFeeds(app.database, [app.feed.id], { offlineSave: true });

    await fetchWhileLockedAndUnlock(app);

    expect(await countOfflineArticles(app.database, app.feed.id)).toBe(2);
  });

  test('translates whole feeds', async () => {
    const app = await createTranslationFixture('online');
    const feed = await insertTestFeed(app.database, { translateAll: true });
    const articleId = await insertTestArticle(app.database, feed.id);

    await fetchWhileLockedAndUnlock(app);

    expect((await app.loadArticle(articleId)).content.translatedLang).toBe('de');
  });
});

test('retries extraction on reconnection', async () => {
  const { insertArticle, loadArticle, networkMonitor } = await createArticleFixture();
  const articleId = await insertArticle({ extractState: 'failed' });
  networkMonitor.setState({ isOnline: false });

  networkMonitor.setState({ isOnline: true });
  await flushPromises();

  expect((await loadArticle(articleId)).extractState).toBe('ok');
});
