import type { Block } from '../../articles/blocks';
import { describeOutline, isEmptyHeading } from '../cues/isEmptyHeading';
import { hasCue } from '../describeSkippedBlocks';
import { isHeading, type SpokenParagraph } from './paragraphs';
import { removeEmptyLeadIn } from './removeEmptyLeadIn';

interface Story {
  blocks: Block[];
  language: string;
  /** Whether the listener's settings let a skipped block be heard, as a cue or as its text. */
  isAudible: (block: Block) => boolean;
}

/** The number of paragraphs after a heading in which its subject is expected. */
const SECTION_OPENING_COUNT = 4;

/** Removes the headings and lead-ins that would be followed by neither their content nor a cue. */
export function removeEmptyIntroductions(
  paragraphs: SpokenParagraph[],
  { blocks, language, isAudible }: Story,
): SpokenParagraph[] {
  const headings = paragraphs.filter(({ block }) => block.tag !== 'p');
  const outline = describeOutline(paragraphs, blocks);
  // From last to first, because removing a paragraph can empty the section around it.
  const remaining: SpokenParagraph[] = [];
  for (const [index, paragraph] of [...paragraphs.entries()].reverse()) {
    if (paragraph === headings.at(-1)) headings.pop();
    const next = remaining.at(-1);
    const skippedBlocks = blocks
      .slice(paragraph.blockIndex + 1, next?.blockIndex)
      .filter(({ type }) => type !== 'divider');
    const previous = paragraphs[index - 1];
    const context = {
      skippedBlocks,
      hasMutedContent:
        !skippedBlocks.some(isAudible) && skippedBlocks.some((block) => hasCue(block, true)),
      next: next?.block,
      followingParagraphs: remaining.slice(-SECTION_OPENING_COUNT),
      followsProse: previous !== undefined && !isHeading(previous.block),
      sectionTag: headings.at(-1)?.block.tag,
      language,
    };
    if (isEmptyHeading(paragraph, context, outline)) continue;
    const sentences = removeEmptyLeadIn(paragraph, context);
    if (sentences.length > 0) remaining.push({ ...paragraph, sentences });
  }
  return remaining.length > 0 ? remaining.reverse() : paragraphs;
}
