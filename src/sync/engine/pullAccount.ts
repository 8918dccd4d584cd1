import { chunk, difference } from 'es-toolkit/array';
import {
  listUnconfirmedSaveIds,
  reconcileArticleStates,
  unlinkRemoteIds,
} from '../../database/repositories/articleRepository';
import {
  deleteDownloadedItems,
  listMissingIds,
  pruneDownloadedItems,
} from '../../database/repositories/downloadedItemRepository';
import {
  getSnapshot,
  storeSnapshot,
  updateAccount,
} from '../../database/repositories/syncAccountRepository';
import type { RemoteState } from '../../database/schema';
import { convertRemoteArticle } from './convertRemoteArticle';
import { completeRemoteState, fetchRemoteState } from './fetchRemoteState';
import type { DivergentArticle } from './linkLocalArticles';
import { linkReadItems } from './linkReadItems';
import { pullFeeds } from './pullFeeds';
import { pullRevisions } from './pullRevisions';
import { storeRemoteArticles } from './storeRemoteArticles';
import { IDS_PER_REQUEST, type SyncContext } from './syncContext';

/** Brings the device up to date with the service. It sends no change and adds no outbox row. */
export async function pullAccount(context: SyncContext): Promise<DivergentArticle[]> {
  const { database, account } = context;
  const previousState = await getSnapshot(database, account.id);
  const listedState = await fetchRemoteState(context, previousState);
  await pullFeeds(context, listedState, previousState?.feeds ?? []);
  if (previousState) await pullRevisions(context, listedState, previousState);

  const listedArticles = await downloadArticles(context, listedState, previousState);
  const completedState = await completeRemoteState(context, listedState);
  const { state, divergentArticles } = await linkReadItems(context, completedState, listedArticles);
  if (state !== listedState) {
    const handledIds = [
      ...listIds(listedState),
      ...divergentArticles.map(({ item }) => item.remoteId),
    ];
    divergentArticles.push(...(await downloadArticles(context, state, previousState, handledIds)));
  }
  await unlinkPurgedSaves(context, [...state.savedIds, ...(previousState?.savedIds ?? [])]);

  // A pull from a cursor delivers only changed items, so a missing one needs a full pull.
  const listedIds = listIds(state);
  const isIncomplete =
    state.cursor !== undefined &&
    (await listMissingIds(database, account.id, listedIds)).length > 0;
  const cursor = isIncomplete ? undefined : state.cursor;

  await database.transaction(async (transaction) => {
    await reconcileArticleStates(transaction, account.id, state);
    await pruneDownloadedItems(transaction, account.id, listedIds);
    await storeSnapshot(transaction, account.id, { ...state, cursor });
    await updateAccount(transaction, account.id, { lastSync: new Date() });
  });
  return divergentArticles;
}

function listIds({ unreadIds, savedIds }: RemoteState): string[] {
  return [...unreadIds, ...savedIds];
}

/** Commits each batch, so that an interrupted download resumes with the next one. */
async function downloadArticles(
  { database, account, client, reportProgress }: SyncContext,
  state: RemoteState,
  previousState: RemoteState | null,
  handledIds: string[] = [],
): Promise<DivergentArticle[]> {
  if (previousState) {
    // A pruned article is downloaded again when it is saved on another device.
    const newlySavedIds = difference(state.savedIds, [...previousState.savedIds, ...handledIds]);
    if (newlySavedIds.length > 0) {
      await deleteDownloadedItems(database, account.id, 'remoteId', newlySavedIds);
    }
  }
  const remoteIds = await listMissingIds(
    database,
    account.id,
    difference(listIds(state), handledIds),
  );
  const unreadIds = new Set(state.unreadIds);
  const savedIds = new Set(state.savedIds);
  const listedFeedIds = new Set(state.feeds.map((feed) => feed.remoteId));
  const divergentArticles: DivergentArticle[] = [];

  for (const [batchIndex, batch] of chunk(remoteIds, IDS_PER_REQUEST).entries()) {
    reportProgress({ completedCount: batchIndex * IDS_PER_REQUEST, totalCount: remoteIds.length });
    const items = (await client.fetchArticles(batch)).map((article) => ({
      ...convertRemoteArticle(article, account.id),
      read: !unreadIds.has(article.remoteId),
      saved: savedIds.has(article.remoteId),
    }));
    const unlinkedArticles = await database.transaction((transaction) =>
      storeRemoteArticles(transaction, account, items, listedFeedIds),
    );
    divergentArticles.push(...unlinkedArticles);
  }
  return divergentArticles;
}

/**
 * A service acknowledges a save of an item that it has purged, but never lists it. Unlinking the
 * article keeps it saved. `confirmedIds` are the saves that the service has listed.
 */
async function unlinkPurgedSaves(
  { database, account, client }: SyncContext,
  confirmedIds: string[],
): Promise<void> {
  const unconfirmedIds = await listUnconfirmedSaveIds(database, account.id, confirmedIds);
  for (const batch of chunk(unconfirmedIds, IDS_PER_REQUEST)) {
    const existingIds = (await client.fetchArticles(batch)).map(({ remoteId }) => remoteId);
    const purgedIds = difference(batch, existingIds);
    await unlinkRemoteIds(database, account.id, purgedIds);
  }
}
