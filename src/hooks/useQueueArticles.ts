import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices';

/** Returns a function that appends articles to the queue and confirms it with a toast. */
export function useQueueArticles(): (articleIds: number[]) => void {
  const { playback, notices } = useServices();
  const { mutate } = useMutation({
    mutationFn: (articleIds: number[]) =>
      playback.appendItems(articleIds.map((refId) => ({ refType: 'article', refId }))),
    onSuccess: (addedCount) =>
      notices.showNotice(addedCount > 0 ? 'Added to Playlist' : 'Already in Playlist'),
  });
  return mutate;
}
