import { chunk } from 'es-toolkit/array';
import { parseJsonFeed } from 'feedsmith';
import { FeedError } from '../feedError';
import { MAX_FEED_ITEM_COUNT, MAX_FEED_TAG_COUNT } from '../limits';
import { mapJsonFeed } from './mapJsonFeed';
import type { RawFeed } from './rawFeed';

const ITEMS_PER_BATCH = 200;
const BRACKET_OR_KEY_PATTERN = /[[{]|"\s*:/;

/** Parses JSON Feed. Each result has the feed's metadata and a batch of its items. */
export function* parseJsonBatches(json: string): Generator<RawFeed> {
  const nodeCount = json.split(BRACKET_OR_KEY_PATTERN, MAX_FEED_TAG_COUNT + 1).length;
  if (nodeCount > MAX_FEED_TAG_COUNT) throw new FeedError('tooLarge');
  try {
    for (const batch of splitDocument(JSON.parse(json))) yield mapJsonFeed(parseJsonFeed(batch));
  } catch (error) {
    throw new FeedError(json.includes('jsonfeed.org') ? 'malformed' : 'notAFeed', { cause: error });
  }
}

function splitDocument(document: { items?: unknown }): object[] {
  if (!Array.isArray(document.items) || document.items.length === 0) return [document];
  // One item over the limit is enough for the caller to refuse the feed.
  const limitedItems = document.items.slice(0, MAX_FEED_ITEM_COUNT + 1);
  return chunk(limitedItems, ITEMS_PER_BATCH).map((items) => ({ ...document, items }));
}
