import type { PickedFile } from '../core/fileExchange';
import type { ClosableSqlDriver } from '../database/sqlDriver';

/** Temporary files that the app's SQLite connection can attach. */
export interface DatabaseFileStore {
  /** Returns the argument of ATTACH for the file called `name`. */
  getPath(name: string): string;
  /** Opens a separate connection to the file called `name`, which is created if it is missing. */
  openDatabase(name: string): ClosableSqlDriver;
  /** Stores a copy of `file` under `name`, replacing any file of that name. */
  importFile(name: string, file: PickedFile): Promise<void>;
  /** Returns a URI from which the file called `name` can be shared. */
  exportFile(name: string): Promise<string>;
  /** Returns at most the last `byteCount` bytes of the file. */
  readTail(name: string, byteCount: number): Promise<Uint8Array>;
  /** Writes `bytes`, starting `offsetFromEnd` bytes before the end of the file. */
  writeTail(name: string, bytes: Uint8Array, offsetFromEnd: number): Promise<void>;
  /** Returns the file's digest in lowercase hexadecimal, without loading the whole file. */
  computeMd5(name: string): Promise<string>;
  deleteAllFiles(): Promise<void>;
}
