import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What a committed restore has yet to change outside the database. */
export const pendingRestores = sqliteTable('pending_restores', {
  /** The backup's manifest, which has the settings to apply. */
  manifest: text({ mode: 'json' }).notNull(),
  /** The `SecretStore` keys of the replaced accounts. */
  secretRefs: text({ mode: 'json' }).$type<string[]>().notNull(),
});
