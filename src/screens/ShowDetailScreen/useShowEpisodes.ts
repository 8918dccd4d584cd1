import {
  EPISODE_LIST_TABLES,
  EPISODE_PAGE_SIZE,
  type EpisodeListItem,
  listShowEpisodes,
} from '../../database/repositories/episodeRepository';
import type { Show } from '../../database/repositories/showRepository';
import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';

export function useShowEpisodes({ id, oldestFirst }: Show): PagedQuery<EpisodeListItem> {
  return usePagedQuery<EpisodeListItem>({
    key: ['showEpisodes', id, oldestFirst],
    tables: EPISODE_LIST_TABLES,
    pageSize: EPISODE_PAGE_SIZE,
    query: (database, cursor) => listShowEpisodes(database, id, { oldestFirst, cursor }),
  });
}
