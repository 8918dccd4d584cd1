import type { QueueEntry } from '../database/repositories/queueRepository';
import {
  selectCurrentHeadline,
  selectHeadlineIndex,
  selectHeadlines,
} from '../playback/headlineSelectors';
import type { PlaybackState } from '../playback/playbackStore';
import { isSameRef } from '../queue/queueRefs';
import { joinMetadata } from '../utils/formatting';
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
  state: PlaybackState,
  unfinishedEntries: QueueEntry[],
): SessionState {
  const { currentItem, status, positionSec, durationSec, speed } = state;
  // When playback starts with an empty queue, `status` is `buffering` before `currentItem` has
  // loaded.
  if (!currentItem) return status === 'buffering' ? { ...IDLE_STATE, status } : IDLE_STATE;

  // Media3 throws for a repeated item, and one that was removed and queued again has a new `id`.
  const upcomingEntries = unfinishedEntries.filter((entry) => !isSameRef(entry, currentItem));
  const currentEntry = { ...currentItem, ...describeCurrentHeadline(state) };
  const isEpisode = currentItem.medium === 'audio';
  return {
    status,
    queue: [currentEntry, ...upcomingEntries].map(buildQueueItem),
    positionSec,
    durationSec,
    speed,
    isEpisode,
    isSaved: isEpisode ? null : currentEntry.saved,
  };
}

/** During a headline run, the displays show the article whose headline is being spoken. */
function describeCurrentHeadline(state: PlaybackState): Partial<QueueEntry> {
  const headline = selectCurrentHeadline(state);
  if (!headline) return {};
  const { feedImageUrl, feedTitle, imageUrl, saved, title } = headline;
  const position = `Headline ${selectHeadlineIndex(state) + 1} of ${selectHeadlines(state)?.length}`;
  return {
    title,
    saved,
    sourceName: joinMetadata(feedTitle, position),
    imageUrl: imageUrl ?? feedImageUrl,
  };
}

/** Returns the position that a display shows `elapsedMs` after it received `state`. */
export function extrapolatePosition(state: SessionState, elapsedMs: number): number {
  const rate = state.status === 'playing' ? state.speed : 0;
  return state.positionSec + (rate * elapsedMs) / 1000;
}
