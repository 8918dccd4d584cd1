import { listArticles } from '../../src/database/repositories/articleRepository';
import { narrationPositions, queueItems } from '../../src/database/schema';
import type { Settings } from '../../src/stores/settingsStore';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createTranslationFixture, ENGLISH_TO_GERMAN, TRANSLATE_URL } from './translationFixture';

async function createFeedFixture(mode: Settings['translateMode'], articleCount = 1) {
  const fixture = await createTranslationFixture(mode);
  const { database } = fixture;
  const feed = await insertTestFeed(database, { translateAll: true });
  const articleIds = await Promise.all(
    Array.from({ length: articleCount }, () =>
      insertTestArticle(database, feed.id, { title: 'Ferry' }),
    ),
  );

  async function listTitles() {
    const articles = await listArticles(database, { view: 'all' }, { limit: 100 });
    return articles.map(({ title }) => title);
  }

  return { ...fixture, feed, articleIds, listTitles };
}

test('lists translated headlines only for feeds with translateAll', async () => {
  const { translation, insertArticle, listTitles } = await createFeedFixture('online');
  await insertArticle({ title: 'Tide' });

  await translation.translateFeeds();

  expect(await listTitles()).toEqual(['Tide', 'FERRY']);
});

test('translates nothing on the free tier', async () => {
  const { translation, listTitles, setProUnlocked } = await createFeedFixture('online');
  setProUnlocked(false);

  await translation.translateFeeds();

  expect(await listTitles()).toEqual(['Ferry']);
});

test.each([
  [1, 20],
  [2, 25],
])('after %i runs, has translated %i of 25 articles', async (runCount, expectedCount) => {
  const { translation, countTranslationRequests } = await createFeedFixture('online', 25);

  await Promise.all(Array.from({ length: runCount }, translation.translateFeeds));

  expect(countTranslationRequests()).toBe(expectedCount);
});

test('keeps the original that the user switched back to', async () => {
  const { articleIds, translation, listTitles } = await createFeedFixture('online');
  await translation.translateFeeds();
  await translation.showOriginal(articleIds[0]!);

  await translation.translateFeeds();

  expect(await listTitles()).toEqual(['Ferry']);
});

test('reports a missing model instead of downloading it', async () => {
  const { deviceTranslator, feed, translation } = await createFeedFixture('device');

  await translation.translateFeeds();

  expect(deviceTranslator.downloadModel).not.toHaveBeenCalled();
  expect(deviceTranslator.translateTexts).not.toHaveBeenCalled();
  expect(await translation.findMissingModel(feed.id)).toEqual(ENGLISH_TO_GERMAN);
});

test.each([
  [true, 'Ferry'],
  [false, 'FERRY'],
])(
  'in the background, follows requiresForeground=%s',
  async (requiresForeground, expectedTitle) => {
    const { appLifecycle, deviceTranslator, translation, listTitles } =
      await createFeedFixture('device');
    await translation.downloadModel(ENGLISH_TO_GERMAN);
    deviceTranslator.requiresForeground = requiresForeground;
    appLifecycle.setState({ isForeground: false });

    await translation.translateFeeds();

    expect(await listTitles()).toEqual([expectedTitle]);
  },
);

test.each([
  ['translationUnavailable', 1],
  ['unsupportedLanguage', 3],
])('after %s, attempts %i of 3 articles', async (code, expectedCount) => {
  const { httpServer, translation, countTranslationRequests } = await createFeedFixture(
    'online',
    3,
  );
  httpServer.setRoute(TRANSLATE_URL, { status: 502, body: { code } });

  await translation.translateFeeds();

  expect(countTranslationRequests()).toBe(expectedCount);
});

test('an outage also ends the run for the other feeds', async () => {
  const { database, httpServer, translation, countTranslationRequests } =
    await createFeedFixture('online');
  const otherFeed = await insertTestFeed(database, { translateAll: true });
  await insertTestArticle(database, otherFeed.id);
  httpServer.setRoute(TRANSLATE_URL, { status: 502, body: { code: 'translationUnavailable' } });

  await translation.translateFeeds();

  expect(countTranslationRequests()).toBe(1);
});

test('leaves a partly narrated article in its language', async () => {
  const { articleIds, database, translation, listTitles } = await createFeedFixture('online');
  await database
    .insert(queueItems)
    .values({ id: 1, refType: 'article', refId: articleIds[0]!, order: 0 });
  const position = { utteranceIndex: 1, utteranceText: 'The ferry left on time.', positionSec: 1 };
  await database.insert(narrationPositions).values({ queueItemId: 1, ...position });

  await translation.translateFeeds();

  expect(await listTitles()).toEqual(['Ferry']);
});

describe('after a failure of the engine', () => {
  async function createFailureFixture(code: string) {
    const fixture = await createFeedFixture('online', 3);
    fixture.httpServer.setRoute(TRANSLATE_URL, { status: 502, body: { code } });
    for (let count = 0; count < 4; count += 1) await fixture.translation.translateFeeds();
    return fixture;
  }

  test('reports the cause and the count of untranslated articles', async () => {
    const { feed, translation } = await createFailureFixture('translationNotConfigured');

    expect(translation.failureStore.getState()[feed.id]).toEqual({
      articleCount: 3,
      message: 'This server doesn’t offer translation',
    });
  });

  test('runs within one minute attempt each article twice', async () => {
    const { countTranslationRequests } = await createFailureFixture('internalError');

    expect(countTranslationRequests()).toBe(6);
  });

  test('Retry clears the failure at once', async () => {
    const { feed, httpServer, translation } = await createFailureFixture('internalError');
    httpServer.setRoute(TRANSLATE_URL, ({ body }) => ({ body: JSON.parse(body) }));

    await translation.retryTranslations();

    expect(translation.failureStore.getState()[feed.id]).toBeUndefined();
  });
});
