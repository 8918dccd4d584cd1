import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createArticleFixture } from './articleFixture';

test.each([
  ['https://video.test/harbor', 'video'],
  ['https://blog.test/', 'story'],
])('classifies an item of %s that links to a video as %s text', async (siteUrl, feedTextKind) => {
  const { database, loadDocument } = await createArticleFixture();
  const feed = await insertTestFeed(database, { siteUrl });
  const articleId = await insertTestArticle(database, feed.id, {
    url: 'https://video.test/watch/1',
    videoOnly: true,
  });

  expect(await loadDocument(articleId)).toMatchObject({ feedTextKind });
});
