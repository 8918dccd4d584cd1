import type { RdfNs, RssFeed } from 'feedsmith';
import { chooseTranscriptUrl } from './chooseTranscriptUrl';
import { mapItemExtensions } from './mapItemExtensions';
import type { RawFeed, RawItem } from './rawFeed';

/** Maps RSS 2.0 and RSS 1.0, whose elements are a subset of it. */
export function mapRssFeed(feed: RssFeed.Feed<string>): RawFeed {
  return {
    title: feed.title ?? feed.dc?.titles?.[0],
    description: feed.description ?? feed.itunes?.summary,
    siteUrl: feed.link,
    baseUrl: feed.xml?.base,
    imageUrl: feed.itunes?.image ?? feed.atom?.icon,
    logoUrl: feed.image?.url,
    language: feed.language ?? feed.dc?.languages?.[0] ?? feed.xml?.lang,
    hasPodcastCategory: Boolean(feed.itunes?.categories),
    newFeedUrl: feed.itunes?.newFeedUrl,
    items: feed.items?.map((item) => mapItem(item, feed.language)) ?? [],
  };
}

function mapItem(item: RssFeed.Item<string> & { rdf?: RdfNs.About }, language?: string): RawItem {
  const contentHtml = item.content?.encoded ?? item.description ?? item.dc?.descriptions?.[0];
  return {
    ...mapItemExtensions(item, contentHtml),
    summaryHtml: item.content?.encoded && item.description,
    guid: item.guid?.value ?? item.rdf?.about,
    title: item.title ?? item.dc?.titles?.[0] ?? item.itunes?.title,
    url: item.link ?? getPermalink(item.guid),
    author: item.dc?.creators?.[0] ?? item.authors?.[0]?.name ?? item.itunes?.author,
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    enclosures: item.enclosures ?? [],
    chaptersUrl: item.podcast?.chapters?.url,
    transcriptUrl: chooseTranscriptUrl(item.podcast?.transcripts ?? [], language),
  };
}

function getPermalink({ value = '', isPermaLink = true }: RssFeed.Guid = {}): string | undefined {
  return isPermaLink && /^https?:/i.test(value) ? value : undefined;
}
