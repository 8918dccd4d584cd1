import type { CoreServices } from '../core/createCoreServices';
import {
  getEpisodeWithLogin,
  rewindPlayedEpisode,
  saveEpisodeProgress,
} from '../database/repositories/episodeRepository';
import { getShowPrefs } from '../database/repositories/showRepository';
import type { PodcastService } from '../podcasts/createPodcastService';
import type { AudioItemHandler } from './queueHandlers';

export interface EpisodeHandlerDependencies extends Pick<CoreServices, 'database'> {
  podcasts: Pick<
    PodcastService,
    'getDownloadedUri' | 'getStreamUrl' | 'loadChapters' | 'requestDownloads' | 'updateShowSettings'
  >;
}

const PLAYED_FRACTION = 0.95;

export function createEpisodeHandler({
  database,
  podcasts,
}: EpisodeHandlerDependencies): AudioItemHandler {
  return {
    async loadItem(entry) {
      const episode = await getEpisodeWithLogin(database, entry.refId);
      if (!episode) return null;

      const { id, feedId, audioUrl } = episode;
      const { skipStartSec, skipEndSec } = await getShowPrefs(database, feedId);
      return {
        ...entry,
        refType: 'episode',
        medium: 'audio',
        feedId,
        audioUrl,
        downloadedUri: await podcasts.getDownloadedUri(id),
        skipStartSec,
        skipEndSec,
        chapters: [],
      };
    },

    /** A skipped episode keeps its position unless it is played. */
    async finishItem(transaction, id, reason) {
      if (reason === 'ended') await saveEpisodeProgress(transaction, id, { played: true });
      await rewindPlayedEpisode(transaction, id);
    },
    getAudioUri: async (item) => item.downloadedUri ?? podcasts.getStreamUrl(item),

    savePosition: (id, { positionSec, durationSec }) =>
      saveEpisodeProgress(database, id, {
        positionSec: Math.floor(positionSec),
        durationSec: Math.round(durationSec) || null,
        played: durationSec > 0 && positionSec / durationSec >= PLAYED_FRACTION,
      }),
    saveSpeed: ({ feedId }, speed) => podcasts.updateShowSettings(feedId, { speed }),
    downloadItems: podcasts.requestDownloads,
    loadChapters: podcasts.loadChapters,
  };
}
