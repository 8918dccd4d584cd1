import type { Database } from '../../database/createDatabase';
import { insertArticles } from '../../database/repositories/articleRepository';
import { insertDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import { upsertFeed } from '../../database/repositories/feedRepository';
import {
  linkArticle,
  listUnlinkedArticles,
} from '../../database/repositories/syncedArticleRepository';
import { listAccountFeeds } from '../../database/repositories/syncedFeedRepository';
import type { Article, Feed, SyncAccount } from '../../types';
import { SERVICES } from '../serviceTypes';
import { buildSyntheticUrl } from '../syntheticUrls';
import {
  convertRemoteArticle,
  type ListedArticle,
  type SyncedArticle,
} from './convertRemoteArticle';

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
  items: ListedArticle[],
  listedFeedIds: Set<string>,
): Promise<DivergentArticle[]> {
  const remoteFeedIds = items.map((item) => item.remoteFeedId);
  const divergentArticles: DivergentArticle[] = [];
  for (const feed of await listAccountFeeds(database, account.id, remoteFeedIds)) {
    // A show's episodes come from its own feed, which has their audio and chapters.
    const feedItems = items.filter(
      (item) => item.remoteFeedId === feed.remoteId && (feed.kind !== 'podcast' || item.saved),
    );
    divergentArticles.push(...(await storeFeedItems(database, feed, feedItems)));
  }

  const orphans = items.filter((item) => item.saved && !listedFeedIds.has(item.remoteFeedId));
  if (orphans.length > 0) {
    await storeFeedItems(database, await getOrphanFeed(database, account), orphans);
  }

  const unlinkedIds = new Set(divergentArticles.map(({ remoteId }) => remoteId));
  const storedItems = items.filter((item) => !unlinkedIds.has(item.remoteId));
  await insertDownloadedItems(database, account.id, storedItems);
  return divergentArticles;
}

async function storeFeedItems(
  database: Database,
  feed: Feed,
  items: ListedArticle[],
): Promise<DivergentArticle[]> {
  const articles = items.map((item) => convertRemoteArticle(item, feed));
  const urls = articles.flatMap((article) => article.url ?? []);
  let candidates = await listUnlinkedArticles(database, feed.id, urls);
  const newArticles: SyncedArticle[] = [];
  const divergentArticles: DivergentArticle[] = [];

  for (const article of articles) {
    const { remoteId } = article;
    const localCopy = candidates.find((candidate) => isSameArticle(candidate, article));
    if (!localCopy) {
      newArticles.push(article);
      continue;
    }
    candidates = candidates.filter((candidate) => candidate !== localCopy);
    const isDivergent = (localCopy.read && !article.read) || (localCopy.saved && !article.saved);
    if (isDivergent) divergentArticles.push({ article: localCopy, remoteId });
    else await linkArticle(database, localCopy, remoteId);
  }
  await insertArticles(database, feed.id, newArticles);
  return divergentArticles;
}

/** Services send no guid, and some feeds give every item the same URL. */
function isSameArticle(stored: Article, remote: SyncedArticle): boolean {
  const hasSameDate = stored.publishedAt.getTime() === remote.publishedAt.getTime();
  return stored.url === remote.url && (stored.title === remote.title || hasSameDate);
}

/** Holds the saved items that a service keeps after their feed is unsubscribed. */
function getOrphanFeed(database: Database, account: SyncAccount): Promise<Feed> {
  return upsertFeed(database, {
    accountId: account.id,
    kind: 'rss',
    subscribed: false,
    title: SERVICES[account.type].name,
    url: buildSyntheticUrl(account.id, 'saved'),
  });
}
