import { useMutation } from '@tanstack/react-query';
import { queueItems } from '../database/schema';
import { useServices } from './useServices';

export function useQueueArticles(): (articleIds: number[]) => void {
  const { database } = useServices();
  const { mutate } = useMutation({
    mutationFn: (articleIds: number[]) =>
      database
        .insert(queueItems)
        .values(articleIds.map((refId, order) => ({ refType: 'article' as const, refId, order })))
        .onConflictDoNothing(),
  });
  return mutate;
}
