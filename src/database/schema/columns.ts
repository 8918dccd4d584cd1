import { integer } from 'drizzle-orm/sqlite-core';

/** Column builders that several tables share. */
export const columnTypes = {
  /** Never reused after a deletion, so a stale reference cannot resolve to another row. */
  id: () => integer().primaryKey({ autoIncrement: true }),
  boolean: (defaultValue = false) => integer({ mode: 'boolean' }).notNull().default(defaultValue),
  timestamp: () => integer({ mode: 'timestamp_ms' }),
};
