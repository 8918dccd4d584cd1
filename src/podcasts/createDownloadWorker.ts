import { pick } from 'es-toolkit/object';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../core/createCoreServices';
import {
  type DownloadState,
  type EpisodeDownload,
  updateDownloads,
} from '../database/repositories/episodeDownloadRepository';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { addFailure } from '../utils/retryPolicy';
import { getNetworkRestriction } from './networkRestriction';
import { pruneDownloads } from './pruneDownloads';
import { type TransferDependencies, transferEpisode } from './transferEpisode';

/** The percentage of each running transfer, by episode id. It stays 0 if the size is unknown. */
export type DownloadPercentages = Record<number, number | undefined>;

export interface DownloadWorker {
  percentageStore: ReadonlyStore<DownloadPercentages>;
  /** Makes the files and the running transfers agree with the database and the network. */
  reconcileDownloads(): Promise<void>;
}

export type WorkerDependencies = TransferDependencies &
  Pick<CoreServices, 'networkMonitor' | 'notices' | 'ready' | 'settingsStore'>;

const MAX_TRANSFER_COUNT = 2;

export function createDownloadWorker(dependencies: WorkerDependencies): DownloadWorker {
  const { database, networkMonitor, notices, ready, settingsStore } = dependencies;
  const percentageStore = createStore<DownloadPercentages>(() => ({}));
  const controllersByFileName = new Map<string, AbortController>();
  // A transfer that ended during a reconciliation would otherwise look pending and start again.
  const mutex = pLimit(1);

  function canTransfer({ state, allowsMobileData }: EpisodeDownload): boolean {
    const isWifiOnly = settingsStore.getState().downloadOnWifiOnly && !allowsMobileData;
    return state === 'pending' && !getNetworkRestriction(networkMonitor.getState(), isWifiOnly);
  }

  async function runTransfer(download: EpisodeDownload): Promise<void> {
    const controller = new AbortController();
    controllersByFileName.set(download.fileName, controller);
    const state = await transferEpisode(dependencies, download, {
      signal: controller.signal,
      onPercentage: (percentage) => percentageStore.setState({ [download.episodeId]: percentage }),
    });
    await mutex(() => finishTransfer(download, state));
  }

  async function finishTransfer(download: EpisodeDownload, state: DownloadState): Promise<void> {
    const { id, episodeId, fileName } = download;
    controllersByFileName.delete(fileName);
    percentageStore.setState({ [episodeId]: undefined });
    // A transfer that fails offline does not use up an automatic retry.
    const countsAsFailure = state === 'failed' && networkMonitor.getState().isOnline;
    await updateDownloads(database, [id], {
      state,
      ...(countsAsFailure && addFailure(pick(download, ['failureCount', 'failedAt']))),
    });
  }

  function updateTransfers(downloads: EpisodeDownload[]): void {
    controllersByFileName.forEach((controller, fileName) => {
      if (!downloads.some((download) => download.fileName === fileName)) controller.abort();
    });
    downloads
      .filter(({ fileName }) => !controllersByFileName.has(fileName))
      .slice(0, MAX_TRANSFER_COUNT - controllersByFileName.size)
      .forEach((download) => runTransfer(download).catch(notices.showError));
  }

  return {
    percentageStore,
    reconcileDownloads: () =>
      mutex(async () => {
        await ready;
        const downloads = await pruneDownloads(dependencies);
        updateTransfers(downloads.filter(canTransfer));
      }),
  };
}
