import type { Block, CharacterRange, TextRange } from './blocks';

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
  const paragraphs = blocks.flatMap((block, blockIndex) => {
    const range = getPassageRange(sentences, blockIndex);
    return range && block.type === 'text'
      ? block.text.slice(range.startOffset, range.endOffset)
      : [];
  });
  return paragraphs.join('\n\n');
}
