import type { ReadonlyStore } from '../stores/createPersistedStore';

/** A row of a car's browse tree or of its queue. */
export interface MediaItem {
  mediaId: string;
  title: string;
  subtitle: string;
  artworkUrl: string | null;
  /** True if selecting the item lists its children, and false if that plays it. */
  isBrowsable: boolean;
}

/** What the lock screen and the car show. It describes a whole queue item, never one clip. */
export interface SessionState {
  /** `interrupted` lasts for a call, and keeps Android's foreground service running. */
  status: 'idle' | 'buffering' | 'playing' | 'paused' | 'interrupted';
  /** The current item, then those that follow it. Empty when `status` is `idle`. */
  queue: MediaItem[];
  /** At speed 1. While `status` is `playing`, the system advances it by `speed` each second. */
  positionSec: number;
  /** Zero while unknown. */
  durationSec: number;
  speed: number;
  /** Offers the 15-second buttons. */
  isEpisode: boolean;
  /** Null for an item that cannot be saved. */
  isSaved: boolean | null;
}

export type TransportCommand =
  | { type: 'play' | 'pause' | 'togglePlayback' | 'skipToNext' | 'skipToPrevious' }
  | { type: 'seekBack' | 'seekForward' | 'toggleSaved' | 'cycleSpeed' }
  | { type: 'seekTo'; positionSec: number }
  | { type: 'setSpeed'; speed: number }
  | { type: 'playFromMediaId'; mediaId: string }
  | { type: 'playFromSearch'; query: string };

/** Answers the lock screen, a headset or a car. None of its promises rejects. */
export interface SessionDelegate {
  handleCommand(command: TransportCommand): Promise<void>;
  listChildren(parentId: string): Promise<MediaItem[]>;
  searchItems(query: string): Promise<MediaItem[]>;
}

/** The system's media controls: the lock screen, headsets, Android Auto and CarPlay. */
export interface MediaSession {
  /** Whether Android Auto or CarPlay is connected. A browse request can precede the change. */
  carConnection: ReadonlyStore<{ isConnected: boolean }>;
  /** Commands and requests from before this call are delivered after it. */
  setDelegate(delegate: SessionDelegate): void;
  setState(state: SessionState): void;
  /** Makes a connected car reload the list of `parentId`, if it is showing it. */
  notifyChildrenChanged(parentId: string): void;
  /** Shows `message` on a connected car's display. */
  showMessage(message: string): void;
}
