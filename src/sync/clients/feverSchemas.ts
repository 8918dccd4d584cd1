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
const flagSchema = z.unknown().transform((flag) => Boolean(Number(flag)));
const itemSchema = z
  .object({
    id: idSchema,
    feed_id: idSchema,
    title: titleSchema,
    author: authorSchema,
    html: optionalTextSchema.transform(removeDownloadLinks),
    url: optionalTextSchema,
    created_on_time: unixTimeSchema,
    is_read: flagSchema,
    is_saved: flagSchema,
  })
  .transform(({ id, feed_id, created_on_time, is_read, is_saved, ...fields }): RemoteArticle => ({
    ...fields,
    remoteId: id,
    remoteFeedId: feed_id,
    publishedAt: created_on_time,
    state: { read: is_read, saved: is_saved },
  }));
export const itemsSchema = z.object({ items: z.array(itemSchema) });
