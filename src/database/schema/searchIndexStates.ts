import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Has at most one row: how far the maintenance of the search index has come. */
export const searchIndexStates = sqliteTable('search_index_states', {
  id: integer().primaryKey(),
  /** The count of articles that had ever been deleted when the index was last optimized. */
  optimizedDeletionCount: integer().notNull().default(0),
  /** Up to this id, each article that has a full text has its excerpt in the index too. */
  excerptsIndexedThroughId: integer().notNull().default(0),
});
