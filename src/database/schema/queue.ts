import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';

/** Triggers delete an item together with the article, episode or summary that it refers to. */
export const queueItems = sqliteTable(
  'queue_items',
  {
    id: columnTypes.id(),
    refType: text({ enum: ['article', 'episode', 'summary'] }).notNull(),
    refId: integer().notNull(),
    order: integer().notNull(),
    state: text({ enum: ['queued', 'playing', 'done'] })
      .notNull()
      .default('queued'),
  },
  (table) => [uniqueIndex('queue_items_by_ref').on(table.refType, table.refId)],
);
