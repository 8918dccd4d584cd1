import type { TextBlock } from '../../articles/blocks';
import { hasCue, isMedia } from '../describeSkippedBlocks';
import {
  getItemNumber,
  isContent,
  isHeading,
  isLink,
  LEAD_IN_PATTERN,
  type SpokenParagraph,
} from '../omissions/paragraphs';
import type { ParagraphContext } from '../omissions/removeEmptyLeadIn';
import { FIRST_ITEM_PATTERN } from './findExpectation';
import { findNamedKind } from './findReference';

/** Among the first blocks, a long heading is the standfirst. */
const STANDFIRST_BLOCK_COUNT = 4;
/** The heading of what a page loads with a script, as in "Recipe Video". */
const EMBED_HEADING_PATTERN =
  /^(?:\w+ )?(?:videos?|audio|gallery|galerie|map|poll|notes|nutrition)$/i;
/** One long sentence, as in an advertisement between two sections. */
const BANNER_PATTERN = /^[^.!?]{80,}[.!]$/;

/** Whether `paragraph` is a heading under which the listener would hear nothing of use. */
export function isEmptyHeading(paragraph: SpokenParagraph, context: ParagraphContext): boolean {
  const { block } = paragraph;
  const { skippedBlocks, next, followsProse } = context;
  if (!isHeading(block)) return false;
  if (next && isInSection(next, block)) {
    return skippedBlocks[0]?.type === 'note' && EMBED_HEADING_PATTERN.test(block.text);
  }
  const isAppendix = !next && followsProse;
  return isAppendix || !skippedBlocks.some(isMedia)
    ? headsNothing(paragraph, context)
    : isMediaTitle(paragraph, context);
}

function isInSection(block: TextBlock, heading: TextBlock): boolean {
  return heading.tag === 'p' ? !isHeading(block) : block.tag === 'p' || block.tag > heading.tag;
}

/** Whether a heading only names a subject. Authors also set prose in a heading's tag. */
function isLabel({ block, blockIndex }: SpokenParagraph): boolean {
  const isStandfirst = blockIndex < STANDFIRST_BLOCK_COUNT && isContent(block);
  return !isStandfirst && !/[.!…"”]$/.test(block.text) && getItemNumber(block.text) === undefined;
}

/** Whether a heading names only the unheard media under it. */
function isMediaTitle(paragraph: SpokenParagraph, context: ParagraphContext): boolean {
  const { skippedBlocks, hasMutedContent, next, followingBlocks, isRecurring, language } = context;
  const { text, tag } = paragraph.block;
  // `removeEmptyLeadIn` judges a lead-in that is in bold.
  if (!isLabel(paragraph) || (tag === 'p' && LEAD_IN_PATTERN.test(text))) return false;
  // Headings of the same level, such as "Step 1" or "Pros", can be the parts of its section.
  const headsNext =
    next?.tag === tag &&
    !isRecurring(paragraph.block) &&
    (FIRST_ITEM_PATTERN.test(next.text) || isRecurring(next));
  if (headsNext) return false;
  if (context.isInDataRun) return true;
  if (!hasMutedContent && skippedBlocks.some((block) => hasCue(block, false))) return false;
  if (context.isMostlyHeadings) return false;
  const hasLostText = skippedBlocks.some((block) => !isMedia(block) && isContent(block));
  if (hasLostText || next?.tag !== tag || findNamedKind(text, language)) return true;
  // A picture can separate a product's name from its subtitle, and the prose then repeats the name.
  const prose = followingBlocks.map((block) => block.text.toLowerCase()).join(' ');
  const words = text.toLowerCase().match(/[^\s,:?()]{4,}/g) ?? [];
  return words.filter((word) => prose.includes(word)).length < words.length / 2;
}

/** Judges a heading that another of its level or above, or the story's end, follows in speech. */
function headsNothing(
  paragraph: SpokenParagraph,
  { skippedBlocks, next, followsProse }: ParagraphContext,
): boolean {
  const { block } = paragraph;
  const hasDigit = /\d/.test(block.text);
  // A product's name is often followed by only a button, and then by "Pros" at the same level.
  const hasLostContent = skippedBlocks.some(
    (other) => isContent(other) || (other.type === 'text' && other.text.endsWith('.')),
  );
  if (block.tag === 'p') {
    return hasLostContent && (!next || skippedBlocks[0]?.type === 'text') && !hasDigit;
  }
  const isTeaser = isLink(block) && isContent(block);
  if (hasLostContent || isTeaser || EMBED_HEADING_PATTERN.test(block.text)) return true;
  // Adjacent headings are a title and its subtitle, or the items of a list.
  const isAlone = followsProse || skippedBlocks.length > 0 || LEAD_IN_PATTERN.test(block.text);
  if (!isAlone) return false;
  if (next?.tag === block.tag) {
    const isInBody = paragraph.blockIndex >= STANDFIRST_BLOCK_COUNT;
    return isInBody && BANNER_PATTERN.test(block.text) && !next.text.endsWith('.');
  }
  return isLabel(paragraph) && (!next || !hasDigit);
}
