import type { Headline } from '../database/repositories/headlineRepository';
import {
  selectCurrentHeadline,
  selectHeadlineIndex,
  selectHeadlines,
} from '../playback/headlineSelectors';
import { type PlaybackState, selectIsPlaying } from '../playback/playbackStore';
import { isSameRef } from '../queue/queueRefs';
import type { ReadonlyStore } from '../stores/createPersistedStore';

/** Returns the headline that a listener who presses a button now means, if there is one. */
export type HeadlineTracker = () => Headline | null;

/** About the time that a source's name takes at speed 1, so the title has not been heard yet. */
const LATE_PRESS_WINDOW_MS = 1500;

export function createHeadlineTracker(store: ReadonlyStore<PlaybackState>): HeadlineTracker {
  /** When the current headline became audible. Null unless it directly followed another. */
  let startTime: number | null = null;

  store.subscribe((state, previous) => {
    const indexChange = state.utteranceIndex - previous.utteranceIndex;
    const isContinuous =
      selectIsPlaying(state) &&
      state.speed === previous.speed &&
      isSameRef(state.currentItem, previous.currentItem);
    if (!isContinuous || (indexChange !== 0 && indexChange !== 1)) startTime = null;
    else if (indexChange === 1 || (startTime !== null && previous.status === 'buffering')) {
      startTime = Date.now();
    }
  });

  function isLatePress({ speed, status }: PlaybackState): boolean {
    if (startTime === null) return false;
    return status === 'buffering' || Date.now() - startTime < LATE_PRESS_WINDOW_MS / speed;
  }

  return () => {
    const state = store.getState();
    const headline = selectCurrentHeadline(state);
    const previousHeadline = selectHeadlines(state)?.[selectHeadlineIndex(state) - 1];
    return !headline || isLatePress(state) ? (previousHeadline ?? headline) : headline;
  };
}
