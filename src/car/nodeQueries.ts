import type { Database } from '../database/createDatabase';
import {
  type ArticleFilter,
  type ArticleListItem,
  listArticles,
} from '../database/repositories/articleRepository';
import { listQueueEntries, type QueueEntry } from '../database/repositories/queueRepository';
import type { MediaNode } from './mediaIds';

/** The maximum count of articles or queue items that a car lists or queues at once. */
const MAX_LIST_LENGTH = 50;

export function getNodeFilter(node: MediaNode): ArticleFilter {
  return {
    view: node.type === 'saved' ? 'saved' : 'unread',
    feedId: node.type === 'feed' ? node.id : undefined,
    folderId: node.type === 'folder' ? node.id : undefined,
    isListenableOnly: true,
  };
}

/** Lists the newest articles of an `unread`, `saved`, `feed` or `folder` node that have text. */
export function listNodeArticles(database: Database, node: MediaNode): Promise<ArticleListItem[]> {
  return listArticles(database, getNodeFilter(node), { limit: MAX_LIST_LENGTH });
}

export async function listUnfinishedEntries(database: Database): Promise<QueueEntry[]> {
  const entries = await listQueueEntries(database, MAX_LIST_LENGTH);
  return entries.filter((entry) => entry.state !== 'done');
}
