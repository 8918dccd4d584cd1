import { eq, sql } from 'drizzle-orm';
import type { QueueRef } from '../../types';
import type { Database } from '../createDatabase';
import { refersToRow } from '../queueConditions';
import { articles, episodeDownloads, queueItems } from '../schema';
import type { DownloadState } from './episodeDownloadRepository';

export interface OfflineQueueItem extends QueueRef {
  /** Whether the episode's audio or the article's full text is on the device. */
  isStored: boolean;
  downloadState: DownloadState | null;
}

export const OFFLINE_QUEUE_TABLES = [queueItems, articles, episodeDownloads];

const isStored = sql`case ${queueItems.refType}
  when 'episode' then ${episodeDownloads.state} is 'complete'
  when 'article' then
    ${articles.extractState} is 'ok' or ${articles.url} is null or ${articles.videoOnly}
  else 1 end`.mapWith(Boolean);

/** Lists the current and the upcoming items, in order. */
export function listOfflineQueueItems(database: Database): Promise<OfflineQueueItem[]> {
  const { refType, refId } = queueItems;
  return database
    .select({ refType, refId, isStored, downloadState: episodeDownloads.state })
    .from(queueItems)
    .leftJoin(articles, refersToRow('article', articles.id))
    .leftJoin(episodeDownloads, refersToRow('episode', episodeDownloads.episodeId))
    .where(eq(queueItems.state, 'queued'))
    .orderBy(queueItems.order, queueItems.id);
}
