import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import type { PodcastService } from '../podcasts/createPodcastService';
import type { AudioPlayer } from '../speech/audioPlayer';
import type { SpeechService } from '../speech/createSpeechService';
import type { NarrationLoader } from './createNarrationLoader';
import type { PlaybackStore } from './playbackStore';

export interface PlaybackDependencies extends Pick<
  CoreServices,
  'database' | 'networkMonitor' | 'notices' | 'tableChanges'
> {
  audioPlayer: AudioPlayer;
  speech: SpeechService;
  articles: Pick<ArticleService, 'fetchFullText' | 'prefetchFullText' | 'setSaved'>;
  podcasts: Pick<PodcastService, 'getDownloadedUri' | 'loadChapters'>;
}

/** What the modules of the playback service share. */
export interface EngineContext extends PlaybackDependencies {
  store: PlaybackStore;
  loadNarration: NarrationLoader;
}
