import { insertTestFeed } from '../support/libraryFixtures';
import { buildArticleItem, createFeedFixture } from './feedFixtures';

const NEW_URL = 'https://harbor.test/news.xml';

async function createFixture() {
  const fixture = await createFeedFixture();
  fixture.publishItems([buildArticleItem('Ferry'), buildArticleItem('Tide')], NEW_URL);
  const { feed: preview } = await fixture.service.previewFeed(NEW_URL);
  return { ...fixture, changeUrl: (id: number) => fixture.service.changeFeedUrl(id, preview) };
}

test('keeps the stored articles and adds only the new ones', async () => {
  const { subscribeToItems, changeUrl, listArticles } = await createFixture();
  const feed = await subscribeToItems([buildArticleItem('Bridge'), buildArticleItem('Ferry')]);

  await changeUrl(feed.id);

  expect((await listArticles()).map(({ title }) => title).sort()).toEqual([
    'Bridge',
    'Ferry',
    'Tide',
  ]);
});

test('clears the error of the old address', async () => {
  const { database, changeUrl, listFeeds } = await createFixture();
  const feed = await insertTestFeed(database, { errorCode: 'notFound' });

  await changeUrl(feed.id);

  expect(await listFeeds()).toMatchObject([{ url: NEW_URL, errorCode: null }]);
});

test('refuses the address of another feed', async () => {
  const { database, changeUrl } = await createFixture();
  const feed = await insertTestFeed(database);
  await insertTestFeed(database, { url: NEW_URL, title: 'Field Notes' });

  await expect(changeUrl(feed.id)).rejects.toThrow('“Field Notes”');
});

test('refuses an address without episodes for a show', async () => {
  const { database, changeUrl } = await createFixture();
  const feed = await insertTestFeed(database, { kind: 'podcast' });

  await expect(changeUrl(feed.id)).rejects.toThrow('no audio episodes');
});
