import { Directory, File, Paths } from 'expo-file-system';
import type { DatabaseFileStore } from '../backup/databaseFileStore';

function openDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'backups');
  directory.create({ idempotent: true });
  return directory;
}

function resolveFile(name: string): File {
  return new File(openDirectory(), name);
}

export const deviceDatabaseFileStore: DatabaseFileStore = {
  getPath: (name) => decodeURIComponent(new URL(resolveFile(name).uri).pathname),
  importFile: (name, file) => new File(file.uri).copy(resolveFile(name), { overwrite: true }),
  exportFile: async (name) => resolveFile(name).uri,
  deleteAllFiles: async () => openDirectory().delete(),
};
