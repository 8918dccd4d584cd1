import { completesSentence } from '../completesSentence';
import { isHeading, isInList, isLink, listRuns, type Paragraph } from '../paragraphs';

const MIN_ENTRY_COUNT = 3;

/** Finds the lists of links, and the runs of plain lines, that only name the story's own headings. */
export function findTablesOfContents(paragraphs: Paragraph[]): Paragraph[] {
  const removeNumber = (key: string): string => key.replace(/^\d+/, '');
  const headings = paragraphs.filter(({ block }) => isHeading(block) && !isInList(block));
  if (headings.length < MIN_ENTRY_COUNT) return [];
  const headingKeys = new Set(headings.map(({ key }) => removeNumber(key)));
  const isEntry = ({ block, key }: Paragraph): boolean =>
    headingKeys.has(removeNumber(key)) && (isInList(block) ? isLink(block) : !isHeading(block));
  const paragraphByIndex = new Map(paragraphs.map((other) => [other.blockIndex, other]));

  return listRuns(paragraphs, (paragraph) => isInList(paragraph.block) || isEntry(paragraph))
    .filter((run) => run.filter(isEntry).length >= Math.max(MIN_ENTRY_COUNT, run.length / 2))
    .filter((run) => !completesSentence(run, paragraphByIndex.get((run[0]?.blockIndex ?? 0) - 1)))
    .flat();
}
