import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getShow,
  listSubscribedShows,
  type Show,
  type ShowListItem,
} from '../database/repositories/showRepository';
import { feeds, showPrefs } from '../database/schema';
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
    tables: [feeds, showPrefs],
    query: async (database) => (feedId === undefined ? null : getShow(database, feedId)),
  });
}

/** Stays pending until the show has reloaded, so that the next press steps from the new speed. */
export function useShowSpeedMutation(feedId: number): UseMutationResult<void, Error, number> {
  const { podcasts } = useAllServices();
  const queryClient = useQueryClient();
  return useCommand({
    mutationFn: (speed: number) => podcasts.updateShowSettings(feedId, { speed }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['show', feedId] }),
  });
}
