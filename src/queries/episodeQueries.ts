import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { subDays } from 'date-fns/subDays';
import type { Database } from '../database/createDatabase';
import {
  EPISODE_PAGE_SIZE,
  type EpisodeDetail,
  type EpisodeFilter,
  type EpisodeListItem,
  getEpisodeDetail,
  listDownloadedEpisodes,
  listNewEpisodes,
  listShowEpisodes,
  listStartedEpisodes,
} from '../database/repositories/episodeRepository';
import type { Show } from '../database/repositories/showRepository';
import { episodeDownloads, episodes, feeds, queueItems, showPrefs } from '../database/schema';
import type { EpisodeTranscript } from '../podcasts/transcripts/episodeTranscript';
import { useAllServices } from './servicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const EPISODE_LIST_TABLES = [episodes, feeds, queueItems, episodeDownloads, showPrefs];
const MAX_NEW_EPISODE_AGE_DAYS = 14;

/** The lists that have episodes of several shows. */
const EPISODE_LISTS = {
  started: listStartedEpisodes,
  new: (database: Database) =>
    listNewEpisodes(database, subDays(new Date(), MAX_NEW_EPISODE_AGE_DAYS)),
  downloaded: listDownloadedEpisodes,
};

export type EpisodeListName = keyof typeof EPISODE_LISTS;

export function useEpisodeQuery(id: number): UseQueryResult<EpisodeDetail | null> {
  return useDatabaseQuery({
    key: ['episode', id],
    tables: EPISODE_LIST_TABLES,
    query: (database) => getEpisodeDetail(database, id),
  });
}

export function useEpisodeListQuery(name: EpisodeListName): UseQueryResult<EpisodeListItem[]> {
  return useDatabaseQuery({
    key: ['episodeList', name],
    tables: EPISODE_LIST_TABLES,
    query: EPISODE_LISTS[name],
  });
}

export function useShowEpisodesQuery(
  { id, oldestFirst }: Show,
  filter: EpisodeFilter,
): PagedQuery<EpisodeListItem> {
  return usePagedQuery<EpisodeListItem>({
    key: ['showEpisodes', id, oldestFirst, filter],
    tables: EPISODE_LIST_TABLES,
    pageSize: EPISODE_PAGE_SIZE,
    query: (database, cursor) => listShowEpisodes(database, id, { ...filter, oldestFirst, cursor }),
  });
}

export function useTranscriptQuery(episodeId: number): UseQueryResult<EpisodeTranscript | null> {
  const { podcasts } = useAllServices();
  return useQuery({
    queryKey: ['transcript', episodeId],
    queryFn: () => podcasts.loadTranscript(episodeId),
    // Publishers often add the transcript some hours after the episode.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
}
