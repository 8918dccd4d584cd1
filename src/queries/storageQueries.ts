import type { UseQueryResult } from '@tanstack/react-query';
import { articles, episodeDownloads } from '../database/schema';
import { loadStorageUsage, type StorageUsage } from '../library/loadStorageUsage';
import { useAllServices } from './servicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useStorageUsageQuery(): UseQueryResult<StorageUsage> {
  const { fileStore } = useAllServices();
  return useDatabaseQuery({
    key: ['storageUsage'],
    tables: [articles, episodeDownloads],
    query: (database) => loadStorageUsage({ database, fileStore }),
  });
}
