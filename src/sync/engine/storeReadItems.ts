import { markItemsRead } from '../../database/repositories/articleRepository';
import { getSnapshot } from '../../database/repositories/syncAccountRepository';
import type { SyncedArticle } from './convertRemoteArticle';
import { fetchRemoteState } from './fetchRemoteState';
import { scanHistory, selectMissingItems } from './scanHistory';
import { storeRemoteArticles } from './storeRemoteArticles';
import type { ClientContext } from './syncContext';

/** Stores the read items published after `startDate`, which a refresh would otherwise add as unread. */
export async function storeReadItems(context: ClientContext, startDate: Date): Promise<void> {
  const { database, account } = context;
  const state = await fetchRemoteState(context, await getSnapshot(database, account.id));
  const listedFeedIds = new Set(state.feeds.map(({ remoteId }) => remoteId));

  async function handlePage(items: SyncedArticle[]): Promise<boolean> {
    const readItems = items.filter((item) => item.read && item.publishedAt > startDate);
    const readIds = readItems.map(({ remoteId }) => remoteId);
    await database.transaction(async (transaction) => {
      const missingItems = await selectMissingItems(transaction, account.id, readItems);
      await storeRemoteArticles(transaction, account, missingItems, listedFeedIds);
      await markItemsRead(transaction, account.id, readIds);
    });
    return true;
  }

  await scanHistory(context, state, { remoteFeedId: null, startDate, handlePage });
}
