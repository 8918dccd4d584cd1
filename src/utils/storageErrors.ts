/** SQLite's, Android's and iOS's wordings. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** Returns the innermost `cause` of `error`. Drizzle wraps the error of its driver. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(getRootCause(error)));
}
