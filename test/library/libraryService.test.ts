import { countOfflineArticles } from '../../src/database/repositories/offlineSaveRepository';
import { createArticleFixture } from '../articles/articleFixture';
import { createDownloadFixture } from '../podcasts/podcastFixture';
import { flushPromises } from '../support/createListener';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

test('deleting a show deletes its audio files', async () => {
  const { countFiles, library, showId } = await createDownloadFixture();

  await library.deleteFeeds([showId]);

  expect(await countFiles()).toBe(0);
});

test('deleting an article deletes its saved images', async () => {
  const { fileStore, insertArticle, library } = await createArticleFixture();
  const articleId = await insertArticle();
  await fileStore.writeFile({ directory: 'images', name: `${articleId}-photo` }, 'image');

  await library.deleteArticle(articleId);

  expect(await fileStore.listFiles('images')).toEqual([]);
});

test('enabling offline saving saves the stored articles of the feed', async () => {
  const { database, library, setProUnlocked } = await createArticleFixture();
  const feed = await insertTestFeed(database);
  await insertTestArticle(database, feed.id);
  setProUnlocked(true);

  await library.updateFeedSettings([feed.id], { offlineSave: true }).then(flushPromises);

  expect(await countOfflineArticles(database, feed.id)).toBe(1);
});
