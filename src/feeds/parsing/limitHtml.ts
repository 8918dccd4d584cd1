import { MAX_HTML_LENGTH } from '../limits';

const BASE64_PAYLOAD_PATTERN = /;base64,[\w+/=]+/g;

/** Bounds the length of an item's content. `parseBlocks` bounds its depth and its tag count. */
export function limitHtml(html: string): string {
  // Inline images, which the Reader does not show, are the usual cause of such a length.
  const shortenedHtml =
    html.length > MAX_HTML_LENGTH ? html.replace(BASE64_PAYLOAD_PATTERN, ',') : html;
  return shortenedHtml.slice(0, MAX_HTML_LENGTH);
}
