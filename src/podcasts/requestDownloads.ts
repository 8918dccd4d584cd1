import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import { assertOnline } from '../core/network';
import type { Database } from '../database/createDatabase';
import { upsertDownload } from '../database/repositories/episodeDownloadRepository';
import { getEpisode } from '../database/repositories/episodeRepository';
import { listOfflineQueueItems } from '../database/repositories/queueRepository';
import type { QueueRef } from '../types';
import { formatCount } from '../utils/formatting';
import { UserError } from '../utils/userError';
import { buildFileName } from './episodeFiles';
import { getNetworkRestriction } from './networkRestriction';

export interface RequestDependencies extends Pick<
  CoreServices,
  'database' | 'networkMonitor' | 'notices' | 'settingsStore'
> {
  articles: Pick<ArticleService, 'fetchFullTextInBackground'>;
}

export async function requestDownloads(
  { database, networkMonitor, notices, settingsStore }: RequestDependencies,
  episodeIds: number[],
): Promise<void> {
  if (episodeIds.length === 0) return;
  await storeRequests(database, episodeIds, { allowsMobileData: false });

  const { downloadOnWifiOnly } = settingsStore.getState();
  if (getNetworkRestriction(networkMonitor.getState(), downloadOnWifiOnly) === 'wifiOnly') {
    notices.showNotice('Waiting for Wi-Fi', {
      label: 'Use mobile data',
      onPress: () => storeRequests(database, episodeIds, { allowsMobileData: true }),
    });
  }
}

export async function downloadQueue(dependencies: RequestDependencies): Promise<void> {
  const { articles, database, networkMonitor } = dependencies;
  assertOnline(networkMonitor);
  const missingItems = (await listOfflineQueueItems(database)).filter(({ isStored }) => !isStored);
  const listMissingIds = (refType: QueueRef['refType']): number[] =>
    missingItems.filter((item) => item.refType === refType).map(({ refId }) => refId);

  await requestDownloads(dependencies, listMissingIds('episode'));
  const outcomes = await Promise.all(
    listMissingIds('article').map(articles.fetchFullTextInBackground),
  );
  const failedCount = outcomes.filter((outcome) => outcome !== 'complete').length;
  if (failedCount > 0) {
    throw new UserError(
      `Full text unavailable for ${formatCount(failedCount, 'story', 'stories')}`,
    );
  }
}

function storeRequests(
  database: Database,
  episodeIds: number[],
  { allowsMobileData }: { allowsMobileData: boolean },
): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const episodeId of episodeIds) {
      const episode = await getEpisode(transaction, episodeId);
      if (!episode) continue;
      await upsertDownload(transaction, {
        episodeId,
        fileName: buildFileName(episode),
        allowsMobileData,
        wasPlayed: episode.played,
      });
    }
  });
}
