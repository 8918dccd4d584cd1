import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';
import { feeds } from './feeds';

export const filterRules = sqliteTable('filter_rules', {
  id: columnTypes.id(),
  feedId: integer()
    .notNull()
    .references(() => feeds.id, { onDelete: 'cascade' }),
  field: text({ enum: ['title', 'content', 'author'] }).notNull(),
  op: text({ enum: ['contains', 'notContains', 'regex'] }).notNull(),
  value: text().notNull(),
  action: text({ enum: ['hide', 'markRead'] }).notNull(),
});
