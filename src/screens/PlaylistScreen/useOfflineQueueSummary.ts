import { useStore } from 'zustand';
import {
  listOfflineQueueItems,
  OFFLINE_QUEUE_TABLES,
} from '../../database/repositories/queueRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import {
  type OfflineQueueSummary,
  summarizeOfflineQueue,
} from '../../podcasts/summarizeOfflineQueue';

export function useOfflineQueueSummary(): OfflineQueueSummary {
  const percentages = useStore(useServices().podcasts.percentageStore);
  const { data: items = [] } = useDatabaseQuery({
    key: ['offlineQueueItems'],
    tables: OFFLINE_QUEUE_TABLES,
    query: listOfflineQueueItems,
  });
  return summarizeOfflineQueue(items, percentages);
}
