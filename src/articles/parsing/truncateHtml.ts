/** Parsing is synchronous, and its time and memory grow with both of these. */
const MAX_HTML_LENGTH = 1_000_000;
const MAX_TAG_COUNT = 50_000;

/** An image in a `data:` URL is never shown, and can exceed `MAX_HTML_LENGTH` by itself. */
const INLINE_DATA_PATTERN = /;base64,[\w+/]{1000}[\w+/]*/g;

/** Returns the start of `source` that is within `MAX_HTML_LENGTH` and `MAX_TAG_COUNT`. */
export function truncateHtml(source: string): { html: string; isTruncated: boolean } {
  const fullHtml = source.replace(INLINE_DATA_PATTERN, '');
  const html = fullHtml
    .slice(0, MAX_HTML_LENGTH)
    .split('<', MAX_TAG_COUNT + 1)
    .join('<');
  return { html, isTruncated: html.length < fullHtml.length };
}
