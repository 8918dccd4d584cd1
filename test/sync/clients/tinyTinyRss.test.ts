import { createClientFixture, EXPECTED_ARTICLE, EXPECTED_FEED } from './clientFixture';

const API_URL = 'https://reader.test/api/';
const UNREAD_HEADLINES = Array.from({ length: 450 }, (_, index) => ({ id: index + 1 }));
const ARTICLE = {
  id: 7,
  feed_id: 4,
  title: 'Fares & ferries',
  link: EXPECTED_ARTICLE.url,
  author: 'Ines Calder',
  content: EXPECTED_ARTICLE.html,
  updated: 1_700_000_000,
};
const OPERATIONS = {
  login: () => ({ session_id: 'k3y', api_level: 25 }),
  getFeeds: () => [
    { id: 4, title: 'Harbor Post', feed_url: EXPECTED_FEED.url, cat_id: 2, unread: 450 },
  ],
  getCategories: () => [
    { id: '2', title: 'News' },
    { id: 0, title: 'Uncategorized' },
  ],
  getHeadlines: ({ feed_id, skip }) =>
    feed_id === -1 ? [{ id: 7 }] : UNREAD_HEADLINES.slice(skip, skip + 200),
  getArticle: () => [ARTICLE],
  updateArticle: () => ({ status: 'OK', updated: 1 }),
};

async function logIn(operations = {}) {
  const fixture = createClientFixture({ type: 'tinyTinyRss' });
  fixture.setRoute(API_URL, ({ body }) => {
    const fields = JSON.parse(body);
    const content = { ...OPERATIONS, ...operations }[fields.op](fields);
    return { body: { seq: 0, status: 0, content } };
  });
  await fixture.client.login();
  return fixture;
}

test.each([
  ['LOGIN_ERROR', 'authentication'],
  ['NOT_LOGGED_IN', 'authentication'],
  ['API_DISABLED', 'apiDisabled'],
  ['INCORRECT_USAGE', 'rejected'],
])('maps the error %s to %s', async (error, code) => {
  const { client, setRoute } = await logIn();
  setRoute(API_URL, { body: { seq: 0, status: 1, content: { error } } });

  await expect(client.fetchArticles(['7'])).rejects.toMatchObject({ code });
});

test('pulls feeds, folders and every page of the id sets', async () => {
  const { client } = await logIn();

  expect(await client.pullChanges(null)).toMatchObject({
    feeds: [{ ...EXPECTED_FEED, remoteId: '4', siteUrl: null }],
    unreadIds: UNREAD_HEADLINES.map(({ id }) => String(id)),
    savedIds: ['7'],
  });
});

test.each([20, 300])(
  'skips no id when %i articles are read between two pages',
  async (readCount) => {
    let headlines = UNREAD_HEADLINES;
    const { client } = await logIn({
      getHeadlines({ skip, limit }) {
        const page = headlines.slice(skip, skip + limit);
        headlines = UNREAD_HEADLINES.slice(readCount);
        return page;
      },
    });

    const { unreadIds } = await client.pullChanges(null);

    expect(unreadIds).toEqual(expect.arrayContaining(headlines.map(({ id }) => String(id))));
  },
);

test('finishes when two pages order a tie differently', async () => {
  let requestCount = 0;
  const { client } = await logIn({
    getHeadlines({ skip, limit }) {
      requestCount += 1;
      if (requestCount > 20) throw new Error('The paging does not end');
      const page = UNREAD_HEADLINES.slice(skip, skip + limit);
      return skip > 0 ? [page[1], page[0], ...page.slice(2)] : page;
    },
  });

  expect((await client.pullChanges(null)).unreadIds).toHaveLength(450);
});

test('fails when the server ignores skip', async () => {
  const { client } = await logIn({ getHeadlines: () => UNREAD_HEADLINES.slice(0, 200) });

  await expect(client.pullChanges(null)).rejects.toMatchObject({ code: 'invalidResponse' });
});

test('puts an uncategorized feed in no folder', async () => {
  const { client } = await logIn({ getFeeds: () => [{ ...OPERATIONS.getFeeds()[0], cat_id: 0 }] });

  expect((await client.pullChanges(null)).feeds).toMatchObject([{ folderName: null }]);
});

test('reads an article', async () => {
  const { client } = await logIn();

  const articles = await client.fetchArticles(['7']);

  expect(articles).toEqual([{ ...EXPECTED_ARTICLE, remoteId: '7', remoteFeedId: '4' }]);
});

test.each([
  ['read', true, { field: 2, mode: 0 }],
  ['read', false, { field: 2, mode: 1 }],
  ['saved', true, { field: 0, mode: 1 }],
  ['saved', false, { field: 0, mode: 0 }],
])('sets %s to %s with %j', async (field, value, expectedFields) => {
  const { client, getLastRequest } = await logIn();

  await client.pushDirty({ field, value, remoteIds: ['7', '8'] });

  expect(JSON.parse(getLastRequest().body)).toEqual({
    op: 'updateArticle',
    sid: 'k3y',
    article_ids: '7,8',
    ...expectedFields,
  });
});

test('returns the id of a new subscription', async () => {
  const { client } = await logIn({ subscribeToFeed: () => ({ status: { code: 1, feed_id: 5 } }) });

  expect(await client.subscriptions.addFeed(EXPECTED_FEED.url, 'News')).toBe('5');
});

test('subscribes in a category that has no feeds yet', async () => {
  const { client, getLastRequest } = await logIn({
    getCategories: ({ include_empty }) => (include_empty ? [{ id: 3, title: 'Boats' }] : []),
    subscribeToFeed: () => ({ status: { code: 1 } }),
  });

  await client.subscriptions.addFeed(EXPECTED_FEED.url, 'Boats');

  expect(JSON.parse(getLastRequest().body).category_id).toBe(3);
});

test('treats a subscription code above 1 as a rejection', async () => {
  const { client } = await logIn({ subscribeToFeed: () => ({ status: { code: 5 } }) });

  const result = client.subscriptions.addFeed(EXPECTED_FEED.url, null);

  await expect(result).rejects.toMatchObject({ code: 'rejected' });
});
