import type { Block } from '../../articles/blocks';
import { hasCue } from '../describeSkippedBlocks';
import { isContent, isHeading, isLink, type SpokenParagraph } from './paragraphs';
import { type ParagraphContext, removeEmptyLeadIn } from './removeEmptyLeadIn';

const MIN_BANNER_LENGTH = 80;
/** Among the first blocks, a sentence in a heading is the standfirst. */
const STANDFIRST_BLOCK_COUNT = 4;
/** The heading of what a page loads with a script. */
const EMBED_HEADING_PATTERN =
  /^(?:\w+ )?(?:videos?|audio|gallery|galerie|map|poll|notes|nutrition)$/i;

/** Removes the headings and lead-ins that would be followed by neither their content nor a cue. */
export function removeEmptyIntroductions(
  paragraphs: SpokenParagraph[],
  blocks: Block[],
): SpokenParagraph[] {
  const headings = paragraphs.filter(({ block }) => block.tag !== 'p');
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
      next: next?.block,
      followsProse: previous !== undefined && !isHeading(previous.block),
      sectionTag: headings.at(-1)?.block.tag,
    };
    if (isEmptyHeading(paragraph, context)) continue;
    const sentences = removeEmptyLeadIn(paragraph, context);
    if (sentences.length > 0) remaining.push({ ...paragraph, sentences });
  }
  return remaining.length > 0 ? remaining.reverse() : paragraphs;
}

function isEmptyHeading(
  { block, blockIndex, sentences }: SpokenParagraph,
  { skippedBlocks, next, followsProse }: ParagraphContext,
): boolean {
  if ((next && !isHeading(next)) || !isHeading(block)) return false;
  const isAppendix = !next && followsProse;
  const hasCuedContent = skippedBlocks.some((other) => hasCue(other, other.type !== 'text'));
  if (hasCuedContent && !isAppendix) return false;
  // A product's name is often followed by only a button, and then by "Pros" at the same level.
  const hasLostContent = skippedBlocks.some(isContent);
  if (block.tag === 'p') {
    return hasLostContent && (!next || skippedBlocks[0]?.type === 'text') && !/\d/.test(block.text);
  }
  if (!next) return true;
  if (next.tag === 'p' || next.tag > block.tag) return false;

  const isStandfirst = blockIndex < STANDFIRST_BLOCK_COUNT;
  const isTeaser = isLink(block) && isContent(block);
  const isLabel = !/\d|[.!?…"”]$/.test(block.text) && !(isStandfirst && isContent(block));
  const isBanner =
    !isStandfirst &&
    sentences.length === 1 &&
    block.text.length >= MIN_BANNER_LENGTH &&
    /\w[.!]$/.test(block.text);
  return (
    hasLostContent ||
    isTeaser ||
    isBanner ||
    EMBED_HEADING_PATTERN.test(block.text) ||
    // Adjacent headings of one level are often a title and its subtitle.
    (isLabel && next.tag < block.tag)
  );
}
