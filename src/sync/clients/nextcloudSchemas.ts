import { pick } from 'es-toolkit/object';
import { z } from 'zod/v3';
import {
  buildEnclosures,
  idSchema,
  optionalTextSchema,
  titleSchema,
  unixTimeSchema,
} from './wireSchemas';

export const versionSchema = z.object({ version: z.string() });

export const foldersSchema = z.object({
  folders: z.array(z.object({ id: z.number().int(), name: z.string() })),
});

export const feedsSchema = z.object({
  feeds: z.array(
    z.object({
      id: idSchema,
      url: z.string(),
      title: titleSchema,
      link: optionalTextSchema,
      folderId: z.number().int().nullish(),
    }),
  ),
});

const itemSchema = z
  .object({
    id: idSchema,
    feedId: idSchema,
    title: optionalTextSchema,
    url: optionalTextSchema,
    author: optionalTextSchema,
    body: optionalTextSchema,
    pubDate: unixTimeSchema,
    enclosureLink: optionalTextSchema,
    enclosureMime: optionalTextSchema,
    mediaThumbnail: optionalTextSchema,
    mediaDescription: optionalTextSchema,
    unread: z.boolean(),
    starred: z.boolean(),
    /** In seconds. */
    lastModified: z.coerce.number(),
  })
  .transform((item) => ({
    ...pick(item, ['title', 'url', 'author', 'unread', 'starred', 'lastModified']),
    remoteId: item.id,
    remoteFeedId: item.feedId,
    html: item.body ?? item.mediaDescription,
    publishedAt: item.pubDate,
    enclosures: [
      ...buildEnclosures(item.mediaThumbnail, 'image'),
      ...buildEnclosures(item.enclosureLink, item.enclosureMime),
    ],
  }));

export type NextcloudItem = z.infer<typeof itemSchema>;

export const itemsSchema = z.object({ items: z.array(itemSchema) });
