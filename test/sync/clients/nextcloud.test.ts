import { createClientFixture, EXPECTED_ARTICLE, EXPECTED_FEED } from './clientFixture';

const API_URL = 'https://reader.test/index.php/apps/news/api/v1-3';
const MODIFIED_TIME = 1_700_000_500;
const ITEM = {
  id: 7,
  feedId: 4,
  title: 'Fares & ferries',
  url: EXPECTED_ARTICLE.url,
  author: 'Ines Calder',
  body: EXPECTED_ARTICLE.html,
  pubDate: 1_700_000_000,
  unread: true,
  starred: false,
  lastModified: MODIFIED_TIME,
};
const FEED = {
  id: 4,
  url: EXPECTED_FEED.url,
  title: 'Harbor Post',
  link: EXPECTED_FEED.siteUrl,
  folderId: 2,
};

function createNextcloudFixture(serverTime = MODIFIED_TIME + 60) {
  const fixture = createClientFixture({ type: 'nextcloudNews' });
  const headers = { date: new Date(serverTime * 1000).toUTCString() };
  fixture.setRoute(`${API_URL}/version`, { headers, body: { version: '25.0.0' } });
  fixture.setRoute(`${API_URL}/feeds`, { body: { feeds: [FEED] } });
  fixture.setRoute(`${API_URL}/folders`, { body: { folders: [{ id: 2, name: 'News' }] } });
  fixture.setRoute(`${API_URL}/items`, ({ url }) => {
    const starredItem = { ...ITEM, id: 3, unread: false, starred: true };
    return { body: { items: [url.searchParams.get('type') === '2' ? starredItem : ITEM] } };
  });
  return fixture;
}

test('pulls the unread and starred items at first', async () => {
  const { client } = createNextcloudFixture();

  expect(await client.pullChanges(null)).toEqual({
    feeds: [{ ...EXPECTED_FEED, remoteId: '4' }],
    unreadIds: ['7'],
    savedIds: ['3'],
    cursor: MODIFIED_TIME + 1,
  });
});

test('reads the enclosure, thumbnail and media description of a feed’s item', async () => {
  const { client, setRoute } = createNextcloudFixture();
  const media = {
    enclosureLink: 'https://harbor.test/horn',
    enclosureMime: 'video/mp4',
    mediaThumbnail: 'https://harbor.test/still',
    mediaDescription: 'The horn.',
  };
  setRoute(`${API_URL}/items?type=0&id=4&getRead=true&batchSize=50&offset=0`, {
    body: { items: [{ ...ITEM, ...media, body: '' }] },
  });

  const { articles } = await client.fetchHistory('4');

  expect(articles).toMatchObject([
    {
      html: 'The horn.',
      enclosures: [
        { url: media.mediaThumbnail, type: 'image' },
        { url: media.enclosureLink, type: 'video/mp4' },
      ],
    },
  ]);
});

test('keeps the cursor within a second that has not ended', async () => {
  const { client } = createNextcloudFixture(MODIFIED_TIME);

  expect((await client.pullChanges(null)).cursor).toBe(MODIFIED_TIME);
});

test('keeps the cursor recent when every unread or starred item is old', async () => {
  const serverTime = MODIFIED_TIME + 1_000_000;
  const { client } = createNextcloudFixture(serverTime);

  expect((await client.pullChanges(null)).cursor).toBe(serverTime - 3600);
});

test('replaces the previous id sets when it has no cursor', async () => {
  const { client } = createNextcloudFixture();

  const state = await client.pullChanges({ feeds: [], unreadIds: ['8'], savedIds: ['9'] });

  expect(state).toMatchObject({ unreadIds: ['7'], savedIds: ['3'] });
});

test('pages by item id', async () => {
  const { client, setRoute } = createNextcloudFixture();
  const items = Array.from({ length: 450 }, (_, index) => ({ ...ITEM, id: 9000 - index }));
  setRoute(`${API_URL}/items`, ({ url }) => {
    const offset = Number(url.searchParams.get('offset')) || Infinity;
    return { body: { items: items.filter(({ id }) => id < offset).slice(0, 200) } };
  });

  expect((await client.pullChanges(null)).unreadIds).toHaveLength(450);
});

test('fails when the server ignores the offset', async () => {
  const { client, setRoute } = createNextcloudFixture();
  setRoute(`${API_URL}/items`, { body: { items: Array(200).fill(ITEM) } });

  await expect(client.pullChanges(null)).rejects.toMatchObject({ code: 'invalidResponse' });
});

test('applies the changes since its cursor to the previous id sets', async () => {
  const { client, setRoute } = createNextcloudFixture();
  const items = [{ ...ITEM, unread: false, starred: true }];
  setRoute(`${API_URL}/items/updated?type=3&lastModified=1700000100`, { body: { items } });
  const previousState = { feeds: [], unreadIds: ['7', '8'], savedIds: [], cursor: 1_700_000_100 };

  const state = await client.pullChanges(previousState);

  expect(state).toMatchObject({ unreadIds: ['8'], savedIds: ['7'] });
});

test('reports the items that changed since the cursor as possibly revised', async () => {
  const { client, setRoute } = createNextcloudFixture();
  const previousState = await client.pullChanges(null);
  setRoute(`${API_URL}/items/updated`, { body: { items: [ITEM] } });

  const state = await client.pullChanges(previousState);

  expect(client.listRevisedIds?.(state, previousState)).toEqual(['7']);
});

test('returns the bodies that the pull delivered', async () => {
  const { client } = createNextcloudFixture();
  await client.pullChanges(null);

  const articles = await client.fetchArticles(['7']);

  expect(articles).toMatchObject([{ ...EXPECTED_ARTICLE, remoteId: '7', remoteFeedId: '4' }]);
});

test.each([
  ['read', true, 'read'],
  ['read', false, 'unread'],
  ['saved', true, 'star'],
  ['saved', false, 'unstar'],
])('sets %s to %s through items/%s/multiple', async (field, value, action) => {
  const { client, setRoute, getLastRequest } = createNextcloudFixture();
  setRoute(`${API_URL}/items/${action}/multiple`, {});

  await client.pushDirty({ field, value, remoteIds: ['7'] });

  expect(getLastRequest()).toMatchObject({ method: 'POST', body: '{"itemIds":[7]}' });
});

test('subscribes in the folder of the same name', async () => {
  const { client, getLastRequest } = createNextcloudFixture();

  await client.subscriptions.addFeed(EXPECTED_FEED.url, 'News');

  expect(JSON.parse(getLastRequest().body)).toEqual({ url: EXPECTED_FEED.url, folderId: 2 });
});

test('accepts a feed that is already subscribed', async () => {
  const { client, setRoute } = createNextcloudFixture();
  setRoute(`${API_URL}/feeds`, { status: 409 });

  expect(await client.subscriptions.addFeed(EXPECTED_FEED.url, null)).toBeNull();
});
