import { countBy } from 'es-toolkit/array';
import type { Block, TextBlock } from '../../articles/blocks';
import { hasCue, isMedia } from '../describeSkippedBlocks';
import {
  isContent,
  isHeading,
  isLink,
  LEAD_IN_PATTERN,
  listRuns,
  type SpokenParagraph,
} from '../omissions/paragraphs';
import type { ParagraphContext } from '../omissions/removeEmptyLeadIn';
import { FIRST_ITEM_PATTERN } from './findExpectation';
import { findNamedKind } from './findReference';

/** What the headings of a whole story show about each of them. */
interface Outline {
  /** The texts, such as "Pros", that head a part of each entry of a roundup. */
  recurringTexts: Set<string>;
  /** Whether the story has more headings than prose, as one with a heading for each picture does. */
  isMostlyHeadings: boolean;
  /** The headings in each long run of sections that have nothing but a table or code. */
  dataHeadings: Set<SpokenParagraph>;
}

const MIN_BANNER_LENGTH = 80;
const MIN_RECURRENCE_COUNT = 3;
/** More consecutive sections of a heading and a cue sound like a fault. */
const MAX_DATA_SECTION_COUNT = 2;
/** Among the first blocks, a sentence in a heading is the standfirst. */
const STANDFIRST_BLOCK_COUNT = 4;
/** The heading of what a page loads with a script. */
const EMBED_HEADING_PATTERN =
  /^(?:\w+ )?(?:videos?|audio|gallery|galerie|map|poll|notes|nutrition)$/i;
/** "3. Troon" or "Step 3:", whose absence would be a gap in the count. */
const NUMBERED_PATTERN = /^(?:#?\d+[.):]|\S+ #?\d+(?:[.):]|$| [–—-]))/;
const SOURCE_PATTERN = /^(?:sources?|quellen?|fuentes?|font[ei]|bron) ?:/i;
/** A period, a unit or a breakdown. A credited photo can also follow the heading of a section. */
const CHART_TITLE_PATTERN = /\b(?:19|20)\d\d\b|%| (?:by|per|vs\.?) [a-z]/;

function isData(block: Block | undefined): boolean {
  return block?.type === 'table' || block?.type === 'code';
}

export function describeOutline(paragraphs: SpokenParagraph[], blocks: Block[]): Outline {
  const headings = paragraphs.filter(({ block }) => block.tag !== 'p');
  const counts = Object.entries(countBy(headings, ({ block }) => `#${block.text}`));
  const dataRuns = listRuns([...paragraphs.entries()], ([index, { block, blockIndex }]) => {
    const next = paragraphs[index + 1];
    if (block.tag === 'p' || next?.block.tag === 'p') return false;
    return blocks.slice(blockIndex + 1, next?.blockIndex).some(isData);
  }).filter(({ length }) => length > MAX_DATA_SECTION_COUNT);
  return {
    recurringTexts: new Set(
      counts.flatMap(([key, count]) => (count >= MIN_RECURRENCE_COUNT ? key.slice(1) : [])),
    ),
    isMostlyHeadings: headings.length > paragraphs.length / 2,
    dataHeadings: new Set(dataRuns.flat().map(([, heading]) => heading)),
  };
}

/** Whether `paragraph` is a heading under which the listener would hear nothing of use. */
export function isEmptyHeading(
  paragraph: SpokenParagraph,
  context: ParagraphContext,
  outline: Outline,
): boolean {
  const { block } = paragraph;
  const { skippedBlocks, next, followsProse, hasMutedContent } = context;
  if (!isHeading(block)) return false;
  if (next && !isHeading(next)) return isInsetTitle(block, skippedBlocks);
  if (next && block.tag !== 'p' && (next.tag === 'p' || next.tag > block.tag)) return false;
  const isAppendix = !next && followsProse;
  if (isAppendix || !skippedBlocks.some(isMedia)) return headsNothing(paragraph, context);

  if (NUMBERED_PATTERN.test(block.text) || headsSiblings(block, next, outline)) return false;
  // `removeEmptyLeadIn` judges a lead-in that is in bold.
  if (block.tag === 'p' && LEAD_IN_PATTERN.test(block.text)) return false;
  if (outline.dataHeadings.has(paragraph)) return true;
  if (!hasMutedContent && skippedBlocks.some((other) => hasCue(other, false))) return false;
  return !outline.isMostlyHeadings && isMediaTitle(paragraph, context);
}

/** Whether `heading` belongs to an unheard box or chart, and not to the prose that resumes after it. */
function isInsetTitle(heading: TextBlock, [content, credit]: Block[]): boolean {
  if (content?.type === 'note') return EMBED_HEADING_PATTERN.test(heading.text);
  if (content?.type !== 'image' || heading.tag !== 'p') return false;
  const creditText = credit?.type === 'text' ? credit.text : content.image.caption.text;
  return SOURCE_PATTERN.test(creditText) && CHART_TITLE_PATTERN.test(heading.text);
}

/** Whether the headings of the same level that follow `heading` are parts of its section. */
function headsSiblings(heading: TextBlock, next: TextBlock | undefined, outline: Outline): boolean {
  return (
    next?.tag === heading.tag &&
    !outline.recurringTexts.has(heading.text) &&
    (FIRST_ITEM_PATTERN.test(next.text) || outline.recurringTexts.has(next.text))
  );
}

function isStandfirst({ block, blockIndex }: SpokenParagraph): boolean {
  return blockIndex < STANDFIRST_BLOCK_COUNT && isContent(block);
}

/** Whether a heading names only the unheard media under it, and not a section that they open. */
function isMediaTitle(
  paragraph: SpokenParagraph,
  { skippedBlocks, next, followingParagraphs, language }: ParagraphContext,
): boolean {
  const { text, tag } = paragraph.block;
  if (isStandfirst(paragraph) || /[.!"”]$/.test(text)) return false;
  const hasLostText = skippedBlocks.some((other) => !isMedia(other) && isContent(other));
  if (hasLostText || next?.tag !== tag || findNamedKind(text, language)) return true;
  // A picture can separate a product's name from its subtitle, and the prose then repeats the name.
  const prose = followingParagraphs.map(({ block }) => block.text.toLowerCase()).join(' ');
  const words = text.toLowerCase().match(/[^\s,:?()]{4,}/g) ?? [];
  return words.filter((word) => prose.includes(word)).length < words.length / 2;
}

/** Judges a heading that another of its level or above, or the story's end, follows in speech. */
function headsNothing(
  paragraph: SpokenParagraph,
  { skippedBlocks, next }: ParagraphContext,
): boolean {
  const { block, blockIndex, sentences } = paragraph;
  // A product's name is often followed by only a button, and then by "Pros" at the same level.
  const hasLostContent = skippedBlocks.some(
    (other) => isContent(other) || (other.type === 'text' && other.text.endsWith('.')),
  );
  if (block.tag === 'p') {
    return hasLostContent && (!next || skippedBlocks[0]?.type === 'text') && !/\d/.test(block.text);
  }
  if (!next) return true;

  const isTeaser = isLink(block) && isContent(block);
  const isLabel = !/\d|[.!?…"”]$/.test(block.text) && !isStandfirst(paragraph);
  const isBanner =
    blockIndex >= STANDFIRST_BLOCK_COUNT &&
    sentences.length === 1 &&
    block.text.length >= MIN_BANNER_LENGTH &&
    /\w[.!]$/.test(block.text);
  const isUnanswered =
    block.text.endsWith('?') &&
    blockIndex >= STANDFIRST_BLOCK_COUNT &&
    !NUMBERED_PATTERN.test(block.text) &&
    (next.tag < block.tag || next.text.endsWith('?'));
  return (
    hasLostContent ||
    isUnanswered ||
    isTeaser ||
    isBanner ||
    EMBED_HEADING_PATTERN.test(block.text) ||
    // Adjacent headings of one level are often a title and its subtitle.
    (isLabel && next.tag < block.tag)
  );
}
