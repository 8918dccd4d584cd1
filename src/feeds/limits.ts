export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Parsing is synchronous and needs many times the document's size in memory. */
export const MAX_FEED_BYTES = 20 * BYTES_PER_MEGABYTE;

export const MAX_OPML_BYTES = 2 * BYTES_PER_MEGABYTE;
