import type { UseQueryResult } from '@tanstack/react-query';
import { articles, feeds, folders } from '../../database/schema';
import { type FeedTree, loadFeedTree } from '../../feeds/feedTree';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useSources(): UseQueryResult<FeedTree> {
  return useDatabaseQuery({
    key: ['sources'],
    tables: [folders, feeds, articles],
    query: loadFeedTree,
  });
}
