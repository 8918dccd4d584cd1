import type { UseQueryResult } from '@tanstack/react-query';
import { type FeedOption, listFeedOptions } from '../../database/repositories/feedOptionRepository';
import { feeds } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useFeedOptions(): UseQueryResult<FeedOption[]> {
  return useDatabaseQuery({ key: ['feedOptions'], tables: [feeds], query: listFeedOptions });
}
