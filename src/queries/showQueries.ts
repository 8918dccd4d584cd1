import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  countUnplayedEpisodes,
  getShow,
  listSubscribedShows,
  type Show,
  type ShowListItem,
} from '../database/repositories/showRepository';
import { episodes, feeds, showPrefs } from '../database/schema';
import type { ShowSettings } from '../podcasts/createPodcastService';
import { formatUnplayedCount } from '../podcasts/formatUnplayedCount';
import { useAllServices } from './servicesContext';
import { useCommand } from './useCommand';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSubscribedShowsQuery(): UseQueryResult<ShowListItem[]> {
  // `episodes` is omitted, so that a position save causes no reload. Each insert of an episode also
  // writes to `feeds`.
  return useDatabaseQuery({ key: ['shows'], tables: [feeds], query: listSubscribedShows });
}

/** Loads the feed id of the show at `feedUrl`, which is fetched unless the user follows it. */
export function useShowIdQuery(feedUrl: string): UseQueryResult<number> {
  const { podcasts } = useAllServices();
  // The id is not cached, because unsubscribing deletes its row.
  return useQuery({
    queryKey: ['showId', feedUrl],
    queryFn: () => podcasts.loadShow(feedUrl),
    gcTime: 0,
  });
}

export function useShowQuery(feedId: number | undefined): UseQueryResult<Show | null> {
  return useDatabaseQuery({
    key: ['show', feedId],
    // `articles` is omitted, because a refresh that inserts articles also writes to `feeds`.
    tables: [feeds, showPrefs, episodes],
    query: feedId === undefined ? null : (database) => getShow(database, feedId),
  });
}

/** Stays pending until the show has reloaded, so that the next press steps from the new value. */
export function useShowSettingsMutation(
  feedId: number,
): UseMutationResult<void, Error, ShowSettings> {
  const { podcasts } = useAllServices();
  const queryClient = useQueryClient();
  return useCommand({
    mutationFn: (settings: ShowSettings) => podcasts.updateShowSettings(feedId, settings),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['show', feedId] }),
  });
}

/** Returns the label of a show's count of unplayed episodes, or null if it has none. */
export function useUnplayedLabelLookup(): (feedId: number) => string | null {
  const { data: counts } = useDatabaseQuery({
    key: ['unplayedCounts'],
    tables: [feeds, episodes],
    query: countUnplayedEpisodes,
  });
  return (feedId) => formatUnplayedCount(counts?.[feedId] ?? 0);
}

/** The result is null for a cover that is missing or cannot be loaded. */
export function useCoverColorQuery(imageUrl: string | null): UseQueryResult<string | null> {
  const { readAverageColor } = useAllServices();
  return useQuery({
    queryKey: ['coverColor', imageUrl],
    queryFn: () => (imageUrl ? readAverageColor(imageUrl).catch(() => null) : null),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: Infinity,
  });
}
