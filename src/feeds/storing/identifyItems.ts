import { uniqBy } from 'es-toolkit/array';
import { convertHtmlToText } from '../../utils/convertHtmlToText';
import { truncateText } from '../../utils/truncateText';
import { limitHtml } from '../parsing/limitHtml';
import type { ParsedItem } from '../parsing/normalizeItem';
import { DERIVED_GUID_PREFIX } from './matchItems';

/** An item with the values that storage requires and that a publisher may omit. */
export type IdentifiedItem = ParsedItem & {
  guid: string;
  title: string;
  publishedAt: Date;
  /** The publisher's own date, which `publishedAt` replaces if it is missing or in the future. */
  declaredDate: Date | null;
};

/** The title of an item that has neither a title nor a text. */
export const MISSING_TITLE = 'Untitled';

const MAX_TITLE_LENGTH = 500;
const MAX_DERIVED_TITLE_LENGTH = 80;
/** UTF-8 cannot encode one, so the stored guid would not equal the item's. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** Fills in each item's missing guid, title and date, and drops an item that repeats another. */
export function identifyItems(items: ParsedItem[]): IdentifiedItem[] {
  const now = Date.now();
  const identifiedItems = items.map((item, index) => {
    const title = truncateText(item.title ?? deriveTitle(item.contentHtml ?? ''), MAX_TITLE_LENGTH);
    const titledItem = { ...item, title, declaredDate: item.publishedAt };
    const guid = item.guid ?? deriveGuid(titledItem);
    // A future date would pin the item to the top. The offset keeps undated items in order.
    const publishedAt = new Date(Math.min(item.publishedAt?.getTime() ?? now, now - index));
    return { ...titledItem, guid: guid.replace(LONE_SURROGATE_PATTERN, '\ufffd'), publishedAt };
  });
  return dropCopies(uniqBy(identifiedItems, ({ guid }) => guid));
}

function deriveGuid(item: Omit<IdentifiedItem, 'guid' | 'publishedAt'>): string {
  const { url, audioUrl, videoUrl, declaredDate, title } = item;
  return (
    DERIVED_GUID_PREFIX + [url, audioUrl ?? videoUrl, declaredDate?.getTime(), title].join(' ')
  );
}

/** Drops each item that differs from an earlier one only in its guid. */
function dropCopies(items: IdentifiedItem[]): IdentifiedItem[] {
  const contentByKey = new Map<string, string | null>();
  return items.filter((item) => {
    const key = deriveGuid(item);
    const isCopy = contentByKey.get(key) === item.contentHtml;
    contentByKey.set(key, item.contentHtml);
    return !isCopy;
  });
}

/** Titles an untitled item, such as a microblog post, with the start of its text. */
export function deriveTitle(contentHtml: string): string {
  const text = convertHtmlToText(limitHtml(contentHtml));
  return truncateText(text, MAX_DERIVED_TITLE_LENGTH) || MISSING_TITLE;
}
