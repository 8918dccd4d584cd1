import { compact, uniq } from 'es-toolkit/array';
import {
  applyDefaultCaption,
  type Block,
  type CharacterRange,
  type RichText,
  type TextRange,
} from './blocks';

function listTextParts(block: Block): RichText[] {
  switch (block.type) {
    case 'text':
      return [block];
    case 'note':
      return [block.content];
    case 'image':
      return [block.image.caption];
    case 'gallery':
      return block.images.map((image) => applyDefaultCaption(image, block.caption).caption);
    case 'media':
      return [block.post, block.caption];
    case 'table':
      return [block.caption];
    default:
      return [];
  }
}

/** Returns the text that a `TextRange` in `block` refers to: its distinct parts, one per line. */
export function getBlockText(block: Block): string {
  return compact(uniq(listTextParts(block).map(({ text }) => text))).join('\n');
}

/** Returns the part of a block that the consecutive `sentences` cover. */
export function getPassageRange(sentences: TextRange[], blockIndex: number): CharacterRange | null {
  const first = sentences[0];
  const last = sentences.at(-1);
  if (!first || !last || blockIndex < first.blockIndex || blockIndex > last.blockIndex) return null;
  return {
    startOffset: blockIndex === first.blockIndex ? first.startOffset : 0,
    endOffset: blockIndex === last.blockIndex ? last.endOffset : Infinity,
  };
}

/** Returns the text of the consecutive `sentences` as written, with a blank line between blocks. */
export function getPassageText(sentences: TextRange[], blocks: Block[]): string {
  const paragraphs = blocks.map((block, blockIndex) => {
    const range = getPassageRange(sentences, blockIndex);
    return range && getBlockText(block).slice(range.startOffset, range.endOffset);
  });
  return compact(paragraphs).join('\n\n');
}
