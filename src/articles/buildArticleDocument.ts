import type { ArticleDetail } from '../database/repositories/articleRepository';
import type { Article } from '../types';
import { getDisplayHost, resolveHttpUrl } from '../utils/urls';
import {
  type ArticleImage,
  type Block,
  createMediaBlock,
  createTextBlock,
  EMPTY_TEXT,
  getBodyText,
  listImages,
} from './blocks';
import { parseFeedText } from './feedText/parseFeedText';
import { containsText } from './fullText/textSimilarity';
import { parseBlocks } from './parseBlocks';
import { truncateHtml } from './parsing/truncateHtml';
import { renderTextElement } from './renderElement';

/** What the Reader shows and the voice speaks. */
export interface ArticleDocument {
  title: string;
  sourceName: string;
  /** What the voice says in place of a `sourceName` that is a host. */
  siteName?: string | null;
  blocks: Block[];
  /** Whether the blocks are a feed's short text and the article's page may have more. */
  isExcerpt: boolean;
  /** Set if the blocks are the feed's own text, as opposed to a page's. */
  feedTextKind?: 'story' | 'video';
  /** Whether the rest of the text is behind a paywall. */
  isPreview?: boolean;
  /** Set if `title` and `blocks` are a translation. */
  translatedLanguage: string | null;
}

const OPENING_BLOCK_COUNT = 4;
const TRUNCATION_NOTE = 'This story is too long to show in full. Open the original for the rest.';

type ExtractionStatus = Pick<Article, 'extractState' | 'url' | 'videoOnly'>;

interface DocumentSource extends Pick<
  ArticleDetail,
  'title' | 'url' | 'imageUrl' | 'videoOnly' | 'isExcerpt' | 'isPreview'
> {
  siteName?: string | null;
  feed: Pick<ArticleDetail['feed'], 'kind' | 'title' | 'siteUrl'>;
  content: Pick<
    ArticleDetail['content'],
    | 'subtitle'
    | 'excerptHtml'
    | 'fullHtml'
    | 'translationActive'
    | 'translatedTitle'
    | 'translatedHtml'
    | 'translatedLang'
  >;
}

/** Whether the article has a page whose text has not been extracted. */
export function needsExtraction<Status extends ExtractionStatus>(
  article: Status,
): article is Status & { url: string } {
  return article.extractState !== 'ok' && article.url !== null && !article.videoOnly;
}

/** A manual article has no publisher's feed, so its source is the host of its page. */
export function getSourceName({ feed, url }: Pick<DocumentSource, 'feed' | 'url'>): string {
  return feed.kind === 'manual' && url ? getDisplayHost(url) : feed.title;
}

/** A page usually has the feed's subtitle already, as its standfirst. */
function listSubtitleBlocks(subtitle: string | null, blocks: Block[]): Block[] {
  const opening = getBodyText(blocks.slice(0, OPENING_BLOCK_COUNT));
  if (!subtitle || containsText(opening, subtitle)) return [];
  return parseBlocks(renderTextElement('em', subtitle));
}

function listPlayerBlocks({ imageUrl, url, videoOnly }: DocumentSource, blocks: Block[]): Block[] {
  const lacksPlayer = videoOnly && !blocks.some((block) => block.type === 'media');
  return lacksPlayer && url ? [createMediaBlock(url, { posterUrl: imageUrl })] : [];
}

/** A blog's item can link to a video too, but its text is the blog's own prose. */
function isVideoDescription({ feed, videoOnly, url }: DocumentSource): boolean {
  if (!videoOnly) return false;
  const siteUrl = resolveHttpUrl(feed.siteUrl);
  if (feed.kind === 'channel' || !siteUrl || !url) return true;
  return getDisplayHost(siteUrl) === getDisplayHost(url);
}

export function buildArticleDocument(article: DocumentSource): ArticleDocument {
  const { content } = article;
  const url = article.url ?? article.feed.siteUrl;
  const translation = content.translationActive && content.translatedHtml !== null ? content : null;
  const isFeedText = content.fullHtml === null && !translation;
  const html = translation?.translatedHtml ?? content.fullHtml ?? content.excerptHtml;
  const blocks = isFeedText ? parseFeedText({ ...article, url }).blocks : parseBlocks(html, url);
  const feedTextKind = isVideoDescription(article) ? 'video' : 'story';
  return {
    title: translation?.translatedTitle ?? article.title,
    sourceName: getSourceName(article),
    siteName: article.siteName,
    blocks: [
      ...listPlayerBlocks(article, blocks),
      ...(translation ? [] : listSubtitleBlocks(content.subtitle, blocks)),
      ...blocks,
      ...(truncateHtml(html).isTruncated ? [createTextBlock(TRUNCATION_NOTE)] : []),
    ],
    isExcerpt: article.isExcerpt,
    feedTextKind: content.fullHtml === null ? feedTextKind : undefined,
    isPreview: article.isPreview,
    translatedLanguage: translation?.translatedLang ?? null,
  };
}

/** Returns the article's thumbnail, to be shown above `blocks` if they have no picture. */
export function getLeadImage(
  { imageUrl, videoOnly }: Pick<Article, 'imageUrl' | 'videoOnly'>,
  blocks: Block[],
): ArticleImage | null {
  if (!imageUrl || videoOnly || listImages(blocks).length > 0) return null;
  return createImageFromUrl(imageUrl);
}

export function createImageFromUrl(url: string): ArticleImage {
  return { url, imageId: null, width: null, height: null, alt: '', caption: EMPTY_TEXT };
}
