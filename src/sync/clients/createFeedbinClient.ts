import { parseISO } from 'date-fns/parseISO';
import { difference } from 'es-toolkit/array';
import { z } from 'zod/v3';
import type { RemoteFeed } from '../../database/schema';
import type { RemoteArticle, SyncClient } from '../syncClient';
import { addsToIdSet } from './idSets';
import {
  assertSuccess,
  type ClientOptions,
  createBasicAuthSender,
  HISTORY_PAGE_SIZE,
  parseBody,
  parseResponse,
} from './transport';
import { buildEnclosures, idSchema, optionalTextSchema, titleSchema } from './wireSchemas';

const ID_SET_NAMES = { read: 'unread_entries', saved: 'starred_entries' };
const STATUS_ALREADY_SUBSCRIBED = 302;

const idsSchema = z.array(idSchema);
const subscriptionSchema = z.object({
  id: idSchema,
  feed_id: idSchema,
  title: titleSchema,
  feed_url: z.string(),
  site_url: optionalTextSchema,
});
const taggingsSchema = z.array(z.object({ feed_id: idSchema, name: z.string() }));
const enclosureSchema = z
  .object({ enclosure_url: optionalTextSchema, enclosure_type: optionalTextSchema })
  .transform((enclosure) => buildEnclosures(enclosure.enclosure_url, enclosure.enclosure_type));
const entrySchema = z
  .object({
    id: idSchema,
    feed_id: idSchema,
    title: optionalTextSchema,
    url: optionalTextSchema,
    author: optionalTextSchema,
    content: optionalTextSchema,
    published: z.string().datetime({ offset: true }).nullable().catch(null),
    enclosure: enclosureSchema.optional().catch(undefined),
  })
  .transform(({ id, feed_id, content, published, enclosure, ...fields }): RemoteArticle => ({
    ...fields,
    remoteId: id,
    remoteFeedId: feed_id,
    html: content,
    enclosures: enclosure,
    publishedAt: published ? parseISO(published) : null,
  }));

export function createFeedbinClient(options: ClientOptions): SyncClient {
  const callApi = createBasicAuthSender(options, `${options.serverUrl}/v2`);

  async function fetchSubscriptions(): Promise<z.infer<typeof subscriptionSchema>[]> {
    return parseResponse(await callApi('subscriptions.json'), z.array(subscriptionSchema));
  }

  async function fetchFeeds(): Promise<RemoteFeed[]> {
    const subscriptions = await fetchSubscriptions();
    const taggings = parseResponse(await callApi('taggings.json'), taggingsSchema);
    return subscriptions.map(({ feed_id, title, feed_url, site_url }) => ({
      remoteId: feed_id,
      title,
      url: feed_url,
      siteUrl: site_url,
      folderName: taggings.find((tagging) => tagging.feed_id === feed_id)?.name ?? null,
    }));
  }

  return {
    login: async () => assertSuccess(await callApi('authentication.json')),

    async pushDirty(change) {
      const name = ID_SET_NAMES[change.field];
      const path = addsToIdSet(change) ? `${name}.json` : `${name}/delete.json`;
      const data = { [name]: change.remoteIds.map(Number) };
      assertSuccess(await callApi(path, { method: 'POST', data }));
    },

    pullChanges: async () => ({
      unreadIds: parseResponse(await callApi('unread_entries.json'), idsSchema),
      savedIds: parseResponse(await callApi('starred_entries.json'), idsSchema),
      updatedIds: parseResponse(await callApi('updated_entries.json'), idsSchema),
      feeds: await fetchFeeds(),
    }),

    // Deleting an id from the service's list would also empty the user's "Updated" section there.
    listRevisedIds: (state, previousState) =>
      difference(state.updatedIds ?? [], previousState.updatedIds ?? []),

    async fetchArticles(remoteIds) {
      const params = { ids: remoteIds.join(), include_enclosure: true };
      return parseResponse(await callApi('entries.json', { params }), z.array(entrySchema));
    },

    async fetchHistory(remoteFeedId, page = '1') {
      const path = remoteFeedId ? `feeds/${remoteFeedId}/entries.json` : 'entries.json';
      const params = { page, per_page: HISTORY_PAGE_SIZE, include_enclosure: true };
      const response = await callApi(path, { params });
      // A page past the end has this status.
      if (response.status === 404) return { articles: [] };
      const articles = parseResponse(response, z.array(entrySchema));
      const isFull = articles.length >= HISTORY_PAGE_SIZE;
      return { articles, nextCursor: isFull ? String(Number(page) + 1) : undefined };
    },

    subscriptions: {
      async addFeed(feedUrl, folderName) {
        const data = { feed_url: feedUrl };
        const response = await callApi('subscriptions.json', { method: 'POST', data });
        if (response.status === STATUS_ALREADY_SUBSCRIBED) return null;
        assertSuccess(response, { 300: 'rejected', 404: 'rejected', 500: 'rejected' });
        const { feed_id } = parseBody(response.data, subscriptionSchema);
        if (folderName) {
          const tagging = { feed_id: Number(feed_id), name: folderName };
          assertSuccess(await callApi('taggings.json', { method: 'POST', data: tagging }));
        }
        return feed_id;
      },

      async removeFeed(remoteFeedId) {
        const subscriptions = await fetchSubscriptions();
        const subscription = subscriptions.find(({ feed_id }) => feed_id === remoteFeedId);
        if (!subscription) return;
        assertSuccess(await callApi(`subscriptions/${subscription.id}.json`, { method: 'DELETE' }));
      },
    },
  };
}
