import { getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './createDatabase';

/**
 * Runs an `operation` that replaces all rows of `tables`, and then builds their indexes by sorting.
 * Once an index outgrows the page cache, updating it costs a disk read and write for each row. After
 * a failure, the rollback of `transaction` restores the indexes.
 */
export async function runWithoutIndexes(
  transaction: Database,
  tables: SQLiteTable[],
  operation: () => Promise<void>,
): Promise<void> {
  // The index of a constraint has no `sql`, and cannot be dropped.
  const indexes = await transaction.values<[name: string, createStatement: string]>(
    sql`select name, sql from main.sqlite_schema
        where type = 'index' and sql is not null and tbl_name in ${tables.map(getTableName)}`,
  );
  for (const [name] of indexes) await transaction.run(sql`drop index main.${sql.identifier(name)}`);
  await operation();
  for (const [, createStatement] of indexes) await transaction.run(sql.raw(createStatement));
}
