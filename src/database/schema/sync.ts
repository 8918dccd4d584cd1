import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { articles } from './articles';
import { columnTypes } from './columns';
import { feeds } from './feeds';
import { syncAccounts } from './syncAccounts';

export interface RemoteFeed {
  remoteId: string;
  url: string;
  title: string;
  siteUrl: string | null;
  folderName: string | null;
  /** Whether the service is known to omit the feed from its global id sets. */
  needsOwnQuery?: boolean;
  /** Whether the service has stopped supplying the feed's items. */
  isMuted?: boolean;
}

/** An account's content on its service, without the article bodies. */
export interface RemoteState {
  feeds: RemoteFeed[];
  unreadIds: string[];
  savedIds: string[];
  /** Feeds whose part of `unreadIds` is incomplete, so that absence does not imply read. */
  truncatedFeedIds?: string[];
  /** Whether a feed that is absent from `feeds` may still exist. */
  mayHideFeeds?: boolean;

  // A client keeps the remaining fields for its next pull.
  /** The server's timestamp or item id up to which changes are known. */
  cursor?: number;
  /** The feeds whose items have shown that the id sets omit them. */
  omittedFeedIds?: string[];
  /** The items that the service lists as updated since their publication. */
  updatedIds?: string[];
  unreadIdsByFeed?: Record<string, string[]>;
  nextFullPullTime?: number;
}

export interface ItemChange {
  remoteId: string;
  field: 'read' | 'saved';
  value: boolean;
}

/** Local changes that the sync service has not acknowledged: one row per article and field. */
export const outboxChanges = sqliteTable(
  'outbox_changes',
  {
    articleId: integer()
      .notNull()
      .references(() => articles.id, { onDelete: 'cascade' }),
    field: text({ enum: ['read', 'saved'] }).notNull(),
    value: columnTypes.boolean(),
    changedAt: columnTypes.timestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.articleId, table.field] })],
);

/** Local feeds that the account's service has yet to subscribe to. */
export const pendingSubscriptions = sqliteTable('pending_subscriptions', {
  feedId: integer()
    .primaryKey()
    .references(() => feeds.id, { onDelete: 'cascade' }),
  accountId: integer()
    .notNull()
    .references(() => syncAccounts.id, { onDelete: 'cascade' }),
});

/**
 * Deleted feeds that the service still lists, and that a pull therefore ignores. With a protocol
 * that cannot unsubscribe, a row stays until the user follows `feedUrl` again.
 */
export const pendingUnsubscriptions = sqliteTable('pending_unsubscriptions', {
  id: columnTypes.id(),
  accountId: integer()
    .notNull()
    .references(() => syncAccounts.id, { onDelete: 'cascade' }),
  /** If null, nothing is sent to the service, and a pull ignores every feed with `feedUrl`. */
  remoteId: text(),
  feedUrl: text().notNull(),
  /** The outbox rows that were deleted with the feed's articles. */
  unsentChanges: text({ mode: 'json' }).$type<ItemChange[]>(),
});

/** A row outlives its article, so that a pruned or skipped item is not downloaded again. */
export const downloadedItems = sqliteTable(
  'downloaded_items',
  {
    accountId: integer()
      .notNull()
      .references(() => syncAccounts.id, { onDelete: 'cascade' }),
    remoteId: text().notNull(),
    remoteFeedId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.remoteId] })],
);

/** The result of each account's last complete pull. */
export const syncSnapshots = sqliteTable('sync_snapshots', {
  accountId: integer()
    .primaryKey()
    .references(() => syncAccounts.id, { onDelete: 'cascade' }),
  state: text({ mode: 'json' }).$type<RemoteState>().notNull(),
});
