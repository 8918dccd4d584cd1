import { createClientFixture, EXPECTED_ARTICLE, EXPECTED_FEED, parseForm } from './clientFixture';

const STORY = {
  story_feed_id: 4,
  story_title: 'Fares & ferries',
  story_permalink: EXPECTED_ARTICLE.url,
  story_authors: 'Ines Calder',
  story_content: EXPECTED_ARTICLE.html,
  story_timestamp: '1700000000',
};
const FEED = {
  id: 4,
  feed_title: 'Harbor Post',
  feed_address: EXPECTED_FEED.url,
  feed_link: EXPECTED_FEED.siteUrl,
};

async function logIn() {
  const fixture = createClientFixture({ type: 'newsBlur' });
  function setBody(path, body) {
    fixture.setRoute(`https://newsblur.com/reader/${path}`, {
      body: { authenticated: true, result: 'ok', ...body },
    });
  }
  fixture.setRoute('https://newsblur.com/api/login', {
    headers: { 'set-cookie': 'newsblur_sessionid=k3y; Domain=.newsblur.com; HttpOnly' },
    body: { code: 1, authenticated: true },
  });
  setBody('feeds', { feeds: { 4: FEED }, flat_folders_with_inactive: { ' ': [], News: [4] } });
  setBody('unread_story_hashes', { unread_feed_story_hashes: { 4: ['4:aaaaaa'] } });
  setBody('starred_story_hashes', { starred_story_hashes: [['4:bbbbbb', '1700000000']] });
  await fixture.client.login();
  return { ...fixture, setBody };
}

test('fails a login that is answered with 200 and a negative code', async () => {
  const { client, setRoute } = createClientFixture({ type: 'newsBlur' });
  setRoute('https://newsblur.com/api/login', { body: { code: -1, result: 'ok' } });

  await expect(client.login()).rejects.toMatchObject({ code: 'authentication' });
});

test('sends its own session cookie', async () => {
  const { client, getLastRequest } = await logIn();

  await client.pullChanges(null);

  expect(getLastRequest().headers.Cookie).toBe('newsblur_sessionid=k3y');
});

test('pulls feeds, folders and id sets', async () => {
  const { client } = await logIn();

  expect(await client.pullChanges(null)).toEqual({
    feeds: [{ ...EXPECTED_FEED, remoteId: '4' }],
    unreadIds: ['4:aaaaaa'],
    savedIds: ['4:bbbbbb'],
    truncatedFeedIds: [],
  });
});

test('refuses the demo data that an expired session receives', async () => {
  const { client, setBody } = await logIn();
  setBody('unread_story_hashes', { authenticated: false, unread_feed_story_hashes: {} });

  await expect(client.pullChanges(null)).rejects.toMatchObject({ code: 'authentication' });
});

test('reports a feed with 500 unread hashes as truncated', async () => {
  const { client, setBody } = await logIn();
  const hashes = Array.from({ length: 500 }, (_, index) => `4:${index}`);
  setBody('unread_story_hashes', { unread_feed_story_hashes: { 4: hashes } });

  expect((await client.pullChanges(null)).truncatedFeedIds).toEqual(['4']);
});

test('lists a muted feed, whose unread set is unknown', async () => {
  const { client, setBody } = await logIn();
  setBody('feeds?flat=true&include_inactive=true', {
    feeds: {},
    inactive_feeds: { 4: FEED },
    flat_folders_with_inactive: { News: [4] },
  });

  expect(await client.pullChanges(null)).toMatchObject({
    feeds: [{ ...EXPECTED_FEED, isMuted: true }],
    truncatedFeedIds: ['4'],
  });
});

test('does not star a starred story, which would erase its notes', async () => {
  const { client, getLastRequest } = await logIn();

  await client.pushDirty({ field: 'saved', value: true, remoteIds: ['4:bbbbbb'] });

  expect(getLastRequest().method).toBe('GET');
});

test('fetches the read stories of a feed by hash', async () => {
  const { client, setBody } = await logIn();
  setBody('unread_story_hashes?feed_id=4&read_filter=all&include_timestamps=true', {
    unread_feed_story_hashes: { 4: [['4:cccccc', 1_700_000_000]] },
  });
  setBody('river_stories?h=4%3Acccccc&include_hidden=true', {
    stories: [{ ...STORY, story_hash: '4:cccccc' }],
  });

  expect((await client.fetchHistory('4')).articles).toMatchObject([EXPECTED_ARTICLE]);
});

test('reports when each story was saved', async () => {
  const { client } = await logIn();

  expect([...(await client.fetchSavedTimes())]).toEqual([
    ['4:bbbbbb', new Date(1_700_000_000_000)],
  ]);
});

test('fetches starred and other stories from their own lists', async () => {
  const { client, setBody } = await logIn();
  for (const [path, hash] of [
    ['river_stories', '4:aaaaaa'],
    ['starred_stories', '4:bbbbbb'],
  ]) {
    const stories = [{ ...STORY, story_hash: hash }];
    setBody(`${path}?h=${encodeURIComponent(hash)}&include_hidden=true`, { code: 0, stories });
  }
  await client.pullChanges(null);

  expect(await client.fetchArticles(['4:aaaaaa', '4:bbbbbb'])).toEqual([
    { ...EXPECTED_ARTICLE, remoteId: '4:bbbbbb', remoteFeedId: '4' },
    { ...EXPECTED_ARTICLE, remoteId: '4:aaaaaa', remoteFeedId: '4' },
  ]);
});

test.each([
  ['read', true, 'mark_story_hashes_as_read'],
  ['read', false, 'mark_story_hash_as_unread'],
  ['saved', true, 'mark_story_hash_as_starred'],
  ['saved', false, 'mark_story_hash_as_unstarred'],
])('sets %s to %s through %s', async (field, value, path) => {
  const { client, setBody, getLastRequest } = await logIn();
  setBody(path, { code: 1 });

  await client.pushDirty({ field, value, remoteIds: ['4:aaaaaa'] });

  expect(parseForm(getLastRequest())).toEqual({ story_hash: '4:aaaaaa' });
});

test('treats the feed limit of a free plan as a rejection, not as a failed login', async () => {
  const { client, setBody } = await logIn();
  setBody('add_url', { code: -1, message: 'You have reached your limit of sites.' });

  const result = client.subscriptions.addFeed(EXPECTED_FEED.url, null);

  await expect(result).rejects.toMatchObject({ code: 'rejected' });
});

test('unsubscribes in any folder', async () => {
  const { client, setBody, getLastRequest } = await logIn();
  setBody('delete_feed', { code: 1 });

  await client.subscriptions.removeFeed('4');

  expect(parseForm(getLastRequest())).toEqual({ feed_id: '4', in_folder: '' });
});

test('unsubscribes once for each folder that has the feed', async () => {
  const { client, setBody, requests } = await logIn();
  setBody('feeds', {
    feeds: { 4: FEED },
    flat_folders_with_inactive: { News: [4], Local: [4], Sport: [5] },
  });
  setBody('delete_feed', { code: 1 });

  await client.subscriptions.removeFeed('4');

  expect(requests.filter(({ url }) => url.pathname === '/reader/delete_feed')).toHaveLength(2);
});
