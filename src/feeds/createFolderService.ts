import type { CoreServices } from '../core/createCoreServices';
import {
  deleteFolder,
  getOrCreateFolder,
  listFolders,
  MAX_FOLDER_NAME_LENGTH,
  renameFolder,
  swapFolders,
} from '../database/repositories/folderRepository';
import type { Folder } from '../types';
import { validateName } from '../utils/validateName';

export interface FolderService {
  /**
   * Creates a folder or, with `folder.id`, renames it, and returns its id. Rejects with a
   * `UserError` for an invalid name.
   */
  saveFolder(folder: { id?: number; name: string }): Promise<number>;
  swapFolders(first: Folder, second: Folder): Promise<void>;
  /** The folder's feeds stay, in no folder. */
  deleteFolder(id: number): Promise<void>;
}

export function createFolderService({ database }: Pick<CoreServices, 'database'>): FolderService {
  return {
    async saveFolder(folder) {
      const otherFolders = (await listFolders(database)).filter(({ id }) => id !== folder.id);
      const name = validateName(folder.name, {
        maxLength: MAX_FOLDER_NAME_LENGTH,
        existingNames: otherFolders.map((otherFolder) => otherFolder.name),
      });
      if (folder.id === undefined) return (await getOrCreateFolder(database, name)).id;
      await renameFolder(database, folder.id, name);
      return folder.id;
    },
    swapFolders: (first, second) => swapFolders(database, first, second),
    deleteFolder: (id) => deleteFolder(database, id),
  };
}
