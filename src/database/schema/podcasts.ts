import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';
import { feeds } from './feeds';

export interface Chapter {
  title: string;
  startSec: number;
}

export interface TranscriptParagraph {
  /** Null if the speaker is unknown, or that of the previous paragraph. */
  speaker: string | null;
  text: string;
  sentences: [startOffset: number, endOffset: number, startSec: number][];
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
    transcriptUrl: text(),
    /** Set on a new episode of a show with automatic queueing, until it has been queued. */
    awaitsQueueing: columnTypes.boolean(),
    /** Whether the user has removed its download, which `downloadCount` then does not repeat. */
    isDownloadDeclined: columnTypes.boolean(),
  },
  (table) => [
    uniqueIndex('episodes_by_guid').on(table.feedId, table.guid),
    index('episodes_by_date').on(table.feedId, table.publishedAt),
    index('episodes_by_last_play').on(table.lastPlayedAt),
    index('episodes_by_played').on(table.feedId, table.played, table.publishedAt),
    index('episodes_started')
      .on(table.publishedAt)
      .where(sql`position_sec > 0`),
    index('episodes_to_queue')
      .on(table.publishedAt)
      .where(sql`awaits_queueing`),
  ],
);

export const showPrefs = sqliteTable('show_prefs', {
  feedId: integer()
    .primaryKey()
    .references(() => feeds.id, { onDelete: 'cascade' }),
  speed: real().notNull().default(1),
  oldestFirst: columnTypes.boolean(),

  skipStartSec: integer().notNull().default(0),
  skipEndSec: integer().notNull().default(0),
  /** The unplayed episodes among this many of the newest are downloaded automatically. */
  downloadCount: integer().notNull().default(0),
  /** Null unless a refresh queues the show's new episodes. */
  queueingEnabledAt: integer('queued_through', { mode: 'timestamp_ms' }),
});

/** The episodes that the user wants on this device. A file without a row here is deleted. */
export const episodeDownloads = sqliteTable('episode_downloads', {
  id: columnTypes.id(),
  episodeId: integer()
    .notNull()
    .unique()
    .references(() => episodes.id, { onDelete: 'cascade' }),
  fileName: text().notNull(),
  /**
   * A running transfer is `pending` too, so that it continues after a restart. Only `failed` is
   * retried automatically: `unavailable` means that the host refused the file.
   */
  state: text({ enum: ['pending', 'complete', 'failed', 'unavailable', 'storageFull'] })
    .notNull()
    .default('pending'),
  /** Overrides the Wi-Fi-only setting. */
  allowsMobileData: columnTypes.boolean(),
  /** Whether the episode was already played at the request, which exempts it from deletion. */
  wasPlayed: columnTypes.boolean(),
  /** Whether the show's `downloadCount` requested it, so that a newer episode replaces it. */
  isAutomatic: columnTypes.boolean(),
  failureCount: integer().notNull().default(0),
  failedAt: columnTypes.timestamp(),
});

/** A cache of the transcripts of downloaded and queued episodes. */
export const episodeTranscripts = sqliteTable('episode_transcripts', {
  episodeId: integer()
    .primaryKey()
    .references(() => episodes.id, { onDelete: 'cascade' }),
  url: text().notNull(),
  paragraphs: text({ mode: 'json' }).$type<TranscriptParagraph[]>().notNull(),
});
