import { cachePreparedUpdate } from '../../src/database/cachePreparedUpdate';
import { getArticle } from '../../src/database/repositories/articleRepository';
import { articles } from '../../src/database/schema';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const READ_AT = new Date('2024-03-01T08:00:00Z');

const updateArticleRow = cachePreparedUpdate(articles, articles.id);

async function createFixture() {
  const { database } = await createTestApp();
  const feed = await insertTestFeed(database);
  const id = await insertTestArticle(database, feed.id, { title: 'First' });
  const otherId = await insertTestArticle(database, feed.id, { title: 'Second' });
  return { database, id, otherId };
}

test('encodes each value for its column', async () => {
  const { database, id } = await createFixture();

  await updateArticleRow(database, id, { read: true, readAt: READ_AT });

  expect(await getArticle(database, id)).toMatchObject({ read: true, readAt: READ_AT });
});

test('stores a null timestamp', async () => {
  const { database, id } = await createFixture();
  await updateArticleRow(database, id, { readAt: READ_AT });

  await updateArticleRow(database, id, { readAt: null });

  expect(await getArticle(database, id)).toMatchObject({ readAt: null });
});

test('keeps the column of an undefined value', async () => {
  const { database, id } = await createFixture();

  await updateArticleRow(database, id, { title: undefined, saved: true });

  expect(await getArticle(database, id)).toMatchObject({ title: 'First', saved: true });
});

test('accepts changes without a value', async () => {
  const { database, id } = await createFixture();

  await expect(updateArticleRow(database, id, { title: undefined })).resolves.toBeUndefined();
});

test('leaves the other rows unchanged', async () => {
  const { database, id, otherId } = await createFixture();

  await updateArticleRow(database, id, { title: 'Changed' });

  expect(await getArticle(database, otherId)).toMatchObject({ title: 'Second' });
});
