import type { ExtractedPage } from '../../api/articleApi';
import { type Block, getBodyText, listImages } from '../blocks';
import type { FeedText } from '../feedText/parseFeedText';
import { renderElement, renderTextElement } from '../renderElement';
import { serializeBlocks } from '../serializeBlocks';
import { containsText } from './textSimilarity';

function isMediaFile(block: Block): boolean {
  return block.type === 'media' && block.kind !== 'embed';
}

/** A page often plays the feed's enclosure through a script, which extraction cannot keep. */
function listMissingEnclosures({ blocks }: FeedText, pageBlocks: Block[]): Block[] {
  return pageBlocks.some(isMediaFile) ? [] : blocks.filter(isMediaFile);
}

/** The images of an item without text, such as a comic, are its content. */
function listMissingImages({ blocks, bodyText }: FeedText, pageBlocks: Block[]): Block[] {
  if (bodyText) return [];
  const pageImageUrls = new Set(listImages(pageBlocks).map(({ url }) => url));
  return listImages(blocks)
    .filter(({ url }) => !pageImageUrls.has(url))
    .map((image) => ({ type: 'image', image }));
}

/** The page of a photo story can lack the introduction that its feed has. */
function listMissingParagraphs(feedText: FeedText, pageBlocks: Block[]): Block[] {
  const pageText = getBodyText(pageBlocks);
  if (feedText.isComplete || pageText.length >= feedText.bodyText.length) return [];
  return feedText.blocks.filter(
    (block) => block.type === 'text' && !containsText(pageText, block.text),
  );
}

function renderContinuation({ nextPageUrl: href }: ExtractedPage): string {
  if (!href) return '';
  const link = renderTextElement('a', 'This story continues on the site.', { href });
  return renderElement('aside', link, { 'data-skip-tts': '' });
}

/** Returns the HTML of `page`, preceded by the content that only the feed has. */
export function completePage(page: ExtractedPage, pageBlocks: Block[], feedText: FeedText): string {
  const missingBlocks = [listMissingEnclosures, listMissingImages, listMissingParagraphs].flatMap(
    (listBlocks) => listBlocks(feedText, pageBlocks),
  );
  return serializeBlocks(missingBlocks) + page.html + renderContinuation(page);
}
