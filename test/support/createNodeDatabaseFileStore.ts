import { copyFileSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseFileStore } from '../../src/backup/databaseFileStore';

/** `directory` is created by the first use of a file in it. */
export function createNodeDatabaseFileStore(directory: string): DatabaseFileStore {
  function getPath(name: string) {
    mkdirSync(directory, { recursive: true });
    return path.join(directory, name);
  }

  return {
    getPath,
    importFile: async (name, file) => copyFileSync(file.uri, getPath(name)),
    exportFile: async (name) => getPath(name),
    deleteAllFiles: async () => rmSync(directory, { recursive: true, force: true }),
  };
}
