import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';

export const syncAccounts = sqliteTable('sync_accounts', {
  id: columnTypes.id(),
  type: text().notNull(),
  serverUrl: text(),
  username: text().notNull(),
  /** The key of the password in the `SecretStore`. */
  secretRef: text().notNull(),
  lastSync: columnTypes.timestamp(),
  status: text({ enum: ['ok', 'authError', 'unreachable'] })
    .notNull()
    .default('ok'),
});
