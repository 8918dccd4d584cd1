import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { updateFeeds } from '../../src/database/repositories/feedRepository';
import { addBackupHelpers } from '../backup/backupFixtures';
import { buildArticleItem, createFeedFixture, FEED_URL } from './feedFixtures';

const PASSWORD = 'hunter2';
const PRIVATE_URL = `https://ada:${PASSWORD}@harbor.test/feed`;

test.each([
  ['https://harbor.test/moved', PASSWORD],
  ['http://harbor.test/moved', ''],
  ['https://other.test/moved', ''],
  ['//other.test/moved', ''],
])('a redirect to %s is requested with the password "%s"', async (location, expectedPassword) => {
  const { service, httpServer, subscribeToItems } = await createFeedFixture();
  await subscribeToItems([], PRIVATE_URL);
  httpServer.setRoute(PRIVATE_URL, { status: 301, headers: { location } });

  await service.refreshFeeds();

  expect(httpServer.requests.at(-1).url.password).toBe(expectedPassword);
});

test('the error of a failed request has no password', async () => {
  const { service } = await createFeedFixture();

  const error = await service.previewFeed(PRIVATE_URL).catch((reason) => reason);

  expect(inspect(error, { depth: null })).not.toContain(PASSWORD);
});

test('an OPML export has the address without its login', async () => {
  const { subscribeToItems, exportOpmlText } = await createFeedFixture();
  await subscribeToItems([], PRIVATE_URL);

  expect(await exportOpmlText()).toContain(`xmlUrl="${FEED_URL}"`);
});

test('a backup has no password', async () => {
  const { subscribeToItems, exportBackup } = addBackupHelpers(await createFeedFixture());
  await subscribeToItems([buildArticleItem('Ferry')], PRIVATE_URL);

  const content = readFileSync(await exportBackup());

  expect(content.includes(PASSWORD)).toBe(false);
});

test.each([FEED_URL, 'https://ada:expired@harbor.test/feed'])(
  'following %s again with a new login changes only its address',
  async (storedUrl) => {
    const { database, subscribeToItems, listFeeds } = await createFeedFixture();
    const { id } = await subscribeToItems([], storedUrl);
    await updateFeeds(database, [id], { title: 'Members', errorCode: 'forbidden' });

    await subscribeToItems([], PRIVATE_URL);

    expect(await listFeeds()).toMatchObject([{ id, title: 'Members', url: PRIVATE_URL }]);
  },
);
