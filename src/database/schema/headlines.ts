import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { articles } from './articles';
import { columnTypes } from './columns';

/** Headlines that play as one queue item. A new run replaces the previous one. */
export const headlineRuns = sqliteTable('headline_runs', {
  id: columnTypes.id(),
  /** In spoken order. An id stays after its article is deleted. */
  articleIds: text({ mode: 'json' }).$type<number[]>().notNull(),
  /** Whether the introduction explains the transport buttons. */
  explainsButtons: columnTypes.boolean(),
});

/** Separate from `articles`, so that a write after each headline reloads no article list. */
export const heardHeadlines = sqliteTable('heard_headlines', {
  articleId: integer()
    .primaryKey()
    .references(() => articles.id, { onDelete: 'cascade' }),
});
