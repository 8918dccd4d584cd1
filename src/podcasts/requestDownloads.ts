import { difference } from 'es-toolkit/array';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import {
  deleteDownloads,
  listDownloads,
  updateDownloads,
  upsertDownload,
} from '../database/repositories/episodeDownloadRepository';
import { getEpisode, listNewestEpisodes } from '../database/repositories/episodeRepository';
import { isRetryDue } from '../utils/retryPolicy';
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

/**
 * Requests the newest episodes of each show that has a `downloadCount`, and deletes the automatic
 * downloads that they replace, unless those are started or queued.
 */
export function updateAutomaticDownloads(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    const newestEpisodes = await listNewestEpisodes(transaction);
    const downloads = await listDownloads(transaction);
    const replaceableIds = downloads.flatMap(({ episodeId, episode, isAutomatic, isQueued }) =>
      isAutomatic && !isQueued && episode.positionSec === 0 ? episodeId : [],
    );
    const replacedIds = difference(
      replaceableIds,
      newestEpisodes.map(({ id }) => id),
    );
    if (replacedIds.length > 0) await deleteDownloads(transaction, replacedIds);

    const eligibleIds = newestEpisodes.flatMap(({ id, played, isDownloadDeclined }) =>
      played || isDownloadDeclined ? [] : id,
    );
    const missingIds = difference(
      eligibleIds,
      downloads.map(({ episodeId }) => episodeId),
    );
    await storeRequests(transaction, missingIds, { isAutomatic: true });
  });
}

export async function retryDueDownloads(database: Database): Promise<void> {
  const downloads = await listDownloads(database);
  const dueIds = downloads.flatMap((download) =>
    download.state === 'failed' && isRetryDue(download) ? download.id : [],
  );
  await updateDownloads(database, dueIds, { state: 'pending' });
}

function storeRequests(
  database: Database,
  episodeIds: number[],
  options: { allowsMobileData?: boolean; isAutomatic?: boolean },
): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const episodeId of episodeIds) {
      const episode = await getEpisode(transaction, episodeId);
      if (!episode) continue;
      await upsertDownload(transaction, {
        episodeId,
        fileName: buildFileName(episode),
        ...options,
        wasPlayed: episode.played,
      });
    }
  });
}
