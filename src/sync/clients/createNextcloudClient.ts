import { clamp } from 'es-toolkit/math';
import type { RemoteFeed } from '../../database/schema';
import type { SyncClient } from '../syncClient';
import { SyncError } from '../syncError';
import { getSiteRoot } from './endpoints';
import {
  feedsSchema,
  foldersSchema,
  itemsSchema,
  type NextcloudItem,
  versionSchema,
} from './nextcloudSchemas';
import {
  assertSuccess,
  type ClientOptions,
  createBasicAuthSender,
  HISTORY_PAGE_SIZE,
  parseBody,
  parseResponse,
} from './transport';

const ITEMS_PER_PAGE = 200;
const QUERY_TYPES = { feed: 0, starred: 2, all: 3 };
const STATUS_ALREADY_SUBSCRIBED = 409;
const WRITE_ACTIONS = { read: 'read', saved: 'star' };

/** A reverse proxy may set the `Date` header from a clock of its own. */
const CLOCK_TOLERANCE_SEC = 3600;

/** The filter is inclusive, so the cursor passes a second only if it ended before `startTime`. */
function computeCursor(items: NextcloudItem[], startTime: number | undefined): number {
  const newestTime = items.reduce((time, item) => Math.max(time, item.lastModified), 0);
  if (!startTime) return newestTime;
  // If a full pull finds only old items, their cursor would make the next response contain every
  // item that has changed since then.
  return clamp(newestTime + 1, startTime - CLOCK_TOLERANCE_SEC, startTime);
}

/** The API has no id lists, so this client derives them from the items changed since its cursor. */
export function createNextcloudClient(options: ClientOptions): SyncClient {
  const baseUrl = `${getSiteRoot(options.serverUrl)}/index.php/apps/news/api/v1-3`;
  const callApi = createBasicAuthSender(options, baseUrl);
  let changedItems = new Map<string, NextcloudItem>();

  /** Returns the server's clock in seconds, or undefined if the response has no `Date` header. */
  async function fetchServerTime(): Promise<number | undefined> {
    const response = await callApi('version');
    parseResponse(response, versionSchema);
    return Date.parse(String(response.headers.date)) / 1000 || undefined;
  }

  async function fetchAllPages(query: {
    type: number;
    getRead: boolean;
  }): Promise<NextcloudItem[]> {
    const items: NextcloudItem[] = [];
    for (;;) {
      // `offset` is an exclusive item id, not a count.
      const params = { ...query, batchSize: ITEMS_PER_PAGE, offset: items.at(-1)?.remoteId ?? 0 };
      const page = parseResponse(await callApi('items', { params }), itemsSchema).items;
      items.push(...page);
      if (page.length !== ITEMS_PER_PAGE) return items;
      if (page.at(-1)?.remoteId === params.offset) {
        throw new SyncError('invalidResponse', `The offset ${params.offset} did not advance`);
      }
    }
  }

  async function fetchChangedItems(cursor: number | undefined): Promise<NextcloudItem[]> {
    if (cursor) {
      const params = { type: QUERY_TYPES.all, lastModified: cursor };
      return parseResponse(await callApi('items/updated', { params }), itemsSchema).items;
    }
    return [
      ...(await fetchAllPages({ type: QUERY_TYPES.all, getRead: false })),
      ...(await fetchAllPages({ type: QUERY_TYPES.starred, getRead: true })),
    ];
  }

  function updateIdSet(flag: 'unread' | 'starred', previousIds: string[] = []): string[] {
    const flaggedItems = [...changedItems.values()].filter((item) => item[flag]);
    return [
      ...flaggedItems.map((item) => item.remoteId),
      ...previousIds.filter((remoteId) => !changedItems.has(remoteId)),
    ];
  }

  async function fetchFeeds(): Promise<RemoteFeed[]> {
    const { feeds } = parseResponse(await callApi('feeds'), feedsSchema);
    const { folders } = parseResponse(await callApi('folders'), foldersSchema);
    return feeds.map(({ id, url, title, link, folderId }) => ({
      remoteId: id,
      url,
      title,
      siteUrl: link,
      folderName: folders.find((folder) => folder.id === folderId)?.name ?? null,
    }));
  }

  return {
    async login() {
      await fetchServerTime();
    },

    async pushDirty({ field, value, remoteIds }) {
      const action = value ? WRITE_ACTIONS[field] : `un${WRITE_ACTIONS[field]}`;
      const data = { itemIds: remoteIds.map(Number) };
      assertSuccess(await callApi(`items/${action}/multiple`, { method: 'POST', data }));
    },

    async pullChanges(previousState) {
      const startTime = await fetchServerTime();
      const items = await fetchChangedItems(previousState?.cursor);
      changedItems = new Map(items.map((item) => [item.remoteId, item]));
      const baseState = previousState?.cursor ? previousState : undefined;
      return {
        unreadIds: updateIdSet('unread', baseState?.unreadIds),
        savedIds: updateIdSet('starred', baseState?.savedIds),
        cursor: items.length > 0 ? computeCursor(items, startTime) : previousState?.cursor,
        feeds: await fetchFeeds(),
      };
    },

    listRevisedIds: () => [...changedItems.keys()],

    fetchArticles: async (remoteIds) => remoteIds.flatMap((id) => changedItems.get(id) ?? []),

    async fetchHistory(remoteFeedId, offset = '0') {
      const query = remoteFeedId
        ? { type: QUERY_TYPES.feed, id: remoteFeedId }
        : { type: QUERY_TYPES.all };
      const params = { ...query, getRead: true, batchSize: HISTORY_PAGE_SIZE, offset };
      const { items } = parseResponse(await callApi('items', { params }), itemsSchema);
      return { articles: items, nextCursor: items[HISTORY_PAGE_SIZE - 1]?.remoteId };
    },

    subscriptions: {
      async addFeed(url, folderName) {
        const { folders } = parseResponse(await callApi('folders'), foldersSchema);
        const folderId = folders.find((folder) => folder.name === folderName)?.id ?? null;
        const response = await callApi('feeds', { method: 'POST', data: { url, folderId } });
        if (response.status === STATUS_ALREADY_SUBSCRIBED) return null;
        assertSuccess(response, { 404: 'rejected', 500: 'rejected' });
        return parseBody(response.data, feedsSchema).feeds[0]?.id ?? null;
      },

      async removeFeed(remoteFeedId) {
        const response = await callApi(`feeds/${remoteFeedId}`, { method: 'DELETE' });
        assertSuccess(response, { 404: 'rejected' });
      },
    },
  };
}
