import { difference, groupBy, isSubset, maxBy, partition } from 'es-toolkit/array';
import { inRange, sumBy } from 'es-toolkit/math';
import type { TextBlock } from '../../../articles/blocks';
import { buildComparisonKey } from '../../buildComparisonKey';
import { ROUGH_SENTENCE_PATTERN } from '../../items/boilerplateKeys';
import {
  findIntroducedIndexes,
  getQuoteId,
  isHeading,
  isInList,
  isItalic,
  isSummary,
  type Paragraph,
} from '../paragraphs';
import { listWordPairs, listWords, measureOverlap } from './measureOverlap';

const MIN_QUOTE_KEY_LENGTH = 24;
const MIN_CALLOUT_KEY_LENGTH = 40;
const MAX_EXTRACT_KEY_LENGTH = 320;
const MIN_STANDFIRST_KEY_LENGTH = 60;
/** Of the word pairs. A pull quote is shortened, and a standfirst is reworded. */
const MIN_OVERLAP = 0.7;
const MIN_STANDFIRST_OVERLAP = 0.55;
/** In blocks. The bounds keep the time linear. */
const MAX_QUOTE_DISTANCE = 50;
const MAX_CALLOUT_DISTANCE = 5;
/** This much of an extract's start, middle or end is unchanged, which makes the search fast. */
const ANCHOR_LENGTH = 16;
/** A callout is one sentence of a paragraph that is this many times as long. */
const MIN_SOURCE_LENGTH_RATIO = 2;
const LEAD_PARAGRAPH_COUNT = 3;
/** A quotation, and at most a short attribution after it. */
const QUOTATION_PATTERN = /^["“„«]([^"“”„«»]+)["”“»][^"“”„«»]{0,50}$/;
/** A speaker's name and role: short, and not a sentence. */
const ATTRIBUTION_PATTERN = /^.{2,80}[^.!?:…"”“»。！？]$/;

type NeighbourLister = (blockIndex: number, maxDistance: number) => Paragraph[];

/** Finds the pull quotes, callouts and the standfirst that display words which the body has too. */
export function findExtracts(paragraphs: Paragraph[]): Paragraph[] {
  const [quoted, unquoted] = partition(paragraphs, ({ block }) => getQuoteId(block) !== undefined);
  const standfirst = findStandfirst(unquoted);
  const unquotedByIndex: Paragraph[] = [];
  for (const paragraph of difference(unquoted, standfirst)) {
    unquotedByIndex[paragraph.blockIndex] = paragraph;
  }
  const listNeighbours: NeighbourLister = (blockIndex, maxDistance) =>
    unquotedByIndex
      .slice(Math.max(0, blockIndex - maxDistance), blockIndex + maxDistance)
      .filter(Boolean);

  const introducedIndexes = findIntroducedIndexes(paragraphs);
  const extracts = [
    ...Object.values(groupBy(quoted, ({ block }) => getQuoteId(block) ?? 0)).filter((quote) =>
      isQuotedExtract(quote, listNeighbours),
    ),
    ...unquoted.filter((other) => isUnquotedExtract(other, listNeighbours)).map((other) => [other]),
  ]
    .filter((extract) => !introducedIndexes.has(extract[0]?.blockIndex ?? 0))
    .flat();
  const attributions = extracts
    .flatMap(({ blockIndex }) => unquotedByIndex[blockIndex + 1] ?? [])
    .filter(
      ({ block }) => !isHeading(block) && !isInList(block) && ATTRIBUTION_PATTERN.test(block.text),
    );
  return [...extracts, ...attributions, ...standfirst].filter(({ block }) => !isSummary(block));
}

function isQuotedExtract(quote: Paragraph[], listNeighbours: NeighbourLister): boolean {
  if (sumBy(quote, ({ key }) => key.length) > MAX_EXTRACT_KEY_LENGTH) return false;
  // Its speaker's name is in a line of its own.
  const lines = quote.flatMap(({ block }) => block.text.split('\n'));
  const text = maxBy(lines, ({ length }) => length) ?? '';
  const neighbours = listNeighbours(quote[0]?.blockIndex ?? 0, MAX_QUOTE_DISTANCE);
  // A quotation in the body can continue in the next paragraph.
  const keys = neighbours.map(({ key }, index) => key + (neighbours[index + 1]?.key ?? ''));
  return hasSource(QUOTATION_PATTERN.exec(text)?.[1] ?? text, keys);
}

function isUnquotedExtract(paragraph: Paragraph, listNeighbours: NeighbourLister): boolean {
  const { block, blockIndex, key } = paragraph;
  if (!inRange(key.length, MIN_CALLOUT_KEY_LENGTH, MAX_EXTRACT_KEY_LENGTH)) return false;
  const { text } = block;
  if (isDisplayedAsQuote(block)) {
    const keys = listNeighbours(blockIndex, MAX_QUOTE_DISTANCE).map((other) => other.key);
    const longerKeys = keys.filter(({ length }) => length > key.length);
    return hasSource(QUOTATION_PATTERN.exec(text)?.[1] ?? text, longerKeys);
  }
  if (block.tag !== 'p' || isInList(block) || !text.endsWith('.')) return false;

  const sources = listNeighbours(blockIndex, MAX_CALLOUT_DISTANCE).filter(
    (other) => other.key.length > key.length,
  );
  if (sources.some((other) => other.key.includes(key) && /["”“»]/.test(other.block.text))) {
    return true;
  }
  // Parallel sentences of the author's differ in a number or a name, which a callout never adds.
  if (/[\d:]/.test(text)) return false;
  const laterKeys = sources
    .filter((other) => other.blockIndex > blockIndex)
    .map((other) => other.key)
    .filter(({ length }) => length >= key.length * MIN_SOURCE_LENGTH_RATIO);
  return (
    hasSource(text, laterKeys, key) &&
    laterKeys.some((other) => measureOverlap(listWords(text), other) === 1)
  );
}

/** Outside a `blockquote`, a pull quote has quotation marks, or is a sentence with emphasis. */
function isDisplayedAsQuote(block: TextBlock): boolean {
  const { text, tag, spans } = block;
  if (/^["“„«‘]/.test(text)) return true;
  if (isInList(block) || /^\d/.test(text) || !/[.”]/.test(text.slice(-1))) return false;
  return tag !== 'p' || spans.every(({ marks }) => marks.length > 0);
}

/** Whether one of `sourceKeys` has most of the wording of `text`. */
function hasSource(text: string, sourceKeys: string[], key = buildComparisonKey(text)): boolean {
  if (key.length < MIN_QUOTE_KEY_LENGTH) return false;
  const start = key.slice(0, ANCHOR_LENGTH);
  const middle = key.slice((key.length - ANCHOR_LENGTH) / 2).slice(0, ANCHOR_LENGTH);
  const end = key.slice(-ANCHOR_LENGTH);
  const anchoredKeys = sourceKeys.filter(
    (other) => other.includes(start) || other.includes(middle) || other.includes(end),
  );
  if (anchoredKeys.length === 0) return false;
  const pairs = listWordPairs(listWords(text));
  return anchoredKeys.some((sourceKey) => measureOverlap(pairs, sourceKey) >= MIN_OVERLAP);
}

/** Finds a first paragraph that rewords the lead, or that joins sentences from all over the body. */
function findStandfirst([first, ...body]: Paragraph[]): Paragraph[] {
  if (!first || first.key.length < MIN_STANDFIRST_KEY_LENGTH) return [];
  const { block, key } = first;
  const isExtract = body.some((other) => other.key === key)
    ? isItalic(block)
    : isDigestOf(block.text, body);
  if (isExtract) return [first];
  if (key.length > 2 * MAX_EXTRACT_KEY_LENGTH) return [];

  const pairs = listWordPairs(listWords(block.text));
  const opening = key.slice(0, MIN_STANDFIRST_KEY_LENGTH);
  const rewordsLead = body
    .slice(0, LEAD_PARAGRAPH_COUNT)
    .filter(
      (lead) => lead.key.length > key.length && isSubset(listNumbers(lead), listNumbers(first)),
    )
    .some(
      (lead) =>
        lead.key.startsWith(opening) || measureOverlap(pairs, lead.key) >= MIN_STANDFIRST_OVERLAP,
    );
  return rewordsLead ? [first] : [];
}

/** Parallel reports, such as results, differ in little but these. */
function listNumbers({ block }: Paragraph): string[] {
  return block.text.match(/\d+/g) ?? [];
}

function isDigestOf(text: string, paragraphs: Paragraph[]): boolean {
  const sentenceKeys = text.match(ROUGH_SENTENCE_PATTERN)?.map(buildComparisonKey) ?? [];
  return sentenceKeys.every((sentenceKey) =>
    paragraphs.some(({ key }) => key.includes(sentenceKey)),
  );
}
