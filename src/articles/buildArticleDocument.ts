import { MAX_EXCERPT_WORD_COUNT } from '../database/articleExpressions';
import type { ArticleDetail } from '../database/repositories/articleRepository';
import type { Article } from '../types';
import { getDisplayHost } from '../utils/urls';
import {
  type ArticleImage,
  type Block,
  createMediaBlock,
  createTextBlock,
  EMPTY_TEXT,
  listImages,
} from './blocks';
import { parseBlocks } from './parseBlocks';
import { truncateHtml } from './parsing/truncateHtml';

/** What the Reader shows and the voice speaks. */
export interface ArticleDocument {
  title: string;
  sourceName: string;
  blocks: Block[];
  /** Whether the blocks are a feed's short text and the article's page may have more. */
  isExcerpt: boolean;
  /** Set if `title` and `blocks` are a translation. */
  translatedLanguage: string | null;
}

const TRUNCATION_NOTE = 'This story is too long to show in full. Open the original for the rest.';

export type ExtractionStatus = Pick<Article, 'extractState' | 'url' | 'videoOnly'>;

/** Whether the article has a page whose text has not been extracted. */
export function needsExtraction<Status extends ExtractionStatus>(
  article: Status,
): article is Status & { url: string } {
  return article.extractState !== 'ok' && article.url !== null && !article.videoOnly;
}

export function isExcerpt(article: ExtractionStatus & Pick<Article, 'wordCount'>): boolean {
  return needsExtraction(article) && article.wordCount <= MAX_EXCERPT_WORD_COUNT;
}

/** A manual article has no publisher's feed, so its source is the host of its page. */
export function getSourceName({ feed, url }: Pick<ArticleDetail, 'feed' | 'url'>): string {
  return feed.kind === 'manual' && url ? getDisplayHost(url) : feed.title;
}

function buildBlocks({ feed, imageUrl, url, videoOnly }: ArticleDetail, html: string): Block[] {
  const blocks = parseBlocks(html, url ?? feed.siteUrl);
  const lacksPlayer = videoOnly && !blocks.some((block) => block.type === 'media');
  if (lacksPlayer && url) blocks.unshift(createMediaBlock(url, { posterUrl: imageUrl }));
  if (truncateHtml(html).isTruncated) blocks.push(createTextBlock(TRUNCATION_NOTE));
  return blocks;
}

export function buildArticleDocument(article: ArticleDetail): ArticleDocument {
  const { content } = article;
  const translation = content.translationActive && content.translatedHtml !== null ? content : null;
  const html = translation?.translatedHtml ?? content.fullHtml ?? content.excerptHtml;
  return {
    title: translation?.translatedTitle ?? article.title,
    sourceName: getSourceName(article),
    blocks: buildBlocks(article, html),
    isExcerpt: isExcerpt(article),
    translatedLanguage: translation?.translatedLang ?? null,
  };
}

/** Returns the article's thumbnail, to be shown above `blocks` if they have no picture. */
export function getLeadImage(
  { imageUrl, videoOnly }: ArticleDetail,
  blocks: Block[],
): ArticleImage | null {
  if (!imageUrl || videoOnly || listImages(blocks).length > 0) return null;
  return { url: imageUrl, imageId: null, width: null, height: null, alt: '', caption: EMPTY_TEXT };
}
