import { AxiosError } from 'axios';
import { buildRss, createFeedFixture, FEED_URL } from './feedFixtures';

const SITE_URL = 'https://harbor.test/';
const CHANNEL_ID = 'UCabcdefghijklmnopqrstuv';
const CHANNEL_FEED_URL = `https://www.youtube.com/feeds/videos.xml?channel_id=${CHANNEL_ID}`;
const PLAYLIST_FEED_URL = 'https://www.youtube.com/feeds/videos.xml?playlist_id=PLworkshop';

function buildFeedLink(href: string, title = '') {
  return `<link rel="alternate" type="application/rss+xml" href="${href}" title="${title}">`;
}

function rejectWithTimeout() {
  return Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));
}

test('stores nothing', async () => {
  const { service, publishItems, listFeeds } = await createFeedFixture();
  publishItems([]);

  await service.previewFeed(FEED_URL);

  expect(await listFeeds()).toEqual([]);
});

test.each([
  ['a link element', buildFeedLink('news.xml'), 'https://harbor.test/news.xml'],
  ['a base element', `<base href="/en/">${buildFeedLink('a.xml')}`, 'https://harbor.test/en/a.xml'],
  ['an anchor', '<a href="https://cdn.test/harbor.rss">Follow</a>', 'https://cdn.test/harbor.rss'],
  ['a conventional path', '<p>Welcome</p>', 'https://harbor.test/index.xml'],
])('finds the feed of a site through %s', async (_method, html, feedUrl) => {
  const { service, httpServer, publishItems } = await createFeedFixture();
  httpServer.setRoute(SITE_URL, { body: html });
  publishItems([], feedUrl);

  const { feed } = await service.previewFeed(' Harbor.test ');

  expect(feed.url).toBe(feedUrl);
});

test('offers the other feeds that a page declares', async () => {
  const { service, httpServer, publishItems } = await createFeedFixture();
  httpServer.setRoute(SITE_URL, {
    body: buildFeedLink('/feed') + buildFeedLink('/sport', 'Sport'),
  });
  publishItems([]);

  const { otherFeeds } = await service.previewFeed(SITE_URL);

  expect(otherFeeds).toEqual([{ url: 'https://harbor.test/sport', title: 'Sport' }]);
});

test('falls back to http for an address typed without a scheme', async () => {
  const { service, publishItems } = await createFeedFixture();
  publishItems([], 'http://harbor.test:8080/feed');

  const { feed } = await service.previewFeed('harbor.test:8080/feed');

  expect(feed.url).toBe('http://harbor.test:8080/feed');
});

test('does not fall back to http for an address typed with https', async () => {
  const { service, publishItems } = await createFeedFixture();
  publishItems([], 'http://harbor.test/feed');

  await expect(service.previewFeed(FEED_URL)).rejects.toThrow('can’t be reached');
});

test.each([
  ['@workshophours', CHANNEL_FEED_URL],
  [CHANNEL_ID, CHANNEL_FEED_URL],
  [`m.youtube.com/channel/${CHANNEL_ID}/videos`, CHANNEL_FEED_URL],
  ['https://www.youtube.com/playlist?list=PLworkshop', PLAYLIST_FEED_URL],
])('resolves the YouTube address %s', async (address, feedUrl) => {
  const { service, httpServer, publishItems } = await createFeedFixture();
  httpServer.setRoute('https://www.youtube.com/@workshophours', {
    body: `<link rel="canonical" href="/channel/${CHANNEL_ID}">`,
  });
  publishItems([], feedUrl);

  const { feed } = await service.previewFeed(address);

  expect(feed.url).toBe(feedUrl);
});

test('explains a YouTube page that names no channel', async () => {
  const { service, httpServer } = await createFeedFixture();
  httpServer.setRoute('https://www.youtube.com/@workshophours', {
    body: '<h1>Before you continue</h1>',
  });

  await expect(service.previewFeed('@workshophours')).rejects.toThrow('channel ID');
});

test.each([
  [
    'the touch icon of the site',
    '<link rel="icon" href="/16.png"><link rel="apple-touch-icon" href="/180.png">',
    '180.png',
  ],
  ['its logo when the site has no icon', '', 'logo.png'],
])('gives a feed %s', async (_source, html, expectedFileName) => {
  const { service, httpServer } = await createFeedFixture();
  httpServer.setRoute(FEED_URL, {
    body: buildRss([], '<link>/</link><image><url>/logo.png</url></image>'),
  });
  httpServer.setRoute(SITE_URL, { body: html });

  const { feed } = await service.previewFeed(FEED_URL);

  expect(feed.imageUrl).toBe(SITE_URL + expectedFileName);
});

test.each([
  ['ftp://harbor.test/feed', 'must start with http or https'],
  ['harbor post', 'isn’t a web address'],
  ['', 'Enter an address'],
  ['nowhere.test', 'can’t be reached'],
])('names the cause for the address %j', async (address, message) => {
  const { service } = await createFeedFixture();

  await expect(service.previewFeed(address)).rejects.toThrow(message);
});

test.each([
  ['No feed was found', { body: '<html><p>Welcome</p></html>' }],
  ['nothing at this address', { status: 404 }],
  ['refused access', { status: 403 }],
  ['having trouble', { status: 500 }],
  ['redirects', { status: 302, headers: { location: SITE_URL } }],
  ['redirects', { status: 302, headers: { location: 'file:///feed.xml' } }],
  ['took too long', rejectWithTimeout],
])('says "%s" for the response %j', async (message, response) => {
  const { service, httpServer } = await createFeedFixture();
  httpServer.setRoute(SITE_URL, response);

  await expect(service.previewFeed(SITE_URL)).rejects.toThrow(message);
});

test('says that the phone is offline', async () => {
  const { service, networkMonitor } = await createFeedFixture();
  networkMonitor.setState({ isOnline: false });

  await expect(service.previewFeed(FEED_URL)).rejects.toThrow('offline');
});

test('requests no other declared feed after one times out', async () => {
  const { service, httpServer } = await createFeedFixture();
  httpServer.setRoute(SITE_URL, { body: buildFeedLink('/feed') + buildFeedLink('/sport') });
  httpServer.setRoute(FEED_URL, rejectWithTimeout);

  await expect(service.previewFeed(SITE_URL)).rejects.toThrow('took too long');

  expect(httpServer.requests.at(-1).url.href).toBe(FEED_URL);
});

test.each(['feed://harbor.test/feed', `feed:${FEED_URL}`])('accepts %s', async (address) => {
  const { service, publishItems } = await createFeedFixture();
  publishItems([]);

  expect((await service.previewFeed(address)).feed.url).toBe(FEED_URL);
});
