import { min } from 'date-fns/min';
import type { NewArticle } from '../../database/repositories/articleRepository';
import { convertToPlainText } from '../../feeds/parsing/feedText';
import { buildArticle } from '../../feeds/storing/buildArticle';
import { deriveTitle } from '../../feeds/storing/identifyItems';
import { SYNC_GUID_PREFIX } from '../../feeds/storing/storeArticles';
import type { Article, Feed } from '../../types';
import { resolveHttpUrl } from '../../utils/urls';
import type { RemoteArticle } from '../syncClient';

export type ListedArticle = RemoteArticle & Pick<Article, 'read' | 'saved'>;

export type SyncedArticle = NewArticle & { remoteId: string };

export function convertRemoteArticle(item: ListedArticle, feed: Feed): SyncedArticle {
  const { remoteId, read, saved } = item;
  const now = new Date();
  const article = buildArticle({
    guid: `${SYNC_GUID_PREFIX}${feed.accountId}:${item.remoteFeedId}:${remoteId}`,
    title: convertToPlainText(item.title ?? '') ?? deriveTitle(item.html ?? ''),
    url: resolveHttpUrl(item.url, feed.siteUrl ?? undefined),
    author: convertToPlainText(item.author ?? ''),
    publishedAt: min([item.publishedAt ?? now, now]),
    contentHtml: item.html,
  });
  return { ...article, remoteId, read, saved };
}
