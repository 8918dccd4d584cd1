import { deleteDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import {
  deleteFeeds,
  getFeed,
  listFeedsByRemoteId,
  listSubscribedFeeds,
  updateFeeds,
} from '../../database/repositories/feedRepository';
import {
  clearUnsentChanges,
  deletePendingSubscriptions,
  deletePendingUnsubscription,
  insertPendingUnsubscription,
  listPendingSubscriptions,
  listPendingUnsubscriptions,
} from '../../database/repositories/pendingSubscriptionRepository';
import type { Feed } from '../../types';
import { getUrlKey } from '../../utils/urlKeys';
import { SERVICES } from '../serviceTypes';
import type { SyncClient } from '../syncClient';
import { hasErrorCode } from '../syncError';
import { moveLink } from './mergeRedirectedFeed';
import { pushChanges } from './pushOutbox';
import type { SyncContext } from './syncContext';

export async function pushUnsubscriptions(context: SyncContext): Promise<void> {
  const { database, account, client } = context;
  const unsubscriptions = await listPendingUnsubscriptions(database, account.id);
  if (unsubscriptions.length === 0) return;
  const localFeeds = (await listSubscribedFeeds(database)).filter((feed) => !feed.accountId);
  const localFeedsByUrl = new Map(localFeeds.map((feed) => [getUrlKey(feed.url), feed]));

  for (const { id, remoteId, feedUrl, unsentChanges } of unsubscriptions) {
    if (remoteId === null) continue;
    if (unsentChanges) {
      await pushChanges(context, unsentChanges);
      await clearUnsentChanges(database, id);
    }
    const resubscribedFeed = localFeedsByUrl.get(getUrlKey(feedUrl));
    if (resubscribedFeed) {
      // A pending subscription to the same URL cancels the unsubscription. Neither is sent, and the
      // next pull links the feed again.
      await deletePendingSubscriptions(database, [resubscribedFeed.id]);
      await deletePendingUnsubscription(database, id);
    } else if (client.subscriptions) {
      await client.subscriptions.removeFeed(remoteId).catch((error: unknown) => {
        // Services reject the removal of a feed that is already gone.
        if (!hasErrorCode(error, 'rejected')) throw error;
      });
      await deletePendingUnsubscription(database, id);
    }
  }
}

export async function pushSubscriptions(context: SyncContext): Promise<void> {
  const { database, account, client, notices } = context;
  if (!client.subscriptions) return;

  for (const { feed, folderName } of await listPendingSubscriptions(database, account.id)) {
    try {
      const remoteId = await client.subscriptions.addFeed(feed.url, folderName);
      if (remoteId) await linkSubscription(context, feed, remoteId);
    } catch (error) {
      await assertFeedSpecificFailure(client, error);
      const { name } = SERVICES[account.type];
      notices.showNotice(`${name} couldn’t add ${feed.title}. It stays on this device.`);
    }
    await deletePendingSubscriptions(database, [feed.id]);
  }
}

/** A service can time out or crash on one feed, whose retries would block every pull. */
async function assertFeedSpecificFailure(client: SyncClient, error: unknown): Promise<void> {
  if (hasErrorCode(error, 'rejected', 'forbidden')) return;
  if (!hasErrorCode(error, 'unreachable', 'invalidResponse')) throw error;
  // During an outage the login fails too, and the subscription stays pending.
  await client.login();
}

/** Links by id, because the service may list the feed under the URL that it redirects to. */
function linkSubscription(context: SyncContext, feed: Feed, remoteId: string): Promise<void> {
  const { database, account, feedDeletions } = context;
  const link = { accountId: account.id, remoteId };
  return database.transaction(async (transaction) => {
    const currentFeed = await getFeed(transaction, feed.id);
    // Another account's pull linked the feed during the request, and its articles have those ids.
    if (currentFeed?.accountId && currentFeed.accountId !== account.id) return;
    const [linkedFeed] = await listFeedsByRemoteId(transaction, account.id, [remoteId]);
    if (linkedFeed && linkedFeed.id !== feed.id) {
      await mergeDuplicateFeed({ ...context, database: transaction }, feed, {
        linkedFeedId: linkedFeed.id,
        remoteId,
      });
      feedDeletions.emit();
    } else if (currentFeed?.subscribed) {
      // A hosted service starts a subscription with only the latest items unread, so a lookup of
      // the others would mark articles read that nobody has read.
      const unmatchedSince = SERVICES[account.type].hostedUrl ? null : new Date(0);
      await updateFeeds(transaction, [feed.id], { ...link, unmatchedSince });
      await deleteDownloadedItems(transaction, account.id, 'remoteFeedId', [remoteId]);
    } else {
      await insertPendingUnsubscription(transaction, { ...link, feedUrl: feed.url });
    }
  });
}

/** The account already has `feed` under another URL. A copy with the user's history is never deleted. */
async function mergeDuplicateFeed(
  { database, account, notices }: SyncContext,
  feed: Feed,
  { linkedFeedId, remoteId }: { linkedFeedId: number; remoteId: string },
): Promise<void> {
  const currentFeed = await getFeed(database, feed.id);
  if (!currentFeed?.subscribed || currentFeed.isFromAccount) {
    return deleteFeeds(database, [feed.id]);
  }

  const linkedFeed = await getFeed(database, linkedFeedId);
  if (linkedFeed?.isFromAccount) {
    const link = { accountId: account.id, remoteId };
    return moveLink(database, link, { sourceId: linkedFeedId, targetId: feed.id });
  }
  const { name } = SERVICES[account.type];
  notices.showNotice(`${name} has ${feed.title} under another address. It stays on this device.`);
}
