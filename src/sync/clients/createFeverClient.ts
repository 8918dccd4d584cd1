import { chunk } from 'es-toolkit/array';
import type { RemoteFeed } from '../../database/schema';
import { computeMd5 } from '../../utils/computeMd5';
import type { RemoteArticle, StateChange, SyncClient } from '../syncClient';
import { SyncError } from '../syncError';
import { completeFeverState } from './completeFeverState';
import {
  assertApiEnabled,
  getSiteRoot,
  listFreshRssEndpoints,
  loginAtFirstEndpoint,
} from './endpoints';
import {
  authSchema,
  feedsSchema,
  groupsSchema,
  itemsSchema,
  MAX_ITEMS_PER_RESPONSE,
  savedIdsSchema,
  unreadIdsSchema,
} from './feverSchemas';
import { omitDefaultCategory } from './freshRssText';
import { selectDifferingIds } from './idSets';
import {
  buildFormRequest,
  type ClientOptions,
  type FormFields,
  parseBody,
  parseResponse,
} from './transport';

/** From this version on, FreshRSS accepts `with_ids` in a write. */
const BATCH_WRITE_API_VERSION = 4;

export function createFeverClient(options: ClientOptions): SyncClient {
  const { serverUrl, username, password, sendRequest } = options;
  const apiKey = computeMd5(`${username}:${password}`);
  let endpoint = serverUrl;
  let isFreshRss = false;
  let apiVersion = 0;
  /** By `max_id`. Only FreshRSS filters by feed, so elsewhere all feeds of a pull share the pages. */
  const historyPages = new Map<string, RemoteArticle[]>();

  /** Miniflux answers only one `selector` per request. */
  async function callApi(selector: string, fields: FormFields = {}): Promise<unknown> {
    const response = await sendRequest(
      buildFormRequest(`${endpoint}?api${selector}`, { ...fields, api_key: apiKey }),
    );
    assertApiEnabled(endpoint, response.status);
    const { auth } = parseResponse(response, authSchema);
    if (auth !== 1) throw new SyncError('authentication', `The response has auth ${auth}`);
    return response.data;
  }

  async function fetchIdSet(field: StateChange['field']): Promise<string[]> {
    return field === 'read'
      ? parseBody(await callApi('&unread_item_ids'), unreadIdsSchema).unread_item_ids
      : parseBody(await callApi('&saved_item_ids'), savedIdsSchema).saved_item_ids;
  }

  async function fetchFeeds(): Promise<RemoteFeed[]> {
    const { feeds } = parseBody(await callApi('&feeds'), feedsSchema);
    const { groups, feeds_groups } = parseBody(await callApi('&groups'), groupsSchema);
    return feeds.map(({ id, title, url, site_url }) => {
      const groupId = feeds_groups?.find(({ feed_ids }) => feed_ids.includes(id))?.group_id;
      const folderName = groups?.find((group) => group.id === groupId)?.title ?? null;
      const feed = { remoteId: id, title, url, siteUrl: site_url, folderName };
      return isFreshRss ? omitDefaultCategory(feed) : feed;
    });
  }

  async function fetchItems(query: string): Promise<RemoteArticle[]> {
    return parseBody(await callApi(`&items${query}`), itemsSchema).items;
  }

  async function fetchOlderItems(
    remoteFeedId: string | null,
    maxId?: string,
  ): Promise<RemoteArticle[]> {
    if (isFreshRss) {
      const feedFilter = remoteFeedId ? `&feed_ids=${remoteFeedId}` : '';
      return fetchItems(`${feedFilter}&max_id=${maxId ?? Number.MAX_SAFE_INTEGER}`);
    }
    // Other servers start from the newest item at 0, and may overflow on a large value.
    const key = maxId ?? '0';
    const page = historyPages.get(key) ?? (await fetchItems(`&max_id=${key}`));
    historyPages.set(key, page);
    return page;
  }

  return {
    async login() {
      const root = getSiteRoot(serverUrl);
      // Without the slash a directory redirects, which turns the POST into a GET.
      const typedEndpoint = serverUrl.endsWith('.php') ? serverUrl : `${serverUrl}/`;
      const endpoints = [
        typedEndpoint,
        `${root}/fever/`,
        ...listFreshRssEndpoints(root, 'fever.php'),
        serverUrl,
      ];
      const body = await loginAtFirstEndpoint(endpoints, (candidate) => {
        endpoint = candidate;
        return callApi('');
      });
      isFreshRss = endpoint.endsWith('/api/fever.php');
      apiVersion = parseBody(body, authSchema).api_version;
    },

    async pushDirty(change) {
      const fields = { mark: 'item', as: change.value ? change.field : `un${change.field}` };
      if (isFreshRss && apiVersion >= BATCH_WRITE_API_VERSION) {
        await callApi('', { ...fields, with_ids: change.remoteIds.join() });
        return;
      }
      // Miniflux before 2.3.5 toggles the state on a repeated write.
      const ids = isFreshRss
        ? change.remoteIds
        : selectDifferingIds(change, await fetchIdSet(change.field));
      for (const id of ids) await callApi('', { ...fields, id });
    },

    async pullChanges(previousState) {
      historyPages.clear();
      return {
        unreadIds: await fetchIdSet('read'),
        savedIds: await fetchIdSet('saved'),
        feeds: await fetchFeeds(),
        ...(isFreshRss && {
          mayHideFeeds: true,
          cursor: previousState?.cursor,
          omittedFeedIds: previousState?.omittedFeedIds,
        }),
      };
    },

    completeState: async (state, listAbsences) =>
      isFreshRss ? completeFeverState(fetchItems, state, await listAbsences()) : state,

    async fetchHistory(remoteFeedId, cursor) {
      const articles = await fetchOlderItems(remoteFeedId, cursor);
      return { articles, nextCursor: articles[MAX_ITEMS_PER_RESPONSE - 1]?.remoteId };
    },

    async fetchArticles(remoteIds) {
      const articles: RemoteArticle[] = [];
      for (const batch of chunk(remoteIds, MAX_ITEMS_PER_RESPONSE)) {
        articles.push(...(await fetchItems(`&with_ids=${batch.map(encodeURIComponent).join()}`)));
      }
      return articles;
    },
  };
}
