import { createHash } from 'node:crypto';
import {
  appendFileSync,
  copyFileSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
} from 'node:fs';
import path from 'node:path';
import type { DatabaseFileStore } from '../../src/backup/databaseFileStore';
import { createNodeSqlDriver } from './createNodeSqlDriver';

/** `directory` is created by the first use of a file in it. */
export function createNodeDatabaseFileStore(directory: string): DatabaseFileStore {
  function getPath(name: string) {
    mkdirSync(directory, { recursive: true });
    return path.join(directory, name);
  }

  return {
    getPath,
    openDatabase: (name) => createNodeSqlDriver(getPath(name)),
    importFile: async (name, file) => copyFileSync(file.uri, getPath(name)),
    exportFile: async (name) => getPath(name),
    readTail: async (name, byteCount) => readFileSync(getPath(name)).subarray(-byteCount),
    async writeTail(name, bytes, offsetFromEnd) {
      truncateSync(getPath(name), statSync(getPath(name)).size - offsetFromEnd);
      appendFileSync(getPath(name), bytes);
    },
    computeMd5: async (name) =>
      createHash('md5')
        .update(readFileSync(getPath(name)))
        .digest('hex'),
    deleteAllFiles: async () => rmSync(directory, { recursive: true, force: true }),
  };
}
