import {
  deleteAllDownloads,
  deleteDownloads,
  getDownload,
} from '../database/repositories/episodeDownloadRepository';
import type { Chapter } from '../database/schema';
import { queueNewEpisodes } from './automaticQueueing';
import {
  createDownloadWorker,
  type DownloadWorker,
  type WorkerDependencies,
} from './createDownloadWorker';
import { getFileLocation } from './episodeFiles';
import { loadChapters } from './loadChapters';
import { downloadQueue, type RequestDependencies, requestDownloads } from './requestDownloads';
import {
  deleteUnusedShows,
  loadShow,
  type ShowDependencies,
  subscribeToShow,
} from './showSubscriptions';
import { type TriggerDependencies, watchDownloadTriggers } from './watchDownloadTriggers';

export interface PodcastService extends DownloadWorker {
  /** Returns the feed id of the show at `feedUrl`, which is fetched unless the user follows it. */
  loadShow(feedUrl: string): Promise<number>;
  subscribeToShow(feedId: number): Promise<void>;
  /** Appends, once each, the new episodes of the shows that have automatic queueing. */
  queueNewEpisodes(): Promise<void>;
  loadChapters(episodeId: number): Promise<Chapter[]>;
  /** Returns null unless the episode's download is complete. */
  getDownloadedUri(episodeId: number): Promise<string | null>;
  /** Also retries a failed download. Resolves when the request is stored. */
  requestDownloads(episodeIds: number[]): Promise<void>;
  /** Cancels the episodes' transfers and deletes their files. */
  removeDownloads(episodeIds: number[]): Promise<void>;
  /** Also cancels every transfer. Resolves when the files are gone. */
  deleteAllDownloads(): Promise<void>;
  /** Requests the queue's episodes and fetches its full text. Rejects if any text is unavailable. */
  downloadQueue(): Promise<void>;
}

type Dependencies = RequestDependencies &
  ShowDependencies &
  TriggerDependencies &
  WorkerDependencies;

export function createPodcastService(dependencies: Dependencies): PodcastService {
  const { database, fileStore, notices } = dependencies;
  const worker = createDownloadWorker(dependencies);
  watchDownloadTriggers(dependencies, worker);
  // Only at launch is it certain that no screen shows a preview.
  deleteUnusedShows(database).catch(notices.showError);

  return {
    ...worker,
    loadShow: (feedUrl) => loadShow(dependencies, feedUrl),
    subscribeToShow: (feedId) => subscribeToShow(dependencies, feedId),
    queueNewEpisodes: () => queueNewEpisodes(database),
    loadChapters: (episodeId) => loadChapters(dependencies, episodeId),
    requestDownloads: (episodeIds) => requestDownloads(dependencies, episodeIds),
    removeDownloads: (episodeIds) => deleteDownloads(database, episodeIds),
    deleteAllDownloads: () => deleteAllDownloads(database).then(worker.reconcileDownloads),
    downloadQueue: () => downloadQueue(dependencies),
    async getDownloadedUri(episodeId) {
      const download = await getDownload(database, episodeId);
      if (download?.state !== 'complete') return null;
      return fileStore.getFileUri(getFileLocation(download.fileName));
    },
  };
}
