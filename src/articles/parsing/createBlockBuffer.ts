import type { Block, Container } from '../blocks';
import { createTextBuffer, type TextBuffer } from './createTextBuffer';
import { splitLongText } from './splitLongText';
import type { TextContext } from './textContext';

/** The parser's output: the finished blocks, and the text of the block in progress. */
export interface BlockBuffer {
  blocks: Block[];
  textBuffer: TextBuffer;
  /** Finishes the block in progress, unless it has no text. */
  flushText(context: TextContext): void;
  appendBlock(block: Block): void;
}

/** A lazy-loaded image is followed by a copy of itself inside `noscript`. */
function isDuplicateImage(block: Block, previousBlock: Block | undefined): boolean {
  return (
    block.type === 'image' &&
    previousBlock?.type === 'image' &&
    block.image.url === previousBlock.image.url
  );
}

function isInSameQuote(containers: Container[], previousBlock: Block | undefined): boolean {
  if (previousBlock?.type !== 'text') return false;
  const quote = containers.find(({ tag }) => tag === 'blockquote');
  return quote !== undefined && previousBlock.containers.includes(quote);
}

export function createBlockBuffer(): BlockBuffer {
  const blocks: Block[] = [];
  const textBuffer = createTextBuffer();
  const markedItems = new Set<Container>();

  function takeListMarker(containers: Container[]): string | null {
    const item = containers.findLast((container) => container.tag === 'li');
    if (!item || markedItems.has(item)) return null;
    markedItems.add(item);
    return item.itemNumber === undefined ? '•' : `${item.itemNumber}.`;
  }

  return {
    blocks,
    textBuffer,
    flushText({ tag, containers }) {
      const content = textBuffer.takeContent();
      if (!content.text) return;
      for (const { text, spans } of splitLongText(content)) {
        const listMarker = takeListMarker(containers);
        const continuesQuote = isInSameQuote(containers, blocks.at(-1));
        blocks.push({ type: 'text', tag, text, spans, containers, listMarker, continuesQuote });
      }
    },
    appendBlock(block) {
      if (!isDuplicateImage(block, blocks.at(-1))) blocks.push(block);
    },
  };
}
