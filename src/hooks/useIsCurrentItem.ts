import { isSameRef } from '../playback/isSameRef';
import type { QueueRef } from '../types';
import { usePlayback } from './usePlayback';

/** Whether `itemRef` is the queue's current item. An undefined `itemRef` matches any item. */
export function useIsCurrentItem(itemRef: QueueRef | undefined): boolean {
  return usePlayback((state) => itemRef === undefined || isSameRef(state.currentItem, itemRef));
}
