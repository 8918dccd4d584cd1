import { markAllRead } from '../../src/articles/markAllRead';
import { listUnreadArticleIds } from '../../src/database/repositories/articleRepository';
import { createTestCore } from '../support/createTestCore';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

test('leaves the articles outside the filter unread', async () => {
  const core = await createTestCore();
  const feed = await insertTestFeed(core.database);
  const otherFeed = await insertTestFeed(core.database);
  await insertTestArticle(core.database, feed.id);
  const otherId = await insertTestArticle(core.database, otherFeed.id);

  await markAllRead(core, { view: 'unread', feedId: feed.id });

  expect(await listUnreadArticleIds(core.database, { view: 'all' })).toEqual([otherId]);
});

test('undoes only its own change', async () => {
  const core = await createTestCore();
  const feed = await insertTestFeed(core.database);
  const unreadId = await insertTestArticle(core.database, feed.id);
  await insertTestArticle(core.database, feed.id, { read: true });
  await markAllRead(core, { view: 'all' });

  await core.shownNotices[0]?.action?.onPress();

  expect(await listUnreadArticleIds(core.database, { view: 'all' })).toEqual([unreadId]);
});
