import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';

/**
 * The first `queued` item by `order` is the current one, so no change can leave two or none. The
 * state `playing` overrides that order, for an item that plays while those before it cannot.
 * Triggers delete an item together with the article, episode or summary that it refers to.
 */
export const queueItems = sqliteTable(
  'queue_items',
  {
    id: columnTypes.id(),
    refType: text({ enum: ['article', 'episode', 'summary', 'headlines'] }).notNull(),
    refId: integer().notNull(),
    order: integer().notNull(),
    state: text({ enum: ['queued', 'playing', 'done'] })
      .notNull()
      .default('queued'),
    /** Whether a skip marked the item's article read, which "previous" undoes. */
    skippedUnread: columnTypes.boolean(),
  },
  (table) => [uniqueIndex('queue_items_by_ref').on(table.refType, table.refId)],
);

/** Separate from `queue_items`, so that a save after each sentence reloads no article list. */
export const narrationPositions = sqliteTable('narration_positions', {
  queueItemId: integer()
    .primaryKey()
    .references(() => queueItems.id, { onDelete: 'cascade' }),
  utteranceIndex: integer().notNull(),
  /** Identifies the sentence after the article's text has changed. */
  utteranceText: text().notNull(),
  positionSec: integer().notNull(),
  /** Counts text blocks. Locates the position in a text that lacks `utteranceText`. */
  paragraphIndex: integer().notNull().default(0),
});
