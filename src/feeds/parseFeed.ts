import { resolveHttpUrl } from '../utils/urls';
import { FeedError } from './feedError';
import { MAX_FEED_BYTES, MAX_FEED_ITEM_COUNT } from './limits';
import { convertToPlainText } from './parsing/feedText';
import { normalizeItem, type ParsedItem } from './parsing/normalizeItem';
import { parseRawFeed } from './parsing/parseRawFeed';
import { removeLogins } from './urlLogins';

export interface ParsedFeed {
  kind: 'rss' | 'channel' | 'podcast';
  title: string | null;
  description: string | null;
  siteUrl: string | null;
  /** A square icon or cover. */
  imageUrl: string | null;
  /** An image of any shape, often a wide banner. */
  logoUrl: string | null;
  language: string | null;
  /** In document order, before deduplication. */
  items: ParsedItem[];
}

interface FeedSource {
  bytes: Uint8Array;
  feedUrl: string;
  /** The `charset` parameter of the response's `Content-Type`. */
  charset?: string;
}

/** A show stores no text-only item, so a blog that often posts audio must not count as one. */
const MIN_AUDIO_SHARE = { withPodcastCategory: 0.5, withoutPodcastCategory: 0.9 };

/** Parses RSS 2.0, RSS 1.0, Atom or JSON Feed. Any other input throws a `FeedError`. */
export function parseFeed({ bytes, feedUrl, charset }: FeedSource): ParsedFeed {
  if (bytes.length > MAX_FEED_BYTES) throw new FeedError('tooLarge');
  const feed = parseRawFeed(bytes, charset);
  if (feed.items.length > MAX_FEED_ITEM_COUNT) throw new FeedError('tooLarge');

  // A relative link would otherwise inherit a private feed's login or token, and be shared with it.
  const documentUrl = removeLogins(feedUrl).replace(/\?.*/, '');
  const baseUrl = resolveHttpUrl(feed.baseUrl, documentUrl) ?? documentUrl;
  const items = feed.items.map((item) => normalizeItem(item, baseUrl));
  return {
    kind: classifyFeed(items, feed.hasPodcastCategory),
    title: convertToPlainText(feed.title),
    description: convertToPlainText(feed.description),
    siteUrl: resolveHttpUrl(feed.siteUrl, baseUrl),
    imageUrl: resolveHttpUrl(feed.imageUrl, baseUrl),
    logoUrl: resolveHttpUrl(feed.logoUrl, baseUrl),
    language: feed.language ?? null,
    items,
  };
}

function classifyFeed(items: ParsedItem[], hasPodcastCategory = false): ParsedFeed['kind'] {
  if (items.length === 0) return hasPodcastCategory ? 'podcast' : 'rss';
  const audioShare = items.filter((item) => item.audioUrl).length / items.length;
  const minAudioShare = hasPodcastCategory
    ? MIN_AUDIO_SHARE.withPodcastCategory
    : MIN_AUDIO_SHARE.withoutPodcastCategory;
  if (audioShare >= minAudioShare) return 'podcast';
  return items.every((item) => item.isVideoPage) ? 'channel' : 'rss';
}
