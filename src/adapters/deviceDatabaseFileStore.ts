import { Directory, File, type FileHandle, Paths } from 'expo-file-system';
import type { DatabaseFileStore } from '../backup/databaseFileStore';
import { createSqliteDriver } from './createSqliteDriver';

function openDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'backups');
  directory.create({ idempotent: true });
  return directory;
}

function resolveFile(name: string): File {
  return new File(openDirectory(), name);
}

function convertToPath({ uri }: File | Directory): string {
  return decodeURIComponent(new URL(uri).pathname);
}

function accessTail<Result>(
  file: File,
  offsetFromEnd: number,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open();
  try {
    handle.offset = Math.max(0, file.size - offsetFromEnd);
    return operation(handle);
  } finally {
    handle.close();
  }
}

export const deviceDatabaseFileStore: DatabaseFileStore = {
  getPath: (name) => convertToPath(resolveFile(name)),
  openDatabase: (name) => createSqliteDriver(name, convertToPath(openDirectory())),
  importFile: (name, file) => new File(file.uri).copy(resolveFile(name), { overwrite: true }),
  exportFile: async (name) => resolveFile(name).uri,
  readTail: async (name, byteCount) =>
    accessTail(resolveFile(name), byteCount, (handle) => handle.readBytes(byteCount)),
  writeTail: async (name, bytes, offsetFromEnd) =>
    accessTail(resolveFile(name), offsetFromEnd, (handle) => handle.writeBytes(bytes)),
  async computeMd5(name) {
    const { md5 } = resolveFile(name);
    if (md5 === null) throw new Error(`Cannot read ${name} to compute its MD5 digest`);
    return md5;
  },
  deleteAllFiles: async () => openDirectory().delete(),
};
