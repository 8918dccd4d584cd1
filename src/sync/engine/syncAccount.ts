import { chunk } from 'es-toolkit/array';
import { linkArticle } from '../../database/repositories/articleRepository';
import { insertReadChanges } from '../../database/repositories/outboxRepository';
import type { DivergentArticle } from './linkLocalArticles';
import { pullAccount } from './pullAccount';
import { pushChange, pushOutbox } from './pushOutbox';
import { pushSubscriptions, pushUnsubscriptions } from './pushSubscriptions';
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

/** Links the articles that the user read or saved before their feed was synced, and sends that. */
async function pushDivergentArticles(
  context: SyncContext,
  divergentArticles: DivergentArticle[],
): Promise<void> {
  const { database, client } = context;
  for (const batch of chunk(divergentArticles, IDS_PER_REQUEST)) {
    // Saves are pushed before the articles get their `remoteId`: once an article has one, a pull
    // clears a save that the service rejected.
    const remoteIds = batch.filter(({ article }) => article.saved).map(({ item }) => item.remoteId);
    if (remoteIds.length > 0) {
      const rejectedCount = await pushChange(client, { field: 'saved', value: true, remoteIds });
      if (rejectedCount > 0) continue;
    }
    // Reads are pushed after the articles get their `remoteId`: a pull omits read items, so after
    // an interruption they could not be linked.
    const articleIds = batch.filter(({ article }) => article.read).map(({ article }) => article.id);
    await database.transaction(async (transaction) => {
      for (const { article, item } of batch) await linkArticle(transaction, article, item);
      await insertReadChanges(transaction, articleIds);
    });
    await pushOutbox(context);
  }
}
