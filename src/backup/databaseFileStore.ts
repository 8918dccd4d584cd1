import type { PickedFile } from '../core/fileExchange';

/** Temporary files that the app's SQLite connection can attach. */
export interface DatabaseFileStore {
  /** Returns the argument of ATTACH for the file called `name`. */
  getPath(name: string): string;
  /** Stores a copy of `file` under `name`, replacing any file of that name. */
  importFile(name: string, file: PickedFile): Promise<void>;
  /** Returns a URI from which the file called `name` can be shared. */
  exportFile(name: string): Promise<string>;
  deleteAllFiles(): Promise<void>;
}
