import { type AnyFeed, parseFeed as parseAnyFeed } from 'feedsmith';
import { FeedError } from '../feedError';
import { MAX_FEED_ITEM_COUNT, MAX_FEED_TAG_COUNT } from '../limits';
import { decodeText } from './decodeText';
import { mapAtomFeed } from './mapAtomFeed';
import { mapJsonFeed } from './mapJsonFeed';
import { mapRssFeed } from './mapRssFeed';
import { prepareXml } from './prepareXml';
import type { RawFeed } from './rawFeed';

export function parseRawFeed(bytes: Uint8Array, charset: string | undefined): RawFeed {
  const { format, feed } = parseDocument(decodeText(bytes, charset).trim());
  if (format === 'atom') return mapAtomFeed(feed);
  if (format === 'json') return mapJsonFeed(feed);
  return mapRssFeed(feed);
}

function parseDocument(text: string): AnyFeed {
  const isJson = text.startsWith('{');
  if (isJson) assertBracketCount(text);
  const document = isJson ? text : prepareXml(text);
  try {
    // One item over the limit is enough for the caller to refuse the feed.
    return parseAnyFeed(document, { maxItems: MAX_FEED_ITEM_COUNT + 1 });
  } catch (error) {
    const isOtherJson = isJson && !text.includes('jsonfeed.org');
    throw new FeedError(isOtherJson ? 'notAFeed' : 'malformed', { cause: error });
  }
}

function assertBracketCount(json: string): void {
  const segments = json.split(/[[{]/, MAX_FEED_TAG_COUNT + 1);
  if (segments.length > MAX_FEED_TAG_COUNT) throw new FeedError('tooLarge');
}
