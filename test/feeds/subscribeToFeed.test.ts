import { getArticle, setArticlesSaved } from '../../src/database/repositories/articleRepository';
import { deleteFeeds } from '../../src/database/repositories/feedRepository';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildJsonFeed,
  createFeedFixture,
  FEED_URL,
} from './feedFixtures';

async function storeItem(item: string) {
  const { database, subscribeToItems, listArticles } = await createFeedFixture();
  await subscribeToItems([item]);
  const [{ id }] = await listArticles();
  return getArticle(database, id);
}

test('stores the items of a feed as unread articles', async () => {
  const { subscribeToItems, listArticles } = await createFeedFixture();

  const feed = await subscribeToItems([buildArticleItem('Ferry')]);

  expect(await listArticles()).toMatchObject([{ feedId: feed.id, title: 'Ferry', read: false }]);
});

test('stores the items of a show as episodes, not articles', async () => {
  const { subscribeToItems, listArticles, listEpisodes } = await createFeedFixture();

  await subscribeToItems([buildEpisodeItem('Glacier')]);

  expect(await listEpisodes()).toMatchObject([{ audioUrl: 'https://audio.test/Glacier.mp3' }]);
  expect(await listArticles()).toEqual([]);
});

test('announces the new subscription', async () => {
  const { service, subscribeToItems } = await createFeedFixture();
  const listener = jest.fn();
  service.subscriptionsAdded.subscribe(listener);

  const feed = await subscribeToItems([]);

  expect(listener).toHaveBeenCalledWith([feed.id]);
});

test.each(['https://harbor.test/feed', 'http://www.harbor.test/feed/'])(
  'refuses %s when the user already follows it',
  async (url) => {
    const { subscribeToItems } = await createFeedFixture();
    await subscribeToItems([]);

    await expect(subscribeToItems([], url)).rejects.toThrow('already follow');
  },
);

test.each([FEED_URL, `${FEED_URL}/`])(
  'repeats no saved article of a deleted feed that returns as %s',
  async (url) => {
    const { database, subscribeToItems, listArticles } = await createFeedFixture();
    const items = [buildArticleItem('Ferry'), buildArticleItem('Bridge')];
    const feed = await subscribeToItems(items);
    const [ferry] = await listArticles();
    await setArticlesSaved(database, [ferry.id], true);
    await deleteFeeds(database, [feed.id]);

    await subscribeToItems(items, url);

    expect(await listArticles()).toMatchObject([
      { title: 'Ferry', saved: true },
      { title: 'Bridge' },
    ]);
  },
);

test('keeps items that have no guid and share one link', async () => {
  const { subscribeToItems, listArticles } = await createFeedFixture();

  await subscribeToItems([
    '<title>A</title><link>/log</link>',
    '<title>B</title><link>/log</link>',
  ]);

  expect(await listArticles()).toHaveLength(2);
});

test('ignores a repeated guid', async () => {
  const { subscribeToItems, listArticles } = await createFeedFixture();

  await subscribeToItems([buildArticleItem('Ferry', 'same'), buildArticleItem('Bridge', 'same')]);

  expect(await listArticles()).toMatchObject([{ title: 'Ferry' }]);
});

test('titles an untitled item with the start of its text', async () => {
  const article = await storeItem(`<description>${'The tide is out. '.repeat(10)}</description>`);

  expect(article?.title).toBe(`${'The tide is out. '.repeat(4)}The tide is…`);
});

test('stores no date in the future', async () => {
  const article = await storeItem('<title>Ferry</title><pubDate>1 Jan 2999</pubDate>');

  expect(article?.publishedAt.getTime()).toBeLessThanOrEqual(Date.now());
});

test('takes the thumbnail from the content, past a tracking pixel', async () => {
  const html = '<img src="/1.gif" width="1"><img src="/ferry.jpg">';

  const article = await storeItem(`<link>/a</link><description><![CDATA[${html}]]></description>`);

  expect(article?.imageUrl).toBe('https://harbor.test/ferry.jpg');
});

test.each([
  ['a video page', '<link>https://www.youtube.com/watch?v=a</link>', true],
  ['a video with no text', '<enclosure url="/a.mp4" type="video/mp4"/>', true],
  ['text with a video', '<description>A report.</description><enclosure url="/a.mp4"/>', false],
])('decides whether %s is video-only', async (_content, item, expected) => {
  const article = await storeItem(item);

  expect(article?.videoOnly).toBe(expected);
});

test('puts a video enclosure into the content', async () => {
  const article = await storeItem('<enclosure url="/a.mp4" type="video/mp4"/>');

  expect(article?.content.excerptHtml).toContain('<video src="https://harbor.test/a.mp4"');
});

test('stores the content of an item whose id has a lone surrogate', async () => {
  const { database, httpServer, service, listArticles } = await createFeedFixture();
  httpServer.setRoute(FEED_URL, { body: buildJsonFeed([{ id: '\ud83d', content_html: 'Fares' }]) });

  await service.subscribeToFeed((await service.previewFeed(FEED_URL)).feed);

  const [{ id }] = await listArticles();
  expect(await getArticle(database, id)).toMatchObject({ content: { excerptHtml: 'Fares' } });
});
