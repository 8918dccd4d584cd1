import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import { upsertDownload } from '../database/repositories/episodeDownloadRepository';
import { getEpisode } from '../database/repositories/episodeRepository';
import { buildFileName } from './episodeFiles';
import { getNetworkRestriction } from './networkRestriction';

export type RequestDependencies = Pick<
  CoreServices,
  'database' | 'networkMonitor' | 'notices' | 'settingsStore'
>;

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
