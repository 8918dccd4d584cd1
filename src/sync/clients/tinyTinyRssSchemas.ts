import { z } from 'zod';
import type { RemoteArticle } from '../syncClient';
import { idSchema, optionalTextSchema, titleSchema, unixTimeSchema } from './wireSchemas';

export const envelopeSchema = z.object({ status: z.int(), content: z.unknown() });

export const errorSchema = z.object({ error: z.string() });

export const loginSchema = z.object({ session_id: z.string() });

export const headlinesSchema = z.array(z.object({ id: idSchema }));

/** Category 0 is "Uncategorized", and those with a negative id are virtual. */
export const categoriesSchema = z
  .array(z.object({ id: z.coerce.number(), title: z.string() }))
  .transform((categories) => categories.filter((category) => category.id > 0));

export const feedsSchema = z.array(
  z.object({ id: idSchema, title: titleSchema, feed_url: z.string(), cat_id: z.coerce.number() }),
);

export const articlesSchema = z.array(
  z
    .object({
      id: idSchema,
      // A starred article outlives its feed.
      feed_id: idSchema.nullable(),
      title: optionalTextSchema,
      link: optionalTextSchema,
      author: optionalTextSchema,
      content: optionalTextSchema,
      updated: unixTimeSchema,
    })
    .transform((article): RemoteArticle => ({
      remoteId: article.id,
      remoteFeedId: article.feed_id ?? '0',
      title: article.title,
      url: article.link,
      author: article.author,
      html: article.content,
      publishedAt: article.updated,
    })),
);

export const subscribeResultSchema = z.object({
  status: z.object({ code: z.int(), feed_id: idSchema.optional() }),
});
