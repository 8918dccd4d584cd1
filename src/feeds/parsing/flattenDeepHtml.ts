import { Parser } from 'htmlparser2';
import { MAX_HTML_DEPTH } from '../limits';

/** The upper bound keeps the regex engine's backtracking stack small. */
const ADJACENT_TAGS_PATTERN = /(?:<[a-zA-Z/!][^<>]*>?\s*){1,1000}/g;

/** Removes every tag from the first element deeper than `MAX_HTML_DEPTH` on, and keeps the text. */
export function flattenDeepHtml(html: string): string {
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
