/** Stores the names that the user gives to folders, tags and feeds. */
import type { Database } from '../database/createDatabase';
import { updateFeeds } from '../database/repositories/feedRepository';
import {
  getOrCreateFolder,
  listFolders,
  MAX_FOLDER_NAME_LENGTH,
  renameFolder,
} from '../database/repositories/folderRepository';
import { listTags, upsertTag } from '../database/repositories/tagRepository';
import type { Tag } from '../types';
import { validateName } from '../utils/validateName';

/** Without `id`, a new entity. */
interface NamedEntity {
  id?: number;
  name: string;
}

const MAX_TAG_NAME_LENGTH = 30;
const MAX_FEED_TITLE_LENGTH = 200;

function listOtherNames(entities: NamedEntity[], excludedId: number | undefined): string[] {
  return entities.filter(({ id }) => id !== excludedId).map(({ name }) => name);
}

/** Returns the folder's id. */
export async function saveFolder(database: Database, folder: NamedEntity): Promise<number> {
  const existingNames = listOtherNames(await listFolders(database), folder.id);
  const name = validateName(folder.name, { maxLength: MAX_FOLDER_NAME_LENGTH, existingNames });
  if (folder.id === undefined) return (await getOrCreateFolder(database, name)).id;

  await renameFolder(database, folder.id, name);
  return folder.id;
}

export async function saveTag(
  database: Database,
  tag: NamedEntity & { color: string },
): Promise<Tag> {
  const existingNames = listOtherNames(await listTags(database), tag.id);
  const name = validateName(tag.name, { maxLength: MAX_TAG_NAME_LENGTH, existingNames });
  return upsertTag(database, { ...tag, name });
}

export async function renameFeed(database: Database, id: number, input: string): Promise<void> {
  const title = validateName(input, { maxLength: MAX_FEED_TITLE_LENGTH });
  await updateFeeds(database, [id], { title });
}
