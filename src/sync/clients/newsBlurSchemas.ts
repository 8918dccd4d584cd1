import { z } from 'zod/v3';
import type { RemoteFeed } from '../../database/schema';
import type { RemoteArticle } from '../syncClient';
import { idSchema, optionalTextSchema, titleSchema, unixTimeSchema } from './wireSchemas';

/** `result` is "ok" on failures too; a failure has a negative `code`. */
export const envelopeSchema = z.object({ authenticated: z.boolean(), code: z.number().catch(0) });

export const loginSchema = z.object({ code: z.number() });

export const unreadHashesSchema = z
  .object({ unread_feed_story_hashes: z.record(z.string(), z.array(z.string())) })
  .transform((body) => Object.entries(body.unread_feed_story_hashes));

export const savedTimesSchema = z
  .object({ starred_story_hashes: z.array(z.tuple([z.string(), unixTimeSchema])) })
  .transform((body) => new Map(body.starred_story_hashes));

const feedSchema = z.object({
  id: idSchema,
  feed_title: titleSchema,
  feed_address: z.string(),
  feed_link: optionalTextSchema,
});

const feedsByIdSchema = z.record(z.string(), feedSchema);

export const feedListSchema = z
  .object({
    feeds: feedsByIdSchema,
    inactive_feeds: feedsByIdSchema.default({}),
    // An account without folders has an array here. The top level is named " ".
    flat_folders_with_inactive: z.record(z.string(), z.array(idSchema)).catch({}),
  })
  .transform((body) => {
    const folders = Object.entries(body.flat_folders_with_inactive);
    return {
      feeds: Object.values({ ...body.feeds, ...body.inactive_feeds }).map((feed): RemoteFeed => ({
        remoteId: feed.id,
        title: feed.feed_title,
        url: feed.feed_address,
        siteUrl: feed.feed_link,
        folderName: folders.find(([, feedIds]) => feedIds.includes(feed.id))?.[0].trim() || null,
        ...(feed.id in body.inactive_feeds && { isMuted: true }),
      })),
      mutedFeedIds: Object.keys(body.inactive_feeds),
      /** Has a feed's id once for each of its folders. */
      filedFeedIds: folders.flatMap(([, feedIds]) => feedIds),
    };
  });

/** Flattens the timestamped hashes of all feeds, newest first. */
export const historyHashesSchema = z
  .object({
    unread_feed_story_hashes: z.record(
      z.string(),
      z.array(z.tuple([z.string(), z.coerce.number()])),
    ),
  })
  .transform((body) =>
    Object.values(body.unread_feed_story_hashes)
      .flat()
      .sort(([, firstTime], [, secondTime]) => secondTime - firstTime)
      .map(([hash]) => hash),
  );

const storySchema = z
  .object({
    story_hash: z.string(),
    story_feed_id: idSchema,
    story_title: optionalTextSchema,
    story_permalink: optionalTextSchema,
    story_authors: optionalTextSchema,
    story_content: optionalTextSchema,
    story_timestamp: unixTimeSchema,
  })
  .transform((story): RemoteArticle => ({
    remoteId: story.story_hash,
    remoteFeedId: story.story_feed_id,
    title: story.story_title,
    url: story.story_permalink,
    author: story.story_authors,
    html: story.story_content,
    publishedAt: story.story_timestamp,
  }));

export const storiesSchema = z.object({ stories: z.array(storySchema) });

export const addedFeedSchema = z.object({ feed: z.object({ id: idSchema }).nullish() });
