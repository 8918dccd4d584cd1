import { uniqBy } from 'es-toolkit/array';
import { convertHtmlToText } from '../../utils/convertHtmlToText';
import { truncateText } from '../../utils/truncateText';
import { limitHtml } from '../parsing/limitHtml';
import type { ParsedItem } from '../parsing/normalizeItem';

/** An item with the values that storage requires and that a publisher may omit. */
export type IdentifiedItem = ParsedItem & { guid: string; title: string; publishedAt: Date };

const MAX_TITLE_LENGTH = 500;
const MAX_DERIVED_TITLE_LENGTH = 80;
/** UTF-8 cannot encode one, so the stored guid would not equal the item's. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** Fills in each item's missing guid, title and date, and drops an item whose guid repeats. */
export function identifyItems(items: ParsedItem[]): IdentifiedItem[] {
  const now = Date.now();
  const sharedUrls = findSharedUrls(items);
  const identifiedItems = items.map((item, index) => {
    const title = truncateText(item.title ?? deriveTitle(item.contentHtml ?? ''), MAX_TITLE_LENGTH);
    const ownUrl = sharedUrls.has(item.url) ? null : item.url;
    const guid =
      item.guid ?? ownUrl ?? item.audioUrl ?? `${item.publishedAt?.getTime() ?? ''}:${title}`;
    // A future date would pin the item to the top. The offset keeps undated items in order.
    const publishedAt = new Date(Math.min(item.publishedAt?.getTime() ?? now, now - index));
    return { ...item, guid: guid.replace(LONE_SURROGATE_PATTERN, '\ufffd'), title, publishedAt };
  });
  return uniqBy(identifiedItems, ({ guid }) => guid);
}

/** Some feeds link every item to the same page, so that the URL identifies none of them. */
export function findSharedUrls(items: ParsedItem[]): Set<string | null> {
  const seenUrls = new Set<string | null>();
  const sharedUrls = new Set<string | null>();
  for (const { url } of items) {
    if (seenUrls.has(url)) sharedUrls.add(url);
    seenUrls.add(url);
  }
  return sharedUrls;
}

/** Titles an untitled item, such as a microblog post, with the start of its text. */
export function deriveTitle(contentHtml: string): string {
  const text = convertHtmlToText(limitHtml(contentHtml));
  return truncateText(text, MAX_DERIVED_TITLE_LENGTH) || 'Untitled';
}
