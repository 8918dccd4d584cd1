import { useDebouncedValue } from './useDebouncedValue';
import { usePlayback } from './usePlayback';

const VISIBLE_DELAY_MS = 400;

/** Whether playback has been buffering for long enough to show it without flicker. */
export function useIsBuffering(): boolean {
  const isBuffering = usePlayback((state) => state.status === 'buffering');
  return useDebouncedValue(isBuffering, VISIBLE_DELAY_MS) && isBuffering;
}
