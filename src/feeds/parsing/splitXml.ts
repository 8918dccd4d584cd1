import { FeedError } from '../feedError';
import { MAX_FEED_ITEM_COUNT, MAX_FEED_TAG_COUNT } from '../limits';

/** Each batch has a fixed cost of about a tenth of its parsing time. */
export const BATCH_LENGTH = 100_000;

const ITEM_TAG_PATTERN = /<\/?(?:item|entry)[\s>]/y;

/** Splits a feed into complete documents, each with all its metadata and a batch of its items. */
export function splitXml(xml: string): string[] {
  if (xml.length <= BATCH_LENGTH) return [xml];
  const [itemsStart, ...itemEnds] = findItemBoundaries(xml);
  const itemsEnd = itemEnds.at(-1);
  if (itemsStart === undefined || itemsEnd === undefined) return [xml];

  const header = xml.slice(0, itemsStart);
  const footer = xml.slice(itemsEnd);
  // Each batch repeats the feed's metadata, so long metadata requires larger batches to keep the
  // total size linear.
  const minLength = Math.max(BATCH_LENGTH, header.length + footer.length);
  const documents: string[] = [];
  let batchStart = itemsStart;
  for (const itemEnd of itemEnds) {
    if (itemEnd - batchStart < minLength && itemEnd !== itemsEnd) continue;
    documents.push(header + xml.slice(batchStart, itemEnd) + footer);
    batchStart = itemEnd;
  }
  return documents;
}

/**
 * Returns the offset of the first item, and then that of the tag after each item. Returns none
 * unless the items are consecutive siblings.
 */
function findItemBoundaries(xml: string): number[] {
  const starts: number[] = [];
  const ends: number[] = [];
  let followsItem = false;
  for (const offset of findTagOffsets(xml)) {
    if (followsItem) ends.push(offset);
    ITEM_TAG_PATTERN.lastIndex = offset;
    const isItemTag = ITEM_TAG_PATTERN.test(xml);
    const isItemEndTag = isItemTag && xml.startsWith('</', offset);
    if (isItemTag && !isItemEndTag) starts.push(offset);
    followsItem = isItemEndTag;
  }
  if (starts.length > MAX_FEED_ITEM_COUNT) throw new FeedError('tooLarge');

  const areConsecutive =
    starts.length === ends.length && starts.slice(1).every((start, index) => start === ends[index]);
  return areConsecutive ? [...starts.slice(0, 1), ...ends] : [];
}

/** Returns the offset of each tag that is outside CDATA sections and comments. */
function findTagOffsets(xml: string): number[] {
  const offsets: number[] = [];
  let offset = xml.indexOf('<');
  for (let tagCount = 1; offset !== -1; tagCount += 1) {
    if (tagCount > MAX_FEED_TAG_COUNT) throw new FeedError('tooLarge');
    if (xml.startsWith('<![CDATA[', offset)) offset = xml.indexOf(']]>', offset);
    else if (xml.startsWith('<!--', offset)) offset = xml.indexOf('-->', offset);
    else offsets.push(offset);
    if (offset === -1) throw new FeedError('malformed');
    offset = xml.indexOf('<', offset + 1);
  }
  return offsets;
}
