import { takeWhile } from 'es-toolkit/array';
import type { Block, TextBlock } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { listSentences } from '../listSentences';
import { FURTHER_READING_PATTERN } from '../omissions/findLinkLists';
import { isInList, isLink, type SpokenParagraph } from '../omissions/paragraphs';

const MAX_NAME_COUNT = 10;
const MAX_NAME_WORD_COUNT = 5;
/** A shorter lead-in is the label of a menu, such as "On this page:". */
const MIN_LEAD_IN_WORD_COUNT = 8;
/** A label such as "Region:", whose value is a link. */
const MAX_FIELD_WORD_COUNT = 2;
const PROMISE_PATTERN = /:$|\bthe following\b/;
const NAVIGATION_PATTERN = /\b(?:click|jump|skip|links?|cover|this (?:article|guide|page|post))\b/i;

function isLinkedName(block: Block): block is TextBlock {
  return (
    block.type === 'text' &&
    isLink(block) &&
    countWords(block.text) <= MAX_NAME_WORD_COUNT &&
    !block.text.includes('/')
  );
}

/** Adds the omitted links whose names complete a sentence or a label of the author's. */
export function restorePromisedLinks(
  paragraphs: SpokenParagraph[],
  blocks: Block[],
  language: string,
): SpokenParagraph[] {
  return paragraphs.flatMap((paragraph, index) => {
    const startIndex = paragraph.blockIndex + 1;
    const next = paragraphs[index + 1];
    if (next?.blockIndex === startIndex) return paragraph;
    const links = listPromisedLinks(paragraph, blocks.slice(startIndex, next?.blockIndex));
    // The headings that follow a table of contents say the same.
    if (links.some(({ text }) => next?.block.text.endsWith(text))) return paragraph;
    const names = links.map((block, linkIndex) => {
      const blockIndex = startIndex + linkIndex;
      return { block, blockIndex, sentences: listSentences(block, { blockIndex, language }) };
    });
    return [paragraph, ...names.filter(({ sentences }) => sentences.length > 0)];
  });
}

function listPromisedLinks(
  { block, sentences }: SpokenParagraph,
  skippedBlocks: Block[],
): TextBlock[] {
  const last = sentences.at(-1);
  if (block.tag !== 'p' || last?.endOffset !== block.text.length) return [];
  const { text } = last;
  if (!PROMISE_PATTERN.test(text)) return [];
  if (NAVIGATION_PATTERN.test(text) || FURTHER_READING_PATTERN.test(text)) return [];

  const wordCount = countWords(text);
  if (wordCount <= MAX_FIELD_WORD_COUNT && skippedBlocks.length === 1) {
    return skippedBlocks.filter(isLinkedName);
  }
  const items = takeWhile(skippedBlocks, (other) => other.type === 'text' && isInList(other));
  const isShortList = items.length > 1 && items.length <= MAX_NAME_COUNT;
  return wordCount >= MIN_LEAD_IN_WORD_COUNT && isShortList && items.every(isLinkedName)
    ? items
    : [];
}
