import { listSubscribedFeeds } from '../../src/database/repositories/feedRepository';
import { articles, episodes } from '../../src/database/schema';
import { parseFeed } from '../../src/feeds/parseFeed';
import { createTestApp } from '../support/createTestApp';

export const FEED_URL = 'https://harbor.test/feed';

/** The ways in which editors and servers save the same document. */
export const FILE_VARIANTS: [string, (text: string) => Uint8Array][] = [
  ['a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16LE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ['CRLF line ends', (text) => Buffer.from(text.replaceAll('\n', '\r\n'))],
  ['leading blank lines', (text) => Buffer.from(`\n\n  ${text}`)],
  [
    'upper-case attributes',
    (text) => Buffer.from(text.replace(/ (xmlUrl|text|url|type)=/g, (name) => name.toUpperCase())),
  ],
];

export function buildRss(items: string[], channelElements = '') {
  return `<?xml version="1.0"?>
    <rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
      xmlns:media="http://search.yahoo.com/mrss/" xmlns:psc="http://podlove.org/simple-chapters"
      xmlns:podcast="https://podcastindex.org/namespace/1.0">
      <channel><title>Harbor Post</title>${channelElements}
        ${items.map((item) => `<item>${item}</item>`).join('\n')}
      </channel>
    </rss>`;
}

export function buildJsonFeed(items: object[]) {
  return JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: 'Harbor Post',
    items,
  });
}

export function buildArticleItem(title: string, guid = title) {
  return `<title>${title}</title><guid>${guid}</guid><link>/stories/${title}</link>`;
}

export function buildEpisodeItem(title: string, host = 'audio.test') {
  return `<title>${title}</title><guid>${host}/${title}</guid><pubDate>2024-03-05</pubDate>
    <enclosure url="https://${host}/${title}.mp3" type="audio/mpeg"/>`;
}

export function buildOpml(outlines: string) {
  return `<?xml version="1.0"?>\n<opml version="2.0">\n<body>${outlines}</body>\n</opml>`;
}

export function parseFeedDocument(text: string) {
  return parseFeed({ bytes: Buffer.from(text), feedUrl: FEED_URL });
}

export function parseRssItem(item: string) {
  return parseFeedDocument(buildRss([item])).items[0];
}

export async function createFeedFixture() {
  const app = await createTestApp();
  const service = app.feeds;

  function publishItems(items: string[], url = FEED_URL) {
    app.httpServer.setRoute(url, { body: buildRss(items) });
  }

  async function subscribeToItems(items: string[], url = FEED_URL) {
    publishItems(items, url);
    return service.subscribeToFeed((await service.previewFeed(url)).feed);
  }

  async function exportOpmlText() {
    let sharedUri = '';
    app.fileExchange.shareFile = async ({ uri }) => {
      sharedUri = uri;
    };
    await service.exportOpml();
    return String(app.fileStore.contentByUri.get(sharedUri));
  }

  return {
    ...app,
    service,
    exportOpmlText,
    publishItems,
    subscribeToItems,
    listFeeds: () => listSubscribedFeeds(app.database),
    listArticles: () => app.database.select().from(articles).orderBy(articles.id),
    listEpisodes: () => app.database.select().from(episodes).orderBy(episodes.id),
  };
}

/** Builds an RSS item with an element for each of `fields` that has a value. */
export function buildItem(fields: Record<string, string | null | undefined>) {
  return Object.entries(fields)
    .map(([name, value]) => (value ? `<${name}>${value.replaceAll('&', '&amp;')}</${name}>` : ''))
    .join('');
}
