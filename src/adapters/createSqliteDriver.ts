import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '../database/sqlDriver';

export function createSqliteDriver(): SqlDriver {
  // By default a close also finalizes FTS5's own statements, and crashes (expo/expo#38168).
  const connection = openDatabaseAsync('earshot.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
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
  };
}
