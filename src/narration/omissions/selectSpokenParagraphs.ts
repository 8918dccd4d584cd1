import { difference, takeRightWhile, takeWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { TextBlock } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { findBylines } from './findBylines';
import { findCaptions } from './findCaptions';
import { findCitations, MAX_CITATION_LENGTH } from './findCitations';
import { findClosingNotes, findCommentSection, findNoteSections } from './findClosingNotes';
import { findFragments } from './findFragments';
import { findLinkLists } from './findLinkLists';
import { findPromotionalLinks } from './findPromotionalLinks';
import { findRecurringWidgets } from './findRecurringWidgets';
import {
  findDuplicates,
  findPullQuotes,
  findRepeatedSections,
  findTablesOfContents,
  findTitleCopies,
} from './findRepetitions';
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
  listParagraphs,
  listRuns,
  type Paragraph,
} from './paragraphs';

type OmissionRule = (paragraphs: Paragraph[]) => Paragraph[];

/** A longer paragraph outside a list is the story resuming after a box of references. */
const MAX_REFERENCE_LENGTH = 120;
/** A footnote ends with a link back to its mark, which the voice has omitted. */
const FOOTNOTE_PATTERN = /↩\S?$/;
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
    findBoilerplateSections,
    findNoteSections,
    findCitations,
    (paragraphs) => paragraphs.filter(({ block, key }) => !key || isBoilerplateLine(block.text)),
    (paragraphs) => paragraphs.filter(({ block }) => isNotice(block.text) || isControl(block)),
    (paragraphs) => findTitleCopies(paragraphs, title),
    (paragraphs) => [...takeWhile(paragraphs, isLearned), ...takeRightWhile(paragraphs, isLearned)],
    (paragraphs) =>
      paragraphs.filter(({ block }) => isCode(block) || FOOTNOTE_PATTERN.test(block.text)),
    (paragraphs) => findCaptions(paragraphs, blocks),
    findTablesOfContents,
    findChapterLists,
    findRepeatedSections,
    findPullQuotes,
    findRecurringWidgets,
    findDuplicates,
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
  return paragraphs.filter(({ block, key }) => {
    // Early in a story, a paragraph under "Contents" is the story's introduction.
    const isLate = offset > totalLength / 3;
    offset += key.length;
    isInSection &&= isInList(block) || isLink(block) || (isLate && isReference(block));
    isInSection ||= (block.tag !== 'p' || !isInList(block)) && isBoilerplateHeading(block.text);
    return isInSection;
  });
}

/** Finds the chapters of a video. Unlike the times of a schedule, theirs start at zero. */
function findChapterLists(paragraphs: Paragraph[]): Paragraph[] {
  return listRuns(paragraphs, ({ block }) => /^\d\d?:\d\d/.test(block.text))
    .filter(([first]) => /^[0:]+ .{1,60}(?:\n\d|$)/.test(first?.block.text ?? ''))
    .flat();
}

function isControl(block: TextBlock): boolean {
  if (block.tag !== 'p' || !isControlLabel(block.text)) return false;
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
