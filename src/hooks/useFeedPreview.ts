import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FeedPreview } from '../feeds/discovery/discoverFeed';
import { useServices } from './useServices';

/** A preview holds the whole parsed feed, so it is cached only briefly. */
const CACHE_DURATION_MS = 30_000;

/** Fetches nothing while `address` is null. */
export function useFeedPreview(address: string | null): UseQueryResult<FeedPreview> {
  const { feeds } = useServices();
  return useQuery({
    queryKey: ['feedPreview', address],
    queryFn: address === null ? skipToken : () => feeds.previewFeed(address),
    staleTime: CACHE_DURATION_MS,
    gcTime: CACHE_DURATION_MS,
    structuralSharing: false,
  });
}
