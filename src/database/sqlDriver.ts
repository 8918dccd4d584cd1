export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs one statement and returns its rows, each with its values in column order. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}

export interface ClosableSqlDriver extends SqlDriver {
  closeConnection(): Promise<void>;
}
