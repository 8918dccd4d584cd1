import type { RemoteFeed } from '../../database/schema';
import type { SyncClient } from '../syncClient';
import { SyncError, type SyncErrorCode } from '../syncError';
import { getSiteRoot } from './endpoints';
import { addsToIdSet } from './idSets';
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
import { type ClientOptions, parseBody, parseResponse } from './transport';

const HEADLINES_PER_PAGE = 200;
const ALL_FEEDS_CATEGORY_ID = -3;
const UNREAD_QUERY = { feed_id: -4, view_mode: 'unread' };
const STARRED_QUERY = { feed_id: -1, view_mode: 'all_articles' };
/** `updateArticle` numbers the unread flag 2 and the starred flag 0. */
const FIELD_NUMBERS = { read: 2, saved: 0 };
/** 0 is an existing subscription and 1 a new one. */
const MAX_SUBSCRIBED_CODE = 1;

const ERROR_CODES: Record<string, SyncErrorCode> = {
  LOGIN_ERROR: 'authentication',
  NOT_LOGGED_IN: 'authentication',
  API_DISABLED: 'apiDisabled',
};

export function createTinyTinyRssClient(options: ClientOptions): SyncClient {
  const { serverUrl, username, password, sendRequest } = options;
  const url = `${getSiteRoot(serverUrl)}/api/`;
  let sessionId: string | undefined;

  async function callApi(op: string, fields: object = {}): Promise<unknown> {
    const data = { op, sid: sessionId, ...fields };
    const response = await sendRequest({ method: 'POST', url, data });
    const { status, content } = parseResponse(response, envelopeSchema);
    if (status === 0) return content;
    const { error } = parseBody(content, errorSchema);
    throw new SyncError(ERROR_CODES[error] ?? 'rejected', `${op} failed with ${error}`);
  }

  async function fetchIdSet(query: typeof UNREAD_QUERY): Promise<string[]> {
    const ids: string[] = [];
    for (;;) {
      const fields = { ...query, limit: HEADLINES_PER_PAGE, skip: ids.length };
      const page = parseBody(await callApi('getHeadlines', fields), headlinesSchema);
      if (ids.length > 0 && page[0]?.id === ids[0]) {
        throw new SyncError('invalidResponse', `getHeadlines ignored skip=${fields.skip}`);
      }
      ids.push(...page.map((headline) => headline.id));
      if (page.length < HEADLINES_PER_PAGE) return ids;
    }
  }

  async function fetchCategories(): Promise<{ id: number; title: string }[]> {
    return parseBody(await callApi('getCategories', { include_empty: true }), categoriesSchema);
  }

  async function fetchFeeds(): Promise<RemoteFeed[]> {
    const content = await callApi('getFeeds', { cat_id: ALL_FEEDS_CATEGORY_ID });
    const categories = await fetchCategories();
    return parseBody(content, feedsSchema).map(({ id, title, feed_url, cat_id }) => ({
      remoteId: id,
      title,
      url: feed_url,
      siteUrl: null,
      folderName: categories.find((category) => category.id === cat_id)?.title ?? null,
    }));
  }

  return {
    async login() {
      const content = await callApi('login', { user: username, password });
      sessionId = parseBody(content, loginSchema).session_id;
    },

    async pushDirty(change) {
      await callApi('updateArticle', {
        article_ids: change.remoteIds.join(),
        field: FIELD_NUMBERS[change.field],
        mode: Number(addsToIdSet(change)),
      });
    },

    pullChanges: async () => ({
      unreadIds: await fetchIdSet(UNREAD_QUERY),
      savedIds: await fetchIdSet(STARRED_QUERY),
      feeds: await fetchFeeds(),
    }),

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
