import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';

/** One reading of the device's clock for each day with a refresh, from which retention counts time. */
export const retentionCheckpoints = sqliteTable('retention_checkpoints', {
  recordedAt: columnTypes.timestamp().primaryKey(),
  /** The articles up to this id had arrived by then. */
  lastArticleId: integer().notNull(),
});
