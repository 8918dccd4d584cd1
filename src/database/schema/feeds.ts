import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';
import { syncAccounts } from './syncAccounts';

const FEED_ERROR_CODES = [
  'unreachable',
  'timeout',
  'notFound',
  'forbidden',
  'rateLimited',
  'serverError',
  'invalidRedirect',
  'tooLarge',
  'notAFeed',
  'malformed',
] as const;

export type FeedErrorCode = (typeof FEED_ERROR_CODES)[number];

/** Where an article's text comes from: its item in the feed, or its page. */
export const TEXT_SOURCES = ['feed', 'page'] as const;

export type TextSource = (typeof TEXT_SOURCES)[number];

export const folders = sqliteTable('folders', {
  id: columnTypes.id(),
  name: text().notNull(),
  sort: integer().notNull(),
});

export const feeds = sqliteTable('feeds', {
  id: columnTypes.id(),
  kind: text({ enum: ['rss', 'channel', 'topic', 'podcast', 'manual'] }).notNull(),
  title: text().notNull(),
  url: text().notNull().unique(),
  /** The `getUrlKey` of an address that leads to `url`, such as the one in the catalog. */
  aliasUrlKey: text(),
  siteUrl: text(),
  imageUrl: text(),
  description: text(),
  language: text(),
  folderId: integer().references(() => folders.id, { onDelete: 'set null' }),
  /** False for a deleted feed whose saved, tagged or queued articles remain. */
  subscribed: columnTypes.boolean(true),

  accountId: integer().references(() => syncAccounts.id, { onDelete: 'set null' }),
  remoteId: text(),
  /** False for a feed that the user had before it joined the account, which sync never deletes. */
  isFromAccount: columnTypes.boolean(),
  /** Unlinked articles published since this time are yet to be looked up on the service. */
  unmatchedSince: columnTypes.timestamp(),

  notify: columnTypes.boolean(true),
  showHeadlines: columnTypes.boolean(true),
  translateAll: columnTypes.boolean(),
  offlineSave: columnTypes.boolean(),
  /** If false, the `unread` and `all` views omit this feed unless a filter narrows them. */
  showsOnHome: columnTypes.boolean(true),
  /** Null chooses for each article. */
  textSource: text({ enum: TEXT_SOURCES }),

  /** Whether the user chose `title`, which the voice then does not shorten. */
  isRenamed: columnTypes.boolean(),
  // Where these three are null, the voice preferences and language detection apply.
  /** Read it with `parseVoiceOption`. */
  voice: text({ mode: 'json' }),
  voiceLanguage: text(),
  voiceSpeed: real(),

  /** The time of the last fetch that changed anything. */
  lastFetched: columnTypes.timestamp(),
  etag: text(),
  lastModified: text(),
  contentHash: text(),
  /** No refresh requests the feed before this time. */
  retryAfter: columnTypes.timestamp(),
  /** No background refresh requests the feed before this time. */
  nextRefreshAt: columnTypes.timestamp(),
  errorCode: text({ enum: FEED_ERROR_CODES }),
  failingSince: columnTypes.timestamp(),
  failureCount: integer().notNull().default(0),
  /** An item published by this time arrives as read: retention deleted it, or a service had it. */
  prunedThrough: columnTypes.timestamp(),
});

/** The articles that retention has deleted, recorded for as long as their feed lists them. */
export const prunedArticles = sqliteTable(
  'pruned_articles',
  {
    feedId: integer()
      .notNull()
      .references(() => feeds.id, { onDelete: 'cascade' }),
    guid: text().notNull(),
    url: text(),
    title: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.feedId, table.guid] })],
);
