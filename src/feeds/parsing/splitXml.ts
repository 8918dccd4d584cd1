import { FeedError } from '../feedError';
import { MAX_FEED_ITEM_COUNT, MAX_FEED_TAG_COUNT } from '../limits';

/** Each batch has a fixed cost of about a tenth of its parsing time. */
export const BATCH_LENGTH = 100_000;

/** Native string searches skip a CDATA section, whereas the parser interprets other characters. */
const CDATA_CHARACTER_WEIGHT = 1 / 8;

const ITEM_TAG_PATTERN = /<\/?(?:item|entry)[\s>]/y;

interface TagPosition {
  offset: number;
  /** Like `offset`, with each character in a CDATA section counted as `CDATA_CHARACTER_WEIGHT`. */
  weightedOffset: number;
}

/** Splits a feed into complete documents, each with all its metadata and a batch of its items. */
export function splitXml(xml: string): string[] {
  if (xml.length <= BATCH_LENGTH) return [xml];
  const [itemsStart, ...itemEnds] = findItemBoundaries(xml);
  const itemsEnd = itemEnds.at(-1);
  if (itemsStart === undefined || itemsEnd === undefined) return [xml];

  const header = xml.slice(0, itemsStart.offset);
  const footer = xml.slice(itemsEnd.offset);
  // Each batch repeats the feed's metadata, so long metadata requires larger batches to keep the
  // total size linear.
  const minLength = Math.max(BATCH_LENGTH, header.length + footer.length);
  const documents: string[] = [];
  let batchStart = itemsStart;
  for (const itemEnd of itemEnds) {
    const weightedLength = itemEnd.weightedOffset - batchStart.weightedOffset;
    if (weightedLength < minLength && itemEnd !== itemsEnd) continue;
    documents.push(header + xml.slice(batchStart.offset, itemEnd.offset) + footer);
    batchStart = itemEnd;
  }
  return documents;
}

/**
 * Returns the position of the first item, and then that of the tag after each item. Returns none
 * unless the items are consecutive siblings.
 */
function findItemBoundaries(xml: string): TagPosition[] {
  const starts: TagPosition[] = [];
  const ends: TagPosition[] = [];
  let followsItem = false;
  for (const position of findTagPositions(xml)) {
    if (followsItem) ends.push(position);
    ITEM_TAG_PATTERN.lastIndex = position.offset;
    const isItemTag = ITEM_TAG_PATTERN.test(xml);
    const isItemEndTag = isItemTag && xml.startsWith('</', position.offset);
    if (isItemTag && !isItemEndTag) starts.push(position);
    followsItem = isItemEndTag;
  }
  if (starts.length > MAX_FEED_ITEM_COUNT) throw new FeedError('tooLarge');

  const areConsecutive =
    starts.length === ends.length && starts.slice(1).every((start, index) => start === ends[index]);
  return areConsecutive ? [...starts.slice(0, 1), ...ends] : [];
}

/** Returns the position of each tag that is outside CDATA sections and comments. */
function findTagPositions(xml: string): TagPosition[] {
  const positions: TagPosition[] = [];
  let cdataLength = 0;
  let offset = xml.indexOf('<');
  for (let tagCount = 1; offset !== -1; tagCount += 1) {
    if (tagCount > MAX_FEED_TAG_COUNT) throw new FeedError('tooLarge');
    if (xml.startsWith('<![CDATA[', offset)) {
      const endOffset = xml.indexOf(']]>', offset);
      cdataLength += endOffset - offset;
      offset = endOffset;
    } else if (xml.startsWith('<!--', offset)) {
      offset = xml.indexOf('-->', offset);
    } else {
      const weightedOffset = offset - cdataLength * (1 - CDATA_CHARACTER_WEIGHT);
      positions.push({ offset, weightedOffset });
    }
    if (offset === -1) throw new FeedError('malformed');
    offset = xml.indexOf('<', offset + 1);
  }
  return positions;
}
