import { createClientFixture, EXPECTED_ARTICLE, EXPECTED_FEED } from './clientFixture';

const API_URL = 'https://api.feedbin.com/v2';
const SUBSCRIPTION = {
  id: 525,
  feed_id: 4,
  title: 'Harbor Post',
  feed_url: EXPECTED_FEED.url,
  site_url: EXPECTED_FEED.siteUrl,
};
const ENTRY = {
  id: 7,
  feed_id: 4,
  title: 'Fares & ferries',
  url: EXPECTED_ARTICLE.url,
  author: 'Ines Calder',
  content: EXPECTED_ARTICLE.html,
  published: '2023-11-14T22:13:20.000000Z',
};

function createFeedbinFixture() {
  const fixture = createClientFixture({ type: 'feedbin', password: 'pässword' });
  fixture.setRoute(`${API_URL}/subscriptions.json`, { body: [SUBSCRIPTION] });
  fixture.setRoute(`${API_URL}/taggings.json`, { body: [{ id: 1, feed_id: 4, name: 'News' }] });
  return fixture;
}

test('logs in with HTTP Basic in UTF-8', async () => {
  const { client, setRoute, getLastRequest } = createFeedbinFixture();
  setRoute(`${API_URL}/authentication.json`, {});

  await client.login();

  const expectedToken = Buffer.from('ada:pässword').toString('base64');
  expect(getLastRequest().headers.Authorization).toBe(`Basic ${expectedToken}`);
});

test('pulls feeds, folders and id sets', async () => {
  const { client, setRoute } = createFeedbinFixture();
  setRoute(`${API_URL}/unread_entries.json`, { body: [7, 8] });
  setRoute(`${API_URL}/starred_entries.json`, { body: [2] });
  setRoute(`${API_URL}/updated_entries.json`, { body: [5] });

  expect(await client.pullChanges(null)).toEqual({
    feeds: [{ ...EXPECTED_FEED, remoteId: '4' }],
    unreadIds: ['7', '8'],
    savedIds: ['2'],
    updatedIds: ['5'],
  });
});

test('reports only the entries that are newly listed as updated', () => {
  const { client } = createFeedbinFixture();
  const previousState = { feeds: [], unreadIds: [], savedIds: [], updatedIds: ['5'] };
  const state = { ...previousState, updatedIds: ['6', '5'] };

  expect(client.listRevisedIds?.(state, previousState)).toEqual(['6']);
});

test('reads an entry', async () => {
  const { client, setRoute } = createFeedbinFixture();
  setRoute(`${API_URL}/entries.json?ids=7,8&include_enclosure=true`, { body: [ENTRY] });

  const articles = await client.fetchArticles(['7', '8']);

  expect(articles).toEqual([{ ...EXPECTED_ARTICLE, remoteId: '7', remoteFeedId: '4' }]);
});

test('reads an enclosure', async () => {
  const { client, setRoute } = createFeedbinFixture();
  const enclosure = { enclosure_url: 'https://harbor.test/horn', enclosure_type: 'audio/mpeg' };
  setRoute(`${API_URL}/entries.json`, { body: [{ ...ENTRY, enclosure }] });

  const [{ enclosures }] = await client.fetchArticles(['7']);

  expect(enclosures).toEqual([{ url: 'https://harbor.test/horn', type: 'audio/mpeg' }]);
});

test.each([
  [{ body: [ENTRY] }, [EXPECTED_ARTICLE]],
  [{ status: 404 }, []],
])('reads the last page of a feed’s entries, case %#', async (response, articles) => {
  const { client, setRoute } = createFeedbinFixture();
  setRoute(`${API_URL}/feeds/4/entries.json`, response);

  expect(await client.fetchHistory('4')).toMatchObject({ articles });
});

test('accepts an entry whose title, author and content are null', async () => {
  const { client, setRoute } = createFeedbinFixture();
  setRoute(`${API_URL}/entries.json`, {
    body: [{ ...ENTRY, title: null, author: null, content: null }],
  });

  expect(await client.fetchArticles(['7'])).toMatchObject([{ title: null, html: null }]);
});

test.each([
  ['read', true, 'unread_entries/delete.json', { unread_entries: [7] }],
  ['read', false, 'unread_entries.json', { unread_entries: [7] }],
  ['saved', true, 'starred_entries.json', { starred_entries: [7] }],
  ['saved', false, 'starred_entries/delete.json', { starred_entries: [7] }],
])('sets %s to %s through %s', async (field, value, path, expectedBody) => {
  const { client, setRoute, getLastRequest } = createFeedbinFixture();
  setRoute(`${API_URL}/${path}`, { body: [7] });

  await client.pushDirty({ field, value, remoteIds: ['7'] });

  expect(getLastRequest().headers.getContentType()).toBe('application/json');
  expect(JSON.parse(getLastRequest().body)).toEqual(expectedBody);
});

test.each([
  [{ status: 201, body: SUBSCRIPTION }, '4'],
  [{ status: 302 }, null],
])('accepts the subscription response %j', async (response, expectedId) => {
  const { client, setRoute } = createFeedbinFixture();
  setRoute(`${API_URL}/subscriptions.json`, response);

  expect(await client.subscriptions.addFeed(EXPECTED_FEED.url, 'News')).toBe(expectedId);
});

test.each([300, 404])('treats subscription status %i as a rejection', async (status) => {
  const { client, setRoute } = createFeedbinFixture();
  setRoute(`${API_URL}/subscriptions.json`, { status });

  const result = client.subscriptions.addFeed(EXPECTED_FEED.url, null);

  await expect(result).rejects.toMatchObject({ code: 'rejected' });
});

test('unsubscribes by subscription id, not by feed id', async () => {
  const { client, setRoute, getLastRequest } = createFeedbinFixture();
  setRoute(`${API_URL}/subscriptions/525.json`, { status: 204 });

  await client.subscriptions.removeFeed('4');

  expect(getLastRequest().method).toBe('DELETE');
});
