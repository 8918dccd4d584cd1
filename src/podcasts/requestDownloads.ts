import { difference } from 'es-toolkit/array';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import {
  deleteDownloads,
  type EpisodeDownload,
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
    const newestIds = newestEpisodes.map(({ id }) => id);
    const requestedIds = downloads.map(({ episodeId }) => episodeId);

    const replaceableIds = downloads.filter(isReplaceable).map(({ episodeId }) => episodeId);
    const replacedIds = difference(replaceableIds, newestIds);
    if (replacedIds.length > 0) await deleteDownloads(transaction, replacedIds);

    const eligibleIds = newestEpisodes
      .filter(({ played, isDownloadDeclined }) => !played && !isDownloadDeclined)
      .map(({ id }) => id);
    const missingIds = difference(eligibleIds, requestedIds);
    await storeRequests(transaction, missingIds, { isAutomatic: true });
  });
}

function isReplaceable({ episode, isAutomatic, isQueued }: EpisodeDownload): boolean {
  return isAutomatic && !isQueued && episode.positionSec === 0;
}

export async function retryDueDownloads(database: Database): Promise<void> {
  const downloads = await listDownloads(database);
  const dueIds = downloads
    .filter((download) => download.state === 'failed' && isRetryDue(download))
    .map(({ id }) => id);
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
