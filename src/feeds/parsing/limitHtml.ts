import { Parser } from 'htmlparser2';
import { MAX_HTML_DEPTH, MAX_HTML_LENGTH } from '../limits';

/** The upper bound keeps the regex engine's backtracking stack small. */
const ADJACENT_TAGS_PATTERN = /(?:<[a-zA-Z/!][^<>]*>?\s*){1,1000}/g;
const BASE64_PAYLOAD_PATTERN = /;base64,[\w+/=]+/g;

/** Bounds the length and the depth of an item's content, and so the cost of every later use. */
export function limitHtml(html: string): string {
  // Inline images, which the Reader does not show, are the usual cause of such a length.
  const shortenedHtml =
    html.length > MAX_HTML_LENGTH ? html.replace(BASE64_PAYLOAD_PATTERN, ',') : html;
  return flattenDeepHtml(shortenedHtml.slice(0, MAX_HTML_LENGTH));
}

/** Removes every tag from the first element deeper than `MAX_HTML_DEPTH` on, and keeps the text. */
function flattenDeepHtml(html: string): string {
  const hasFewTags = html.split('<', MAX_HTML_DEPTH + 1).length <= MAX_HTML_DEPTH;
  if (hasFewTags) return html;
  const index = findDepthLimitIndex(html);
  return html.slice(0, index) + html.slice(index).replace(ADJACENT_TAGS_PATTERN, ' ');
}

/** Returns `html.length` if no element is deeper than `MAX_HTML_DEPTH`. */
function findDepthLimitIndex(html: string): number {
  let index = html.length;
  let depth = 0;
  const parser = new Parser({
    onopentagname() {
      depth += 1;
      if (depth <= MAX_HTML_DEPTH) return;
      index = parser.startIndex;
      parser.pause();
    },
    onclosetag() {
      depth -= 1;
    },
  });
  parser.end(html);
  return index;
}
