import { min } from 'date-fns/min';
import type { NewArticle } from '../../database/repositories/articleRepository';
import { convertToPlainText } from '../../feeds/parsing/feedText';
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
  });
  return { ...article, remoteId, remoteFeedId };
}
