import { removeDeletedCriteria } from '../../src/articles/removeDeletedCriteria';
import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { upsertTag } from '../../src/database/repositories/tagRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';

test('keeps a folder, a feed and a tag that exist', async () => {
  const { database } = await createTestApp();
  const folder = await getOrCreateFolder(database, 'News');
  const feed = await insertTestFeed(database);
  const tag = await upsertTag(database, { name: 'Energy', color: 'gray' });
  const filter = { view: 'all' as const, folderId: folder.id, feedId: feed.id, tagIds: [tag.id] };

  expect(await removeDeletedCriteria(database, filter)).toEqual(filter);
});

test('removes a folder, a feed and a tag that do not exist', async () => {
  const { database } = await createTestApp();
  const filter = { view: 'all' as const, folderId: 7, feedId: 7, tagIds: [7] };

  expect(await removeDeletedCriteria(database, filter)).toEqual({ view: 'all', tagIds: [] });
});

test('removes a deleted feed whose row remains for its saved articles', async () => {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database, { subscribed: false });
  const filter = { view: 'all' as const, feedId: feed.id };

  expect(await removeDeletedCriteria(database, filter)).toEqual({ view: 'all' });
});
