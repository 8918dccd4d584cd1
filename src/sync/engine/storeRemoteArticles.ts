import type { Database } from '../../database/createDatabase';
import {
  insertArticleRows,
  insertArticles,
  listPrunedArticles,
  listUnlinkedArticles,
} from '../../database/repositories/articleRepository';
import { insertDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import {
  type LinkedFeed,
  listFeedsByRemoteId,
  upsertFeed,
} from '../../database/repositories/feedRepository';
import { buildSyntheticUrl } from '../../feeds/syntheticUrls';
import type { SyncAccount } from '../../types';
import { SERVICES } from '../serviceTypes';
import type { SyncedArticle } from './convertRemoteArticle';
import { type DivergentArticle, isSameArticle, linkLocalArticles } from './linkLocalArticles';

/** Inserts `items` or links them to local articles, and returns those that are left unlinked. */
export async function storeRemoteArticles(
  database: Database,
  account: SyncAccount,
  items: SyncedArticle[],
  listedFeedIds: Set<string>,
): Promise<DivergentArticle[]> {
  const localArticles = await listUnlinkedArticles(database, items);
  const remoteFeedIds = items.map((item) => item.remoteFeedId);

  const newArticles: (SyncedArticle & { feedId: number })[] = [];
  const divergentArticles: DivergentArticle[] = [];
  for (const feed of await listFeedsByRemoteId(database, account.id, remoteFeedIds)) {
    // A show's episodes come from its own feed, which has their audio and chapters.
    const feedItems = items.filter(
      (item) => item.remoteFeedId === feed.remoteId && (feed.kind !== 'podcast' || item.saved),
    );
    const feedArticles = localArticles.filter((article) => article.feedId === feed.id);
    const result = await linkLocalArticles(database, feedArticles, feedItems);
    const newItems = await omitPrunedItems(database, feed, result.unmatchedItems);
    newArticles.push(...newItems.map((item) => ({ ...item, feedId: feed.id })));
    divergentArticles.push(...result.divergentArticles);
  }
  await insertArticleRows(database, newArticles);

  const orphans = items
    .filter((item) => item.saved && !listedFeedIds.has(item.remoteFeedId))
    .filter((item) => !localArticles.some((local) => local.saved && isSameArticle(local, item)));
  if (orphans.length > 0) await storeOrphans(database, account, orphans);

  const unlinkedIds = new Set(divergentArticles.map(({ remoteId }) => remoteId));
  const handledItems = items.filter((item) => !unlinkedIds.has(item.remoteId));
  await insertDownloadedItems(database, account.id, handledItems);
  return divergentArticles;
}

/** Omits the unsaved items that retention deleted before `feed` joined the account. */
async function omitPrunedItems(
  database: Database,
  feed: LinkedFeed,
  items: SyncedArticle[],
): Promise<SyncedArticle[]> {
  if (feed.prunedThrough === null) return items;
  const prunedArticles = await listPrunedArticles(database, feed.id);
  const isPruned = (item: SyncedArticle): boolean =>
    prunedArticles.some(({ url, title }) => url === item.url && title === item.title);
  return items.filter((item) => item.saved || !isPruned(item));
}

/** Stores the saved items that a service keeps after their feed is unsubscribed. */
async function storeOrphans(
  database: Database,
  account: SyncAccount,
  items: SyncedArticle[],
): Promise<void> {
  const feed = await upsertFeed(database, {
    accountId: account.id,
    kind: 'rss',
    subscribed: false,
    title: SERVICES[account.type].name,
    url: buildSyntheticUrl(account.id, 'saved'),
  });
  await insertArticles(database, feed.id, items);
}
