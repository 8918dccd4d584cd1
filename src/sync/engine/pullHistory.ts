import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { partition } from 'es-toolkit/array';
import type { Database } from '../../database/createDatabase';
import {
  listUnlinkedFeedArticles,
  markItemsRead,
} from '../../database/repositories/articleRepository';
import { listMissingIds } from '../../database/repositories/downloadedItemRepository';
import { listAccountFeeds, updateFeeds } from '../../database/repositories/feedRepository';
import { getSnapshot } from '../../database/repositories/syncAccountRepository';
import type { RemoteState } from '../../database/schema';
import { isSuppliedBySync } from '../../feeds/storing/storeFeed';
import type { Article } from '../../types';
import { addItemStates } from '../addItemStates';
import type { ItemState, RemoteArticle } from '../syncClient';
import { hasErrorCode } from '../syncError';
import { convertRemoteArticle, type SyncedArticle } from './convertRemoteArticle';
import { fetchRemoteState } from './fetchRemoteState';
import { type DivergentArticle, linkLocalArticles } from './linkLocalArticles';
import { storeRemoteArticles } from './storeRemoteArticles';
import { MAX_POLL_INTERVAL_DAYS, type SyncContext } from './syncContext';

// The id sets omit read items. These functions find the ones that the device needs to know of.

type HistoryContext = Pick<SyncContext, 'database' | 'account' | 'client'>;

interface HistoryQuery {
  remoteFeedId: string | null;
  startDate: Date;
  /** Resolves with whether it needs further pages. */
  handlePage(items: SyncedArticle[], page: RemoteArticle[]): Promise<boolean>;
}

const MAX_PAGE_COUNT = 40;

async function scanHistory(
  { account, client }: HistoryContext,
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

/**
 * Links the articles that a feed had before it joined the account to the service's read items.
 * Returns `knownArticles`, which are already matched, with the divergent ones that it finds, and
 * `state` with the unread and saved items that it finds.
 */
export async function linkReadItems(
  context: HistoryContext,
  state: RemoteState,
  knownArticles: DivergentArticle[],
): Promise<{ state: RemoteState; divergentArticles: DivergentArticle[] }> {
  const { database, account } = context;
  const divergentArticles = [...knownArticles];
  const statesById = new Map<string, ItemState>();

  const feeds = (await listAccountFeeds(database, account.id)).filter(isSuppliedBySync);
  for (const { id, remoteId, unmatchedSince } of feeds) {
    if (!remoteId || !unmatchedSince) continue;

    /** Returns the feed's divergent articles, and those with no match. */
    const partitionArticles = async (): Promise<[Article[], Article[]]> => {
      const divergentIds = new Set(divergentArticles.map(({ article }) => article.id));
      const articles = await listUnlinkedFeedArticles(database, id, unmatchedSince);
      return partition(articles, (article) => divergentIds.has(article.id));
    };

    const handlePage = async (items: SyncedArticle[], page: RemoteArticle[]): Promise<boolean> => {
      for (const item of page) if (item.state) statesById.set(item.remoteId, item.state);
      const [, articles] = await partitionArticles();
      const result = await linkMissingItems(context, articles, items);
      divergentArticles.push(...result.divergentArticles);
      return result.matchCount < articles.length;
    };

    const [, [oldestArticle]] = await partitionArticles();
    try {
      const startDate = oldestArticle?.publishedAt;
      if (startDate) {
        await scanHistory(context, state, { remoteFeedId: remoteId, startDate, handlePage });
      }
    } catch (error) {
      // The next pull resumes after an outage. A feed whose history is refused must not block it.
      if (hasErrorCode(error, 'unreachable', 'rateLimited')) break;
      if (hasErrorCode(error, 'invalidResponse')) continue;
      if (!hasErrorCode(error, 'rejected', 'forbidden')) throw error;
    }
    await updateFeeds(database, [id], {
      unmatchedSince: getNextStartDate(...(await partitionArticles())),
    });
  }
  return { state: addItemStates(state, statesById), divergentArticles };
}

function linkMissingItems(
  { database, account }: HistoryContext,
  articles: Article[],
  items: SyncedArticle[],
): Promise<{ matchCount: number; divergentArticles: DivergentArticle[] }> {
  return database.transaction(async (transaction) => {
    const missingItems = await selectMissingItems(transaction, account.id, items);
    const { unmatchedItems, divergentArticles } = await linkLocalArticles(
      transaction,
      articles,
      missingItems,
    );
    return { matchCount: missingItems.length - unmatchedItems.length, divergentArticles };
  });
}

/** The push of a divergent article may fail, and the service may have yet to fetch a recent one. */
function getNextStartDate(divergentArticles: Article[], unmatchedArticles: Article[]): Date | null {
  const lastPollDate = subDays(new Date(), MAX_POLL_INTERVAL_DAYS);
  const recentArticles = unmatchedArticles.filter(({ publishedAt }) => publishedAt > lastPollDate);
  const dates = [...divergentArticles, ...recentArticles].map(({ publishedAt }) => publishedAt);
  return dates.length > 0 ? min(dates) : null;
}

async function selectMissingItems(
  database: Database,
  accountId: number,
  items: SyncedArticle[],
): Promise<SyncedArticle[]> {
  const remoteIds = items.map(({ remoteId }) => remoteId);
  const missingIds = await listMissingIds(database, accountId, remoteIds);
  return items.filter(({ remoteId }) => missingIds.includes(remoteId));
}

/** Stores the read items published after `startDate`, which a refresh would otherwise add as unread. */
export async function storeReadItems(context: HistoryContext, startDate: Date): Promise<void> {
  const { database, account } = context;
  const state = await fetchRemoteState(context, await getSnapshot(database, account.id));

  async function handlePage(items: SyncedArticle[]): Promise<boolean> {
    const readItems = items.filter((item) => item.read && item.publishedAt > startDate);
    await database.transaction(async (transaction) => {
      const missingItems = await selectMissingItems(transaction, account.id, readItems);
      const listedFeedIds = new Set(state.feeds.map(({ remoteId }) => remoteId));
      await storeRemoteArticles(transaction, account, missingItems, listedFeedIds);
      await markItemsRead(
        transaction,
        account.id,
        readItems.map(({ remoteId }) => remoteId),
      );
    });
    return true;
  }

  await scanHistory(context, state, { remoteFeedId: null, startDate, handlePage });
}
