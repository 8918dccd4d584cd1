import {
  declineDownloads,
  getDownload,
  listDownloads,
} from '../database/repositories/episodeDownloadRepository';
import {
  markEpisodePlayed,
  markEpisodeUnplayed,
  markShowPlayed,
} from '../database/repositories/episodeRepository';
import { deleteUnusedTranscripts } from '../database/repositories/episodeTranscriptRepository';
import { type ShowPrefs, updateShowPrefs } from '../database/repositories/showRepository';
import type { Chapter } from '../database/schema';
import type { Episode } from '../types';
import {
  createDownloadWorker,
  type DownloadWorker,
  type WorkerDependencies,
} from './createDownloadWorker';
import { createStreamUrlResolver } from './createStreamUrlResolver';
import { getFileLocation } from './episodeFiles';
import { loadChapters } from './loadChapters';
import {
  type RequestDependencies,
  requestDownloads,
  retryDueDownloads,
  updateAutomaticDownloads,
} from './requestDownloads';
import {
  deleteUnusedShows,
  loadShow,
  type ShowDependencies,
  subscribeToShow,
} from './showSubscriptions';
import type { EpisodeTranscript } from './transcripts/episodeTranscript';
import { loadTranscript } from './transcripts/loadTranscript';
import { type TriggerDependencies, watchDownloadTriggers } from './watchDownloadTriggers';

export type ShowSettings = Partial<Omit<ShowPrefs, 'queueingEnabledAt'>>;

export interface PodcastService extends DownloadWorker {
  /** Returns the feed id of the show at `feedUrl`, which is fetched unless the user follows it. */
  loadShow(feedUrl: string): Promise<number>;
  subscribeToShow(feedId: number): Promise<void>;
  updateShowSettings(feedId: number, settings: ShowSettings): Promise<void>;
  /** Enabling it queues none of the episodes that the show already has. */
  setAutomaticQueueing(feedId: number, isEnabled: boolean): Promise<void>;
  /** Resets the episode's position. A played episode also leaves the queue. */
  setEpisodePlayed(episodeId: number, isPlayed: boolean): Promise<void>;
  markShowPlayed(feedId: number): Promise<void>;
  loadChapters(episodeId: number): Promise<Chapter[]>;
  /** Returns null if the publisher offers none. Rejects with a `UserError` that names any other cause. */
  loadTranscript(episodeId: number): Promise<EpisodeTranscript | null>;
  /** Resolves the redirects of an `audioUrl` that has a login, so that it reaches no other host. */
  getStreamUrl(episode: Pick<Episode, 'audioUrl'>): Promise<string>;
  /** Requests the automatic downloads and the retries that are due. */
  updateDownloads(): Promise<void>;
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
  deleteUnusedTranscripts(database).catch(notices.showError);

  return {
    ...worker,
    loadShow: (feedUrl) => loadShow(dependencies, feedUrl),
    subscribeToShow: (feedId) => subscribeToShow(dependencies, feedId),
    async updateShowSettings(feedId, settings) {
      await updateShowPrefs(database, feedId, settings);
      if (settings.downloadCount !== undefined) await updateAutomaticDownloads(database);
    },
    setAutomaticQueueing: (feedId, isEnabled) =>
      updateShowPrefs(database, feedId, { queueingEnabledAt: isEnabled ? new Date() : null }),
    setEpisodePlayed: (episodeId, isPlayed) =>
      isPlayed ? markEpisodePlayed(database, episodeId) : markEpisodeUnplayed(database, episodeId),
    markShowPlayed: (feedId) => markShowPlayed(database, feedId),
    loadChapters: (episodeId) => loadChapters(dependencies, episodeId),
    requestDownloads: (episodeIds) => requestDownloads(dependencies, episodeIds),
    loadTranscript: (episodeId) => loadTranscript(dependencies, episodeId),
    removeDownloads: (episodeIds) => declineDownloads(database, episodeIds),

    async deleteAllDownloads() {
      const episodeIds = (await listDownloads(database)).map(({ episodeId }) => episodeId);
      await declineDownloads(database, episodeIds);
      await worker.reconcileDownloads();
    },

    async updateDownloads() {
      await updateAutomaticDownloads(database);
      await retryDueDownloads(database);
      await worker.reconcileDownloads();
    },

    getStreamUrl: createStreamUrlResolver(dependencies.httpClient),
    async getDownloadedUri(episodeId) {
      const download = await getDownload(database, episodeId);
      if (download?.state !== 'complete') return null;
      return fileStore.getFileUri(getFileLocation(download.fileName));
    },
  };
}
