import { escapeUTF8 } from 'entities/escape';
import { getDisplayHost } from '../utils/urls';
import type {
  ArticleImage,
  Block,
  Container,
  GalleryBlock,
  MediaBlock,
  ProductBlock,
  RelatedBlock,
  RichText,
  TableBlock,
  TableCell,
} from './blocks';
import { renderElement, renderStartTag, renderTextElement } from './renderElement';

/**
 * Converts blocks to escaped HTML in the server's format, from which `parseBlocks` restores them.
 * The element of each text block has its index in `data-index`. `wrapBlock` can replace the HTML of
 * each block.
 */
export function serializeBlocks(
  blocks: Block[],
  wrapBlock: (html: string, block: Block, index: number) => string = (html) => html,
): string {
  const elements = blocks.map(
    (block, index) =>
      renderContainerTags(blocks[index - 1], block) +
      wrapBlock(renderBlock(block, index), block, index),
  );
  return elements.join('') + renderContainerTags(blocks.at(-1), undefined);
}

function getContainers(block: Block | undefined): Container[] {
  return block?.type === 'text' ? block.containers : [];
}

/** Closes the containers that end after `previousBlock` and opens those that start at `block`. */
function renderContainerTags(previousBlock: Block | undefined, block: Block | undefined): string {
  const previous = getContainers(previousBlock);
  const current = getContainers(block);
  const ended = previous.filter(({ id }, depth) => id !== current[depth]?.id);
  const started = current.filter(({ id }, depth) => id !== previous[depth]?.id);
  const endTags = ended.reverse().map(({ tag }) => `</${tag}>`);
  const startTags = started.map(({ tag }, index) =>
    renderStartTag(tag, { start: tag === 'ol' ? started[index + 1]?.itemNumber : null }),
  );
  return [...endTags, ...startTags].join('');
}

function renderBlock(block: Block, index: number): string {
  switch (block.type) {
    case 'text':
      return renderElement(block.tag, renderSpans(block), { 'data-index': index });
    case 'image':
      return renderImage(block.image);
    case 'gallery':
      return renderGallery(block);
    case 'media':
      return renderMedia(block);
    case 'table':
      return renderTable(block);
    case 'product':
      return renderProduct(block);
    case 'related':
      return renderRelatedLinks(block);
    case 'note':
      return renderElement('aside', renderRichElement('p', block.content), { 'data-skip-tts': '' });
    case 'code':
      return renderTextElement('pre', block.code);
    case 'divider':
      return '<hr>';
  }
}

function renderSpans({ text, spans }: RichText): string {
  const elements = spans.map(({ startOffset, endOffset, marks, href }) => {
    const escapedText = escapeUTF8(text.slice(startOffset, endOffset)).replaceAll('\n', '<br>');
    const html = marks.reduceRight((inner, mark) => renderElement(mark, inner), escapedText);
    return href ? renderElement('a', html, { href }) : html;
  });
  return elements.join('');
}

/** Returns an empty string if `content` is empty. */
function renderRichElement(tagName: string, content: RichText): string {
  return content.text && renderElement(tagName, renderSpans(content));
}

function renderImage({ url, imageId, width, height, alt, caption }: ArticleImage): string {
  const image = renderStartTag('img', { src: url, 'data-image-id': imageId, width, height, alt });
  return renderElement('figure', image + renderRichElement('figcaption', caption));
}

function renderGallery({ images, caption }: GalleryBlock): string {
  const html = images.map(renderImage).join('') + renderRichElement('figcaption', caption);
  return renderElement('figure', html, { 'data-block': 'gallery' });
}

function renderSiteLink(url: string): string {
  return renderElement('p', renderTextElement('a', getDisplayHost(url), { href: url }));
}

function renderMedia({ kind, url, posterUrl, post, caption }: MediaBlock): string {
  const captionHtml = renderRichElement('figcaption', caption);
  if (kind === 'embed') {
    const html = renderRichElement('blockquote', post) + renderSiteLink(url) + captionHtml;
    return renderElement('figure', html, { 'data-block': 'embed', 'data-url': url });
  }
  const attributes = { src: url, poster: posterUrl, controls: '', preload: 'none' };
  return renderElement('figure', renderElement(kind, '', attributes) + captionHtml);
}

function renderCell({ isHeader, columnSpan, rowSpan, ...content }: TableCell): string {
  const attributes = { colspan: columnSpan, rowspan: rowSpan };
  return renderElement(isHeader ? 'th' : 'td', renderSpans(content), attributes);
}

function renderTable({ rows, caption }: TableBlock): string {
  const rowElements = rows.map((cells) => renderElement('tr', cells.map(renderCell).join('')));
  return renderElement('table', renderRichElement('caption', caption) + rowElements.join(''));
}

function renderProduct({ name, price, url, image }: ProductBlock): string {
  const fields = [
    image ? renderImage(image) : '',
    renderTextElement('h3', name),
    renderTextElement('p', price, { 'data-field': 'price' }),
    renderSiteLink(url),
  ];
  return renderElement('section', fields.join(''), { 'data-block': 'product' });
}

function renderRelatedLinks({ links }: RelatedBlock): string {
  const items = links.map(({ title, url }) =>
    renderElement('li', renderTextElement('a', title, { href: url })),
  );
  const attributes = { 'data-block': 'related', 'data-skip-tts': '' };
  return renderElement('aside', renderElement('ul', items.join('')), attributes);
}
