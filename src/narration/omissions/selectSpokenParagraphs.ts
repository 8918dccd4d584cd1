import { difference, takeRightWhile, takeWhile } from 'es-toolkit/array';
import type { TextBlock } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { findCaptions } from './findCaptions';
import { findBylines, findClosingNotes } from './findCredits';
import { findLinkLists } from './findLinkLists';
import { findBoxes, findNoteSections } from './findNoteSections';
import { findPromotionalLinks } from './findPromotionalLinks';
import { findFootnotes, findReferenceSections, isCitation } from './findReferences';
import { isBoilerplateLine, isControlLabel, isNotice } from './matchBoilerplate';
import { isCode, isHeading, isLink, listParagraphs, listRuns, type Paragraph } from './paragraphs';
import { findDoubledHeadings, findDuplicates } from './repetitions/findDuplicates';
import { findExtracts } from './repetitions/findExtracts';
import { findTablesOfContents } from './repetitions/findTablesOfContents';
import { findTitleCopies } from './repetitions/findTitleCopies';

type OmissionRule = (paragraphs: Paragraph[]) => Paragraph[];

const TIME_PATTERN = /^\d\d?:\d\d/;
/** "00:00 Introduction", alone or above the next chapter. */
const FIRST_CHAPTER_PATTERN = /^[0:]+ .{1,60}(?:\n\d|$)/;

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
    findNoteSections,
    findReferenceSections,
    (paragraphs) => findBoxes(paragraphs, blocks),
    (paragraphs) => paragraphs.filter(({ block, key }) => key === '' || isUnspoken(block)),
    (paragraphs) => findTitleCopies(paragraphs, title),
    (paragraphs) => [...takeWhile(paragraphs, isLearned), ...takeRightWhile(paragraphs, isLearned)],
    (paragraphs) => findFootnotes(paragraphs, blocks),
    findTablesOfContents,
    findChapterLists,
    findExtracts,
    findDuplicates,
    findDoubledHeadings,
    (paragraphs) => findCaptions(paragraphs, blocks),
    findPromotionalLinks,
    findLinkLists,
    findBylines,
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

/** Whether `block` is omitted wherever in a story it is. */
function isUnspoken(block: TextBlock): boolean {
  const { text } = block;
  return (
    isBoilerplateLine(text) ||
    isNotice(text) ||
    isControl(block) ||
    isCitation(block) ||
    isCode(block)
  );
}

function isControl(block: TextBlock): boolean {
  if (block.tag !== 'p' || !isControlLabel(block.text)) return false;
  return isLink(block) || (!isHeading(block) && block.containers.length === 0);
}

/** Finds the chapters of a video. Unlike the times of a schedule, theirs start at zero. */
function findChapterLists(paragraphs: Paragraph[]): Paragraph[] {
  return listRuns(paragraphs, ({ block }) => TIME_PATTERN.test(block.text))
    .filter(([first]) => FIRST_CHAPTER_PATTERN.test(first?.block.text ?? ''))
    .flat();
}
