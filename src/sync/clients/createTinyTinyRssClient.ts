import { millisecondsInDay } from 'date-fns/constants';
import { difference, union } from 'es-toolkit/array';
import type { RemoteFeed, RemoteState } from '../../database/schema';
import { isBeforeDeadline } from '../../utils/retryPolicy';
import type { StoredItem, SyncClient } from '../syncClient';
import { SyncError, type SyncErrorCode } from '../syncError';
import { getSiteRoot, loginAtFirstEndpoint } from './endpoints';
import { addsToIdSet, getHighestId } from './idSets';
import {
  ALL_ARTICLES_FEED_ID,
  type FetchHeadlines,
  listRecentReadIds,
  listSavedIds,
  listUnreadIds,
  updateUnreadIds,
  verifySavedIds,
  verifyUnreadIds,
} from './tinyTinyRssIdSets';
import {
  articlesSchema,
  categoriesSchema,
  envelopeSchema,
  errorSchema,
  feedsSchema,
  headlinesSchema,
  loginSchema,
  subscribeResultSchema,
} from './tinyTinyRssSchemas';
import { type ClientOptions, HISTORY_PAGE_SIZE, parseBody, parseResponse } from './transport';

const ALL_FEEDS_CATEGORY_ID = -3;
/** Bounds the age of any error that the counts cannot reveal. */
const FULL_PULL_INTERVAL_MS = millisecondsInDay;
/** `updateArticle` numbers the unread flag 2 and the starred flag 0. */
const FIELD_NUMBERS = { read: 2, saved: 0 };
/** 0 is an existing subscription and 1 a new one. */
const MAX_SUBSCRIBED_CODE = 1;

const ERROR_CODES: Record<string, SyncErrorCode> = {
  LOGIN_ERROR: 'authentication',
  NOT_LOGGED_IN: 'authentication',
  API_DISABLED: 'apiDisabled',
};

/** Derives `unreadIds`, and advances the cursor to the highest of them and of `readIds`. */
function addUnreadIds(state: Omit<RemoteState, 'unreadIds'>, readIds: string[] = []): RemoteState {
  const unreadIds = Object.values(state.unreadIdsByFeed ?? {}).flat();
  const cursor = getHighestId([...unreadIds, ...readIds], state.cursor);
  return { ...state, unreadIds, cursor };
}

export function createTinyTinyRssClient(options: ClientOptions): SyncClient {
  const { serverUrl, username, password, sendRequest } = options;
  let url = serverUrl;
  let sessionId: string | undefined;

  async function callApi(op: string, fields: object = {}): Promise<unknown> {
    const data = { op, sid: sessionId, ...fields };
    const response = await sendRequest({ method: 'POST', url, data });
    const { status, content } = parseResponse(response, envelopeSchema);
    if (status === 0) return content;
    const { error } = parseBody(content, errorSchema);
    throw new SyncError(ERROR_CODES[error] ?? 'rejected', `${op} failed with ${error}`);
  }

  const fetchHeadlines: FetchHeadlines = async (query) =>
    parseBody(await callApi('getHeadlines', query), headlinesSchema);

  async function fetchCategories(): Promise<{ id: number; title: string }[]> {
    return parseBody(await callApi('getCategories', { include_empty: true }), categoriesSchema);
  }

  async function fetchFeeds(): Promise<{ feeds: RemoteFeed[]; unreadCounts: Map<string, number> }> {
    const rows = parseBody(
      await callApi('getFeeds', { cat_id: ALL_FEEDS_CATEGORY_ID }),
      feedsSchema,
    );
    const categories = await fetchCategories();
    const feeds = rows.map(({ id, title, feed_url, cat_id }) => ({
      remoteId: id,
      title,
      url: feed_url,
      siteUrl: null,
      folderName: categories.find((category) => category.id === cat_id)?.title ?? null,
    }));
    return { feeds, unreadCounts: new Map(rows.map(({ id, unread }) => [id, unread])) };
  }

  async function pullFullState(): Promise<RemoteState> {
    return addUnreadIds({
      unreadIdsByFeed: await listUnreadIds(fetchHeadlines),
      savedIds: await listSavedIds(fetchHeadlines),
      feeds: (await fetchFeeds()).feeds,
      nextFullPullTime: Date.now() + FULL_PULL_INTERVAL_MS,
    });
  }

  async function updateState(
    previousState: RemoteState,
    pushedItems: StoredItem[],
  ): Promise<RemoteState> {
    const listPushedIds = (saved: boolean): string[] =>
      pushedItems.filter((item) => item.saved === saved).map((item) => item.remoteId);
    const expectedSavedIds = difference(
      union(previousState.savedIds, listPushedIds(true)),
      listPushedIds(false),
    );
    const savedIds = await verifySavedIds(fetchHeadlines, expectedSavedIds, previousState.savedIds);
    const { readIds, isComplete } = await listRecentReadIds(fetchHeadlines, previousState);
    const expectedUnreadIds = isComplete
      ? await updateUnreadIds(fetchHeadlines, previousState, pushedItems, readIds)
      : await listUnreadIds(fetchHeadlines);
    const { feeds, unreadCounts } = await fetchFeeds();
    const unreadIdsByFeed = await verifyUnreadIds(fetchHeadlines, expectedUnreadIds, unreadCounts);
    return addUnreadIds({ ...previousState, feeds, savedIds, unreadIdsByFeed }, readIds);
  }

  return {
    async login() {
      const root = getSiteRoot(serverUrl);
      const content = await loginAtFirstEndpoint(
        [`${root}/api/`, `${root}/tt-rss/api/`],
        (endpoint) => {
          url = endpoint;
          return callApi('login', { user: username, password });
        },
      );
      sessionId = parseBody(content, loginSchema).session_id;
    },

    async pushDirty(change) {
      await callApi('updateArticle', {
        article_ids: change.remoteIds.join(),
        field: FIELD_NUMBERS[change.field],
        mode: Number(addsToIdSet(change)),
      });
    },

    async pullChanges(previousState, listPushedItems) {
      const deadline = new Date(previousState?.nextFullPullTime ?? 0);
      const isFullPullDue = !isBeforeDeadline(deadline, FULL_PULL_INTERVAL_MS);
      if (previousState?.cursor === undefined || isFullPullDue) return pullFullState();
      return updateState(previousState, await listPushedItems());
    },

    async fetchHistory(remoteFeedId, cursor) {
      const skip = Number(cursor ?? 0);
      const content = await callApi('getHeadlines', {
        feed_id: Number(remoteFeedId ?? ALL_ARTICLES_FEED_ID),
        view_mode: 'all_articles',
        order_by: 'feed_dates',
        show_content: true,
        include_attachments: true,
        limit: HISTORY_PAGE_SIZE,
        skip,
      });
      const articles = parseBody(content, articlesSchema);
      const isFull = articles.length === HISTORY_PAGE_SIZE;
      return { articles, nextCursor: isFull ? String(skip + articles.length) : undefined };
    },

    fetchArticles: async (remoteIds) =>
      parseBody(await callApi('getArticle', { article_id: remoteIds.join() }), articlesSchema),

    subscriptions: {
      async addFeed(feedUrl, folderName) {
        const categories = await fetchCategories();
        const content = await callApi('subscribeToFeed', {
          feed_url: feedUrl,
          category_id: categories.find((category) => category.title === folderName)?.id ?? 0,
        });
        const { code, feed_id } = parseBody(content, subscribeResultSchema).status;
        if (code > MAX_SUBSCRIBED_CODE) {
          throw new SyncError('rejected', `subscribeToFeed failed with code ${code}`);
        }
        return feed_id ?? null;
      },

      async removeFeed(remoteFeedId) {
        await callApi('unsubscribeFeed', { feed_id: Number(remoteFeedId) });
      },
    },
  };
}
