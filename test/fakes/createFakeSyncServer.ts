import type { RemoteFeed } from '../../src/database/schema';
import type { Credentials } from '../../src/sync/credentials';
import type { RemoteArticle, SyncClient } from '../../src/sync/syncClient';
import { SyncError, type SyncErrorCode } from '../../src/sync/syncError';

type FakeItem = RemoteArticle & { read: boolean; saved: boolean };
type MethodName =
  | 'login'
  | 'pushDirty'
  | 'pullChanges'
  | 'fetchArticles'
  | 'fetchHistory'
  | 'addFeed'
  | 'removeFeed';

const HISTORY_PAGE_SIZE = 3;

function getIdSets(items: FakeItem[]) {
  return {
    unreadIds: items.filter((item) => !item.read).map((item) => item.remoteId),
    savedIds: items.filter((item) => item.saved).map((item) => item.remoteId),
  };
}

/** A sync service in memory. `createFakeSyncClient` is its `SyncClient`. */
export function createFakeSyncServer() {
  let lastId = 0;
  const server = {
    password: 'secret',
    feeds: new Map<string, RemoteFeed>(),
    items: new Map<string, FakeItem>(),
    calls: [] as MethodName[],
    downloadedIds: [] as string[],
    revisedIds: [] as string[],
    /** While set, every call fails with it and has no effect. */
    errorCode: null as SyncErrorCode | null,
    /** Item ids and feed URLs whose changes are rejected. */
    rejectedKeys: new Set<string>(),
    /** Increment it to expire every session. */
    sessionNumber: 1,
    canEditSubscriptions: true,
    savedTimes: new Map<string, Date>(),
    truncatedFeedIds: [] as string[],
    /** Feeds whose items are absent from the id sets of `pullChanges`. */
    omittedFeedIds: new Set<string>(),
    /** Runs after a call has taken effect. If it throws, the response is lost. */
    beforeResponse: (_method: MethodName): unknown => undefined,

    addFeed(overrides: Partial<RemoteFeed> = {}): RemoteFeed {
      lastId += 1;
      const url = `https://harbor.test/remote-feed-${lastId}`;
      const defaults = { url, title: 'Harbor Post', siteUrl: null, folderName: null };
      const feed = { remoteId: String(lastId), ...defaults, ...overrides };
      server.feeds.set(feed.remoteId, feed);
      return feed;
    },

    removeFeed(remoteFeedId: string): void {
      server.feeds.delete(remoteFeedId);
      for (const item of server.items.values()) {
        if (item.remoteFeedId === remoteFeedId) server.items.delete(item.remoteId);
      }
    },

    addItem(feed: Pick<RemoteFeed, 'remoteId'>, overrides: Partial<FakeItem> = {}): FakeItem {
      lastId += 1;
      const item = {
        remoteId: String(lastId),
        remoteFeedId: feed.remoteId,
        title: `Story ${lastId}`,
        url: `https://harbor.test/remote-story-${lastId}`,
        author: null,
        html: '<p>The ferry left on time.</p>',
        publishedAt: new Date(Date.now() - lastId * 1000),
        read: false,
        saved: false,
        ...overrides,
      };
      server.items.set(item.remoteId, item);
      return item;
    },

    reviseItem(item: FakeItem, changes: Partial<RemoteArticle>): void {
      Object.assign(item, changes);
      server.revisedIds.push(item.remoteId);
    },
  };
  return server;
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;

export function createFakeSyncClient(server: FakeSyncServer, credentials: Credentials): SyncClient {
  let sessionNumber = 0;

  async function handleCall<Result>(method: MethodName, handler: () => Result): Promise<Result> {
    server.calls.push(method);
    if (server.errorCode) throw new SyncError(server.errorCode, 'Injected fault');
    if (method === 'login' && credentials.password === server.password) {
      sessionNumber = server.sessionNumber;
    }
    if (sessionNumber !== server.sessionNumber || credentials.password !== server.password) {
      throw new SyncError('authentication', 'No valid session');
    }
    const result = handler();
    await server.beforeResponse(method);
    return result;
  }

  function assertAccepted(keys: string[]): void {
    if (keys.some((key) => server.rejectedKeys.has(key))) {
      throw new SyncError('rejected', 'Injected fault');
    }
  }

  function listItems(includesFeed: (remoteFeedId: string) => boolean): FakeItem[] {
    return [...server.items.values()].filter((item) => includesFeed(item.remoteFeedId));
  }

  const subscriptions: SyncClient['subscriptions'] = {
    addFeed: (url, folderName) =>
      handleCall('addFeed', () => {
        assertAccepted([url]);
        return server.addFeed({ url, folderName }).remoteId;
      }),
    removeFeed: (remoteFeedId) => handleCall('removeFeed', () => server.removeFeed(remoteFeedId)),
  };

  return {
    subscriptions: server.canEditSubscriptions ? subscriptions : undefined,
    login: () => handleCall('login', () => undefined),
    listRevisedIds: () => server.revisedIds,
    fetchSavedTimes: async () => server.savedTimes,

    pushDirty: ({ field, value, remoteIds }) =>
      handleCall('pushDirty', () => {
        assertAccepted(remoteIds);
        for (const item of remoteIds.flatMap((id) => server.items.get(id) ?? [])) {
          item[field] = value;
        }
      }),

    pullChanges: () =>
      handleCall('pullChanges', () => {
        const items = listItems((feedId) => !server.omittedFeedIds.has(feedId));
        return {
          feeds: [...server.feeds.values()].map((feed) => ({ ...feed })),
          ...getIdSets(items),
          truncatedFeedIds: server.truncatedFeedIds,
          cursor: server.calls.length,
        };
      }),

    async completeState(state, listAbsences) {
      const { remoteFeedIds } = await listAbsences();
      const { unreadIds, savedIds } = getIdSets(
        listItems((feedId) => server.omittedFeedIds.has(feedId) && remoteFeedIds.includes(feedId)),
      );
      return {
        ...state,
        unreadIds: [...state.unreadIds, ...unreadIds],
        savedIds: [...state.savedIds, ...savedIds],
      };
    },

    fetchHistory: (remoteFeedId, cursor = '0') =>
      handleCall('fetchHistory', () => {
        const items = listItems((feedId) => feedId === (remoteFeedId ?? feedId));
        const endIndex = Number(cursor) + HISTORY_PAGE_SIZE;
        const nextCursor = endIndex < items.length ? String(endIndex) : undefined;
        return { articles: items.slice(Number(cursor), endIndex), nextCursor };
      }),

    fetchArticles: (remoteIds) =>
      handleCall('fetchArticles', () => {
        server.downloadedIds.push(...remoteIds);
        return remoteIds.flatMap((id) => server.items.get(id) ?? []);
      }),
  };
}
