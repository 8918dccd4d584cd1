import type { StateChange, SyncClient } from '../syncClient';
import { SyncError } from '../syncError';
import { createGoogleReaderSession } from './createGoogleReaderSession';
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
  parseBody,
  parseResponse,
} from './transport';

const STATE_TAGS = {
  read: 'user/-/state/com.google/read',
  saved: 'user/-/state/com.google/starred',
};

// The read stream itself is never requested: FreshRSS before 1.27 lists every item in it.
const ID_SET_QUERIES = {
  read: { s: 'user/-/state/com.google/reading-list', xt: STATE_TAGS.read },
  saved: { s: STATE_TAGS.saved },
};

const IDS_PER_PAGE = '10000';

/** Miniflux before 2.2.9 reads a short id as hexadecimal, and so changes another item. */
function formatLongIds(remoteIds: string[]): string[] {
  return remoteIds.map((remoteId) => ITEM_ID_PREFIX + remoteId);
}

export function createGoogleReaderClient(options: ClientOptions): SyncClient {
  const { login, sendGet, sendPost } = createGoogleReaderSession(options);

  async function fetchIdSet(field: StateChange['field']): Promise<string[]> {
    const ids = new Set<string>();
    const query: FormFields = { ...ID_SET_QUERIES[field], n: IDS_PER_PAGE };
    for (;;) {
      const page = parseResponse(await sendGet('stream/items/ids', query), idPageSchema);
      page.itemRefs?.forEach(({ id }) => ids.add(id));
      if (!page.continuation || !page.itemRefs?.length) return [...ids];
      if (page.continuation === query.c) {
        throw new SyncError('invalidResponse', `The continuation ${query.c} did not advance`);
      }
      query.c = page.continuation;
    }
  }

  async function editSubscription(path: string, fields: FormFields): Promise<unknown> {
    const response = await sendPost(`subscription/${path}`, fields);
    // Miniflux answers 500 for a feed that it cannot read or does not have.
    assertSuccess(response, { 500: 'rejected' });
    return response.data;
  }

  return {
    login,

    async pushDirty(change) {
      const remoteIds = selectDifferingIds(change, await fetchIdSet(change.field));
      if (remoteIds.length === 0) return;
      const response = await sendPost('edit-tag', {
        i: formatLongIds(remoteIds),
        [change.value ? 'a' : 'r']: STATE_TAGS[change.field],
      });
      parseResponse(response, acknowledgementSchema);
    },

    pullChanges: async () => ({
      unreadIds: await fetchIdSet('read'),
      savedIds: await fetchIdSet('saved'),
      feeds: parseResponse(await sendGet('subscription/list'), subscriptionsSchema).subscriptions,
    }),

    async fetchArticles(remoteIds) {
      const response = await sendPost('stream/items/contents', { i: formatLongIds(remoteIds) });
      if (noItemsErrorSchema.safeParse(response.data).success) return [];
      return parseResponse(response, itemsSchema).items;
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
