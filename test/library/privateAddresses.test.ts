import { readFileSync } from 'node:fs';
import { searchCatalog } from '../../src/api/catalogApi';
import { articleContents, articles } from '../../src/database/schema';
import { canLeaveDevice } from '../../src/utils/canLeaveDevice';
import { createArticleFixture } from '../articles/articleFixture';
import { addBackupHelpers } from '../backup/backupFixtures';
import { SERVER_URL } from '../fakes/createFakeAdapters';

const PASSWORD = 'hunter2';
const PRIVATE_URL = `https://ada:${PASSWORD}@harbor.test/story`;

async function createFixture() {
  const app = await createArticleFixture();
  app.httpServer.setRoute(PRIVATE_URL, { body: '<p>The ferry left.</p>' });
  return { ...app, ...addBackupHelpers(app) };
}

test.each([
  'https://ada:secret@harbor.test/feed?token=abc',
  'HTTPS://ada:sec',
  'ada:sec',
  'ada:secret@harb',
  'feed://harbor.test/abc',
  'harbor.test/private/abc',
  'harbor.test?abc',
  '192.168.1.9:8080/abc',
  'nas/feed?token=abc',
  'My feed: https://harbor.test/abc',
])('does not send the search "%s" to the catalog', async (query) => {
  const { apiClient, httpServer } = await createFixture();

  await searchCatalog(apiClient, { query });

  expect(httpServer.requests).toEqual([]);
});

test.each(['harbor post', 'harbor.test', 'AC/DC', 'Serial: season 2', 'What now?', '@harbor'])(
  'allows the search "%s"',
  (query) => {
    expect(canLeaveDevice(query, 'search')).toBe(true);
  },
);

test('the server does not get the login of an imported article', async () => {
  const { imports, httpServer } = await createFixture();

  await imports.importArticle(PRIVATE_URL);

  const serverRequests = httpServer.requests.filter(({ url }) => url.origin === SERVER_URL);
  expect(serverRequests).not.toEqual([]);
  expect(JSON.stringify(serverRequests)).not.toContain(PASSWORD);
});

test('a backup does not have the login of an imported article', async () => {
  const { imports, exportBackup } = await createFixture();
  await imports.importArticle(PRIVATE_URL);

  expect(readFileSync(await exportBackup()).includes(PASSWORD)).toBe(false);
});

test('a backup does not have a login that an article repeats in its text', async () => {
  const { insertArticle, exportBackup } = await createFixture();
  const excerptHtml = `<a href="${PRIVATE_URL}">${PRIVATE_URL}</a>`;
  await insertArticle({ url: PRIVATE_URL, excerptHtml });

  expect(readFileSync(await exportBackup()).includes(PASSWORD)).toBe(false);
});

test('a backup keeps an example login in the text of an article', async () => {
  const { database, insertArticle, exportBackup, restoreBackup } = await createFixture();
  const excerptHtml = '<pre>git clone https://user:token@code.test/app</pre>';
  await insertArticle({ url: PRIVATE_URL, excerptHtml });

  await restoreBackup(await exportBackup());

  expect(await database.select().from(articleContents)).toMatchObject([{ excerptHtml }]);
});

test('restores two articles whose guids differ only in their login', async () => {
  const { database, insertArticle, exportBackup, restoreBackup } = await createFixture();
  await insertArticle({ guid: PRIVATE_URL });
  await insertArticle({ guid: 'https://ada:expired@harbor.test/story' });

  await restoreBackup(await exportBackup());

  expect(await database.$count(articles)).toBe(2);
});
