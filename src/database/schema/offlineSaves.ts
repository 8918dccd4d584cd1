import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import { articles } from './articles';
import { columnTypes } from './columns';

/** The articles that offline saving has attempted. The rows describe files on this device. */
export const offlineSaves = sqliteTable('offline_saves', {
  articleId: integer()
    .primaryKey()
    .references(() => articles.id, { onDelete: 'cascade' }),
  /** Whether the full text and every image are stored. */
  complete: columnTypes.boolean(),
  attemptCount: integer().notNull(),
  attemptedAt: columnTypes.timestamp(),
});
