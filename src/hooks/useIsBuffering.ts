import { selectIsWaiting } from '../playback/playbackStore';
import { useDebouncedValue } from './useDebouncedValue';
import { usePlaybackState } from './usePlaybackState';

const VISIBLE_DELAY_MS = 400;

/** Whether playback has been buffering for long enough to show it without flicker. */
export function useIsBuffering(isCurrentItem = true): boolean {
  // A wait for a connection can last minutes, during which a spinner would hide the Pause button.
  const isBuffering = usePlaybackState(
    (state) => isCurrentItem && state.status === 'buffering' && !selectIsWaiting(state),
  );
  return useDebouncedValue(isBuffering, VISIBLE_DELAY_MS) && isBuffering;
}
