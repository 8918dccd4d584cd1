import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CommuteItem, CommuteRequest } from '../commute/commutePlan';
import {
  articleContents,
  articles,
  articleTags,
  episodeDownloads,
  episodes,
  feeds,
  queueItems,
  showPrefs,
} from '../database/schema';
import { useAllServices } from './servicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCommutePlanQuery(request: CommuteRequest): UseQueryResult<CommuteItem[]> {
  const { commute } = useAllServices();
  return useDatabaseQuery({
    key: ['commutePlan', request],
    tables: [
      articleContents,
      articles,
      articleTags,
      episodeDownloads,
      episodes,
      feeds,
      queueItems,
      showPrefs,
    ],
    query: () => commute.planCommute(request),
    keepsPreviousResult: true,
  });
}

/** Fetches full text for the plan while the caller is mounted. Returns whether that is running. */
export function useExcerptMeasurement(request: CommuteRequest): boolean {
  const { commute } = useAllServices();
  const { isFetching } = useQuery({
    queryKey: ['excerptMeasurement', request],
    queryFn: ({ signal }) => commute.measureExcerpts(request, signal).then(() => null),
    gcTime: 0,
  });
  return isFetching;
}
