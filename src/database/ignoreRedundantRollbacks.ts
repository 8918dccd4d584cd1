import type { SqlDriver } from './sqlDriver';

const NO_TRANSACTION_PATTERN = /no transaction is active|no such savepoint/;

/**
 * SQLite may roll a transaction back by itself, as it does on a full disk. The caller's ROLLBACK
 * then fails, and its error would replace the one that names the cause.
 */
export function ignoreRedundantRollbacks(driver: SqlDriver): SqlDriver {
  return {
    async executeStatement(sql, parameters) {
      try {
        return await driver.executeStatement(sql, parameters);
      } catch (error) {
        if (/^rollback/i.test(sql) && NO_TRANSACTION_PATTERN.test(String(error))) return [];
        throw error;
      }
    },
  };
}
