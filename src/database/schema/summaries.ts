import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ProviderId } from '../../api/summaryApi';
import { columnTypes } from './columns';

export const summaries = sqliteTable('summaries', {
  id: columnTypes.id(),
  scope: text({ enum: ['single', 'batch', 'week'] }).notNull(),
  articleIds: text({ mode: 'json' }).$type<number[]>().notNull(),
  provider: text().$type<ProviderId>().notNull(),
  model: text().notNull(),
  title: text().notNull(),
  /** Plain text; a blank line separates paragraphs. */
  text: text().notNull(),
  saved: columnTypes.boolean(),
  createdAt: columnTypes.timestamp().notNull(),
});
