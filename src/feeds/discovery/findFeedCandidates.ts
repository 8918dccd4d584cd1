import { uniq, uniqBy } from 'es-toolkit/array';
import type { Download } from '../fetching/downloadDocument';
import { type PageLink, parsePageLinks } from './parsePageLinks';
import { getYoutubeFeedUrl } from './youtubeUrls';

export type FeedLink = Pick<PageLink, 'url' | 'title'>;

interface FeedCandidates {
  /** The feeds that the page declares, in document order. */
  declaredFeeds: FeedLink[];
  /** Where a site that declares no feed may have one, most likely first. */
  guessedUrls: string[];
}

const FEED_TYPE_PATTERN = /^application\/(?:(?:rss|atom|rdf)\+xml|feed\+json)/;
const FEED_URL_PATTERN = /\b(?:rss|atom|feeds?)\b/i;
const CONVENTIONAL_PATHS = ['/feed', '/rss', '/feed.xml', '/rss.xml', '/atom.xml', '/index.xml'];
const MAX_LINK_COUNT = 6;

export function findFeedCandidates(page: Download): FeedCandidates {
  const links = parsePageLinks(page);
  const declaredFeeds = links.flatMap((link) => getDeclaredFeed(link) ?? []);
  const mentionedUrls = links.map(({ url }) => url).filter((url) => FEED_URL_PATTERN.test(url));
  const { origin, pathname } = new URL(page.finalUrl);
  const guessedUrls = uniq([
    ...mentionedUrls.slice(0, MAX_LINK_COUNT),
    `${origin}${pathname.replace(/\/$/, '')}/feed`,
    ...CONVENTIONAL_PATHS.map((path) => origin + path),
  ]);
  return {
    declaredFeeds: uniqBy(declaredFeeds, ({ url }) => url).slice(0, MAX_LINK_COUNT),
    guessedUrls,
  };
}

function getDeclaredFeed({ url, relations, type, title }: PageLink): FeedLink | null {
  if (FEED_TYPE_PATTERN.test(type)) return { url, title };
  const channelFeedUrl = relations.includes('canonical') && getYoutubeFeedUrl(url);
  return channelFeedUrl ? { url: channelFeedUrl, title } : null;
}
