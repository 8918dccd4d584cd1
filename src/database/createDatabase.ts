import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type RemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import { noop, once } from 'es-toolkit/function';
import pLimit from 'p-limit';
import { createEmitter, type Emitter } from '../utils/createEmitter';
import { ignoreRedundantRollbacks } from './ignoreRedundantRollbacks';
import { prepareConnection } from './prepareConnection';
import type { SqlDriver } from './sqlDriver';

/**
 * The database or a transaction on it. Inside `transaction`, use only the callback's argument:
 * a query on the outer object waits for the transaction to end.
 */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export interface DatabaseConnection {
  database: Database;
  /** Emits the names of the tables that a statement or a finished transaction wrote to. */
  tableChanges: Emitter<string[]>;
  /** Resolves when the schema is current. Every query waits for it. */
  migrated: Promise<void>;
  /** Makes every later query on `database` wait indefinitely, and returns exclusive access. */
  suspendDatabase(): Promise<Database>;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from)\s+"?(\w+)/i;

export function createDatabase(sqlDriver: SqlDriver): DatabaseConnection {
  const driver = ignoreRedundantRollbacks(sqlDriver);
  const tableChanges = createEmitter<string[]>();
  const writtenTables = new Set<string>();
  const migrated = prepareConnection(driver);
  // There is one connection, so without a mutex a rollback would discard an unrelated write.
  const mutex = pLimit(1);

  const executeStatement: SqlDriver['executeStatement'] = async (sql, parameters) => {
    const rows = await driver.executeStatement(sql, parameters);
    const writtenTable = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (writtenTable) writtenTables.add(writtenTable);
    return rows;
  };

  function publishChanges(): void {
    const tableNames = [...writtenTables];
    writtenTables.clear();
    if (tableNames.length > 0) tableChanges.emit(tableNames);
  }

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex(() => migrated.then(operation).finally(publishChanges));
  }

  const unguardedDatabase = createQueryBuilder({ executeStatement });
  const database = createQueryBuilder({
    executeStatement: (...statement) => runExclusively(() => executeStatement(...statement)),
  });
  // Drizzle's transaction object has no state. Reusing one keeps its `cachePreparedQuery` entries.
  let sharedTransaction: Transaction | undefined;
  database.transaction = (operation) =>
    runExclusively(() =>
      unguardedDatabase.transaction((transaction) =>
        operation((sharedTransaction ??= transaction)),
      ),
    );

  const suspendDatabase = once(async () => {
    const pendingQueries = mutex(noop);
    // This task never settles, so it holds `mutex` against every later query.
    void mutex(() => new Promise(noop));
    await pendingQueries;
    return unguardedDatabase;
  });

  return { database, tableChanges, migrated, suspendDatabase };
}

/** Returns Drizzle's interface to `driver`, with no migration, mutex or change events. */
export function createQueryBuilder(driver: SqlDriver): Database {
  const executeQuery: RemoteCallback = async (sql, parameters, method) => {
    const rows = await driver.executeStatement(sql, parameters);
    // For `get`, Drizzle expects the row itself, or undefined, although its type says otherwise.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  };
  // Drizzle's proxy driver ignores `casing` unless the configuration is its third argument.
  return drizzle(executeQuery, undefined, { casing: 'snake_case' });
}
