import type { ArticleService } from '../articles/createArticleService';
import type { CommuteService } from '../commute/createCommuteService';
import type { CoreServices } from '../core/createCoreServices';
import type { HeadlineService } from '../headlines/createHeadlineService';
import type { PlaybackService } from '../playback/playbackService';
import type { MediaSession } from './mediaSession';

export interface CarAdapters {
  mediaSession: MediaSession;
}

export type CarDependencies = CarAdapters &
  Pick<CoreServices, 'database' | 'notices' | 'ready' | 'settingsStore' | 'tableChanges'> & {
    articles: Pick<ArticleService, 'setSaved'>;
    commute: Pick<CommuteService, 'playCommute'>;
    headlines: HeadlineService;
    playback: PlaybackService;
  };
