import { openDatabaseAsync } from 'expo-sqlite';
import type { ClosableSqlDriver, SqlValue } from '../database/sqlDriver';

/** `directoryPath` defaults to expo-sqlite's directory. */
export function createSqliteDriver(fileName: string, directoryPath?: string): ClosableSqlDriver {
  // By default a close also finalizes FTS5's own statements, and crashes (expo/expo#38168).
  const options = { finalizeUnusedStatementsBeforeClosing: false };
  const connection = openDatabaseAsync(fileName, options, directoryPath);
  return {
    async executeStatement(sql, parameters = []) {
      const statement = await (await connection).prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    closeConnection: async () => (await connection).closeAsync(),
  };
}
