import { millisecondsInDay } from 'date-fns/constants';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FEED_BYTES = 20 * BYTES_PER_MEGABYTE;

/** Parsing time depends more on the count of XML tags, or JSON brackets and keys, than on size. */
export const MAX_FEED_TAG_COUNT = 300_000;

export const MAX_FEED_ITEM_COUNT = 10_000;

/** Outside CDATA, the XML parser needs up to 200 bytes for each character of one tag or text. */
export const MAX_XML_NODE_LENGTH = 1_000_000;

/** Of a title, a name or a feed's description. The rest is dropped. */
export const MAX_TEXT_LENGTH = 10_000;

/** Of an item's content. The rest is dropped. */
export const MAX_HTML_LENGTH = 1_000_000;

/** Building a batch of rows blocks the JavaScript thread, and inserting it does not. */
export const MAX_ITEMS_PER_INSERT = 100;

/** Without it, a wrong `Retry-After` would stop a feed's refreshes indefinitely. */
export const MAX_RETRY_AFTER_MS = millisecondsInDay;

export const MAX_OPML_BYTES = 2 * BYTES_PER_MEGABYTE;

export const MAX_OPML_ENTRY_COUNT = 5000;

export const MAX_OPML_FOLDER_COUNT = 1000;
