import { applyDefaultCaption, type Block, listImages, type RichText } from '../blocks';

const CAPTIONED_TYPES: Block['type'][] = ['image', 'gallery', 'media', 'table'];

/**
 * Combines the blocks inside one `figure`: several images become a gallery, and `caption` goes to
 * the last block that can have one. Returns null if none can.
 */
export function mergeFigure(blocks: Block[], caption: RichText): Block[] | null {
  if (blocks.length > 1 && blocks.every((block) => block.type === 'image')) {
    return [{ type: 'gallery', images: listImages(blocks), caption }];
  }
  const target = blocks.findLast(({ type }) => CAPTIONED_TYPES.includes(type));
  if (!target) return null;
  return blocks.map((block) => (block === target ? addCaption(block, caption) : block));
}

function addCaption(block: Block, caption: RichText): Block {
  if (block.type === 'image') return { ...block, image: applyDefaultCaption(block.image, caption) };
  return 'caption' in block ? applyDefaultCaption(block, caption) : block;
}
