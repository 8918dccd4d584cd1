import { createHash } from 'node:crypto';
import {
  appendFileSync,
  copyFileSync,
  createReadStream,
  mkdirSync,
  rmSync,
  statSync,
  truncateSync,
} from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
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
    readTail(name, byteCount) {
      const start = Math.max(statSync(getPath(name)).size - byteCount, 0);
      return buffer(createReadStream(getPath(name), { start }));
    },
    async writeTail(name, bytes, offsetFromEnd) {
      truncateSync(getPath(name), statSync(getPath(name)).size - offsetFromEnd);
      appendFileSync(getPath(name), bytes);
    },
    async computeMd5(name) {
      // As on a phone, the file is never in memory as a whole.
      const hash = createHash('md5');
      for await (const chunk of createReadStream(getPath(name))) hash.update(chunk);
      return hash.digest('hex');
    },
    deleteAllFiles: async () => rmSync(directory, { recursive: true, force: true }),
  };
}
