import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';

export const syncAccounts = sqliteTable('sync_accounts', {
  id: columnTypes.id(),
  type: text({
    enum: [
      'feedbin',
      'newsBlur',
      'theOldReader',
      'bazQux',
      'freshRss',
      'miniflux',
      'nextcloudNews',
      'tinyTinyRss',
      'fever',
      'googleReader',
    ],
  }).notNull(),
  /** Null for a hosted service. */
  serverUrl: text(),
  username: text().notNull(),
  /** The key of the password in the `SecretStore`. */
  secretRef: text().notNull().unique(),
  lastSync: columnTypes.timestamp(),
  status: text({ enum: ['ok', 'authError', 'unreachable'] })
    .notNull()
    .default('ok'),
  /** The cause of a status other than `ok`. */
  errorCode: text({
    enum: [
      'authentication',
      'apiDisabled',
      'forbidden',
      'rateLimited',
      'rejected',
      'invalidResponse',
      'unsafeRedirect',
      'unreachable',
    ],
  }),
});
