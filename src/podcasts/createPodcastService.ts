import {
  deleteAllDownloads,
  deleteDownloads,
  getDownload,
} from '../database/repositories/episodeDownloadRepository';
import {
  markEpisodePlayed,
  markEpisodeUnplayed,
  markShowPlayed,
} from '../database/repositories/episodeRepository';
import { type Show, updateShowPrefs } from '../database/repositories/showRepository';
import type { Chapter } from '../database/schema';
import {
  createDownloadWorker,
  type DownloadWorker,
  type WorkerDependencies,
} from './createDownloadWorker';
import { getFileLocation } from './episodeFiles';
import { loadChapters } from './loadChapters';
import { type RequestDependencies, requestDownloads } from './requestDownloads';
import {
  deleteUnusedShows,
  loadShow,
  setAutomaticQueueing,
  type ShowDependencies,
  subscribeToShow,
} from './showSubscriptions';
import { type TriggerDependencies, watchDownloadTriggers } from './watchDownloadTriggers';

export interface PodcastService extends DownloadWorker {
  /** Returns the feed id of the show at `feedUrl`, which is fetched unless the user follows it. */
  loadShow(feedUrl: string): Promise<number>;
  subscribeToShow(feedId: number): Promise<void>;
  updateShowSettings(
    feedId: number,
    settings: Partial<Pick<Show, 'speed' | 'oldestFirst'>>,
  ): Promise<void>;
  setAutomaticQueueing(feedId: number, isEnabled: boolean): Promise<void>;
  /** Resets the episode's position. A played episode also leaves the queue. */
  setEpisodePlayed(episodeId: number, isPlayed: boolean): Promise<void>;
  markShowPlayed(feedId: number): Promise<void>;
  loadChapters(episodeId: number): Promise<Chapter[]>;
  /** Returns null unless the episode's download is complete. */
  getDownloadedUri(episodeId: number): Promise<string | null>;
  /** Also retries a failed download. Resolves when the request is stored. */
  requestDownloads(episodeIds: number[]): Promise<void>;
  /** Cancels the episodes' transfers and deletes their files. */
  removeDownloads(episodeIds: number[]): Promise<void>;
  /** Also cancels every transfer. Resolves when the files are gone. */
  deleteAllDownloads(): Promise<void>;
}

type Dependencies = RequestDependencies &
  ShowDependencies &
  TriggerDependencies &
  WorkerDependencies;

export function createPodcastService(dependencies: Dependencies): PodcastService {
  const { database, fileStore, notices } = dependencies;
  const worker = createDownloadWorker(dependencies);
  watchDownloadTriggers(dependencies, worker);
  // An unsubscribed show is stored while Show Detail displays it, so such shows are deleted only at
  // launch.
  deleteUnusedShows(database).catch(notices.showError);

  return {
    ...worker,
    loadShow: (feedUrl) => loadShow(dependencies, feedUrl),
    subscribeToShow: (feedId) => subscribeToShow(dependencies, feedId),
    updateShowSettings: (feedId, settings) => updateShowPrefs(database, feedId, settings),
    setAutomaticQueueing: (feedId, isEnabled) => setAutomaticQueueing(database, feedId, isEnabled),
    setEpisodePlayed: (episodeId, isPlayed) =>
      isPlayed ? markEpisodePlayed(database, episodeId) : markEpisodeUnplayed(database, episodeId),
    markShowPlayed: (feedId) => markShowPlayed(database, feedId),
    loadChapters: (episodeId) => loadChapters(dependencies, episodeId),
    requestDownloads: (episodeIds) => requestDownloads(dependencies, episodeIds),
    removeDownloads: (episodeIds) => deleteDownloads(database, episodeIds),
    deleteAllDownloads: () => deleteAllDownloads(database).then(worker.reconcileDownloads),
    async getDownloadedUri(episodeId) {
      const download = await getDownload(database, episodeId);
      if (download?.state !== 'complete') return null;
      return fileStore.getFileUri(getFileLocation(download.fileName));
    },
  };
}
