import { partition, sampleSize } from 'es-toolkit/array';
import type { RemoteState } from '../../database/schema';
import { addItemStates } from '../addItemStates';
import type { Absences, ItemState, RemoteArticle, StoredItem } from '../syncClient';
import { MAX_ITEMS_PER_RESPONSE } from './feverSchemas';

type FetchItems = (query: string) => Promise<RemoteArticle[]>;

const MAX_PAGES_PER_PULL = 10;

/**
 * FreshRSS omits some feeds from its id sets, and its Fever API does not say which. Only their
 * items show it, by being unread or saved. Items come with their bodies, so few are requested.
 */
export async function completeFeverState(
  fetchItems: FetchItems,
  state: RemoteState,
  { remoteFeedIds, items }: Absences,
): Promise<RemoteState> {
  const omittedFeedIds = new Set(state.omittedFeedIds?.filter((id) => remoteFeedIds.includes(id)));
  const listedSavedIds = new Set(state.savedIds);
  // An item that is not requested keeps its local state.
  const statesById = new Map<string, ItemState>(items.map((item) => [item.remoteId, item]));

  function recordStates(articles: RemoteArticle[]): void {
    for (const { remoteId, remoteFeedId, state: itemState } of articles) {
      if (!itemState) continue;
      statesById.set(remoteId, itemState);
      const isOmitted = !itemState.read || (itemState.saved && !listedSavedIds.has(remoteId));
      if (isOmitted) omittedFeedIds.add(remoteFeedId);
    }
  }

  async function verifyItems(batch: StoredItem[]): Promise<void> {
    if (batch.length === 0) return;
    const remoteIds = batch.map(({ remoteId }) => remoteId);
    remoteIds.forEach((remoteId) => statesById.delete(remoteId));
    recordStates(await fetchItems(`&with_ids=${remoteIds.join()}`));
  }

  const newArticles = await fetchNewArticles(fetchItems, remoteFeedIds, state.cursor);
  recordStates(newArticles);

  const omittedItems: StoredItem[] = [];
  for (let pendingItems = items; pendingItems.length > 0;) {
    const [knownItems, doubtfulItems] = partition(pendingItems, (item) =>
      omittedFeedIds.has(item.remoteFeedId),
    );
    omittedItems.push(...knownItems);
    await verifyItems(doubtfulItems.slice(0, MAX_ITEMS_PER_RESPONSE));
    pendingItems = doubtfulItems.slice(MAX_ITEMS_PER_RESPONSE);
  }
  // These are absent at every pull, so each pull verifies one request's worth of them.
  await verifyItems(
    sampleSize(omittedItems, Math.min(omittedItems.length, MAX_ITEMS_PER_RESPONSE)),
  );

  return {
    ...addItemStates(state, statesById),
    omittedFeedIds: [...omittedFeedIds],
    cursor: advanceCursor(state, newArticles),
  };
}

/** Returns the items after `cursor` or, without one, the newest. */
async function fetchNewArticles(
  fetchItems: FetchItems,
  remoteFeedIds: string[],
  cursor: number | undefined,
): Promise<RemoteArticle[]> {
  if (remoteFeedIds.length === 0) return [];
  const articles: RemoteArticle[] = [];
  const parameter = cursor ? 'since_id' : 'max_id';
  for (let pageIndex = 0; pageIndex < MAX_PAGES_PER_PULL; pageIndex += 1) {
    const boundId = articles.at(-1)?.remoteId ?? (cursor || Number.MAX_SAFE_INTEGER);
    const page = await fetchItems(`&feed_ids=${remoteFeedIds.join()}&${parameter}=${boundId}`);
    articles.push(...page);
    if (page.length < MAX_ITEMS_PER_RESPONSE) break;
  }
  return articles;
}

/** FreshRSS's ids increase with the time of arrival. The cursor passes no item that is unseen. */
function advanceCursor(
  { cursor = 0, unreadIds }: RemoteState,
  newArticles: RemoteArticle[],
): number {
  const hasMorePages = newArticles.length === MAX_PAGES_PER_PULL * MAX_ITEMS_PER_RESPONSE;
  const seenIds = [
    ...newArticles.map(({ remoteId }) => remoteId),
    ...(hasMorePages ? [] : unreadIds),
  ];
  return seenIds.reduce((maxId, id) => Math.max(maxId, Number(id)), cursor);
}
