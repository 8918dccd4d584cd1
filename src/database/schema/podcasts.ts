import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';
import { feeds } from './feeds';

export interface Chapter {
  title: string;
  startSec: number;
}

export const episodes = sqliteTable(
  'episodes',
  {
    id: columnTypes.id(),
    feedId: integer()
      .notNull()
      .references(() => feeds.id, { onDelete: 'cascade' }),
    guid: text().notNull(),
    title: text().notNull(),
    audioUrl: text().notNull(),
    imageUrl: text(),
    publishedAt: columnTypes.timestamp().notNull(),
    durationSec: integer(),
    positionSec: integer().notNull().default(0),
    played: columnTypes.boolean(),
    lastPlayedAt: columnTypes.timestamp(),
    chaptersUrl: text(),
    chapters: text({ mode: 'json' }).$type<Chapter[]>(),
    notesHtml: text().notNull(),
  },
  (table) => [
    uniqueIndex('episodes_by_guid').on(table.feedId, table.guid),
    index('episodes_by_date').on(table.feedId, table.publishedAt),
    index('episodes_by_last_play').on(table.lastPlayedAt),
  ],
);

export const showPrefs = sqliteTable('show_prefs', {
  feedId: integer()
    .primaryKey()
    .references(() => feeds.id, { onDelete: 'cascade' }),
  speed: real().notNull().default(1),
  oldestFirst: columnTypes.boolean(),
  /** A refresh queues the episodes published after this time. Null turns that off. */
  queuedThrough: columnTypes.timestamp(),
});

/** The episodes that the user wants on this device. A file without a row here is deleted. */
export const episodeDownloads = sqliteTable('episode_downloads', {
  id: columnTypes.id(),
  episodeId: integer()
    .notNull()
    .unique()
    .references(() => episodes.id, { onDelete: 'cascade' }),
  fileName: text().notNull(),
  /** A running transfer is `pending` too, so that it starts again after a restart. */
  state: text({ enum: ['pending', 'complete', 'failed', 'storageFull'] })
    .notNull()
    .default('pending'),
  /** Overrides the Wi-Fi-only setting. */
  allowsMobileData: columnTypes.boolean(),
  /** Whether the episode was already played at the request, which exempts it from deletion. */
  wasPlayed: columnTypes.boolean(),
});
