import { subDays } from 'date-fns/subDays';
import { difference } from 'es-toolkit/array';
import type { Database } from '../../database/createDatabase';
import {
  deleteFeeds,
  listAccountFeeds,
  updateFeeds,
} from '../../database/repositories/feedRepository';
import {
  getAccount,
  getSnapshot,
  unlinkFeeds,
} from '../../database/repositories/syncAccountRepository';
import { isSyntheticUrl } from '../../feeds/syntheticUrls';
import type { Feed } from '../../types';
import { MAX_POLL_INTERVAL_DAYS } from './syncContext';

/** The service has fetched every item that was published by the returned time. */
export function getCoveredDate(lastSync: Date): Date {
  return subDays(lastSync, MAX_POLL_INTERVAL_DAYS);
}

/** A feed that the user had before the account is always kept, and one with a synthetic URL never. */
export function isKeptAfterRemoval({ url, isFromAccount }: Feed, keepsFeeds: boolean): boolean {
  return !isSyntheticUrl(url) && (keepsFeeds || !isFromAccount);
}

/**
 * For feeds that leave the account: if the last pull listed all of a feed's unread items, an old
 * item that the device lacks was read on the service.
 */
export async function markOldItemsRead(
  database: Database,
  accountId: number,
  feeds: Feed[],
): Promise<void> {
  const account = feeds.length > 0 ? await getAccount(database, accountId) : undefined;
  if (!account?.lastSync) return;
  const prunedThrough = getCoveredDate(account.lastSync);
  const snapshot = await getSnapshot(database, accountId);
  const completeFeedIds = difference(
    snapshot?.feeds.map(({ remoteId }) => remoteId) ?? [],
    snapshot?.truncatedFeedIds ?? [],
  );
  const feedIds = feeds
    .filter((feed) => completeFeedIds.includes(feed.remoteId ?? ''))
    .filter((feed) => !feed.prunedThrough || feed.prunedThrough < prunedThrough)
    .map(({ id }) => id);
  await updateFeeds(database, feedIds, { prunedThrough });
}

/** Makes the account's feeds local or deletes them. */
export async function unlinkAccountFeeds(
  database: Database,
  accountId: number,
  { keepsFeeds }: { keepsFeeds: boolean },
): Promise<void> {
  const feeds = await listAccountFeeds(database, accountId);
  const feedIds = feeds.map(({ id }) => id);
  const deletedIds = feeds
    .filter((feed) => !isKeptAfterRemoval(feed, keepsFeeds))
    .map(({ id }) => id);
  await unlinkFeeds(database, feedIds);
  await markOldItemsRead(database, accountId, feeds);
  await deleteFeeds(database, deletedIds);
}
