import { chunk } from 'es-toolkit/array';
import { z } from 'zod';
import type { RemoteFeed } from '../../database/schema';
import { computeMd5 } from '../../utils/computeMd5';
import type { RemoteArticle, StateChange, SyncClient } from '../syncClient';
import { SyncError } from '../syncError';
import { assertApiEnabled, getSiteRoot, loginAtFirstEndpoint } from './endpoints';
import { selectDifferingIds } from './idSets';
import {
  buildFormRequest,
  type ClientOptions,
  type FormFields,
  parseBody,
  parseResponse,
} from './transport';
import { idSchema, optionalTextSchema, titleSchema, unixTimeSchema } from './wireSchemas';

/** Servers silently truncate a longer `with_ids`. */
const MAX_ITEMS_PER_REQUEST = 50;

const authSchema = z.object({ auth: z.coerce.number() });
const idListSchema = z.string().transform((ids) => ids.split(',').filter(Boolean));
const unreadIdsSchema = z.object({ unread_item_ids: idListSchema });
const savedIdsSchema = z.object({ saved_item_ids: idListSchema });
const groupsSchema = z.object({
  groups: z.array(z.object({ id: idSchema, title: titleSchema })).nullable(),
  feeds_groups: z.array(z.object({ group_id: idSchema, feed_ids: idListSchema })).nullable(),
});
const feedsSchema = z.object({
  feeds: z.array(
    z.object({ id: idSchema, title: titleSchema, url: z.string(), site_url: optionalTextSchema }),
  ),
});
const itemSchema = z
  .object({
    id: idSchema,
    feed_id: idSchema,
    title: titleSchema,
    author: optionalTextSchema,
    html: optionalTextSchema,
    url: optionalTextSchema,
    created_on_time: unixTimeSchema,
  })
  .transform(({ id, feed_id, created_on_time, ...fields }): RemoteArticle => ({
    ...fields,
    remoteId: id,
    remoteFeedId: feed_id,
    publishedAt: created_on_time,
  }));
const itemsSchema = z.object({ items: z.array(itemSchema) });

export function createFeverClient(options: ClientOptions): SyncClient {
  const { serverUrl, username, password, sendRequest } = options;
  const apiKey = computeMd5(`${username}:${password}`);
  let endpoint = serverUrl;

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
      return { remoteId: id, title, url, siteUrl: site_url, folderName };
    });
  }

  return {
    async login() {
      const root = getSiteRoot(serverUrl);
      // Without the slash a directory redirects, which turns the POST into a GET.
      const typedEndpoint = serverUrl.endsWith('.php') ? serverUrl : `${serverUrl}/`;
      const endpoints = [typedEndpoint, `${root}/fever/`, `${root}/api/fever.php`, serverUrl];
      await loginAtFirstEndpoint(endpoints, (candidate) => {
        endpoint = candidate;
        return callApi('');
      });
    },

    async pushDirty(change) {
      const state = change.value ? change.field : `un${change.field}`;
      for (const id of selectDifferingIds(change, await fetchIdSet(change.field))) {
        await callApi('', { mark: 'item', as: state, id });
      }
    },

    pullChanges: async () => ({
      unreadIds: await fetchIdSet('read'),
      savedIds: await fetchIdSet('saved'),
      feeds: await fetchFeeds(),
    }),

    async fetchArticles(remoteIds) {
      const articles: RemoteArticle[] = [];
      for (const batch of chunk(remoteIds, MAX_ITEMS_PER_REQUEST)) {
        const body = await callApi(`&items&with_ids=${batch.map(encodeURIComponent).join()}`);
        articles.push(...parseBody(body, itemsSchema).items);
      }
      return articles;
    },
  };
}
