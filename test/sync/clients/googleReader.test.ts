import { createClientFixture, EXPECTED_ARTICLE, EXPECTED_FEED, parseForm } from './clientFixture';

const ENDPOINT = 'https://reader.test/api/greader.php';
const API_URL = `${ENDPOINT}/reader/api/0`;
const ITEM_ID = '0000000000000014';
const LONG_ITEM_ID = `tag:google.com,2005:reader/item/${ITEM_ID}`;
const SUBSCRIPTION = {
  id: 'feed/4',
  title: 'Harbor Post',
  url: EXPECTED_FEED.url,
  htmlUrl: EXPECTED_FEED.siteUrl,
  categories: [{ id: 'user/-/label/News', label: 'News' }],
};

async function logIn(serverUrl = ENDPOINT) {
  const fixture = createClientFixture({ type: 'freshRss', serverUrl });
  fixture.setRoute('https://reader.test/accounts/ClientLogin', { status: 404 });
  fixture.setRoute(`${ENDPOINT}/accounts/ClientLogin`, { body: 'SID=x\nLSID=null\nAuth=ada/9f\n' });
  fixture.setRoute(`${API_URL}/token`, { body: 'write-token\n' });
  fixture.setRoute(`${API_URL}/stream/items/ids`, { body: { itemRefs: [] } });
  fixture.setRoute(`${API_URL}/subscription/list`, { body: { subscriptions: [SUBSCRIPTION] } });
  fixture.setRoute(`${API_URL}/subscription/edit`, { body: 'OK' });
  fixture.setRoute(`${API_URL}/edit-tag`, { body: 'OK' });
  await fixture.client.login();
  return fixture;
}

test.each(['https://reader.test', ENDPOINT])('logs in from the address %s', async (serverUrl) => {
  const { getLastRequest } = await logIn(serverUrl);

  expect(getLastRequest().headers.Authorization).toBe('GoogleLogin auth=ada/9f');
});

test.each([
  [{ status: 401 }, 'authentication'],
  [{ status: 403, body: 'Error=BadAuthentication' }, 'authentication'],
  [{ status: 403, headers: { 'x-bq-loginerrorreason': 'YearSubscriptionExpired' } }, 'forbidden'],
  [{ body: '<html>Hotel Wi-Fi</html>' }, 'invalidResponse'],
])('fails a login that is answered with %j as %s', async (response, code) => {
  const { client, setRoute } = createClientFixture({ type: 'bazQux' });
  setRoute('https://bazqux.com/accounts/ClientLogin', response);
  setRoute('https://bazqux.com/api/greader.php/accounts/ClientLogin', { status: 404 });

  await expect(client.login()).rejects.toMatchObject({ code });
});

test('pulls feeds and folders', async () => {
  const { client } = await logIn();

  const { feeds } = await client.pullChanges(null);

  expect(feeds).toEqual([{ ...EXPECTED_FEED, remoteId: 'feed/4' }]);
});

test('requests the id sets with no time filter and never from the read stream', async () => {
  const { client, requests } = await logIn();

  await client.pullChanges(null);

  const idRequests = requests.filter(({ url }) => url.pathname.endsWith('/ids'));
  const prefix = 'user/-/state/com.google';
  expect(idRequests.map(({ url }) => Object.fromEntries(url.searchParams))).toEqual([
    { s: `${prefix}/reading-list`, xt: `${prefix}/read`, n: '10000', output: 'json' },
    { s: `${prefix}/starred`, n: '10000', output: 'json' },
  ]);
});

test.each([
  ['20', ITEM_ID],
  ['9007199254740993', '0020000000000001'],
  ['-2', 'fffffffffffffffe'],
  ['5f2b8c1d0a1b2c3d4e5f6071', '5f2b8c1d0a1b2c3d4e5f6071'],
  ['512345678901234567890123', '512345678901234567890123'],
])('reads the listed id %s as %s', async (id, expectedId) => {
  const { client, setRoute } = await logIn();
  setRoute(`${API_URL}/stream/items/ids`, { body: { itemRefs: [{ id }] } });

  expect((await client.pullChanges(null)).unreadIds).toEqual([expectedId]);
});

test('follows the continuation to the last page', async () => {
  const { client, setRoute } = await logIn();
  const pages = [{ itemRefs: [{ id: '1' }], continuation: '1' }, { itemRefs: [{ id: '2' }] }];
  setRoute(`${API_URL}/stream/items/ids`, ({ url }) => ({
    body: pages[Number(url.searchParams.get('c'))],
  }));

  expect((await client.pullChanges(null)).unreadIds).toHaveLength(2);
});

test('fails when the continuation does not advance', async () => {
  const { client, setRoute } = await logIn();
  setRoute(`${API_URL}/stream/items/ids`, { body: { itemRefs: [{ id: '1' }], continuation: '1' } });

  await expect(client.pullChanges(null)).rejects.toMatchObject({ code: 'invalidResponse' });
});

test.each(['content', 'summary'])('reads an item whose body is in %s', async (bodyField) => {
  const { client, setRoute } = await logIn();
  const item = {
    id: LONG_ITEM_ID,
    title: 'Fares ＆ ferries',
    author: 'Ines Calder',
    published: 1_700_000_000,
    alternate: [{ href: EXPECTED_ARTICLE.url }],
    origin: { streamId: 'feed/4' },
    [bodyField]: { content: EXPECTED_ARTICLE.html },
  };
  setRoute(`${API_URL}/stream/items/contents`, { body: { items: [item] } });

  const articles = await client.fetchArticles([ITEM_ID]);

  expect(articles).toEqual([{ ...EXPECTED_ARTICLE, remoteId: ITEM_ID, remoteFeedId: 'feed/4' }]);
});

test('writes with the long id and the token', async () => {
  const { client, getLastRequest } = await logIn();

  await client.pushDirty({ field: 'saved', value: true, remoteIds: [ITEM_ID] });

  expect(parseForm(getLastRequest())).toEqual({
    i: LONG_ITEM_ID,
    a: 'user/-/state/com.google/starred',
    T: 'write-token',
  });
});

/** Logs in to a service whose API is at the root of `origin`. */
async function logInAtRoot(type, origin, listIds) {
  const fixture = createClientFixture({ type });
  fixture.setRoute(`${origin}/accounts/ClientLogin`, { body: 'Auth=ada/9f' });
  const bodies = {
    token: 'token',
    'edit-tag': 'OK',
    'subscription/list': { subscriptions: [SUBSCRIPTION] },
  };
  for (const [path, body] of Object.entries(bodies)) {
    fixture.setRoute(`${origin}/reader/api/0/${path}`, { body });
  }
  fixture.setRoute(`${origin}/reader/api/0/stream/items/ids`, ({ url }) => ({
    body: listIds(url.searchParams),
  }));
  await fixture.client.login();
  return fixture;
}

test('marks an item read on Miniflux without listing any ids', async () => {
  const listIds = jest.fn();
  const { client } = await logInAtRoot('miniflux', 'https://reader.test', listIds);

  await client.pushDirty({ field: 'read', value: true, remoteIds: [ITEM_ID] });

  expect(listIds).not.toHaveBeenCalled();
});

test('lists 25,000 unread ids from BazQux, and reports the set as truncated', async () => {
  const { client } = await logInAtRoot('bazQux', 'https://bazqux.com', (query) => {
    const startId = Number(query.get('c'));
    const length = query.has('xt') ? Number(query.get('n')) : 0;
    const itemRefs = Array.from({ length }, (_, index) => ({ id: startId + index }));
    return { itemRefs, continuation: startId + length };
  });

  const { unreadIds, truncatedFeedIds } = await client.pullChanges(null);

  expect([unreadIds.length, truncatedFeedIds]).toEqual([25_000, ['feed/4']]);
});

test('reads FreshRSS’s 400 for an invalid user name as a failed login', async () => {
  const { client, setRoute } = await logIn();
  setRoute(`${ENDPOINT}/accounts/ClientLogin`, { status: 400 });
  setRoute('https://reader.test/p/api/greader.php/accounts/ClientLogin', { status: 404 });

  await expect(client.login()).rejects.toMatchObject({ code: 'authentication' });
});

test('does not star an item on Miniflux that is already starred', async () => {
  const { client, getLastRequest } = await logInAtRoot('miniflux', 'https://reader.test', () => ({
    itemRefs: [{ id: '20' }],
  }));

  await client.pushDirty({ field: 'saved', value: true, remoteIds: [ITEM_ID] });

  expect(getLastRequest().method).toBe('GET');
});

test('files a new subscription in its folder', async () => {
  const { client, setRoute, getLastRequest } = await logIn();
  setRoute(`${API_URL}/subscription/quickadd`, { body: { numResults: 1, streamId: 'feed/5' } });

  await client.subscriptions.addFeed(EXPECTED_FEED.url, 'News');

  expect(parseForm(getLastRequest())).toMatchObject({ s: 'feed/5', a: 'user/-/label/News' });
});

test.each([
  { body: { numResults: 0, error: 'No feed found' } },
  { status: 500, body: { error_message: 'unable to fetch' } },
])('treats the quickadd response %j as a rejection', async (response) => {
  const { client, setRoute } = await logIn();
  setRoute(`${API_URL}/subscription/quickadd`, response);

  const result = client.subscriptions.addFeed(EXPECTED_FEED.url, null);

  await expect(result).rejects.toMatchObject({ code: 'rejected' });
});

test.each([400, 500])(
  'reads the status %i that Miniflux gives for no items as none',
  async (status) => {
    const { client, setRoute } = await logIn();
    const body = { error_message: 'googlereader: no items returned from the database' };
    setRoute(`${API_URL}/stream/items/contents`, { status, body });

    expect(await client.fetchArticles([ITEM_ID])).toEqual([]);
  },
);
