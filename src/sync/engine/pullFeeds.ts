import { intersection } from 'es-toolkit/array';
import { listDownloadedIds } from '../../database/repositories/downloadedItemRepository';
import type { RemoteFeed, RemoteState } from '../../database/schema';
import type { Feed } from '../../types';
import { formatCount } from '../../utils/formatting';
import { SERVICES } from '../serviceTypes';
import { reconcileFeeds } from './reconcileFeeds';
import type { SyncContext } from './syncContext';

const PROBED_ITEM_COUNT = 10;

/** Applies the service's list of feeds, and tells the user of those that are no longer in it. */
export async function pullFeeds(
  context: SyncContext,
  state: RemoteState,
  previousFeeds: RemoteFeed[],
): Promise<void> {
  const { database, account, notices, feedDeletions } = context;
  const reusedIds = await findReusedIds(context, state, previousFeeds);
  const { keptFeeds, deletedFeeds } = await database.transaction((transaction) =>
    reconcileFeeds(transaction, account.id, state, { previousFeeds, reusedIds }),
  );
  if (deletedFeeds.length > 0) feedDeletions.emit();
  const unlistedFeeds = [...keptFeeds, ...deletedFeeds];
  if (unlistedFeeds.length === 0) return;
  const outcome = describeOutcome(keptFeeds, deletedFeeds.length);
  notices.showNotice(
    `${SERVICES[account.type].name} no longer lists ${describeFeeds(unlistedFeeds)}. ${outcome}`,
  );
}

function describeFeeds(feeds: Feed[]): string {
  return feeds.length === 1 && feeds[0] ? feeds[0].title : formatCount(feeds.length, 'source');
}

function describeOutcome(keptFeeds: Feed[], deletedCount: number): string {
  if (keptFeeds.length === 0) return 'Removed from this device.';
  return deletedCount === 0 ? 'Kept on this device.' : `Kept only ${describeFeeds(keptFeeds)}.`;
}

/**
 * A server can give a new feed the id of a deleted one. That looks like an edit of both the address
 * and the title, except that an edited feed keeps its items.
 */
async function findReusedIds(
  context: SyncContext,
  state: RemoteState,
  previousFeeds: RemoteFeed[],
): Promise<Set<string>> {
  const previousFeedsById = new Map(previousFeeds.map((feed) => [feed.remoteId, feed]));
  const reusedIds = new Set<string>();
  for (const { remoteId, url, title } of state.feeds) {
    const previousFeed = previousFeedsById.get(remoteId);
    if (!previousFeed || previousFeed.url === url || previousFeed.title === title) continue;
    if (!(await hasKnownItem(context, state, remoteId))) reusedIds.add(remoteId);
  }
  return reusedIds;
}

async function hasKnownItem(
  { database, account, client }: SyncContext,
  state: RemoteState,
  remoteFeedId: string,
): Promise<boolean> {
  const knownIds = await listDownloadedIds(database, account.id, remoteFeedId);
  if (knownIds.length === 0) return false;
  if (intersection(knownIds, [...state.unreadIds, ...state.savedIds]).length > 0) return true;
  const articles = await client.fetchArticles(knownIds.slice(0, PROBED_ITEM_COUNT));
  return articles.some((article) => article.remoteFeedId === remoteFeedId);
}
