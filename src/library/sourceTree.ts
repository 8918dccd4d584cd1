import type { Database } from '../database/createDatabase';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import { listFolders } from '../database/repositories/folderRepository';
import { getUnreadCountsByFeedId } from '../database/repositories/unreadCountRepository';
import type { Feed, Folder } from '../types';
import { normalizeForMatching } from '../utils/normalizeForMatching';

export type FeedWithCount = Feed & { unreadCount: number };

export interface Sources {
  folders: Folder[];
  feeds: FeedWithCount[];
}

export interface FolderNode {
  type: 'folder';
  folder: Folder;
  unreadCount: number;
  isExpanded: boolean;
}

type SourceNode = FolderNode | { type: 'feed'; feed: FeedWithCount };

/** A node of the flattened tree. A group is a folder with its feeds, or the feeds in no folder. */
export type SourceRow = SourceNode & { isFirstInGroup: boolean; isLastInGroup: boolean };

interface TreeOptions {
  filterText: string;
  collapsedFolderIds: number[];
}

export async function loadSources(database: Database): Promise<Sources> {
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

/** Lists the visible rows. A filter expands the folders that have a match and omits the others. */
export function listSourceRows(
  { folders, feeds }: Sources,
  { filterText, collapsedFolderIds }: TreeOptions,
): SourceRow[] {
  const query = normalizeForMatching(filterText);
  const matchingFeeds = feeds.filter((feed) => normalizeForMatching(feed.title).includes(query));

  const folderGroups = folders.map((folder): SourceNode[] => {
    const folderFeeds = matchingFeeds.filter((feed) => feed.folderId === folder.id);
    if (query !== '' && folderFeeds.length === 0) return [];

    const unreadCount = folderFeeds.reduce((sum, feed) => sum + feed.unreadCount, 0);
    const isExpanded = query !== '' || !collapsedFolderIds.includes(folder.id);
    const visibleFeeds = isExpanded ? folderFeeds : [];
    return [
      { type: 'folder', folder, unreadCount, isExpanded },
      ...visibleFeeds.map(createFeedNode),
    ];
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

function createFeedNode(feed: FeedWithCount): SourceNode {
  return { type: 'feed', feed };
}
