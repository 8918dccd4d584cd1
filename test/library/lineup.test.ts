import { followLineup, loadLineup } from '../../src/library/lineup';
import { buildArticleItem, createFeedFixture } from '../feeds/feedFixtures';

afterEach(() => jest.useRealTimers());

function buildEntry(title: string, overrides = {}) {
  const feedUrl = `https://${title}.test/feed`;
  return {
    id: title,
    title,
    feedUrl,
    kind: 'site',
    category: 'News',
    language: 'en',
    ...overrides,
  };
}

async function loadTitles(catalog, categories: string[], languageCode = 'en') {
  const sendRequest = async (_method, _path, { query }) => ({
    entries: catalog.filter(
      ({ kind, category }) => kind === query.kind && category === (query.category ?? category),
    ),
  });
  const entries = await loadLineup({ sendRequest }, categories, { languageCode, regionCode: 'CH' });
  return entries.map(({ title }) => title);
}

async function createFixture() {
  const app = await createFeedFixture();
  app.publishItems([buildArticleItem('Ferry')]);
  return { ...app, headlines: { playHeadlines: jest.fn() } };
}

test('chooses two sites of each category', async () => {
  const catalog = [
    buildEntry('harbor'),
    buildEntry('valley'),
    buildEntry('ledger'),
    buildEntry('kitchen', { category: 'Food' }),
  ];

  expect(await loadTitles(catalog, ['News', 'Food'])).toEqual(['harbor', 'valley', 'kitchen']);
});

test("prefers the user's language, and then English", async () => {
  const catalog = [
    buildEntry('phare', { language: 'fr' }),
    buildEntry('harbor'),
    buildEntry('blatt', { language: 'de' }),
  ];

  expect(await loadTitles(catalog, ['News'], 'de')).toEqual(['blatt', 'harbor']);
});

test.each([
  ['News', 'tide'],
  ['Food', 'maps'],
])('chooses for %s the show "%s"', async (category, expectedTitle) => {
  const catalog = [
    buildEntry('maps', { kind: 'podcast', category: 'History' }),
    buildEntry('tide', { kind: 'podcast' }),
  ];

  expect(await loadTitles(catalog, [category])).toEqual([expectedTitle]);
});

test('plays the headlines although a site fails, and names that site', async () => {
  const app = await createFixture();

  await followLineup(app, [buildEntry('harbor'), buildEntry('valley')]);

  expect(app.headlines.playHeadlines).toHaveBeenCalled();
  expect(app.shownNotices).toMatchObject([{ message: 'Couldn’t add valley.' }]);
});

test('plays the headlines although a site does not answer', async () => {
  const subscribeToAddress = jest
    .fn()
    .mockResolvedValueOnce({})
    .mockReturnValueOnce(new Promise(() => {}));
  const headlines = { playHeadlines: jest.fn() };
  jest.useFakeTimers();

  void followLineup({ feeds: { subscribeToAddress }, headlines, notices: {} }, [
    buildEntry('harbor'),
    buildEntry('valley'),
  ]);
  await jest.runAllTimersAsync();

  expect(headlines.playHeadlines).toHaveBeenCalled();
});

test('rejects if every site fails', async () => {
  const app = await createFixture();

  await expect(followLineup(app, [buildEntry('valley')])).rejects.toThrow('Couldn’t add valley.');
});

test('follows a site once if it runs twice', async () => {
  const app = await createFixture();
  await followLineup(app, [buildEntry('harbor')]);

  await followLineup(app, [buildEntry('harbor')]);

  expect(await app.listFeeds()).toHaveLength(1);
});
