import { differenceBy, union } from 'es-toolkit/array';
import type { RemoteFeed } from '../../database/schema';
import { SERVICES } from '../serviceTypes';
import type { RemoteArticle, StateChange, SyncClient } from '../syncClient';
import { SyncError } from '../syncError';
import { createGoogleReaderSession } from './createGoogleReaderSession';
import { omitDefaultCategory } from './freshRssText';
import {
  acknowledgementSchema,
  idPageSchema,
  ITEM_ID_PREFIX,
  itemsSchema,
  noItemsErrorSchema,
  quickAddSchema,
  subscriptionsSchema,
} from './googleReaderSchemas';
import { selectDifferingIds } from './idSets';
import {
  assertSuccess,
  type ClientOptions,
  type FormFields,
  HISTORY_PAGE_SIZE,
  parseBody,
  parseResponse,
} from './transport';

const STATE_TAGS = {
  read: 'user/-/state/com.google/read',
  saved: 'user/-/state/com.google/starred',
};

const READING_LIST = 'user/-/state/com.google/reading-list';

// The read stream itself is never requested: FreshRSS before 1.27 lists every item in it.
const UNREAD_FILTER = { xt: STATE_TAGS.read };
const SAVED_FILTER = { it: STATE_TAGS.saved };

const IDS_PER_PAGE = 10_000;
/** BazQux asks clients to list no more than this. */
const MAX_BAZQUX_UNREAD_IDS = 25_000;

/** Miniflux before 2.2.9 reads a short id as hexadecimal, and so changes another item. */
function formatLongIds(remoteIds: string[]): string[] {
  return remoteIds.map((remoteId) => ITEM_ID_PREFIX + remoteId);
}

export function createGoogleReaderClient(options: ClientOptions): SyncClient {
  const { login, isFreshRss, sendGet, sendPost } = createGoogleReaderSession(options);
  const maxUnreadIdCount = options.type === 'bazQux' ? MAX_BAZQUX_UNREAD_IDS : Infinity;

  async function fetchIdPage(
    query: FormFields,
    idCount: number,
    cursor?: string,
  ): Promise<{ ids: string[]; nextCursor?: string }> {
    const fields = { ...query, n: String(idCount), ...(cursor && { c: cursor }) };
    const page = parseResponse(await sendGet('stream/items/ids', fields), idPageSchema);
    const ids = page.itemRefs?.map(({ id }) => id) ?? [];
    if (!page.continuation || ids.length === 0) return { ids };
    if (page.continuation === cursor) {
      throw new SyncError('invalidResponse', `The continuation ${cursor} did not advance`);
    }
    return { ids, nextCursor: page.continuation };
  }

  async function fetchIdSet(query: FormFields, maxIdCount = Infinity): Promise<string[]> {
    const ids = new Set<string>();
    let cursor: string | undefined;
    do {
      const page = await fetchIdPage(query, Math.min(IDS_PER_PAGE, maxIdCount - ids.size), cursor);
      page.ids.forEach((id) => ids.add(id));
      cursor = page.nextCursor;
    } while (cursor && ids.size < maxIdCount);
    return [...ids];
  }

  /** FreshRSS does not list a feed that is set to "Do not show", but still serves its items. */
  async function fetchFeeds(previousFeeds: RemoteFeed[] = []): Promise<RemoteFeed[]> {
    const response = await sendGet('subscription/list');
    const feeds = parseResponse(response, subscriptionsSchema).subscriptions;
    if (!isFreshRss()) return feeds;
    for (const feed of differenceBy(previousFeeds, feeds, ({ remoteId }) => remoteId)) {
      const { ids } = await fetchIdPage({ s: feed.remoteId }, 1);
      if (ids.length > 0) feeds.push({ ...feed, needsOwnQuery: true });
    }
    return feeds.map(omitDefaultCategory);
  }

  async function fetchArticles(remoteIds: string[]): Promise<RemoteArticle[]> {
    if (remoteIds.length === 0) return [];
    const response = await sendPost('stream/items/contents', { i: formatLongIds(remoteIds) });
    if (noItemsErrorSchema.safeParse(response.data).success) return [];
    return parseResponse(response, itemsSchema).items;
  }

  async function editTag({ field, value, remoteIds }: StateChange): Promise<void> {
    if (remoteIds.length === 0) return;
    const fields = { i: formatLongIds(remoteIds), [value ? 'a' : 'r']: STATE_TAGS[field] };
    parseResponse(await sendPost('edit-tag', fields), acknowledgementSchema);
  }

  async function editSubscription(path: string, fields: FormFields): Promise<unknown> {
    const response = await sendPost(`subscription/${path}`, fields);
    // Miniflux answers 500 for a feed that it cannot read or does not have.
    assertSuccess(response, { 500: 'rejected' });
    return response.data;
  }

  return {
    login,
    fetchArticles,

    // Miniflux before 2.3.0 toggles a tag that is added twice, but not one that is removed twice.
    async pushDirty(change) {
      const mayToggle = change.value && !isFreshRss() && !SERVICES[options.type].hostedUrl;
      if (!mayToggle) return editTag(change);
      if (change.field === 'read') {
        await editTag({ ...change, value: false });
        return editTag(change);
      }
      // Adding a star again would send the item to the user's bookmarking services again.
      const savedIds = await fetchIdSet({ s: STATE_TAGS.saved });
      return editTag({ ...change, remoteIds: selectDifferingIds(change, savedIds) });
    },

    async pullChanges(previousState) {
      const unreadIds = await fetchIdSet({ s: READING_LIST, ...UNREAD_FILTER }, maxUnreadIdCount);
      const savedIds = await fetchIdSet({ s: STATE_TAGS.saved });
      const feeds = await fetchFeeds(previousState?.feeds);
      const isTruncated = unreadIds.length >= maxUnreadIdCount;
      const truncatedFeedIds = isTruncated ? feeds.map(({ remoteId }) => remoteId) : undefined;
      return { unreadIds, savedIds, feeds, truncatedFeedIds };
    },

    // An older FreshRSS reports no priority, so a feed with absent items gets its own query too.
    async completeState(state, listAbsences) {
      if (!isFreshRss()) return state;
      const { items } = await listAbsences();
      const unverifiedFeedIds = new Set(items.map((item) => item.remoteFeedId));
      let { unreadIds, savedIds } = state;
      for (const { remoteId, needsOwnQuery } of state.feeds) {
        if (!needsOwnQuery && !unverifiedFeedIds.has(remoteId)) continue;
        unreadIds = union(unreadIds, await fetchIdSet({ s: remoteId, ...UNREAD_FILTER }));
        savedIds = union(savedIds, await fetchIdSet({ s: remoteId, ...SAVED_FILTER }));
      }
      return { ...state, unreadIds, savedIds };
    },

    async fetchHistory(remoteFeedId, cursor) {
      const query = { s: remoteFeedId ?? READING_LIST };
      const { ids, nextCursor } = await fetchIdPage(query, HISTORY_PAGE_SIZE, cursor);
      return { articles: await fetchArticles(ids), nextCursor };
    },

    subscriptions: {
      async addFeed(feedUrl, folderName) {
        const body = await editSubscription('quickadd', { quickadd: feedUrl });
        const { streamId } = parseBody(body, quickAddSchema);
        if (!streamId) throw new SyncError('rejected', 'The quickadd response has no streamId');
        if (folderName) {
          await editSubscription('edit', {
            ac: 'edit',
            s: streamId,
            a: `user/-/label/${folderName}`,
          });
        }
        return streamId;
      },

      async removeFeed(remoteFeedId) {
        const body = await editSubscription('edit', { ac: 'unsubscribe', s: remoteFeedId });
        parseBody(body, acknowledgementSchema);
      },
    },
  };
}
