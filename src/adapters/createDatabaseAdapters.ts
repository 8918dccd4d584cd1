import { File, Paths } from 'expo-file-system';
import type { Adapters } from '../createServices';
import type { ClosableSqlDriver } from '../database/sqlDriver';
import { createSqliteDriver } from './createSqliteDriver';
import { resolveFile } from './deviceFileStore';

const DATABASE_NAME = 'earshot.db';
/** The database, its write-ahead log and the log's index. */
const FILE_SUFFIXES = ['', '-wal', '-shm'];

export function createDatabaseAdapters(): Pick<Adapters, 'sqlDriver' | 'quarantineDatabase'> {
  const sqlDriver = createSqliteDriver(DATABASE_NAME);
  // A second close throws, which would block a retry after a failed move.
  let openDriver: ClosableSqlDriver | null = sqlDriver;
  return {
    sqlDriver,
    async quarantineDatabase() {
      await openDriver?.closeConnection();
      openDriver = null;
      const newName = `earshot-${Date.now()}.db`;
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(Paths.document, 'SQLite', DATABASE_NAME + suffix);
        if (file.exists) {
          await file.move(resolveFile({ directory: 'quarantine', name: newName + suffix }));
        }
      }
      openDriver = createSqliteDriver(DATABASE_NAME);
      return openDriver;
    },
  };
}
