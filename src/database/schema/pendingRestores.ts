import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What a committed restore has yet to change outside the database. */
export const pendingRestores = sqliteTable('pending_restores', {
  /** The state to apply to each persisted store, by the store's name. */
  preferenceChanges: text('manifest', { mode: 'json' })
    .$type<Record<string, Record<string, unknown>>>()
    .notNull(),
  /** The `SecretStore` keys of the replaced accounts. */
  secretRefs: text({ mode: 'json' }).$type<string[]>().notNull(),
});
