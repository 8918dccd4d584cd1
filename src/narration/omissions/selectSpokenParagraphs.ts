import { difference, takeRightWhile, takeWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { TextBlock } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { findBylines } from './findBylines';
import { findCaptions } from './findCaptions';
import { findCitations, MAX_CITATION_LENGTH } from './findCitations';
import { findClosingNotes, findCommentSection } from './findClosingNotes';
import { findFootnotes } from './findFootnotes';
import { findFragments } from './findFragments';
import { findLinkLists } from './findLinkLists';
import { findBoxes, findNoteSections } from './findNoteSections';
import { findPromotionalLinks } from './findPromotionalLinks';
import { findRecurringWidgets } from './findRecurringWidgets';
import {
  isBoilerplateHeading,
  isBoilerplateLine,
  isControlLabel,
  isNotice,
} from './matchBoilerplate';
import {
  isCode,
  isHeading,
  isInList,
  isLink,
  LEAD_IN_PATTERN,
  listParagraphs,
  listRuns,
  type Paragraph,
} from './paragraphs';
import {
  findDoubledHeadings,
  findDuplicates,
  findRepeatedSections,
} from './repetitions/findDuplicates';
import { findExtracts } from './repetitions/findExtracts';
import { findTablesOfContents } from './repetitions/findTablesOfContents';
import { findTitleCopies } from './repetitions/findTitleCopies';

type OmissionRule = (paragraphs: Paragraph[]) => Paragraph[];

/** A longer paragraph outside a list is the story resuming after a box of references. */
const MAX_REFERENCE_LENGTH = 120;
/** A short line that ends with an arrow is a link or a breadcrumb, even without its address. */
const ARROW_LINE_PATTERN = /^[^«‹<»›]{3,90} (?:>{1,2}|[»›→➔➜])$/;
const LABEL_VALUE_PATTERN = /^.{1,100}[^.!?:…"”“»。]$/;
/** Of the story's length. */
const APPENDIX_START_FRACTION = 0.75;
const TOPIC_HEADING_PATTERN = /^[\d. ]*(?:references|sources|citations|downloads|disclosures?):?$/i;
const CITATION_PATTERN = /\b(?:19|20)\d\d[).;,]|https?:|\bdoi\b/;

/**
 * Lists the text blocks of `document` that are worth hearing. `boilerplateKeys` are the comparison
 * keys of the paragraphs with which its source opens or closes its stories.
 */
export function selectSpokenParagraphs(
  { title, blocks }: ArticleDocument,
  boilerplateKeys: ReadonlySet<string> = new Set(),
): Paragraph[] {
  const isLearned = ({ key }: Paragraph): boolean => boilerplateKeys.has(key);
  const rules: OmissionRule[] = [
    findCommentSection,
    findNoteSections,
    findBoilerplateSections,
    (paragraphs) => findBoxes(paragraphs, blocks),
    findCitations,
    findBoilerplateLines,
    (paragraphs) => paragraphs.filter(({ block }) => isNotice(block.text) || isControl(block)),
    (paragraphs) => findTitleCopies(paragraphs, title),
    (paragraphs) => [...takeWhile(paragraphs, isLearned), ...takeRightWhile(paragraphs, isLearned)],
    (paragraphs) => paragraphs.filter(({ block }) => isCode(block)),
    (paragraphs) => findFootnotes(paragraphs, blocks),
    (paragraphs) => findCaptions(paragraphs, blocks),
    findTablesOfContents,
    findChapterLists,
    findRepeatedSections,
    findExtracts,
    findRecurringWidgets,
    findDuplicates,
    findDoubledHeadings,
    findPromotionalLinks,
    findLinkLists,
    findBylines,
    findFragments,
    findClosingNotes,
  ];
  return rules.reduce((paragraphs, findOmissions) => {
    const omissions = findOmissions(paragraphs);
    if (omissions.length === 0) return paragraphs;
    const remaining = difference(paragraphs, omissions);
    // A rule that matches the whole story has mistaken it.
    return remaining.length > 0 ? remaining : paragraphs;
  }, listParagraphs(blocks));
}

/** Finds each heading such as "References" with the entries under it. */
function findBoilerplateSections(paragraphs: Paragraph[]): Paragraph[] {
  let isInSection = false;
  let offset = 0;
  const totalLength = sumBy(paragraphs, ({ key }) => key.length);
  return paragraphs.filter(({ block, key }, index) => {
    // Early in a story, a paragraph under "Contents" is the story's introduction.
    const isLate = offset > totalLength / 3;
    offset += key.length;
    isInSection &&= isInList(block) || isLink(block) || (isLate && isReference(block));
    isInSection ||=
      (block.tag !== 'p' || !isInList(block)) &&
      isBoilerplateHeading(block.text) &&
      (offset > totalLength * APPENDIX_START_FRACTION || !headsTopic(block, paragraphs[index + 1]));
    return isInSection;
  });
}

/** Whether `heading` is such as "Sources" above a list of foods, and not above one of citations. */
function headsTopic(heading: TextBlock, next: Paragraph | undefined): boolean {
  if (!next || !TOPIC_HEADING_PATTERN.test(heading.text)) return false;
  return next.block.spans.every(({ href }) => !href) && !CITATION_PATTERN.test(next.block.text);
}

/** Finds the stock lines, and the value of a label such as "Photo:" that has a block of its own. */
function findBoilerplateLines(paragraphs: Paragraph[]): Paragraph[] {
  return paragraphs.flatMap((line, index) => {
    if (line.key && !isBoilerplateLine(line.block.text)) return [];
    const next = paragraphs[index + 1];
    const hasValue =
      next?.blockIndex === line.blockIndex + 1 &&
      LEAD_IN_PATTERN.test(line.block.text) &&
      !isHeading(next.block) &&
      !isInList(next.block) &&
      LABEL_VALUE_PATTERN.test(next.block.text);
    return hasValue ? [line, next] : line;
  });
}

/** Finds the chapters of a video. Unlike the times of a schedule, theirs start at zero. */
function findChapterLists(paragraphs: Paragraph[]): Paragraph[] {
  return listRuns(paragraphs, ({ block }) => /^\d\d?:\d\d/.test(block.text))
    .filter(([first]) => /^[0:]+ .{1,60}(?:\n\d|$)/.test(first?.block.text ?? ''))
    .flat();
}

function isControl(block: TextBlock): boolean {
  if (block.tag !== 'p') return false;
  const endsWithArrow = !block.text.endsWith('.') && ARROW_LINE_PATTERN.test(block.text);
  if (!endsWithArrow && !isControlLabel(block.text)) return false;
  return (
    isLink(block) ||
    (!isHeading(block) && block.containers.length === 0 && !block.text.endsWith(':'))
  );
}

function isReference(block: TextBlock): boolean {
  const { text, spans } = block;
  const isSentence = spans.length === 1 && /^\D*[.!?…]$/.test(text);
  return (
    !isHeading(block) &&
    ((text.length <= MAX_REFERENCE_LENGTH && !isSentence) ||
      (CITATION_PATTERN.test(text) && text.length <= MAX_CITATION_LENGTH))
  );
}
