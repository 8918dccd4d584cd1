import { selectIsWaiting } from '../playback/playbackStore';
import type { QueueRef } from '../types';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsCurrentItem } from './useIsCurrentItem';
import { usePlaybackState } from './usePlaybackState';

const VISIBLE_DELAY_MS = 400;

/** Whether playback has been buffering for long enough to show it without flicker. */
export function useIsBuffering(itemRef?: QueueRef): boolean {
  const isCurrent = useIsCurrentItem(itemRef);
  // A wait for a connection can last minutes, during which a spinner would hide the Pause button.
  const isBuffering = usePlaybackState(
    (state) => isCurrent && state.status === 'buffering' && !selectIsWaiting(state),
  );
  return useDebouncedValue(isBuffering, VISIBLE_DELAY_MS) && isBuffering;
}
