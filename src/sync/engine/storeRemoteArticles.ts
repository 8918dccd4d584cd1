import { groupBy } from 'es-toolkit/array';
import type { Database } from '../../database/createDatabase';
import {
  insertArticleRows,
  insertArticles,
  listUnlinkedArticles,
} from '../../database/repositories/articleRepository';
import { insertDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import { listFeedsByRemoteId, upsertFeed } from '../../database/repositories/feedRepository';
import { createLinkAdopter } from '../../feeds/storing/createLinkAdopter';
import { matchPrunedArticles } from '../../feeds/storing/matchPrunedArticles';
import { buildSyntheticUrl } from '../../feeds/syntheticUrls';
import type { SyncAccount } from '../../types';
import { SERVICES } from '../serviceTypes';
import type { SyncedArticle } from './convertRemoteArticle';
import {
  type DivergentArticle,
  getSyncIdentity,
  linkLocalArticles,
  matchLocalArticles,
} from './linkLocalArticles';

/** Inserts `items` or links them to local articles, and returns those that are left unlinked. */
export async function storeRemoteArticles(
  database: Database,
  account: SyncAccount,
  items: SyncedArticle[],
  listedFeedIds: Set<string>,
): Promise<DivergentArticle[]> {
  const itemsByFeed = groupBy(items, (item) => item.remoteFeedId);
  const feeds = await listFeedsByRemoteId(database, account.id, Object.keys(itemsByFeed));
  const localArticles = await listUnlinkedArticles(database, items);
  const adoptLink = await createLinkAdopter(database, items);
  const newArticles: (SyncedArticle & { feedId: number })[] = [];
  const divergentArticles: DivergentArticle[] = [];
  for (const feed of feeds) {
    // A show's episodes come from its own feed, which has their audio and chapters.
    const feedItems = (itemsByFeed[feed.remoteId ?? ''] ?? []).filter(
      (item) => feed.kind !== 'podcast' || item.saved,
    );
    const feedArticles = localArticles.filter((article) => article.feedId === feed.id);
    const result = await linkLocalArticles(database, feedArticles, feedItems, (item) =>
      adoptLink(feed.id, item),
    );
    // Retention may have deleted an item before the feed joined the account.
    const unsavedItems = result.unmatchedItems.filter((item) => !item.saved);
    const prunedItems = await matchPrunedArticles(database, feed, unsavedItems, getSyncIdentity);
    const newItems = result.unmatchedItems.filter((item) => !prunedItems.has(item));
    newArticles.push(...newItems.map((item) => ({ ...item, feedId: feed.id })));
    divergentArticles.push(...result.divergentArticles);
  }
  await insertArticleRows(database, newArticles);

  const orphans = items.filter((item) => item.saved && !listedFeedIds.has(item.remoteFeedId));
  const savedArticles = localArticles.filter((article) => article.saved);
  const storedOrphans = matchLocalArticles(savedArticles, orphans);
  const newOrphans = orphans.filter((item) => !storedOrphans.has(item));
  if (newOrphans.length > 0) await storeOrphans(database, account, newOrphans);

  const unlinkedIds = new Set(divergentArticles.map(({ item }) => item.remoteId));
  const handledItems = items.filter((item) => !unlinkedIds.has(item.remoteId));
  await insertDownloadedItems(database, account.id, handledItems);
  return divergentArticles;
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
