import { partition, takeRightWhile, union } from 'es-toolkit/array';
import { listLinks } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { buildComparisonKey, SYMBOL_CLASS } from '../buildComparisonKey';
import {
  BYLINE_PATTERN,
  ENDINGS,
  LABELLED_ADDRESS_PATTERN,
  MAILING_FOOTER_PATTERN,
  METADATA_LINES,
  OPENING_LABEL_PATTERN,
  STATUS_TERMS,
} from './generatedPhrases';
import { listMatches, listSpans, type Segment, sliceSegment } from './segments';

const HEADER_LINE_COUNT = 4;
const FOOTER_LINE_COUNT = 8;
/** A longer text is prose. */
const MAX_GENERATED_LENGTH = 300;
const MAX_BUTTON_WORD_COUNT = 4;
const MAX_ATTRIBUTION_WORD_COUNT = 25;
const MIN_ADDRESS_COUNT = 2;

function compileWholeText(phrases: string[]): RegExp {
  const symbols = `${SYMBOL_CLASS}{0,8}`;
  return new RegExp(`^${symbols}(?:${phrases.join('|')})${symbols}$`, 'i');
}

const METADATA_PATTERN = compileWholeText(METADATA_LINES);
const ENDING_PATTERN = compileWholeText(ENDINGS);
const STATUS_TERM_PATTERN = new RegExp(`\\b(?:${STATUS_TERMS.join('|')})\\b`, 'gi');
/** Also before a final parenthesis. A feed that strips its markup loses the space between paragraphs. */
const SENTENCE_BREAK_PATTERN = /[.!?…。\]]["”’»)]?(?:\s+|(?=[A-Z[(]))| (?=\([^()]{1,120}\)$)/g;
const FINAL_HASHTAGS_PATTERN =
  /(?<=^|[^\p{L}\d, ] |\/\S{1,200} )#\p{L}[^\s#]*$|(?<!\S)#\p{L}[^\s#]*(?: #[^\s#]+){1,30}$/gu;

/** Finds the metadata, counters, tags and footers around the text of a feed's item. */
export function findGeneratedText(lines: Segment[], title: string): Segment[] {
  const isQuoted = ({ block }: Segment): boolean => block.containers[0]?.tag === 'blockquote';
  const header = lines.slice(0, HEADER_LINE_COUNT).filter((line) => !isQuoted(line));
  const footer = lines.slice(-FOOTER_LINE_COUNT).filter((line) => !isQuoted(line));
  const edges = union(header, footer);
  const laterFooter = footer.filter((line) => line !== lines[0]);
  const mailingIndex = laterFooter.findIndex(({ text }) => MAILING_FOOTER_PATTERN.test(text));
  return [
    ...header.flatMap((line) => listMatches(line, OPENING_LABEL_PATTERN)),
    ...edges.filter(
      ({ text }) => text.length <= MAX_GENERATED_LENGTH && METADATA_PATTERN.test(text),
    ),
    ...header.filter(({ block, text }) => block.tag === 'p' && BYLINE_PATTERN.test(text)),
    ...edges.flatMap((line) => findEnding(line, title, line === lines.at(-1))),
    ...footer.flatMap((line) => listMatches(line, FINAL_HASHTAGS_PATTERN)),
    ...laterFooter.filter((line) => isAttribution(line, title)),
    ...findFinalButtons(lines),
    ...findFinalAddresses(lines),
    ...(mailingIndex >= 0 ? laterFooter.slice(mailingIndex) : []),
  ];
}

/** Finds the generated sentences that end `line`, which may be all of it. */
function findEnding(line: Segment, title: string, isLast: boolean): Segment[] {
  const breaks = [...line.text.matchAll(SENTENCE_BREAK_PATTERN)];
  const startIndexes = [0, ...breaks.map(({ 0: text, index }) => index + text.length)];
  let endIndex = line.text.length;
  for (const startIndex of startIndexes.reverse()) {
    const ending = sliceSegment(line, startIndex, endIndex);
    const text = ending.text.trim();
    if (text.length > MAX_GENERATED_LENGTH) break;
    // A label such as "Continue reading" is often followed by the title.
    const isPhrase = ENDING_PATTERN.test(text) || ENDING_PATTERN.test(text.replace(title, ''));
    const isByline = BYLINE_PATTERN.test(text.replace(/\.$/, ''));
    if (isPhrase || isStatus(text, line) || (isLast && (isTagList(ending) || isByline))) {
      endIndex = startIndex;
    }
  }
  return endIndex < line.text.length ? [sliceSegment(line, endIndex)] : [];
}

/** With a full stop, in quotes, as a heading or in a list, "Discuss" or "3 points" is the author's. */
function isStatus(text: string, { block }: Segment): boolean {
  if (block.tag !== 'p' || block.listMarker !== null || /[.?:"”]$/.test(text)) return false;
  const rest = text.replace(STATUS_TERM_PATTERN, '');
  return rest !== text && buildComparisonKey(rest) === '';
}

/** Whether `segment` is only short links, in parentheses or with commas between them. */
function isTagList(segment: Segment): boolean {
  if (!/^\(.*\)$|, .*[^.!?]$/.test(segment.text)) return false;
  return listSpans(segment).every(({ href, startOffset, endOffset }) => {
    const text = segment.block.text.slice(Math.max(startOffset, segment.startOffset), endOffset);
    return href ? countWords(text) <= MAX_BUTTON_WORD_COUNT : buildComparisonKey(text) === '';
  });
}

/** In any language, a short line that links to the item by its title and to the site. */
function isAttribution({ block, text }: Segment, title: string): boolean {
  const [itemLinks, otherLinks] = partition(
    listLinks(block),
    (link) => buildComparisonKey(link.title) === buildComparisonKey(title),
  );
  return (
    otherLinks.some((siteLink) => itemLinks[0]?.url.startsWith(siteLink.url)) &&
    text === block.text &&
    countWords(text) - countWords(title) <= MAX_ATTRIBUTION_WORD_COUNT
  );
}

/** Finds the short links that end an item, such as "Source" or a tag, unless the text leads to them. */
function findFinalButtons(lines: Segment[]): Segment[] {
  const buttons = takeRightWhile(
    lines,
    (line) =>
      countWords(line.text) <= MAX_BUTTON_WORD_COUNT && listSpans(line).every(({ href }) => href),
  );
  const previousLine = lines.at(-buttons.length - 1);
  const isContinued = previousLine?.text.endsWith(':') || previousLine?.block.listMarker;
  return previousLine && !isContinued ? buttons : [];
}

/** Finds the publisher's sites, accounts and telephone numbers in a list after the text. */
function findFinalAddresses(lines: Segment[]): Segment[] {
  const addresses = takeRightWhile(lines.slice(1), ({ text }) =>
    LABELLED_ADDRESS_PATTERN.test(text),
  );
  return addresses.length >= MIN_ADDRESS_COUNT ? addresses : [];
}
