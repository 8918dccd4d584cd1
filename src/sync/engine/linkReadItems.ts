import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { partition } from 'es-toolkit/array';
import { listUnlinkedFeedArticles } from '../../database/repositories/articleRepository';
import { listAccountFeeds, updateFeeds } from '../../database/repositories/feedRepository';
import type { RemoteState } from '../../database/schema';
import { isSuppliedBySync } from '../../feeds/storing/storeFeed';
import type { Article } from '../../types';
import { addItemStates } from '../addItemStates';
import type { ItemState, RemoteArticle } from '../syncClient';
import { hasErrorCode } from '../syncError';
import type { SyncedArticle } from './convertRemoteArticle';
import { type DivergentArticle, linkLocalArticles } from './linkLocalArticles';
import { scanHistory, selectMissingItems } from './scanHistory';
import { type ClientContext, MAX_POLL_INTERVAL_DAYS } from './syncContext';

/** The scan of each feed adds to `divergentArticles` and `statesById`, even if it then fails. */
interface ScanContext extends ClientContext {
  state: RemoteState;
  divergentArticles: DivergentArticle[];
  statesById: Map<string, ItemState>;
}

interface UnmatchedFeed {
  id: number;
  remoteId: string;
  unmatchedSince: Date;
}

/** A feed's articles with no remote id, oldest first. */
interface UnlinkedArticles {
  divergentArticles: Article[];
  unmatchedArticles: Article[];
}

/**
 * Links the articles that a feed had before it joined the account to the service's read items.
 * Returns `knownArticles`, which are already matched, with the divergent ones that it finds, and
 * `state` with the unread and saved items that it finds.
 */
export async function linkReadItems(
  context: ClientContext,
  state: RemoteState,
  knownArticles: DivergentArticle[],
): Promise<{ state: RemoteState; divergentArticles: DivergentArticle[] }> {
  const { database, account } = context;
  const divergentArticles = [...knownArticles];
  const statesById = new Map<string, ItemState>();
  const scanContext = { ...context, state, divergentArticles, statesById };

  const feeds = (await listAccountFeeds(database, account.id)).filter(isSuppliedBySync);
  for (const { id, remoteId, unmatchedSince } of feeds) {
    if (!remoteId || !unmatchedSince) continue;
    const feed = { id, remoteId, unmatchedSince };
    try {
      await scanFeed(scanContext, feed);
    } catch (error) {
      // The next pull resumes after an outage. A feed whose history is refused must not block it.
      if (hasErrorCode(error, 'unreachable', 'rateLimited')) break;
      if (hasErrorCode(error, 'invalidResponse')) continue;
      if (!hasErrorCode(error, 'rejected', 'forbidden')) throw error;
    }
    const remainingArticles = await loadUnlinkedArticles(scanContext, feed);
    await updateFeeds(database, [id], { unmatchedSince: getNextStartDate(remainingArticles) });
  }
  return { state: addItemStates(state, statesById), divergentArticles };
}

async function scanFeed(context: ScanContext, feed: UnmatchedFeed): Promise<void> {
  async function handlePage(items: SyncedArticle[], page: RemoteArticle[]): Promise<boolean> {
    for (const { remoteId, state } of page) {
      if (state) context.statesById.set(remoteId, state);
    }
    const { unmatchedArticles } = await loadUnlinkedArticles(context, feed);
    const result = await linkMissingItems(context, unmatchedArticles, items);
    context.divergentArticles.push(...result.divergentArticles);
    return result.matchCount < unmatchedArticles.length;
  }

  const { unmatchedArticles } = await loadUnlinkedArticles(context, feed);
  const startDate = unmatchedArticles[0]?.publishedAt;
  if (!startDate) return;
  await scanHistory(context, context.state, { remoteFeedId: feed.remoteId, startDate, handlePage });
}

async function loadUnlinkedArticles(
  context: ScanContext,
  { id, unmatchedSince }: UnmatchedFeed,
): Promise<UnlinkedArticles> {
  const divergentIds = new Set(context.divergentArticles.map(({ article }) => article.id));
  const [divergentArticles, unmatchedArticles] = partition(
    await listUnlinkedFeedArticles(context.database, id, unmatchedSince),
    (article) => divergentIds.has(article.id),
  );
  return { divergentArticles, unmatchedArticles };
}

function linkMissingItems(
  { database, account }: ClientContext,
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
function getNextStartDate({ divergentArticles, unmatchedArticles }: UnlinkedArticles): Date | null {
  const lastPollDate = subDays(new Date(), MAX_POLL_INTERVAL_DAYS);
  const recentArticles = unmatchedArticles.filter(({ publishedAt }) => publishedAt > lastPollDate);
  const dates = [...divergentArticles, ...recentArticles].map(({ publishedAt }) => publishedAt);
  return dates.length > 0 ? min(dates) : null;
}
