import { deleteFeeds, listSubscribedFeeds } from '../database/repositories/feedRepository';
import {
  insertPendingSubscriptions,
  insertPendingUnsubscription,
  unlinkFeeds,
} from '../database/repositories/syncedFeedRepository';
import type { SyncDependencies, SyncScheduler } from './createSyncScheduler';
import { SERVICES } from './serviceTypes';

/** Each method resolves once the change is stored; it goes up as soon as the service answers. */
export interface SubscriptionManager {
  addFeedToAccount(feedId: number, accountId: number): Promise<void>;
  /** Deletes local and synced feeds alike, and unsubscribes from the synced ones. */
  deleteFeeds(feedIds: number[]): Promise<void>;
}

export function createSubscriptionManager(
  { database, notices, feeds }: SyncDependencies,
  scheduler: SyncScheduler,
): SubscriptionManager {
  async function addFeedsToAccount(feedIds: number[], accountId: number): Promise<void> {
    await insertPendingSubscriptions(database, accountId, feedIds);
    scheduler.syncAccounts().catch(notices.showError);
  }

  /** A new subscription joins the oldest account that can subscribe. A show stays on the device. */
  async function addFeedsToDefaultAccount(feedIds: number[]): Promise<void> {
    const accounts = await scheduler.listUnlockedAccounts();
    const account = accounts.find(({ type }) => SERVICES[type].canEditSubscriptions);
    if (!account) return;
    const newsFeedIds = (await listSubscribedFeeds(database))
      .filter((feed) => feed.kind !== 'podcast' && feedIds.includes(feed.id))
      .map((feed) => feed.id);
    if (newsFeedIds.length > 0) await addFeedsToAccount(newsFeedIds, account.id);
  }

  feeds.subscriptionsAdded.subscribe((feedIds) => {
    addFeedsToDefaultAccount(feedIds).catch(notices.showError);
  });

  return {
    addFeedToAccount: (feedId, accountId) => addFeedsToAccount([feedId], accountId),

    async deleteFeeds(feedIds) {
      let hasSyncedFeed = false;
      await database.transaction(async (transaction) => {
        for (const { id, accountId, remoteId, url } of await listSubscribedFeeds(transaction)) {
          if (accountId === null || remoteId === null || !feedIds.includes(id)) continue;
          await insertPendingUnsubscription(transaction, { accountId, remoteId, feedUrl: url });
          hasSyncedFeed = true;
        }
        await unlinkFeeds(transaction, feedIds);
        await deleteFeeds(transaction, feedIds);
      });
      if (hasSyncedFeed) scheduler.syncAccounts().catch(notices.showError);
    },
  };
}
