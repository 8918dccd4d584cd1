import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/createDatabase';

/** Runs `operation` while the SQLite file at `path` is attached as the schema `backup`. */
export async function runWithAttachedBackup<Result>(
  database: Database,
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  await database.run(sql`attach ${path} as backup`);
  try {
    return await operation();
  } finally {
    await database.run(sql`detach backup`);
  }
}

export async function countBackupRows(
  database: Database,
  table: SQLWrapper,
  condition: SQL = sql`true`,
): Promise<number> {
  const [rowCount] = await database.get<[number]>(
    sql`select count(*) from backup.${table} where ${condition}`,
  );
  return rowCount;
}
