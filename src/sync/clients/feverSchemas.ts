import { z } from 'zod/v3';
import type { RemoteArticle } from '../syncClient';
import { removeDownloadLinks } from './freshRssText';
import {
  authorSchema,
  idSchema,
  optionalTextSchema,
  titleSchema,
  unixTimeSchema,
} from './wireSchemas';

/** Servers silently truncate a longer response. */
export const MAX_ITEMS_PER_RESPONSE = 50;

export const authSchema = z.object({
  auth: z.coerce.number(),
  api_version: z.coerce.number().catch(0),
});
const idListSchema = z.string().transform((ids) => ids.split(',').filter(Boolean));
export const unreadIdsSchema = z.object({ unread_item_ids: idListSchema });
export const savedIdsSchema = z.object({ saved_item_ids: idListSchema });
export const groupsSchema = z.object({
  groups: z.array(z.object({ id: idSchema, title: titleSchema })).nullable(),
  feeds_groups: z.array(z.object({ group_id: idSchema, feed_ids: idListSchema })).nullable(),
});
export const feedsSchema = z.object({
  feeds: z.array(
    z.object({ id: idSchema, title: titleSchema, url: z.string(), site_url: optionalTextSchema }),
  ),
});
const itemSchema = z
  .object({
    id: idSchema,
    feed_id: idSchema,
    title: titleSchema,
    author: authorSchema,
    html: optionalTextSchema,
    url: optionalTextSchema,
    created_on_time: unixTimeSchema,
    is_read: z.unknown(),
    is_saved: z.unknown(),
  })
  .transform((item): RemoteArticle => ({
    remoteId: item.id,
    remoteFeedId: item.feed_id,
    title: item.title,
    url: item.url,
    author: item.author,
    html: removeDownloadLinks(item.html),
    publishedAt: item.created_on_time,
    state: { read: Boolean(Number(item.is_read)), saved: Boolean(Number(item.is_saved)) },
  }));
export const itemsSchema = z.object({ items: z.array(itemSchema) });
