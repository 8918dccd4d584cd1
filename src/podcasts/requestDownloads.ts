import type { ArticleService } from '../articles/createArticleService';
import type { Database } from '../database/createDatabase';
import { upsertDownload } from '../database/repositories/episodeDownloadRepository';
import { getEpisode } from '../database/repositories/episodeProgressRepository';
import { listOfflineQueueItems } from '../database/repositories/offlineQueueRepository';
import type { QueueRef } from '../types';
import { buildFileName } from './episodeFiles';

export interface DownloadRequestOptions {
  /** Overrides the Wi-Fi-only setting for these episodes. */
  allowsMobileData?: boolean;
}

export interface QueueDownloadDependencies {
  database: Database;
  articles: Pick<ArticleService, 'fetchFullTextInBackground'>;
}

export function requestDownloads(
  database: Database,
  episodeIds: number[],
  { allowsMobileData = false }: DownloadRequestOptions = {},
): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const episodeId of episodeIds) {
      const episode = await getEpisode(transaction, episodeId);
      if (!episode) continue;
      const fileName = buildFileName(episode);
      await upsertDownload(transaction, {
        episodeId,
        fileName,
        allowsMobileData,
        wasPlayed: episode.played,
      });
    }
  });
}

export async function downloadQueue(
  { articles, database }: QueueDownloadDependencies,
  options?: DownloadRequestOptions,
): Promise<{ failedArticleCount: number }> {
  const missingItems = (await listOfflineQueueItems(database)).filter(({ isStored }) => !isStored);
  const listMissingIds = (refType: QueueRef['refType']): number[] =>
    missingItems.filter((item) => item.refType === refType).map(({ refId }) => refId);

  await requestDownloads(database, listMissingIds('episode'), options);
  const outcomes = await Promise.all(
    listMissingIds('article').map(articles.fetchFullTextInBackground),
  );
  return { failedArticleCount: outcomes.filter((outcome) => outcome !== 'complete').length };
}
