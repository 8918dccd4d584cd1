import type { Database } from './createDatabase';

/** Unlike the write-ahead log, a rollback journal needs FULL to survive a power loss. */
const ROLLBACK_JOURNAL_PRAGMAS = ['synchronous = FULL', 'journal_mode = DELETE'];
const WRITE_AHEAD_LOG_PRAGMAS = ['journal_mode = WAL', 'synchronous = NORMAL'];

/**
 * Runs an `operation` that rewrites the whole database. The write-ahead log would hold a second copy
 * of it, and each page access would take longer as the log grew.
 */
export async function runWithRollbackJournal(
  database: Database,
  operation: () => Promise<void>,
): Promise<void> {
  await applyPragmas(database, ROLLBACK_JOURNAL_PRAGMAS);
  try {
    await operation();
  } finally {
    await applyPragmas(database, WRITE_AHEAD_LOG_PRAGMAS);
  }
}

/** A failure is only logged, because transactions are atomic in either mode. */
async function applyPragmas(database: Database, pragmas: string[]): Promise<void> {
  try {
    for (const pragma of pragmas) await database.run(`PRAGMA main.${pragma}`);
  } catch (error) {
    console.warn(error);
  }
}
