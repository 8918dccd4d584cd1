import type { UseQueryResult } from '@tanstack/react-query';
import { type FeedListItem, listArticleFeeds } from '../../database/repositories/feedRepository';
import { feeds } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useFeedOptions(): UseQueryResult<FeedListItem[]> {
  return useDatabaseQuery({ key: ['feedOptions'], tables: [feeds], query: listArticleFeeds });
}
