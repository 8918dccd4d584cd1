import type { QueueRef } from '../types';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsCurrentItem } from './useIsCurrentItem';
import { usePlayback } from './usePlayback';

const VISIBLE_DELAY_MS = 400;

/** Whether playback has been buffering for long enough to show it without flicker. */
export function useIsBuffering(itemRef?: QueueRef): boolean {
  const isCurrent = useIsCurrentItem(itemRef);
  const isBuffering = usePlayback((state) => isCurrent && state.status === 'buffering');
  return useDebouncedValue(isBuffering, VISIBLE_DELAY_MS) && isBuffering;
}
