import type { CoreServices } from '../core/createCoreServices';
import type { QueueService } from '../queue/createQueueService';
import type { AudioPlayer } from '../speech/audioPlayer';
import type { SpeechService } from '../speech/createSpeechService';
import type { PlaybackStore } from './playbackStore';

export interface PlaybackDependencies extends Pick<
  CoreServices,
  'apiClient' | 'database' | 'networkMonitor' | 'notices' | 'tableChanges'
> {
  audioPlayer: AudioPlayer;
  speech: SpeechService;
  queue: QueueService;
}

/** What the modules of the playback service share. */
export interface EngineContext extends PlaybackDependencies {
  store: PlaybackStore;
}

/** What precedes the current item: a chime, a note or a wait. `pause` keeps the item from starting. */
export type Prelude = (signal: AbortSignal) => Promise<'pause' | void>;
