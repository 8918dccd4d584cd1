import { createHash } from 'node:crypto';
import { createClientFixture, EXPECTED_ARTICLE, EXPECTED_FEED, parseForm } from './clientFixture';

const ITEM = {
  feed_id: 4,
  title: 'Fares ＆ ferries',
  author: 'Ines Calder',
  html: '<p>Fares are frozen.</p>',
  url: 'https://harbor.test/fares',
  created_on_time: 1_700_000_000,
};
const SECTIONS = {
  feeds: {
    feeds: [
      { id: 4, title: 'Harbor Post', url: EXPECTED_FEED.url, site_url: EXPECTED_FEED.siteUrl },
    ],
  },
  groups: { groups: [{ id: 2, title: 'News' }], feeds_groups: [{ group_id: 2, feed_ids: '14,4' }] },
  unread_item_ids: { unread_item_ids: '7,1800000000123456' },
  saved_item_ids: { saved_item_ids: '' },
};

/** Answers one selector per request and at most 50 items, as Miniflux does. */
function answerRequest({ url }) {
  const [, selector] = url.searchParams.keys();
  const ids = url.searchParams.get('with_ids')?.split(',').slice(0, 50);
  const items = ids?.map((id) => ({ ...ITEM, id }));
  return { body: { api_version: 3, auth: 1, items, ...SECTIONS[selector] } };
}

async function logIn(serverUrl = 'https://reader.test', endpointPath = '/fever/') {
  const fixture = createClientFixture({ type: 'fever', serverUrl });
  fixture.setRoute('https://reader.test/', { body: '<html>Sign in</html>' });
  fixture.setRoute('https://reader.test/fever/', { status: 404 });
  fixture.setRoute(`https://reader.test${endpointPath}`, answerRequest);
  await fixture.client.login();
  return fixture;
}

test.each([
  ['', '/fever/'],
  ['', '/api/fever.php'],
  ['/fever', '/fever/'],
  ['/api/fever.php', '/api/fever.php'],
  ['/plugins.local/fever', '/plugins.local/fever/'],
])('finds the endpoint from the path "%s" at %s', async (typedPath, endpointPath) => {
  const { getLastRequest } = await logIn(`https://reader.test${typedPath}`, endpointPath);

  expect(getLastRequest().url.href).toBe(`https://reader.test${endpointPath}?api`);
});

test('sends the MD5 of the login as a form field', async () => {
  const { getLastRequest } = await logIn();

  const expectedKey = createHash('md5').update('ada:secret').digest('hex');
  expect(parseForm(getLastRequest())).toEqual({ api_key: expectedKey });
});

test.each([
  [{ body: { api_version: 3, auth: 0 } }, 'authentication'],
  [{ body: { api_version: 3, auth: 1 } }, 'invalidResponse'],
  [{ body: '<html>Hotel Wi-Fi</html>' }, 'invalidResponse'],
  [{ status: 503 }, 'apiDisabled'],
])('fails a pull that is answered with %j as %s', async (response, code) => {
  const { client, setRoute } = await logIn('https://reader.test', '/api/fever.php');
  setRoute('https://reader.test/api/fever.php', response);

  await expect(client.pullChanges(null)).rejects.toMatchObject({ code });
});

test('pulls feeds, folders and id sets', async () => {
  const { client } = await logIn();

  expect(await client.pullChanges(null)).toEqual({
    feeds: [{ ...EXPECTED_FEED, remoteId: '4' }],
    unreadIds: ['7', '1800000000123456'],
    savedIds: [],
  });
});

test('fetches an item by id, without max_id', async () => {
  const { client, getLastRequest } = await logIn();

  const articles = await client.fetchArticles(['7']);

  expect(articles).toMatchObject([{ ...EXPECTED_ARTICLE, remoteId: '7', remoteFeedId: '4' }]);
  expect(getLastRequest().url.search).toBe('?api&items&with_ids=7');
});

test('fetches 1,500 items although a response holds 50', async () => {
  const { client } = await logIn();
  const remoteIds = Array.from({ length: 1500 }, (_, index) => String(index));

  const articles = await client.fetchArticles(remoteIds);

  expect(articles.map((article) => article.remoteId)).toEqual(remoteIds);
});

test.each([
  ['read', true, [{ mark: 'item', as: 'read', id: '7' }]],
  ['read', false, [{ as: 'unread', id: '8' }]],
  [
    'saved',
    true,
    [
      { as: 'saved', id: '7' },
      { as: 'saved', id: '8' },
    ],
  ],
  ['saved', false, []],
])('sets %s to %s only on the items that differ', async (field, value, expectedWrites) => {
  const { client, requests } = await logIn();

  await client.pushDirty({ field, value, remoteIds: ['7', '8'] });

  expect(requests.map(parseForm).filter((form) => form.mark)).toMatchObject(expectedWrites);
});
