import { useQueueItems } from './useQueueItems';

export function useQueueArticles(): (articleIds: number[]) => void {
  const queueItems = useQueueItems();
  return (articleIds) => queueItems(articleIds.map((refId) => ({ refType: 'article', refId })));
}
