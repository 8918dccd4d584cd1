import type { ExtractedPage } from '../api/articleApi';
import type { ArticleDetail, FullText } from '../database/repositories/articleRepository';
import { type Block, getBodyText, listImages } from './blocks';
import { parseBlocks } from './parseBlocks';
import { serializeBlocks } from './serializeBlocks';

function isMediaFile(block: Block): boolean {
  return block.type === 'media' && block.kind !== 'embed';
}

/** A page often plays the feed's enclosure through a script, which extraction cannot keep. */
function listMissingEnclosures(feedBlocks: Block[], pageBlocks: Block[]): Block[] {
  return pageBlocks.some(isMediaFile) ? [] : feedBlocks.filter(isMediaFile);
}

function listMissingImages(feedBlocks: Block[], pageBlocks: Block[]): Block[] {
  const pageImageUrls = new Set(listImages(pageBlocks).map(({ url }) => url));
  return listImages(feedBlocks)
    .filter(({ url }) => !pageImageUrls.has(url))
    .map((image) => ({ type: 'image', image }));
}

/** Returns the extracted `page`, with the feed's media that it lacks, unless the feed has more text. */
export function chooseFullText(article: ArticleDetail, page: ExtractedPage): FullText {
  const feedBlocks = parseBlocks(article.content.excerptHtml, article.url);
  const pageBlocks = parseBlocks(page.html, article.url);
  const feedText = getBodyText(feedBlocks);
  const pageText = getBodyText(pageBlocks);
  if (pageText.length < feedText.length) return { fullHtml: null, bodyText: feedText };

  const enclosures = listMissingEnclosures(feedBlocks, pageBlocks);
  // The images of an item without text, such as a comic, are its content.
  const images = feedText ? [] : listMissingImages(feedBlocks, pageBlocks);
  return {
    fullHtml: serializeBlocks([...enclosures, ...images]) + page.html,
    bodyText: pageText,
    title: article.feed.kind === 'manual' && page.title ? page.title : article.title,
    author: article.author ?? page.author,
    imageUrl: article.imageUrl ?? page.leadImageUrl,
  };
}
