import { isSameRef } from '../queue/queueRefs';
import type { QueueRef } from '../types';
import { usePlaybackState } from './usePlaybackState';

/** Whether `itemRef` is the queue's current item. An undefined `itemRef` matches any item. */
export function useIsCurrentItem(itemRef: QueueRef | undefined): boolean {
  return usePlaybackState(
    (state) => itemRef === undefined || isSameRef(state.currentItem, itemRef),
  );
}
