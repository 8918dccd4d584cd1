import { type AnyFeed, DetectError, parseFeed as parseAnyFeed } from 'feedsmith';
import { FeedError } from '../feedError';
import { MAX_FEED_ITEM_COUNT } from '../limits';
import { decodeText } from './decodeText';
import { mapAtomFeed } from './mapAtomFeed';
import { mapJsonFeed } from './mapJsonFeed';
import { mapRssFeed } from './mapRssFeed';
import { prepareXml } from './prepareXml';
import type { RawFeed } from './rawFeed';

export function parseRawFeed(bytes: Uint8Array, charset: string | undefined): RawFeed {
  const { format, feed } = parseDocument(bytes, charset);
  if (format === 'atom') return mapAtomFeed(feed);
  if (format === 'json') return mapJsonFeed(feed);
  return mapRssFeed(feed);
}

function parseDocument(bytes: Uint8Array, charset: string | undefined): AnyFeed {
  try {
    const text = decodeText(bytes, charset).trim();
    // One item over the limit is enough for the caller to refuse the feed.
    const options = { maxItems: MAX_FEED_ITEM_COUNT + 1 };
    return parseAnyFeed(text.startsWith('{') ? text : prepareXml(text), options);
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(error instanceof DetectError ? 'notAFeed' : 'malformed', { cause: error });
  }
}
