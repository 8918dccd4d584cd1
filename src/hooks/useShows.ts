import type { UseQueryResult } from '@tanstack/react-query';
import { listSubscribedShows, type ShowListItem } from '../database/repositories/showRepository';
import { feeds } from '../database/schema';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useShows(): UseQueryResult<ShowListItem[]> {
  // Episodes are inserted only with a write to their feed, so a saved position needs no reload.
  return useDatabaseQuery({ key: ['shows'], tables: [feeds], query: listSubscribedShows });
}
