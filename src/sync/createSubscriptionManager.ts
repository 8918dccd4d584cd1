import { pick } from 'es-toolkit/object';
import type { Database } from '../database/createDatabase';
import { getFeed, listSubscribedFeeds, updateFeeds } from '../database/repositories/feedRepository';
import { listOutboxChanges } from '../database/repositories/outboxRepository';
import {
  insertPendingSubscription,
  insertPendingUnsubscription,
} from '../database/repositories/pendingSubscriptionRepository';
import { listAccounts, unlinkFeeds } from '../database/repositories/syncAccountRepository';
import type { Feed } from '../types';
import { canLeaveDevice } from '../utils/canLeaveDevice';
import type { SyncScheduler } from './createSyncScheduler';
import { SERVICES } from './serviceTypes';
import type { SyncDependencies } from './syncDependencies';

/** Each method resolves once the change is stored; it is pushed as soon as the service answers. */
export interface SubscriptionManager {
  addFeedToAccount(feedId: number, accountId: number): Promise<void>;
  /** Unlinks feeds that `transaction` is about to delete, and unsubscribes from the synced ones. */
  removeFeedsFromAccounts(transaction: Database, feedIds: number[]): Promise<void>;
}

/**
 * Keeps any other subscription to `feedUrl` from restoring the feed. Unsubscribing from those too
 * could delete saved items that this device never downloaded.
 */
async function excludeFromPulls(database: Database, feedUrl: string): Promise<void> {
  for (const { id: accountId } of await listAccounts(database)) {
    await insertPendingUnsubscription(database, { accountId, remoteId: null, feedUrl });
  }
}

export function createSubscriptionManager(
  { database, notices, feeds }: SyncDependencies,
  scheduler: SyncScheduler,
): SubscriptionManager {
  async function requestSubscription(
    feedId: number,
    accountId: number,
    { isFromAccount }: Pick<Feed, 'isFromAccount'>,
  ): Promise<void> {
    await updateFeeds(database, [feedId], { isFromAccount });
    await insertPendingSubscription(database, accountId, feedId);
    scheduler.requestSync();
  }

  /** Uses the oldest account that can subscribe. A show or a private feed stays on the device. */
  async function addFeedToDefaultAccount(feedId: number): Promise<void> {
    const accounts = await scheduler.listUnlockedAccounts();
    const account = accounts.find(({ type }) => SERVICES[type].canEditSubscriptions);
    if (!account) return;
    const feed = await getFeed(database, feedId);
    if (!feed || feed.kind === 'podcast' || !canLeaveDevice(feed.url, 'fetch')) return;
    await requestSubscription(feedId, account.id, { isFromAccount: true });
  }

  feeds.subscriptionsAdded.subscribe((feedIds) => {
    Promise.all(feedIds.map(addFeedToDefaultAccount)).catch(notices.showError);
  });

  return {
    addFeedToAccount: (feedId, accountId) =>
      requestSubscription(feedId, accountId, { isFromAccount: false }),

    async removeFeedsFromAccounts(transaction, feedIds) {
      for (const { id, accountId, remoteId, url } of await listSubscribedFeeds(transaction)) {
        if (accountId === null || remoteId === null || !feedIds.includes(id)) continue;
        const unsentChanges = (await listOutboxChanges(transaction, accountId))
          .filter((change) => change.feedId === id)
          .map((change) => pick(change, ['remoteId', 'field', 'value']));
        await insertPendingUnsubscription(transaction, {
          accountId,
          remoteId,
          feedUrl: url,
          unsentChanges,
        });
        await excludeFromPulls(transaction, url);
        // The sync's first query waits until `transaction` has ended.
        scheduler.requestSync();
      }
      await unlinkFeeds(transaction, feedIds);
    },
  };
}
