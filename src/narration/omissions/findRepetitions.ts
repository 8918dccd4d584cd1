import { groupBy, maxBy, partition, uniq, uniqBy } from 'es-toolkit/array';
import { inRange, sumBy } from 'es-toolkit/math';
import type { TextBlock } from '../../articles/blocks';
import { buildComparisonKey } from '../buildComparisonKey';
import { ROUGH_SENTENCE_PATTERN } from '../items/boilerplateKeys';
import {
  getQuoteId,
  isHeading,
  isInList,
  isItalic,
  isLink,
  LEAD_IN_PATTERN,
  listRuns,
  type Paragraph,
} from './paragraphs';

/** A shorter text, such as a refrain or a label in a series, is repeated on purpose. */
const MIN_REPEATED_KEY_LENGTH = 60;
const MIN_PULL_QUOTE_KEY_LENGTH = 24;
const MAX_PULL_QUOTE_KEY_LENGTH = 320;
/** In blocks. The bound keeps the time linear. */
const MAX_PULL_QUOTE_DISTANCE = 50;
/** In blocks. A plain paragraph is a pull quote only as an exact copy of a quotation this near. */
const MAX_PLAIN_QUOTE_DISTANCE = 4;
/** A pull quote is often shortened, or followed by its speaker's name, so it is compared in parts. */
const KEY_PART_PATTERN = /.{12}/g;
const MIN_SHARED_FRACTION = 0.7;
/** This much of an unmarked pull quote is unchanged, which makes the search for its source fast. */
const OPENING_KEY_LENGTH = 40;
const MIN_TITLE_WORD_COUNT = 4;
/** A second headline or a standfirst is among these. */
const OPENING_PARAGRAPH_COUNT = 2;
const HEADER_PARAGRAPH_COUNT = 10;
const MIN_CONTENTS_ITEM_COUNT = 3;
/** A shorter run, such as the features that two products share, is a copy only next to its original. */
const MIN_SECTION_KEY_LENGTH = 800;

/** Finds the copies of `title`, which may have a few words more or fewer. */
export function findTitleCopies(paragraphs: Paragraph[], title: string): Paragraph[] {
  const titleKey = buildComparisonKey(title);
  const titleWords = listWords(title);
  return paragraphs.filter(({ block, key }, index) => {
    // A list of frequent questions often has the one in the title.
    if (index >= HEADER_PARAGRAPH_COUNT && block.text.endsWith('?')) return false;
    if (key === titleKey) return true;
    const isOpening = index < OPENING_PARAGRAPH_COUNT && !/[.!…:。]["”“»]?$/.test(block.text);
    if (titleWords.length < MIN_TITLE_WORD_COUNT || key.length > 2 * titleKey.length) return false;
    if (isInList(block) || !(isOpening || isHeading(block))) return false;
    const words = uniq(listWords(block.text));
    const sharedCount = words.filter((word) => titleWords.includes(word)).length;
    const coversTitle = sharedCount >= titleWords.length * MIN_SHARED_FRACTION;
    const isMostlyTitle =
      sharedCount >= Math.max(MIN_TITLE_WORD_COUNT, words.length * MIN_SHARED_FRACTION);
    return isOpening ? coversTitle || isMostlyTitle : coversTitle && sharedCount === words.length;
  });
}

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the indexes of the blocks after a colon, where the author repeats a text on purpose. */
function findIntroducedIndexes(paragraphs: Paragraph[]): Set<number> {
  const leadIns = paragraphs.filter(({ block }) => LEAD_IN_PATTERN.test(block.text.slice(-1)));
  return new Set(leadIns.map(({ blockIndex }) => blockIndex + 1));
}

/** Each item of a series has its question, or its fact after a label. */
function isTemplateField({ text, spans }: TextBlock): boolean {
  return spans.every(({ href }) => href === null) && /^[^.:]{3,30}: |\?$/.test(text);
}

/** Finds the paragraphs that repeat an earlier one, except after a colon or a repeated label. */
export function findDuplicates(paragraphs: Paragraph[]): Paragraph[] {
  const earlierKeys = new Set<string>();
  const introducedIndexes = findIntroducedIndexes(paragraphs);
  let followsRepeatedLabel = false;
  return paragraphs.filter(({ block, blockIndex, key }, index) => {
    const isRepeated = earlierKeys.has(key);
    const isIntroduced =
      followsRepeatedLabel ||
      introducedIndexes.has(blockIndex) ||
      (isRepeated && isTemplateField(block));
    const isLongRepetition = isRepeated && key.length >= MIN_REPEATED_KEY_LENGTH && !isIntroduced;
    followsRepeatedLabel = isRepeated && !isLongRepetition;
    const isImmediateRepetition = key === paragraphs[index - 1]?.key;
    const isEchoedHeading =
      isHeading(block) &&
      /[.?!]$/.test(block.text) &&
      paragraphs[index + 1]?.block.text.startsWith(`${block.text} `);
    earlierKeys.add(key);
    return !isInList(block) && (isLongRepetition || isImmediateRepetition || isEchoedHeading);
  });
}

/** Finds the later copies of a run of paragraphs, which a page has once for each screen size. */
export function findRepeatedSections(paragraphs: Paragraph[]): Paragraph[] {
  const joinKeys = (run: Paragraph[]): string => run.map(({ key }) => key).join('');
  const storyKey = joinKeys(paragraphs);
  const originals = new Set(uniqBy(paragraphs, ({ key }) => key));
  return listRuns(paragraphs, (paragraph) => !originals.has(paragraph))
    .filter((run) => {
      const runKey = joinKeys(run);
      if (runKey.length < MIN_REPEATED_KEY_LENGTH) return false;
      if (runKey.length < MIN_SECTION_KEY_LENGTH) return storyKey.includes(runKey + runKey);
      return storyKey.indexOf(runKey) < storyKey.lastIndexOf(runKey);
    })
    .flat();
}

/** Finds the quotes and the standfirst that display words which the body has too. */
export function findPullQuotes(paragraphs: Paragraph[]): Paragraph[] {
  const [quoted, unquoted] = partition(paragraphs, ({ block }) => getQuoteId(block) !== undefined);
  const unquotedByIndex: Paragraph[] = [];
  for (const paragraph of unquoted) unquotedByIndex[paragraph.blockIndex] = paragraph;
  const listNeighbours = (blockIndex: number, distance = MAX_PULL_QUOTE_DISTANCE): Paragraph[] =>
    unquotedByIndex
      .slice(Math.max(0, blockIndex - distance), blockIndex + distance)
      .filter(Boolean);

  const quotes = Object.values(groupBy(quoted, ({ block }) => getQuoteId(block) ?? 0));
  const pullQuotes = quotes.filter((quote) => {
    // Its speaker's name is in a line of its own.
    const lines = quote.flatMap(({ block }) => block.text.split('\n'));
    const longestKey = buildComparisonKey(maxBy(lines, ({ length }) => length) ?? '');
    const isShort = sumBy(quote, ({ key }) => key.length) <= MAX_PULL_QUOTE_KEY_LENGTH;
    return isShort && isMostlyIn(longestKey, listNeighbours(quote[0]?.blockIndex ?? 0));
  });
  const unmarkedPullQuotes = unquoted.filter(({ block, blockIndex, key }) => {
    const hasQuoteLength = inRange(key.length, OPENING_KEY_LENGTH, MAX_PULL_QUOTE_KEY_LENGTH);
    if (!hasQuoteLength) return false;
    const isMarked = isDisplayedAsQuote(block);
    if (!isMarked && (block.tag !== 'p' || isInList(block) || !block.text.endsWith('.'))) {
      return false;
    }
    const opening = key.slice(0, OPENING_KEY_LENGTH);
    const sources = listNeighbours(
      blockIndex,
      isMarked ? undefined : MAX_PLAIN_QUOTE_DISTANCE,
    ).filter(
      (other) =>
        other.key.length > key.length &&
        (isMarked
          ? other.key.includes(opening)
          : other.key.includes(key) && /["”“»]/.test(other.block.text)),
    );
    return isMostlyIn(key, sources);
  });
  const introducedIndexes = findIntroducedIndexes(paragraphs);
  const copies = [...pullQuotes, ...unmarkedPullQuotes.map((quote) => [quote])].filter(
    (quote) => !introducedIndexes.has(quote[0]?.blockIndex ?? 0),
  );
  return [...copies.flat(), ...findStandfirst(unquoted)];
}

/** Outside a `blockquote`, a pull quote has quotation marks, or is a sentence with emphasis. */
function isDisplayedAsQuote(block: TextBlock): boolean {
  if (/^["“„«‘]/.test(block.text)) return true;
  if (isInList(block) || !block.text.endsWith('.') || /^\d/.test(block.text)) return false;
  return block.tag !== 'p' || block.spans.every(({ marks }) => marks.length > 0);
}

/** Finds a first paragraph that copies the lead, or that joins sentences from all over the body. */
function findStandfirst([first, ...body]: Paragraph[]): Paragraph[] {
  if (!first || first.key.length < MIN_REPEATED_KEY_LENGTH) return [];
  const { block, key } = first;
  const leads = body.slice(0, 3).filter((lead) => lead.key.length > key.length);
  const isExtract = body.some((other) => other.key === key)
    ? isItalic(block)
    : isDigestOf(block.text, body);
  return isExtract || isMostlyIn(key, leads) ? [first] : [];
}

function isDigestOf(text: string, paragraphs: Paragraph[]): boolean {
  const sentenceKeys = text.match(ROUGH_SENTENCE_PATTERN)?.map(buildComparisonKey) ?? [];
  return sentenceKeys.every((sentenceKey) =>
    paragraphs.some(({ key }) => key.includes(sentenceKey)),
  );
}

function isMostlyIn(key: string, paragraphs: Paragraph[]): boolean {
  if (key.length < MIN_PULL_QUOTE_KEY_LENGTH) return false;
  const parts = key.match(KEY_PART_PATTERN) ?? [];
  // A quotation in the body can continue in the next paragraph.
  return paragraphs.some((paragraph, index) => {
    const text = paragraph.key + (paragraphs[index + 1]?.key ?? '');
    return parts.filter((part) => text.includes(part)).length >= parts.length * MIN_SHARED_FRACTION;
  });
}

/** Finds the lists that only name the story's own headings. */
export function findTablesOfContents(paragraphs: Paragraph[]): Paragraph[] {
  const removeNumber = (key: string): string => key.replace(/^\d+/, '');
  const [items, others] = partition(paragraphs, ({ block }) => isInList(block));
  const headingKeys = new Set(
    others.filter(({ block }) => isHeading(block)).map(({ key }) => removeNumber(key)),
  );
  const namesHeading = ({ key }: Paragraph): boolean => headingKeys.has(removeNumber(key));
  const lists = Object.values(groupBy(items, ({ block }) => block.containers[0]?.id ?? 0)).filter(
    (list) => {
      const count = list.filter((item) => isLink(item.block) && namesHeading(item)).length;
      return count >= Math.max(MIN_CONTENTS_ITEM_COUNT, list.length / 2);
    },
  );
  const unmarkedLists = listRuns(others, (other) => namesHeading(other) && !isHeading(other.block));
  return [
    ...lists,
    ...unmarkedLists.filter(({ length }) => length >= MIN_CONTENTS_ITEM_COUNT),
  ].flat();
}
