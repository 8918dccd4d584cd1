export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Parsing is synchronous and needs many times the document's size in memory. */
export const MAX_FEED_BYTES = 20 * BYTES_PER_MEGABYTE;

/** Parsing time depends more on the count of XML tags or JSON brackets than on the size. */
export const MAX_FEED_TAG_COUNT = 300_000;

export const MAX_FEED_ITEM_COUNT = 10_000;

/** High enough for an article whose publisher leaves a tag open in every paragraph. */
export const MAX_HTML_DEPTH = 1000;

export const MAX_OPML_BYTES = 2 * BYTES_PER_MEGABYTE;

export const MAX_OPML_ENTRY_COUNT = 5000;
