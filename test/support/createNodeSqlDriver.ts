import Sqlite from 'better-sqlite3';
import type { ClosableSqlDriver, SqlValue } from '../../src/database/sqlDriver';

export function createNodeSqlDriver(filePath = ':memory:'): ClosableSqlDriver {
  const connection = new Sqlite(filePath);
  return {
    async executeStatement(sql, parameters = []) {
      const statement = connection.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    closeConnection: async () => void connection.close(),
  };
}
