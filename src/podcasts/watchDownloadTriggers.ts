import type { CoreServices } from '../core/createCoreServices';
import { retryFailedDownloads } from '../database/repositories/episodeDownloadRepository';
import { episodeDownloads, queueItems } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import type { DownloadWorker } from './createDownloadWorker';

export type TriggerDependencies = Pick<
  CoreServices,
  'appLifecycle' | 'database' | 'networkMonitor' | 'notices' | 'settingsStore' | 'tableChanges'
>;

/** Runs `worker` now and after each change that can start, stop or delete a download. */
export function watchDownloadTriggers(
  dependencies: TriggerDependencies,
  worker: DownloadWorker,
): void {
  const { appLifecycle, database, networkMonitor, notices, settingsStore, tableChanges } =
    dependencies;

  function runWorker(): void {
    worker.reconcileDownloads().catch(notices.showError);
  }

  // A lost connection or a suspended app fails a transfer before the system reports the cause.
  function retryDownloads(): void {
    retryFailedDownloads(database).catch(notices.showError);
  }

  subscribeToTables(tableChanges, [episodeDownloads, queueItems], runWorker);
  settingsStore.subscribe((settings, previous) => {
    const isPolicyChanged =
      settings.downloadOnWifiOnly !== previous.downloadOnWifiOnly ||
      settings.deletePlayedDownloads !== previous.deletePlayedDownloads;
    if (isPolicyChanged) runWorker();
  });
  networkMonitor.subscribe(({ isOnline, isWifi }, previous) => {
    if (isOnline === previous.isOnline && isWifi === previous.isWifi) return;
    runWorker();
    retryDownloads();
  });
  appLifecycle.subscribe(({ isForeground }, previous) => {
    if (isForeground && !previous.isForeground) retryDownloads();
  });
  runWorker();
}
