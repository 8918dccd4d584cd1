import type { Database } from '../../database/createDatabase';
import { listMissingIds } from '../../database/repositories/downloadedItemRepository';
import type { RemoteState } from '../../database/schema';
import type { RemoteArticle } from '../syncClient';
import { convertRemoteArticle, type SyncedArticle } from './convertRemoteArticle';
import type { ClientContext } from './syncContext';

interface HistoryQuery {
  remoteFeedId: string | null;
  startDate: Date;
  /** Resolves with whether it needs further pages. */
  handlePage(items: SyncedArticle[], page: RemoteArticle[]): Promise<boolean>;
}

const MAX_PAGE_COUNT = 40;

/** Pages back to `startDate` through the service's items, including the read ones, which no id set has. */
export async function scanHistory(
  { account, client }: ClientContext,
  state: RemoteState,
  { remoteFeedId, startDate, handlePage }: HistoryQuery,
): Promise<void> {
  const unreadIds = new Set(state.unreadIds);
  const savedIds = new Set(state.savedIds);
  const convertArticle = (article: RemoteArticle): SyncedArticle => ({
    ...convertRemoteArticle(article, account.id),
    read:
      !unreadIds.has(article.remoteId) && !state.truncatedFeedIds?.includes(article.remoteFeedId),
    saved: savedIds.has(article.remoteId),
    ...article.state,
  });
  let cursor: string | undefined;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const { articles, nextCursor } = await client.fetchHistory(remoteFeedId, cursor);
    const items = articles
      .filter((article) => remoteFeedId === null || article.remoteFeedId === remoteFeedId)
      .map(convertArticle);
    if (items.length > 0) {
      const needsMore = await handlePage(items, articles);
      if (!needsMore || items.every(({ publishedAt }) => publishedAt < startDate)) return;
    }
    if (!nextCursor || nextCursor === cursor) return;
    cursor = nextCursor;
  }
}

/** Returns those of `items` that are neither stored nor recorded as downloaded. */
export async function selectMissingItems(
  database: Database,
  accountId: number,
  items: SyncedArticle[],
): Promise<SyncedArticle[]> {
  const remoteIds = items.map(({ remoteId }) => remoteId);
  const missingIds = await listMissingIds(database, accountId, remoteIds);
  return items.filter(({ remoteId }) => missingIds.includes(remoteId));
}
