/** SQLite's, Android's and iOS's wordings. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** The messages of SQLITE_CORRUPT, SQLITE_NOTADB and FTS5, and the error for a damaged header. */
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format|fts5: (?:corrupt|missing row)|invalid fts5 file format|vtable constructor failed/i;

/** Returns the innermost `cause` of `error`. Drizzle wraps the error of its driver. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(getRootCause(error)));
}

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(getRootCause(error)));
}
