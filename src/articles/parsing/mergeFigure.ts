import { type Block, listImages } from '../blocks';

/**
 * Combines the blocks inside one `figure`: several images become a gallery, and `caption` goes to
 * the content that has none. Returns null if no block can carry a caption.
 */
export function mergeFigure(blocks: Block[], caption: string): Block[] | null {
  if (blocks.length > 1 && blocks.every((block) => block.type === 'image')) {
    return [addCaption({ type: 'gallery', images: listImages(blocks) }, caption)];
  }
  const target = blocks.findLast(({ type }) =>
    ['image', 'gallery', 'media', 'table'].includes(type),
  );
  if (!target) return null;
  return blocks.map((block) => (block === target ? addCaption(block, caption) : block));
}

function addCaption(block: Block, caption: string): Block {
  function fillCaption<Content extends { caption: string }>(content: Content): Content {
    return { ...content, caption: content.caption || caption };
  }

  if (block.type === 'image') return { ...block, image: fillCaption(block.image) };
  if (block.type === 'gallery') return { ...block, images: block.images.map(fillCaption) };
  return 'caption' in block ? fillCaption(block) : block;
}
