import { UserError } from '../utils/userError';
import type { SqlDriver } from './sqlDriver';

/**
 * Applies the migrations that the database lacks, each in its own transaction.
 * SQLite's `user_version` is the count of applied migrations.
 */
export async function migrateDatabase(driver: SqlDriver, migrations: string[][]): Promise<void> {
  const [versionRow] = await driver.executeStatement('PRAGMA user_version');
  const currentVersion = Number(versionRow?.[0]);
  if (currentVersion > migrations.length) {
    throw new UserError('This library is from a newer Earshot. Update the app to open it.', {
      cause: `Database version ${currentVersion} exceeds supported version ${migrations.length}`,
    });
  }

  for (const [index, statements] of migrations.entries()) {
    if (index >= currentVersion) {
      await runTransaction(driver, [...statements, `PRAGMA user_version = ${index + 1}`]);
    }
  }
}

async function runTransaction(driver: SqlDriver, statements: string[]): Promise<void> {
  await driver.executeStatement('BEGIN');
  try {
    for (const statement of statements) {
      await driver.executeStatement(statement);
    }
    await driver.executeStatement('COMMIT');
  } catch (error) {
    await driver.executeStatement('ROLLBACK');
    throw error;
  }
}
