import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  EPISODE_LIST_TABLES,
  EPISODE_PAGE_SIZE,
  type EpisodeCursor,
  type EpisodeListItem,
  listShowEpisodes,
} from '../../database/repositories/episodeListRepository';
import type { Show } from '../../database/repositories/showRepository';
import { flattenPages } from '../../hooks/infiniteQueries';
import { useServices } from '../../hooks/useServices';

export function useShowEpisodes({
  id,
  oldestFirst,
}: Show): UseInfiniteQueryResult<EpisodeListItem[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['showEpisodes', id, oldestFirst],
    queryFn: ({ pageParam: cursor }) => listShowEpisodes(database, id, { oldestFirst, cursor }),
    initialPageParam: undefined as EpisodeCursor | undefined,
    getNextPageParam: (page) => page[EPISODE_PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { tables: EPISODE_LIST_TABLES },
  });
}
