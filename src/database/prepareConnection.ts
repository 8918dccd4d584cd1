import { migrateDatabase } from './migrateDatabase';
import migrations from './migrations.generated.json';
import type { SqlDriver } from './sqlDriver';

/** Without a limit, the write-ahead log keeps the size of the largest transaction. */
const MAX_IDLE_LOG_BYTES = 8 * 1024 ** 2;

/** Configures a new connection and brings its schema up to date. */
export async function prepareConnection(driver: SqlDriver): Promise<void> {
  const [pageCountRow] = await driver.executeStatement('PRAGMA page_count');
  // With `auto_vacuum`, a deletion shrinks the file. SQLite accepts the mode only for an empty
  // database.
  if (pageCountRow?.[0] === 0) await driver.executeStatement('PRAGMA auto_vacuum = FULL');
  await driver.executeStatement('PRAGMA journal_mode = WAL');
  await driver.executeStatement(`PRAGMA journal_size_limit = ${MAX_IDLE_LOG_BYTES}`);
  await driver.executeStatement('PRAGMA synchronous = NORMAL');
  // A migration that rebuilds a table would otherwise cascade its DROP TABLE to dependent rows.
  await driver.executeStatement('PRAGMA foreign_keys = OFF');
  await migrateDatabase(driver, migrations);
  await driver.executeStatement('PRAGMA foreign_keys = ON');
}
