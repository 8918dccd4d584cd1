import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';

/** Holds at most one row. */
export const entitlements = sqliteTable('entitlements', {
  id: integer().primaryKey(),
  tier: text({ enum: ['free', 'trial8h', 'week', 'month', 'forever'] }).notNull(),
  expiresAt: columnTypes.timestamp(),
});
