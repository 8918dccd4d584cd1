import type { AtomFeed } from 'feedsmith';
import { convertToHtml } from './feedText';
import { mapItemExtensions } from './mapItemExtensions';
import type { RawFeed, RawItem } from './rawFeed';

export function mapAtomFeed(feed: AtomFeed.Feed<string>): RawFeed {
  return {
    title: feed.title?.value,
    description: feed.subtitle?.value,
    siteUrl: findPageUrl(feed.links),
    baseUrl: feed.xml?.base,
    imageUrl: feed.itunes?.image ?? feed.icon,
    logoUrl: feed.logo,
    language: feed.xml?.lang,
    hasPodcastCategory: Boolean(feed.itunes?.categories),
    items: feed.entries?.map((entry) => mapEntry(entry, feed.authors?.[0]?.name)) ?? [],
  };
}

function mapEntry(entry: AtomFeed.Entry<string>, feedAuthor: string | undefined): RawItem {
  const enclosureLinks = entry.links?.filter(({ rel }) => rel === 'enclosure') ?? [];
  return {
    ...mapItemExtensions(entry, getHtml(entry.content) ?? getHtml(entry.summary)),
    summaryHtml: entry.content?.value && getHtml(entry.summary),
    guid: entry.id,
    title: entry.title?.value,
    url: findPageUrl(entry.links),
    author: entry.authors?.[0]?.name ?? feedAuthor,
    dates: [entry.published, entry.updated],
    enclosures: enclosureLinks.map(({ href, type }) => ({ url: href, type })),
    videoId: entry.yt?.videoId,
  };
}

function findPageUrl(links: AtomFeed.Link<string>[] = []): string | undefined {
  const alternates = links.filter(({ rel = 'alternate' }) => rel === 'alternate');
  return (alternates.find(({ type = 'text/html' }) => type.includes('html')) ?? alternates[0])
    ?.href;
}

function getHtml({ type, value }: AtomFeed.Content = {}): string | undefined {
  return type?.includes('html') ? value : convertToHtml(value);
}
