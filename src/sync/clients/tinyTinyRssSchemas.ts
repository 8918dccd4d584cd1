import { z } from 'zod/v3';
import type { RemoteArticle } from '../syncClient';
import {
  buildEnclosures,
  idSchema,
  optionalTextSchema,
  titleSchema,
  unixTimeSchema,
} from './wireSchemas';

export const envelopeSchema = z.object({ status: z.number().int(), content: z.unknown() });

export const errorSchema = z.object({ error: z.string() });

export const loginSchema = z.object({ session_id: z.string() });

/** Holds the starred articles that have outlived their feeds. */
export const ARCHIVE_FEED_ID = '0';

const feedIdSchema = idSchema.nullish().transform((id) => id ?? ARCHIVE_FEED_ID);

export const headlinesSchema = z.array(z.object({ id: idSchema, feed_id: feedIdSchema }));

export type Headline = z.infer<typeof headlinesSchema>[number];

/** Category 0 is "Uncategorized", and those with a negative id are virtual. */
export const categoriesSchema = z
  .array(z.object({ id: z.coerce.number(), title: z.string() }))
  .transform((categories) => categories.filter((category) => category.id > 0));

export const feedsSchema = z.array(
  z.object({
    id: idSchema,
    title: titleSchema,
    feed_url: z.string(),
    cat_id: z.coerce.number(),
    unread: z.coerce.number(),
  }),
);

const attachmentSchema = z
  .object({ content_url: optionalTextSchema, content_type: optionalTextSchema })
  .transform(({ content_url, content_type }) => buildEnclosures(content_url, content_type));

/** The title that the server gives to an untitled post. */
const DATE_TITLE_PATTERN = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/;

export const articlesSchema = z.array(
  z
    .object({
      id: idSchema,
      feed_id: feedIdSchema,
      title: optionalTextSchema,
      link: optionalTextSchema,
      author: optionalTextSchema,
      content: optionalTextSchema,
      updated: unixTimeSchema,
      attachments: z.array(attachmentSchema).optional().catch(undefined),
    })
    .transform((article): RemoteArticle => ({
      remoteId: article.id,
      remoteFeedId: article.feed_id,
      title: DATE_TITLE_PATTERN.test(article.title ?? '') ? null : article.title,
      url: article.link,
      author: article.author,
      html: article.content,
      publishedAt: article.updated,
      enclosures: article.attachments?.flat(),
    })),
);

export const subscribeResultSchema = z.object({
  status: z.object({ code: z.number().int(), feed_id: idSchema.optional() }),
});
