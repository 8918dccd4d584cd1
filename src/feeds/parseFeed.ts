import { resolveHttpUrl } from '../utils/urls';
import { FeedError } from './feedError';
import { MAX_FEED_BYTES, MAX_FEED_ITEM_COUNT } from './limits';
import { classifyFeed, type FeedKind } from './parsing/classifyFeed';
import { decodeText } from './parsing/decodeText';
import { convertToPlainText } from './parsing/feedText';
import { normalizeItem, type ParsedItem } from './parsing/normalizeItem';
import { parseJsonBatches } from './parsing/parseJsonBatches';
import { parseXmlBatches } from './parsing/parseXmlBatches';
import type { RawFeed } from './parsing/rawFeed';
import { BATCH_LENGTH } from './parsing/splitXml';
import { removeLogins } from './urlLogins';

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
  /** In document order, before deduplication. */
  items: ParsedItem[];
}

interface FeedSource {
  bytes: Uint8Array;
  feedUrl: string;
  /** The `charset` parameter of the response's `Content-Type`. */
  charset?: string;
}

/**
 * Parses RSS 2.0, RSS 1.0, Atom or JSON Feed, and rejects any other input with a `FeedError`.
 * Awaits `yieldToEventLoop` after each batch of a large feed's items.
 */
export async function parseFeed(
  { bytes, feedUrl, charset }: FeedSource,
  yieldToEventLoop: () => Promise<void>,
): Promise<ParsedFeed> {
  if (bytes.length > MAX_FEED_BYTES) throw new FeedError('tooLarge');
  const text = decodeText(bytes, charset).trim();
  const batches = text.startsWith('{') ? parseJsonBatches(text) : parseXmlBatches(text);
  const items: ParsedItem[] = [];
  let lastBatch: RawFeed = { items: [] };
  for (const batch of batches) {
    if (items.length + batch.items.length > MAX_FEED_ITEM_COUNT) throw new FeedError('tooLarge');
    const baseUrl = getBaseUrl(batch, feedUrl);
    items.push(...batch.items.map((item) => normalizeItem(item, baseUrl)));
    lastBatch = batch;
    if (text.length > BATCH_LENGTH) await yieldToEventLoop();
  }
  return normalizeFeed(lastBatch, items, getBaseUrl(lastBatch, feedUrl));
}

function getBaseUrl(feed: RawFeed, feedUrl: string): string {
  // A relative link would otherwise inherit a private feed's login or token, and be shared with it.
  const documentUrl = removeLogins(feedUrl).replace(/\?.*/, '');
  return resolveHttpUrl(feed.baseUrl, documentUrl) ?? documentUrl;
}

function normalizeFeed(feed: RawFeed, items: ParsedItem[], baseUrl: string): ParsedFeed {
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
