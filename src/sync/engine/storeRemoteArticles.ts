import type { Database } from '../../database/createDatabase';
import { insertArticles } from '../../database/repositories/articleRepository';
import { insertDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import { listPrunedArticles } from '../../database/repositories/feedItemRepository';
import { upsertFeed } from '../../database/repositories/feedRepository';
import {
  linkArticle,
  listUnlinkedArticles,
} from '../../database/repositories/syncedArticleRepository';
import { listAccountFeeds } from '../../database/repositories/syncedFeedRepository';
import type { Article, Feed, SyncAccount } from '../../types';
import { SERVICES } from '../serviceTypes';
import { buildSyntheticUrl } from '../syntheticUrls';
import type { SyncedArticle } from './convertRemoteArticle';

/** An article that was read or saved before its feed was synced, unknown to the service. */
export interface DivergentArticle {
  article: Article;
  remoteId: string;
}

/**
 * Inserts `items`, or links them to the articles that the device already has. A divergent article
 * is returned and left unlinked, because reconciliation would clear its state.
 */
export async function storeRemoteArticles(
  database: Database,
  account: SyncAccount,
  items: SyncedArticle[],
  listedFeedIds: Set<string>,
): Promise<DivergentArticle[]> {
  const localArticles = await listUnlinkedArticles(database, items);
  const remoteFeedIds = items.map((item) => item.remoteFeedId);

  const divergentArticles: DivergentArticle[] = [];
  for (const feed of await listAccountFeeds(database, account.id, remoteFeedIds)) {
    // A show's episodes come from its own feed, which has their audio and chapters.
    const feedItems = items.filter(
      (item) => item.remoteFeedId === feed.remoteId && (feed.kind !== 'podcast' || item.saved),
    );
    divergentArticles.push(...(await storeFeedItems(database, feed, feedItems, localArticles)));
  }

  const orphans = items
    .filter((item) => item.saved && !listedFeedIds.has(item.remoteFeedId))
    .filter((item) => !localArticles.some((local) => local.saved && isSameArticle(local, item)));
  if (orphans.length > 0) await storeOrphans(database, account, orphans);

  const unlinkedIds = new Set(divergentArticles.map(({ remoteId }) => remoteId));
  const handledItems = items.filter((item) => !unlinkedIds.has(item.remoteId));
  await insertDownloadedItems(database, account.id, handledItems);
  return divergentArticles;
}

async function storeFeedItems(
  database: Database,
  feed: Feed,
  items: SyncedArticle[],
  localArticles: Article[],
): Promise<DivergentArticle[]> {
  let candidates = localArticles.filter((article) => article.feedId === feed.id);
  const newItems: SyncedArticle[] = [];
  const divergentArticles: DivergentArticle[] = [];

  for (const item of items) {
    const article = candidates.find((candidate) => isSameArticle(candidate, item));
    candidates = candidates.filter((candidate) => candidate !== article);
    if (!article) {
      newItems.push(item);
    } else if ((article.read && !item.read) || (article.saved && !item.saved)) {
      divergentArticles.push({ article, remoteId: item.remoteId });
    } else {
      await linkArticle(database, article, item.remoteId);
    }
  }
  await insertArticles(database, feed.id, await omitPrunedItems(database, feed, newItems));
  return divergentArticles;
}

/** Services send no guid and may rewrite a URL, a title or a date, so two of the three suffice. */
function isSameArticle(article: Article, item: SyncedArticle): boolean {
  const hasSameUrl = article.url !== null && article.url === item.url;
  const hasSameTitle = article.title === item.title;
  const hasSameDate = article.publishedAt.getTime() === item.publishedAt.getTime();
  return hasSameUrl ? hasSameTitle || hasSameDate : hasSameTitle && hasSameDate;
}

/** Omits the unsaved items that retention deleted before `feed` joined the account. */
async function omitPrunedItems(
  database: Database,
  feed: Feed,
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
