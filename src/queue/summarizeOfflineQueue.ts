import { sum } from 'es-toolkit/math';
import type { OfflineQueueItem } from '../database/repositories/queueRepository';
import type { DownloadPercentages } from '../podcasts/createDownloadWorker';
import { isFailedDownload } from '../podcasts/describeEpisode';

export interface OfflineQueueSummary {
  totalCount: number;
  storedCount: number;
  failedCount: number;
  pendingEpisodeIds: number[];
  isTransferring: boolean;
  /** From 0 to 1. A running transfer counts in part. */
  fraction: number;
}

export function summarizeOfflineQueue(
  items: OfflineQueueItem[],
  percentages: DownloadPercentages,
): OfflineQueueSummary {
  const storedCount = items.filter(({ isStored }) => isStored).length;
  const pendingEpisodeIds = items
    .filter(({ downloadState }) => downloadState === 'pending')
    .map(({ refId }) => refId);
  const runningPercentages = pendingEpisodeIds.flatMap((id) => percentages[id] ?? []);
  const partialCount = sum(runningPercentages) / 100;
  return {
    totalCount: items.length,
    storedCount,
    failedCount: items.filter(({ downloadState }) => isFailedDownload(downloadState)).length,
    pendingEpisodeIds,
    isTransferring: runningPercentages.length > 0,
    fraction: (storedCount + partialCount) / Math.max(1, items.length),
  };
}
