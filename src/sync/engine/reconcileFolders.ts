import { uniq } from 'es-toolkit/array';
import type { Database } from '../../database/createDatabase';
import { listSubscribedFeeds } from '../../database/repositories/feedRepository';
import {
  deleteFolder,
  listFolders,
  MAX_FOLDER_NAME_LENGTH,
  renameFolder,
} from '../../database/repositories/folderRepository';
import { convertToPlainText } from '../../feeds/parsing/feedText';
import type { Feed } from '../../types';
import type { FeedMatch } from './matchFeeds';

/**
 * No client reports folder ids, so a rename appears as a move of all the folder's feeds to one new
 * name. Renaming keeps the folder's position. Returns the ids of the folders that feeds leave.
 */
export async function renameFolders(
  database: Database,
  matches: FeedMatch[],
  localFeeds: Feed[],
): Promise<number[]> {
  const newNames = new Map<Feed, string | null>();
  for (const { localFeed, previousFeed, remoteFeed } of matches) {
    if (!localFeed || !previousFeed || previousFeed.folderName === remoteFeed.folderName) continue;
    newNames.set(localFeed, convertToPlainText(remoteFeed.folderName));
  }
  const folderIds = uniq([...newNames.keys()].flatMap(({ folderId }) => folderId ?? []));
  for (const folderId of folderIds) {
    const folderFeeds = localFeeds.filter((feed) => feed.folderId === folderId);
    const [name, ...otherNames] = uniq(folderFeeds.map((feed) => newNames.get(feed)));
    if (!name || otherNames.length > 0 || name.length > MAX_FOLDER_NAME_LENGTH) continue;
    const isTaken = (await listFolders(database)).some(
      (folder) => folder.id !== folderId && folder.name.toLowerCase() === name.toLowerCase(),
    );
    if (!isTaken) await renameFolder(database, folderId, name);
  }
  return folderIds;
}

export async function deleteEmptyFolders(database: Database, folderIds: number[]): Promise<void> {
  if (folderIds.length === 0) return;
  const feeds = await listSubscribedFeeds(database);
  for (const id of folderIds) {
    if (!feeds.some(({ folderId }) => folderId === id)) await deleteFolder(database, id);
  }
}
