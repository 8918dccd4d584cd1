import type { UseQueryResult } from '@tanstack/react-query';
import type { ArticleFilter } from '../database/repositories/articleRepository';
import {
  getPassedHeadlines,
  listHeadlineCandidates,
  type PassedHeadlines,
} from '../database/repositories/headlineRepository';
import {
  articles,
  articleTags,
  feeds,
  headlineRuns,
  heardHeadlines,
  queueItems,
} from '../database/schema';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePassedHeadlinesQuery(): UseQueryResult<PassedHeadlines | null> {
  return useDatabaseQuery({
    key: ['passedHeadlines'],
    tables: [articles, headlineRuns, heardHeadlines, queueItems],
    query: getPassedHeadlines,
  });
}

/** Counts the headlines that a run of `filter` would speak. */
export function useHeadlineCountQuery(filter: ArticleFilter): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['headlineCount', filter],
    tables: [articles, articleTags, feeds, heardHeadlines],
    async query(database) {
      const candidates = await listHeadlineCandidates(database, filter);
      return candidates.filter(({ isHeard }) => !isHeard).length || candidates.length;
    },
  });
}
