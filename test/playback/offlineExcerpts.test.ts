import { range } from 'es-toolkit';
import {
  getArticle,
  resetTextChoices,
  storeFullText,
} from '../../src/database/repositories/articleRepository';
import { buildArticle } from '../../src/feeds/storing/buildArticle';
import { createPlaybackFixture } from '../support/createPlaybackFixture';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const LONG_HTML = '<p>The ferry left on time.</p>'.repeat(70);

async function createOfflineFixture() {
  const fixture = await createPlaybackFixture();
  fixture.app.networkMonitor.setState({ isOnline: false });
  const feed = await insertTestFeed(fixture.database);

  async function addFeedItem(title: string, contentHtml: string) {
    const url = `https://harbor.test/${title}`;
    const article = buildArticle({ guid: url, url, title, contentHtml, publishedAt: new Date() });
    const refId = await insertTestArticle(fixture.database, feed.id, article);
    return { refType: 'article', refId } as const;
  }

  async function listWaitingTitles() {
    const entries = await fixture.listEntries();
    return entries.filter(({ needsConnection }) => needsConnection).map(({ title }) => title);
  }

  return { ...fixture, addFeedItem, listWaitingTitles };
}

test.each([
  ['<p>It reached the island.</p>', false],
  ['<p>It reached the […]</p>', true],
  ['<p><a href="https://harbor.test/Ferry">Read more</a></p>', true],
  ['<p>It waited… and then it left.</p>', false],
])('the queue and the Reader agree on a long text that ends with %s', async (ending, isExcerpt) => {
  const { database, playback, addFeedItem, listEntries } = await createOfflineFixture();
  const ref = await addFeedItem('Ferry', LONG_HTML + ending);

  await playback.appendItems([ref]);

  expect(await listEntries()).toMatchObject([{ needsConnection: isExcerpt }]);
  expect(await getArticle(database, ref.refId)).toMatchObject({ isExcerpt });
});

test('a short page text that is due again does not wait', async () => {
  const { database, playback, addFeedItem, listWaitingTitles } = await createOfflineFixture();
  const ref = await addFeedItem('Brief', '<p>A teaser.</p>');
  await storeFullText(database, ref.refId, {
    fullHtml: '<p>All of it.</p>',
    bodyText: 'All of it.',
  });
  await resetTextChoices(database, (await getArticle(database, ref.refId))!.feedId);

  await playback.appendItems([ref]);

  expect(await listWaitingTitles()).toEqual([]);
});

test('a short article of a feed with whole articles does not wait, even behind excerpts', async () => {
  const { playback, addFeedItem, listWaitingTitles } = await createOfflineFixture();
  const teasers = await Promise.all(range(7).map((index) => addFeedItem(`Teaser${index}`, 'It…')));
  await Promise.all(range(4).map((index) => addFeedItem(`Whole${index}`, LONG_HTML)));
  const brief = await addFeedItem('Brief', '<p>The pier is closed today.</p>');

  await playback.appendItems([...teasers, brief]);

  expect(await listWaitingTitles()).not.toContain('Brief');
});
