import { takeWhile } from 'es-toolkit/array';
import type { ExtractedPage } from '../../api/articleApi';
import { type Block, getBodyText, listImages, type TextBlock } from '../blocks';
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

/** The page can lack the feed's introduction, as a photo story's does, or its later paragraphs. */
function listMissingParagraphs(
  feedText: FeedText,
  pageBlocks: Block[],
): { leading: Block[]; trailing: Block[] } {
  const pageText = getBodyText(pageBlocks);
  if (feedText.isComplete || pageText.length >= feedText.bodyText.length) {
    return { leading: [], trailing: [] };
  }
  const paragraphs = feedText.blocks.filter((block) => block.type === 'text');
  const isMissing = ({ text }: TextBlock): boolean => !containsText(pageText, text);
  const leading = takeWhile(paragraphs, isMissing);
  return { leading, trailing: paragraphs.slice(leading.length).filter(isMissing) };
}

function renderContinuation({ nextPageUrl: href }: ExtractedPage): string {
  if (!href) return '';
  const link = renderTextElement('a', 'This story continues on the site.', { href });
  return renderElement('aside', link, { 'data-skip-tts': '' });
}

/** Returns the HTML of `page`, with the content that only the feed has. */
export function completePage(page: ExtractedPage, pageBlocks: Block[], feedText: FeedText): string {
  const { leading, trailing } = listMissingParagraphs(feedText, pageBlocks);
  const media = [
    ...listMissingEnclosures(feedText, pageBlocks),
    ...listMissingImages(feedText, pageBlocks),
  ];
  return [
    serializeBlocks([...media, ...leading]),
    page.html,
    serializeBlocks(trailing),
    renderContinuation(page),
  ].join('');
}
