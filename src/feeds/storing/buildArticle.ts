import { escapeAttribute } from 'entities';
import { isLongTruncatedText } from '../../articles/feedText/parseFeedText';
import type { NewArticle } from '../../database/repositories/articleRepository';
import { convertHtmlToText } from '../../utils/convertHtmlToText';
import { limitHtml } from '../parsing/limitHtml';
import { isVideoPageUrl } from '../parsing/normalizeItem';
import { findContentImage } from './findContentImage';
import { findSubtitle } from './findSubtitle';
import type { IdentifiedItem } from './identifyItems';

type ArticleSource = Partial<IdentifiedItem> &
  Pick<IdentifiedItem, 'guid' | 'title' | 'url' | 'publishedAt'>;

/** Builds an article from a feed's item or a sync service's entry. */
export function buildArticle(item: ArticleSource): NewArticle {
  const { guid, title, url, author, publishedAt, isVideoPage = isVideoPageUrl(url) } = item;
  const contentHtml = limitHtml(item.contentHtml ?? '');
  const bodyText = convertHtmlToText(contentHtml);
  const excerptHtml = buildExcerptHtml({ ...item, contentHtml, isVideoPage });
  return {
    guid,
    title,
    url,
    author,
    publishedAt,
    bodyText,
    subtitle: findSubtitle(item.summaryHtml, { title, bodyText }),
    excerptHtml,
    isTruncated: isLongTruncatedText({ title, url, content: { excerptHtml } }, bodyText),
    imageUrl: item.imageUrl ?? findContentImage(contentHtml, url ?? undefined),
    videoOnly: isVideoPage || (Boolean(item.videoUrl) && bodyText === ''),
  };
}

export function buildExcerptHtml(item: ArticleSource): string {
  return (item.isVideoPage ? '' : buildPlayerHtml(item)) + (item.contentHtml ?? '');
}

/** Keeps an audio or video enclosure reachable from the article, unless its content has it. */
function buildPlayerHtml({ audioUrl, videoUrl, contentHtml }: ArticleSource): string {
  const mediaUrl = videoUrl ?? audioUrl;
  if (!mediaUrl || contentHtml?.includes(mediaUrl)) return '';
  const tagName = videoUrl ? 'video' : 'audio';
  return `<${tagName} src="${escapeAttribute(mediaUrl)}" controls></${tagName}>`;
}
