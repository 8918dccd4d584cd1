import { linkArticle } from '../../database/repositories/syncedArticleRepository';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { pullAccount } from './pullAccount';
import { pushChange, pushOutbox } from './pushOutbox';
import { pushSubscriptions, pushUnsubscriptions } from './pushSubscriptions';
import type { DivergentArticle } from './storeRemoteArticles';
import { IDS_PER_REQUEST, type SyncContext } from './syncContext';

export async function pushAccount(context: SyncContext): Promise<void> {
  await pushOutbox(context);
  await pushUnsubscriptions(context);
  await pushSubscriptions(context);
}

export async function syncAccount(context: SyncContext): Promise<void> {
  await pushAccount(context);
  await pushDivergentArticles(context, await pullAccount(context));
}

/** Sends what the user read or saved before a feed was synced, and then links those articles. */
async function pushDivergentArticles(
  { database, client }: SyncContext,
  divergentArticles: DivergentArticle[],
): Promise<void> {
  for (const batch of splitIntoBatches(divergentArticles, IDS_PER_REQUEST)) {
    let rejectedCount = 0;
    // `read` goes last: an item that is read and not saved is not listed by the next pull.
    for (const field of ['saved', 'read'] as const) {
      const remoteIds = batch
        .filter(({ article }) => article[field])
        .map(({ remoteId }) => remoteId);
      if (remoteIds.length === 0) continue;
      rejectedCount += await pushChange(client, { field, value: true, remoteIds });
    }
    if (rejectedCount > 0) continue;
    await database.transaction(async (transaction) => {
      for (const { article, remoteId } of batch) await linkArticle(transaction, article, remoteId);
    });
  }
}
