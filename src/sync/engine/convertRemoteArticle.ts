import { min } from 'date-fns/min';
import { escapeAttribute } from 'entities';
import type { NewArticle } from '../../database/repositories/articleRepository';
import { convertToPlainText } from '../../feeds/parsing/feedText';
import { findMedium } from '../../feeds/parsing/normalizeItem';
import { buildArticle } from '../../feeds/storing/buildArticle';
import { deriveTitle } from '../../feeds/storing/identifyItems';
import { SYNC_GUID_PREFIX } from '../../feeds/storing/matchItems';
import { resolveHttpUrl } from '../../utils/urls';
import type { RemoteArticle } from '../syncClient';

export type SyncedArticle = NewArticle & Pick<RemoteArticle, 'remoteId' | 'remoteFeedId'>;

export function convertRemoteArticle(item: RemoteArticle, accountId: number): SyncedArticle {
  const { remoteId, remoteFeedId } = item;
  const now = new Date();
  const article = buildArticle({
    guid: `${SYNC_GUID_PREFIX}${accountId}:${remoteFeedId}:${remoteId}`,
    title: convertToPlainText(item.title) ?? deriveTitle(item.html ?? ''),
    url: resolveHttpUrl(item.url),
    author: convertToPlainText(item.author),
    publishedAt: min([item.publishedAt ?? now, now]),
    contentHtml: item.html,
    imageUrl: findMediumUrl(item, 'image'),
    audioUrl: findMediumUrl(item, 'audio'),
    videoUrl: findMediumUrl(item, 'video'),
  });
  return { ...article, remoteId, remoteFeedId };
}

/** Omits an enclosure that the content already has, as it does from FreshRSS. */
function findMediumUrl(
  { enclosures = [], html }: RemoteArticle,
  medium: 'image' | 'audio' | 'video',
): string | null {
  const url = findMedium(enclosures, medium)?.url;
  return url && !html?.includes(escapeAttribute(url)) ? resolveHttpUrl(url) : null;
}
