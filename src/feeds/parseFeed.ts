import { decodeText } from '../utils/decodeText';
import { removeLogins } from '../utils/urlLogins';
import { resolveHttpUrl } from '../utils/urls';
import { FeedError } from './feedError';
import { MAX_FEED_BYTES, MAX_FEED_ITEM_COUNT } from './limits';
import { classifyFeed, type FeedKind } from './parsing/classifyFeed';
import { convertToPlainText } from './parsing/feedText';
import { normalizeItem, type ParsedItem } from './parsing/normalizeItem';
import { parseJsonBatches } from './parsing/parseJsonBatches';
import { parseXmlBatches } from './parsing/parseXmlBatches';
import type { RawFeed } from './parsing/rawFeed';
import { BATCH_LENGTH } from './parsing/splitXml';

export interface ParsedFeed {
  kind: FeedKind;
  title: string | null;
  description: string | null;
  siteUrl: string | null;
  /** A square icon or cover. */
  imageUrl: string | null;
  /** An image of any shape, often a wide banner. */
  logoUrl: string | null;
  language: string | null;
  /** The address to which a show says that it has moved. */
  newFeedUrl: string | null;
  /** In document order, before deduplication. */
  items: ParsedItem[];
}

interface FeedSource {
  bytes: Uint8Array;
  feedUrl: string;
  /** The `charset` parameter of the response's `Content-Type`. */
  charset?: string;
}

interface Batch {
  feed: RawFeed;
  items: ParsedItem[];
}

/** Parses RSS 2.0, RSS 1.0, Atom or JSON Feed. Any other input throws a `FeedError`. */
export function parseFeed(source: FeedSource): ParsedFeed {
  return mergeBatches([...parseBatches(source)], source.feedUrl);
}

/** Like `parseFeed`, but awaits `yieldToEventLoop` first, and after each batch of a large feed. */
export async function parseFeedAsync(
  source: FeedSource,
  yieldToEventLoop: () => Promise<void>,
): Promise<ParsedFeed> {
  // Responses arrive in bursts, and an event of playback would otherwise wait for all their parses.
  await yieldToEventLoop();
  if (source.bytes.length <= BATCH_LENGTH) return parseFeed(source);
  const batches: Batch[] = [];
  for (const batch of parseBatches(source)) {
    batches.push(batch);
    await yieldToEventLoop();
  }
  return mergeBatches(batches, source.feedUrl);
}

function* parseBatches({ bytes, feedUrl, charset }: FeedSource): Generator<Batch> {
  if (bytes.length > MAX_FEED_BYTES) throw new FeedError('tooLarge');
  const text = decodeText(bytes, charset).trim();
  let itemCount = 0;
  for (const feed of text.startsWith('{') ? parseJsonBatches(text) : parseXmlBatches(text)) {
    itemCount += feed.items.length;
    if (itemCount > MAX_FEED_ITEM_COUNT) throw new FeedError('tooLarge');
    const baseUrl = getBaseUrl(feed, feedUrl);
    yield { feed, items: feed.items.map((item) => normalizeItem(item, baseUrl)) };
  }
}

function getBaseUrl(feed: RawFeed, feedUrl: string): string {
  // A relative link would otherwise inherit a private feed's login or token, and be shared with it.
  const documentUrl = removeLogins(feedUrl).replace(/\?.*/, '');
  return resolveHttpUrl(feed.baseUrl, documentUrl) ?? documentUrl;
}

function mergeBatches(batches: Batch[], feedUrl: string): ParsedFeed {
  const feed = batches[0]?.feed ?? { items: [] };
  const items = batches.flatMap((batch) => batch.items);
  const baseUrl = getBaseUrl(feed, feedUrl);
  return {
    kind: classifyFeed(items, feed.hasPodcastCategory),
    title: convertToPlainText(feed.title),
    description: convertToPlainText(feed.description),
    siteUrl: resolveHttpUrl(feed.siteUrl, baseUrl),
    imageUrl: resolveHttpUrl(feed.imageUrl, baseUrl),
    logoUrl: resolveHttpUrl(feed.logoUrl, baseUrl),
    language: feed.language ?? null,
    newFeedUrl: resolveHttpUrl(feed.newFeedUrl),
    items,
  };
}
