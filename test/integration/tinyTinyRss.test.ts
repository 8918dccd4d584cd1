import axios from 'axios';
import { range } from 'es-toolkit/math';
import { createTestApp } from '../support/createTestApp';
import { installFakeTimers } from '../sync/installFakeTimers';
import { createSyncDevice } from '../sync/syncFixture';
import { PASSWORD } from './startService';
import { startTinyTinyRss } from './startTinyTinyRss';

const MARK_READ = 'unread = false, last_read = now()';
const MARK_STARRED = 'marked = true, last_marked = now()';
let server;

installFakeTimers();

beforeAll(async () => {
  server = await startTinyTinyRss();
});

afterAll(() => server?.stop());

/** Creates a user with one feed, and a device with an account, at the bare host, that has not synced. */
async function createDevice(articleCount = 3) {
  const { username, userId, addFeed } = server.createUser();
  const feedId = addFeed(articleCount);
  const httpClient = axios.create({ proxy: false });
  const credentials = { type: 'tinyTinyRss', serverUrl: server.url, username, password: PASSWORD };
  const device = createSyncDevice(await createTestApp({ httpClient }));
  const account = await device.storeAccount(credentials);
  const selectEntries = (column, condition) =>
    `select ${column} from ttrss_entries join ttrss_user_entries on ref_id = id
     where owner_uid = ${userId} and ${condition}`;

  return {
    ...device,
    account,
    addFeed,
    credentials,
    feedId,
    httpClient,
    selectEntries,
    updateEntries: (changes, titlePattern) =>
      server.runSql(`update ttrss_user_entries set ${changes}
        where ref_id in (${selectEntries('id', `title similar to '${titlePattern}'`)})`),
    listTitles: async (field) =>
      (await device.listArticles()).filter((article) => article[field]).map(({ title }) => title),
  };
}

async function connectDevice(articleCount) {
  const device = await createDevice(articleCount);
  await device.sync.syncAccounts();
  return device;
}

test.each(['/tt-rss', '/tt-rss/prefs.php', '/tt-rss/public.php'])(
  'logs in from %s',
  async (path) => {
    const { sync, credentials } = await createDevice();

    await expect(
      sync.testCredentials({ ...credentials, serverUrl: server.url + path }),
    ).resolves.toBeUndefined();
  },
);

test('rejects a wrong password', async () => {
  const { sync, credentials } = await createDevice();

  await expect(sync.testCredentials({ ...credentials, password: 'wrong' })).rejects.toThrow(
    'wasn’t accepted',
  );
});

test('reports a disabled API', async () => {
  const { sync, credentials } = await createDevice();
  server.runSql(
    `update ttrss_user_prefs set value = 'false' where pref_name = 'ENABLE_API_ACCESS'`,
  );

  await expect(sync.testCredentials(credentials)).rejects.toMatchObject({ code: 'apiDisabled' });
});

test('changes exactly the articles that were read and saved', async () => {
  const { sync, setRead, setSaved, selectEntries } = await connectDevice();
  await setRead('Story 1');
  await setSaved('Story 2');

  await sync.syncAccounts();

  expect(server.runSql(selectEntries('title', 'not unread'))).toBe('Story 1');
  expect(server.runSql(selectEntries('title', 'marked'))).toBe('Story 2');
});

test('pulls more reads and stars than the server lists as recent', async () => {
  const { sync, updateEntries, listTitles } = await connectDevice(60);
  updateEntries(`${MARK_READ}, ${MARK_STARRED}`, 'Story [1-3]_');

  await sync.syncAccounts();

  expect(await listTitles('read')).toHaveLength(30);
  expect(await listTitles('saved')).toHaveLength(30);
});

test('pulls the removal of an old star', async () => {
  const { sync, updateEntries, getArticle } = await createDevice(30);
  updateEntries(MARK_STARRED, '%');
  await sync.syncAccounts();
  updateEntries('marked = false', 'Story 30');

  await sync.syncAccounts();

  expect(await getArticle('Story 30')).toMatchObject({ saved: false });
});

test('pulls two changes that leave the unread count the same', async () => {
  const { sync, updateEntries, listTitles } = await connectDevice();
  updateEntries(MARK_READ, 'Story 1');
  await sync.syncAccounts();
  updateEntries('unread = true', 'Story 1');
  updateEntries(MARK_READ, 'Story 2');

  await sync.syncAccounts();

  expect(await listTitles('read')).toEqual(['Story 2']);
});

test.each([30, 210])(
  'pulls two such changes before %i reads in another feed',
  async (readCount) => {
    const { sync, addFeed, updateEntries, listTitles } = await connectDevice();
    updateEntries(MARK_READ, 'Story 1');
    await sync.syncAccounts();
    updateEntries('unread = true', 'Story 1');
    updateEntries(MARK_READ, 'Story 2');
    server.runSql(
      `update ttrss_user_entries set ${MARK_READ} where feed_id = ${addFeed(readCount)}`,
    );

    await sync.syncAccounts();

    expect(await listTitles('read')).toEqual(['Story 2']);
  },
);

test('pulls a star and an unstar that precede 20 saves of this device', async () => {
  const { sync, updateEntries, setSaved, getArticle } = await connectDevice(30);
  updateEntries(MARK_STARRED, 'Story 1');
  await sync.syncAccounts();
  updateEntries('marked = false', 'Story 1');
  updateEntries(MARK_STARRED, 'Story 2');
  for (const number of range(10, 30)) await setSaved(`Story ${number}`);

  await sync.syncAccounts();

  expect(await getArticle('Story 2')).toMatchObject({ saved: true });
});

test('marks no other article read when 20 are read between two pages', async () => {
  const { sync, httpClient, updateEntries, listTitles } = await connectDevice(450);
  updateEntries(MARK_READ, 'Story 3[0-2]_');
  httpClient.interceptors.request.use((request) => {
    if (request.data?.skip > 0) updateEntries(MARK_READ, 'Story 1[01]_');
    return request;
  });

  await sync.syncAccounts();

  expect((await listTitles('read')).filter((title) => !/ (3[0-2]|1[01]).$/.test(title))).toEqual(
    [],
  );
});

test('lists no unread headline in a sync with no changes', async () => {
  const { sync, httpClient } = await connectDevice();
  const bodies = [];
  httpClient.interceptors.response.use((response) => {
    bodies.push(response.data);
    return response;
  });

  await sync.syncAccounts();

  expect(JSON.stringify(bodies)).toContain('Harbor Post');
  expect(JSON.stringify(bodies)).not.toContain('Story');
});

test('takes an attachment as the article’s picture', async () => {
  const { sync, selectEntries, getArticle } = await createDevice(1);
  const imageUrl = `${server.url}/ferry.jpg`;
  server.runSql(`insert into ttrss_enclosures (content_url, content_type, title, duration, post_id)
    ${selectEntries(`'${imageUrl}', 'image/jpeg', '', '', id`, 'true')}`);

  await sync.syncAccounts();

  expect(await getArticle('Story 1')).toMatchObject({ imageUrl });
});

test('titles an untitled post with its text instead of its date', async () => {
  const { sync, selectEntries, listArticles } = await createDevice(1);
  server.runSql(`update ttrss_entries set title = '2024-03-05 09:30:20'
    where id in (${selectEntries('id', 'true')})`);

  await sync.syncAccounts();

  expect(await listArticles()).toMatchObject([{ title: 'The ferry left on time.' }]);
});

test('links the articles that were read on the server before their feed joined', async () => {
  const { sync, account, credentials, storeAccount, updateEntries, listTitles } =
    await connectDevice(6);
  await sync.removeAccount(account, { keepsFeeds: true });
  updateEntries(MARK_READ, 'Story [1-4]');
  await storeAccount(credentials);

  await sync.syncAccounts();

  expect(await listTitles('read')).toHaveLength(4);
  expect(await listTitles('remoteId')).toHaveLength(6);
});

test('keeps the articles of a feed whose address and title are edited', async () => {
  const { sync, feedId, updateEntries, listFeeds, listArticles } = await connectDevice();
  const url = `${server.url}/moved`;
  updateEntries(MARK_READ, '%');
  server.runSql(`update ttrss_feeds set title = 'Times', feed_url = '${url}' where id = ${feedId}`);

  await sync.syncAccounts();

  expect(await listFeeds()).toMatchObject([{ title: 'Times', url }]);
  expect(await listArticles()).toHaveLength(3);
});

test('sends a waiting save before it unsubscribes, and keeps that article once', async () => {
  const { sync, library, setSaved, selectEntries, listFeeds, listTitles } = await connectDevice();
  await setSaved('Story 2');

  await library.deleteFeeds([(await listFeeds())[0].id]);
  await sync.syncAccounts();

  expect(server.runSql(selectEntries('title', 'true'))).toBe('Story 2');
  expect(await listTitles('saved')).toEqual(['Story 2']);
});
