import { sumBy } from 'es-toolkit/math';
import type { Block, FormattedSpan, TextBlock } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { buildComparisonKey } from '../buildComparisonKey';
import type { Sentence } from '../listSentences';
import { isSpeakable } from '../wording/cleanSpokenText';

/** A text block with what the rules of omission compare. */
export interface Paragraph {
  block: TextBlock;
  blockIndex: number;
  /** The block's text as a comparison key. */
  key: string;
}

/** A text block with the sentences that the voice says for it. */
export interface SpokenParagraph extends Omit<Paragraph, 'key'> {
  sentences: Sentence[];
}

export const LEAD_IN_PATTERN = /[:：]$/;

const ITEM_NUMBER_PATTERN = /^(?:[A-Z][a-z]+ )?(?:#(\d\d?)\b|(\d\d?)[.):](?!\d))/;
const MAX_BOLD_HEADING_LENGTH = 80;
const MIN_CONTENT_WORD_COUNT = 7;

export function listParagraphs(blocks: Block[]): Paragraph[] {
  return blocks.flatMap((block, blockIndex) =>
    block.type === 'text' ? { block, blockIndex, key: buildComparisonKey(block.text) } : [],
  );
}

/** Whether all the words of `block` are in spans that satisfy `predicate`. */
function isCoveredBy(
  { text, spans }: TextBlock,
  predicate: (span: FormattedSpan) => boolean,
): boolean {
  // Most blocks have no such span, which is faster to find than a word outside of one.
  return (
    spans.some(predicate) &&
    spans.every(
      (span) => predicate(span) || !isSpeakable(text.slice(span.startOffset, span.endOffset)),
    )
  );
}

/** Many authors write a heading as a short paragraph in bold. */
export function isHeading(block: TextBlock): boolean {
  if (block.tag !== 'p') return true;
  return (
    block.text.length <= MAX_BOLD_HEADING_LENGTH &&
    block.containers.length === 0 &&
    !/[.!"”]$/.test(block.text) &&
    isCoveredBy(block, ({ marks }) => marks.includes('strong'))
  );
}

/** Whether `block` is more than a button or a label such as "Advertisement". */
export function isContent(block: Block): boolean {
  return block.type !== 'text' || countWords(block.text) >= MIN_CONTENT_WORD_COUNT;
}

export function isLink(block: TextBlock): boolean {
  return isCoveredBy(block, ({ href }) => href !== null) && isSpeakable(block.text);
}

export function isMostlyLink({ text, spans }: TextBlock): boolean {
  return (
    sumBy(spans, (span) => (span.href ? span.endOffset - span.startOffset : 0)) > text.length / 2
  );
}

export function isItalic(block: TextBlock): boolean {
  return isCoveredBy(block, ({ marks }) => marks.includes('em'));
}

export function isEmphasized(block: TextBlock): boolean {
  return isCoveredBy(block, ({ marks }) => marks.includes('em') || marks.includes('strong'));
}

/** Whether `block` is a listing or a shell session that its author did not put in a `pre`. */
export function isCode(block: TextBlock): boolean {
  if (block.tag !== 'p' || block.listMarker !== null || !/\w\W+\w/.test(block.text)) return false;
  return (
    /^\$ [a-z./]/.test(block.text) || isCoveredBy(block, ({ marks }) => marks.includes('code'))
  );
}

/** Whether `block` is the author's own summary, which may repeat the story or name an offer. */
export function isSummary({ text }: TextBlock): boolean {
  return /^tl;? ?dr\b/i.test(text);
}

/** Returns the id of the outermost `blockquote` around `block`. */
export function getQuoteId({ containers }: TextBlock): number | undefined {
  return containers.find(({ tag }) => tag === 'blockquote')?.id;
}

export function isInList({ containers }: TextBlock): boolean {
  return containers.some(({ tag }) => tag === 'li');
}

/** Returns the number with which an entry of a series starts, as in "3. ", "#3 " or "Step 3: ". */
export function getItemNumber(text: string): number | undefined {
  const [, hashNumber, itemNumber = hashNumber] = ITEM_NUMBER_PATTERN.exec(text) ?? [];
  return itemNumber === undefined ? undefined : Number(itemNumber);
}

/** Returns the indexes of the blocks after a colon, where the author repeats a text on purpose. */
export function findIntroducedIndexes(paragraphs: Paragraph[]): Set<number> {
  const leadIns = paragraphs.filter(({ block }) => LEAD_IN_PATTERN.test(block.text.slice(-1)));
  return new Set(leadIns.map(({ blockIndex }) => blockIndex + 1));
}

/** Lists the maximal runs of consecutive `paragraphs` that satisfy `predicate`. */
export function listRuns<Item>(
  paragraphs: Item[],
  predicate: (paragraph: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let isInRun = false;
  for (const paragraph of paragraphs) {
    const isMatch = predicate(paragraph);
    if (isMatch && !isInRun) runs.push([]);
    if (isMatch) runs.at(-1)?.push(paragraph);
    isInRun = isMatch;
  }
  return runs;
}
