import type { QueueEntry } from '../database/repositories/queueRepository';
import type { PlaybackState } from '../playback/playbackStore';
import { isSameRef } from '../queue/queueRefs';
import { buildQueueItem } from './mediaItems';
import type { SessionState } from './mediaSession';

export const IDLE_STATE: SessionState = {
  status: 'idle',
  queue: [],
  positionSec: 0,
  durationSec: 0,
  speed: 1,
  isEpisode: false,
  isSaved: null,
};

export function buildSessionState(
  { currentItem, status, positionSec, durationSec, speed }: PlaybackState,
  unfinishedEntries: QueueEntry[],
): SessionState {
  // When playback starts with an empty queue, `status` is `buffering` before `currentItem` has
  // loaded.
  if (!currentItem) return status === 'buffering' ? { ...IDLE_STATE, status } : IDLE_STATE;

  // Media3 throws for a repeated item, and one that was removed and queued again has a new `id`.
  const upcomingEntries = unfinishedEntries.filter((entry) => !isSameRef(entry, currentItem));
  const isEpisode = currentItem.medium === 'audio';
  return {
    status,
    queue: [currentItem, ...upcomingEntries].map(buildQueueItem),
    positionSec,
    durationSec,
    speed,
    isEpisode,
    isSaved: isEpisode ? null : currentItem.saved,
  };
}

/** Returns the position that a display shows `elapsedMs` after it received `state`. */
export function extrapolatePosition(state: SessionState, elapsedMs: number): number {
  const rate = state.status === 'playing' ? state.speed : 0;
  return state.positionSec + (rate * elapsedMs) / 1000;
}
