import { difference, partition, shuffle } from 'es-toolkit/array';
import type { RemoteState } from '../../database/schema';
import { addItemStates } from '../addItemStates';
import type { Absences, ItemState, RemoteArticle, StoredItem } from '../syncClient';
import { MAX_ITEMS_PER_RESPONSE } from './feverSchemas';
import { getHighestId } from './idSets';

type FetchItems = (query: string) => Promise<RemoteArticle[]>;

const MAX_PAGES_PER_PULL = 10;
const MAX_PAGES_PER_FIRST_PULL = 40;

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

  const newArticles = state.cursor
    ? await fetchLaterArticles(fetchItems, remoteFeedIds, state.cursor)
    : await fetchNewestArticles(fetchItems, remoteFeedIds);
  recordStates(newArticles);

  const omittedItems: StoredItem[] = [];
  let pendingItems = items;
  while (pendingItems.length > 0) {
    const [knownItems, unverifiedItems] = partition(pendingItems, (item) =>
      omittedFeedIds.has(item.remoteFeedId),
    );
    omittedItems.push(...knownItems);
    await verifyItems(unverifiedItems.slice(0, MAX_ITEMS_PER_RESPONSE));
    pendingItems = unverifiedItems.slice(MAX_ITEMS_PER_RESPONSE);
  }
  // The id sets lack `omittedItems` at every pull, so each pull verifies a sample in one request.
  await verifyItems(shuffle(omittedItems).slice(0, MAX_ITEMS_PER_RESPONSE));

  return {
    ...addItemStates(state, statesById),
    omittedFeedIds: [...omittedFeedIds],
    cursor: advanceCursor(state, newArticles),
  };
}

async function fetchLaterArticles(
  fetchItems: FetchItems,
  remoteFeedIds: string[],
  cursor: number,
): Promise<RemoteArticle[]> {
  if (remoteFeedIds.length === 0) return [];
  const articles: RemoteArticle[] = [];
  for (let pageCount = 1; pageCount <= MAX_PAGES_PER_PULL; pageCount += 1) {
    const sinceId = articles.at(-1)?.remoteId ?? cursor;
    const page = await fetchItems(`&feed_ids=${remoteFeedIds.join()}&since_id=${sinceId}`);
    articles.push(...page);
    if (page.length < MAX_ITEMS_PER_RESPONSE) break;
  }
  return articles;
}

/**
 * After `MAX_PAGES_PER_PULL` pages it continues only with the feeds that have shown no read item,
 * so that frequently updated feeds do not displace the others.
 */
async function fetchNewestArticles(
  fetchItems: FetchItems,
  remoteFeedIds: string[],
): Promise<RemoteArticle[]> {
  const articles: RemoteArticle[] = [];
  let feedIds = remoteFeedIds;
  for (let pageCount = 1; pageCount <= MAX_PAGES_PER_FIRST_PULL; pageCount += 1) {
    if (feedIds.length === 0) break;
    const maxId = articles.at(-1)?.remoteId ?? Number.MAX_SAFE_INTEGER;
    const page = await fetchItems(`&feed_ids=${feedIds.join()}&max_id=${maxId}`);
    articles.push(...page);
    if (page.length < MAX_ITEMS_PER_RESPONSE) break;
    if (pageCount >= MAX_PAGES_PER_PULL) {
      const readArticles = articles.filter(({ state }) => state?.read);
      const finishedFeedIds = readArticles.map(({ remoteFeedId }) => remoteFeedId);
      feedIds = difference(feedIds, finishedFeedIds);
    }
  }
  return articles;
}

/** FreshRSS's ids increase with the time of arrival. The cursor stays below any unfetched item. */
function advanceCursor({ cursor, unreadIds }: RemoteState, newArticles: RemoteArticle[]): number {
  const hasMorePages = newArticles.length === MAX_PAGES_PER_PULL * MAX_ITEMS_PER_RESPONSE;
  const seenIds = [
    ...newArticles.map(({ remoteId }) => remoteId),
    ...(hasMorePages ? [] : unreadIds),
  ];
  return getHighestId(seenIds, cursor);
}
