import { countBy } from 'es-toolkit/array';
import type { Block, TextBlock } from '../../articles/blocks';
import { isEmptyHeading } from '../cues/isEmptyHeading';
import { listContentKinds } from '../describeSkippedBlocks';
import { isHeading, listRuns, type SpokenParagraph } from './paragraphs';
import { removeEmptyLeadIn } from './removeEmptyLeadIn';

interface Story {
  blocks: Block[];
  language: string;
  /** Whether the listener's settings let a skipped block be heard, as a cue or as its text. */
  isAudible: (block: Block) => boolean;
}

/** The number of paragraphs after a heading in which its subject is expected. */
const SECTION_OPENING_COUNT = 4;
/** More consecutive sections of a heading and a cue sound like a fault. */
const MAX_DATA_SECTION_COUNT = 2;
/** Keeps the pass linear where each removal lengthens the gap after the paragraph before it. */
const MAX_SKIPPED_BLOCK_COUNT = 20;

/** Removes the headings and lead-ins that would be followed by neither their content nor a cue. */
export function removeEmptyIntroductions(
  paragraphs: SpokenParagraph[],
  { blocks, language, isAudible }: Story,
): SpokenParagraph[] {
  const headings = paragraphs.filter(({ block }) => block.tag !== 'p');
  const isMostlyHeadings = headings.length > paragraphs.length / 2;
  const headingCounts = countBy(headings, ({ block }) => block.text);
  const isRecurring = ({ text }: TextBlock): boolean => (headingCounts[text] ?? 0) > 1;
  const dataHeadings = findDataHeadings(paragraphs, blocks);
  // From last to first, because removing a paragraph can empty the section around it.
  const remaining: SpokenParagraph[] = [];
  for (const [index, paragraph] of [...paragraphs.entries()].reverse()) {
    if (paragraph === headings.at(-1)) headings.pop();
    const next = remaining.at(-1);
    const startIndex = paragraph.blockIndex + 1;
    const skippedBlocks = blocks
      .slice(
        startIndex,
        Math.min(next?.blockIndex ?? Infinity, startIndex + MAX_SKIPPED_BLOCK_COUNT),
      )
      .filter(({ type }) => type !== 'divider');
    const previous = paragraphs[index - 1];
    const context = {
      skippedBlocks,
      hasMutedContent: skippedBlocks.length > 0 && isMuted(skippedBlocks, isAudible),
      next: next?.block,
      followingBlocks: remaining.slice(-SECTION_OPENING_COUNT).map(({ block }) => block),
      isMostlyHeadings,
      isRecurring,
      isInDataRun: dataHeadings.has(paragraph),
      followsProse: previous !== undefined && !isHeading(previous.block),
      sectionTag: headings.at(-1)?.block.tag,
      language,
    };
    if (isEmptyHeading(paragraph, context)) continue;
    const sentences = removeEmptyLeadIn(paragraph, context);
    if (sentences.length > 0) remaining.push({ ...paragraph, sentences });
  }
  return remaining.length > 0 ? remaining.reverse() : paragraphs;
}

/** Finds the headings in each long run of sections that have nothing but a table or code. */
function findDataHeadings(paragraphs: SpokenParagraph[], blocks: Block[]): Set<SpokenParagraph> {
  const runs = listRuns([...paragraphs.entries()], ([index, { block, blockIndex }]) => {
    const next = paragraphs[index + 1];
    if (block.tag === 'p' || next?.block.tag === 'p') return false;
    const skippedBlocks = blocks.slice(blockIndex + 1, next?.blockIndex);
    return skippedBlocks.some(({ type }) => type === 'table' || type === 'code');
  }).filter(({ length }) => length > MAX_DATA_SECTION_COUNT);
  return new Set(runs.flat().map(([, heading]) => heading));
}

/** Whether `blocks` are content of which the listener hears nothing. "Several links." says nothing. */
function isMuted(blocks: Block[], isAudible: Story['isAudible']): boolean {
  const kinds = blocks.flatMap(listContentKinds);
  const areLinks =
    kinds[0] === 'link' &&
    kinds.lastIndexOf('link') > 0 &&
    kinds.every((kind) => kind === 'link' || kind === 'image');
  return areLinks || (kinds.length > 0 && !blocks.some(isAudible));
}
