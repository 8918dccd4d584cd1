import { sumBy } from 'es-toolkit/math';
import type { Database } from '../database/createDatabase';
import { getUnreadCountsByFeedId } from '../database/repositories/articleRepository';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import { listFolders } from '../database/repositories/folderRepository';
import type { Feed, Folder } from '../types';
import { normalizeForMatching } from '../utils/normalizeForMatching';

export type FeedWithCount = Feed & { unreadCount: number };

export interface FeedTree {
  folders: Folder[];
  feeds: FeedWithCount[];
}

export interface FolderNode {
  type: 'folder';
  folder: Folder;
  /** The folder's feeds that match the filter, even while it is collapsed. */
  feedIds: number[];
  unreadCount: number;
  failingCount: number;
  isExpanded: boolean;
}

type FeedTreeNode = FolderNode | { type: 'feed'; feed: FeedWithCount };

/** A node of the flattened tree. A group is a folder with its feeds, or the feeds in no folder. */
export type FeedTreeRow = FeedTreeNode & { isFirstInGroup: boolean; isLastInGroup: boolean };

interface TreeOptions {
  filterText: string;
  collapsedFolderIds: number[];
}

export async function loadFeedTree(database: Database): Promise<FeedTree> {
  const [folders, feeds, unreadCounts] = await Promise.all([
    listFolders(database),
    listSubscribedFeeds(database),
    getUnreadCountsByFeedId(database),
  ]);
  return {
    folders,
    feeds: feeds.map((feed) => ({ ...feed, unreadCount: unreadCounts.get(feed.id) ?? 0 })),
  };
}

/** Lists the feeds that have `filterText` in their title or in their folder's name. */
export function filterFeeds({ folders, feeds }: FeedTree, filterText: string): FeedWithCount[] {
  const query = normalizeForMatching(filterText);
  const isMatch = (name: string): boolean => normalizeForMatching(name).includes(query);
  const matchingFolders = folders.filter(({ name }) => isMatch(name));
  return feeds.filter(
    (feed) => matchingFolders.some(({ id }) => id === feed.folderId) || isMatch(feed.title),
  );
}

/** Lists the visible rows. A filter expands the folders that have a match and omits the others. */
export function listFeedTreeRows(
  tree: FeedTree,
  { filterText, collapsedFolderIds }: TreeOptions,
): FeedTreeRow[] {
  const isFiltered = filterText.trim() !== '';
  const matchingFeeds = filterFeeds(tree, filterText);

  const folderGroups = tree.folders.map((folder): FeedTreeNode[] => {
    const folderFeeds = matchingFeeds.filter((feed) => feed.folderId === folder.id);
    if (isFiltered && folderFeeds.length === 0) return [];

    const isExpanded = isFiltered || !collapsedFolderIds.includes(folder.id);
    const feedNodes = isExpanded ? folderFeeds.map(createFeedNode) : [];
    return [createFolderNode(folder, folderFeeds, isExpanded), ...feedNodes];
  });
  const unfiledGroup = matchingFeeds.filter((feed) => feed.folderId === null).map(createFeedNode);

  return [...folderGroups, unfiledGroup].flatMap((group) =>
    group.map((node, index) => ({
      ...node,
      isFirstInGroup: index === 0,
      isLastInGroup: index === group.length - 1,
    })),
  );
}

function createFeedNode(feed: FeedWithCount): FeedTreeNode {
  return { type: 'feed', feed };
}

function createFolderNode(folder: Folder, feeds: FeedWithCount[], isExpanded: boolean): FolderNode {
  const feedIds = feeds.map(({ id }) => id);
  const unreadCount = sumBy(feeds, (feed) => feed.unreadCount);
  const failingCount = feeds.filter(({ errorCode }) => errorCode !== null).length;
  return { type: 'folder', folder, feedIds, unreadCount, failingCount, isExpanded };
}
