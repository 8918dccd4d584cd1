import { Parser } from 'htmlparser2';
import { decodeText } from '../../utils/decodeText';
import { resolveHttpUrl } from '../../utils/urls';
import type { Download } from '../fetching/downloadDocument';

export interface PageLink {
  url: string;
  /** The tokens of `rel`, in lower case. */
  relations: string[];
  type: string;
  title: string | null;
}

/** Tokenizing only these tags is many times faster than tokenizing a whole home page. */
const LINK_TAG_PATTERN = /<(?:link|base)\s[^<>]*>|<a\s(?=[^<>]*\b(?:rss|atom|feed)\b)[^<>]*>/gi;
const MAX_TAG_COUNT = 500;

/** Lists the `link` elements of `page`, and the anchors that mention a feed. */
export function parsePageLinks(page: Download): PageLink[] {
  const links: PageLink[] = [];
  let baseUrl = page.finalUrl;
  const parser = new Parser({
    onopentag(tagName, { href, rel = '', type = '', title = '' }) {
      const url = resolveHttpUrl(href, baseUrl);
      if (!url) return;
      const relations = rel.toLowerCase().split(/\s+/);
      if (tagName === 'base') baseUrl = url;
      else links.push({ url, relations, type: type.toLowerCase(), title: title.trim() || null });
    },
  });
  const tags = decodeText(page.bytes, page.charset).match(LINK_TAG_PATTERN) ?? [];
  parser.end(tags.slice(0, MAX_TAG_COUNT).join(''));
  return links;
}
