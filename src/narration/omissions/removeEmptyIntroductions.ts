import type { Block } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { isCallToAction } from './matchBoilerplate';
import {
  isCode,
  isHeading,
  isInList,
  isLink,
  LEAD_IN_PATTERN,
  type SpokenParagraph,
} from './paragraphs';

/** A longer sentence says something by itself. */
const MAX_LEAD_IN_LENGTH = 120;
const MAX_LABEL_WORD_COUNT = 5;
const MIN_BANNER_LENGTH = 80;
/** Among the first blocks, a sentence in a heading is the standfirst. */
const STANDFIRST_BLOCK_COUNT = 4;
const MIN_TEASER_WORD_COUNT = 7;
/** The heading of what a page loads with a script. */
const EMBED_HEADING_PATTERN =
  /^(?:\w+ )?(?:videos?|audio|gallery|galerie|map|poll|notes|nutrition)$/i;
/** The other blocks are content that a cue can name. */
const SILENT_BLOCK_TYPES: Block['type'][] = ['text', 'related', 'note', 'divider'];

/** Removes the headings, and the sentences that end with a colon, that introduce only omitted text. */
export function removeEmptyIntroductions(
  paragraphs: SpokenParagraph[],
  blocks: Block[],
): SpokenParagraph[] {
  // From last to first, because removing a paragraph can empty the section around it.
  const remaining: SpokenParagraph[] = [];
  for (const paragraph of [...paragraphs].reverse()) {
    const sentences = listRemainingSentences(paragraph, remaining.at(-1), blocks);
    if (sentences.length > 0) remaining.push({ ...paragraph, sentences });
  }
  return remaining.length > 0 ? remaining.reverse() : paragraphs;
}

function listRemainingSentences(
  { block, blockIndex, sentences }: SpokenParagraph,
  next: SpokenParagraph | undefined,
  blocks: Block[],
): SpokenParagraph['sentences'] {
  const skippedBlocks = blocks.slice(blockIndex + 1, next?.blockIndex);
  if (skippedBlocks.some(({ type }) => !SILENT_BLOCK_TYPES.includes(type))) return sentences;
  const endsSection = next?.block.tag !== 'p';
  // Adjacent headings of one level are often a title and its subtitle.
  const hasLostContent = !next || skippedBlocks.some(({ type }) => type !== 'divider');

  // A product's name is often followed by only a button, and then by "Pros" at the same level.
  const hasLostProse = skippedBlocks.some((other) =>
    other.type === 'text'
      ? countWords(other.text) >= MIN_TEASER_WORD_COUNT
      : other.type !== 'divider',
  );

  if (block.tag === 'p') {
    const hasLostAnswer =
      hasLostProse &&
      skippedBlocks[0]?.type === 'text' &&
      !isCode(skippedBlocks[0]) &&
      (!next || isHeading(next.block));
    if (hasLostAnswer && isHeading(block) && !/\d/.test(block.text)) return [];
    const text = sentences.at(-1)?.text ?? '';
    const isLeadIn = LEAD_IN_PATTERN.test(text) && text.length <= MAX_LEAD_IN_LENGTH;
    // Within a story, the cue "A link." completes the author's sentence.
    const hasCue = next && skippedBlocks.some((other) => other.type === 'text' && isLink(other));
    const hasLostList =
      skippedBlocks.some(
        (other) => other.type === 'related' || (other.type === 'text' && isInList(other)),
      ) && !(next && isInList(next.block));
    const leadsToNothing =
      (hasLostList || (endsSection && hasLostContent)) && (!hasCue || isCallToAction(text));
    return isLeadIn && leadsToNothing ? sentences.slice(0, -1) : sentences;
  }
  const isEmptySection = endsSection && (!next || next.block.tag <= block.tag);
  const isTeaser = isLink(block) && countWords(block.text) >= MIN_TEASER_WORD_COUNT;
  const isLabel =
    !/\d|[.!?…"”]$/.test(block.text) &&
    (countWords(block.text) <= MAX_LABEL_WORD_COUNT || isCallToAction(block.text));
  const isBanner =
    blockIndex >= STANDFIRST_BLOCK_COUNT &&
    sentences.length === 1 &&
    block.text.length >= MIN_BANNER_LENGTH &&
    /\w[.!]$/.test(block.text);
  const endsParentSection = next !== undefined && next.block.tag < block.tag;
  return isEmptySection &&
    (!next ||
      hasLostProse ||
      isTeaser ||
      isBanner ||
      EMBED_HEADING_PATTERN.test(block.text) ||
      (isLabel && endsParentSection))
    ? []
    : sentences;
}
