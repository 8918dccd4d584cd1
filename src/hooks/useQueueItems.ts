import { useMutation } from '@tanstack/react-query';
import type { QueueRef } from '../types';
import { useServices } from './useServices';

/** Returns a function that appends items to the queue and confirms it with a toast. */
export function useQueueItems(): (refs: QueueRef[]) => void {
  const { playback, notices } = useServices();
  const { mutate } = useMutation({
    mutationFn: (refs: QueueRef[]) => playback.appendItems(refs),
    onSuccess: (addedCount) =>
      notices.showNotice(addedCount > 0 ? 'Added to Playlist' : 'Already in Playlist'),
  });
  return mutate;
}
