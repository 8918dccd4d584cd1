import type { CoreServices } from '../core/createCoreServices';
import type { PlaybackService } from '../playback/playbackService';
import type { MediaSession } from './mediaSession';

export interface CarAdapters {
  mediaSession: MediaSession;
}

export type CarDependencies = CarAdapters &
  Pick<CoreServices, 'database' | 'notices' | 'ready' | 'settingsStore' | 'tableChanges'> & {
    playback: PlaybackService;
  };
