import { sql } from 'drizzle-orm';
import type { Database } from '../database/createDatabase';
import { feeds, pendingUnsubscriptions, syncSnapshots } from '../database/schema';
import { hasLogin, removeLogins } from '../feeds/urlLogins';

const FEED_URL_COLUMNS = [
  { table: feeds, column: sql.identifier('url') },
  { table: pendingUnsubscriptions, column: sql.identifier('feed_url') },
  { table: syncSnapshots, column: sql.identifier('state') },
];

/** Removes the logins of private feeds from the attached backup. */
export async function removeBackupLogins(database: Database): Promise<void> {
  let changedCount = 0;
  for (const { table, column } of FEED_URL_COLUMNS) {
    const rows = await database.values<[number, string]>(
      sql`select rowid, ${column} from backup.${table}`,
    );
    for (const [rowId, text] of rows) {
      if (!hasLogin(text)) continue;
      await database.run(
        sql`update backup.${table} set ${column} = ${removeLogins(text)} where rowid = ${rowId}`,
      );
      changedCount += 1;
    }
  }
  // An overwritten value stays in the file's free space.
  if (changedCount > 0) await database.run(sql`vacuum backup`);
}
