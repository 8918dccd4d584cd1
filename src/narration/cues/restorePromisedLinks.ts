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

/** Adds the omitted lists of linked names that complete a sentence of the author's. */
export function restorePromisedLinks(
  paragraphs: SpokenParagraph[],
  blocks: Block[],
  language: string,
): SpokenParagraph[] {
  return paragraphs.flatMap((paragraph, index) => {
    const startIndex = paragraph.blockIndex + 1;
    const next = paragraphs[index + 1];
    const items = takeWhile(
      blocks.slice(startIndex, next?.blockIndex),
      (block) => block.type === 'text' && isInList(block),
    );
    if (items.length < 2 || items.length > MAX_NAME_COUNT || !items.every(isLinkedName)) {
      return paragraph;
    }
    // The headings that follow a table of contents say the same.
    const isRepeated = items.some(({ text }) => next?.block.text.endsWith(text));
    if (isRepeated || !promisesList(paragraph)) return paragraph;
    const names = items.map((block, itemIndex) => {
      const blockIndex = startIndex + itemIndex;
      return { block, blockIndex, sentences: listSentences(block, { blockIndex, language }) };
    });
    return [paragraph, ...names.filter(({ sentences }) => sentences.length > 0)];
  });
}

function promisesList({ block, sentences }: SpokenParagraph): boolean {
  const last = sentences.at(-1);
  return (
    block.tag === 'p' &&
    last?.endOffset === block.text.length &&
    PROMISE_PATTERN.test(last.text) &&
    countWords(last.text) >= MIN_LEAD_IN_WORD_COUNT &&
    !NAVIGATION_PATTERN.test(last.text) &&
    !FURTHER_READING_PATTERN.test(last.text)
  );
}
