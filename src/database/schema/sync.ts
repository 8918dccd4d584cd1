import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { articles } from './articles';
import { columnTypes } from './columns';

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
