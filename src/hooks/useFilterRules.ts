import type { UseQueryResult } from '@tanstack/react-query';
import {
  type FilterRuleListItem,
  listFeedFilterRules,
} from '../database/repositories/filterRuleRepository';
import { articles, filterRules, hideRuleMatches } from '../database/schema';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useFilterRules(feedId: number): UseQueryResult<FilterRuleListItem[]> {
  return useDatabaseQuery({
    key: ['filterRules', feedId],
    tables: [filterRules, hideRuleMatches, articles],
    query: (database) => listFeedFilterRules(database, feedId),
  });
}
