import Sqlite from 'better-sqlite3';

/** Follows SQLiteModule.kt, on real SQLite. */
export async function openDatabaseAsync(fileName: string, options, directoryPath?: string) {
  const connection = new Sqlite(directoryPath ? `${directoryPath}/${fileName}` : ':memory:');
  let openStatementCount = 0;
  return {
    async prepareAsync(sql: string) {
      const statement = connection.prepare(sql);
      openStatementCount += 1;
      return {
        async executeForRawResultAsync(parameters: unknown[]) {
          if (!statement.reader) statement.run(parameters);
          const rows = statement.reader ? statement.raw().all(parameters) : [];
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void (openStatementCount -= 1),
      };
    },
    async closeAsync() {
      if (options.finalizeUnusedStatementsBeforeClosing ?? true) {
        throw new Error('Finalized the statements of FTS5 twice (expo/expo#38168)');
      }
      if (openStatementCount > 0) throw new Error('unable to close due to unfinalized statements');
      connection.close();
    },
  };
}
