import type { UseQueryResult } from '@tanstack/react-query';
import {
  type FilterRuleDraft,
  type FilterRuleListItem,
  listFeedFilterRules,
} from '../database/repositories/filterRuleRepository';
import { articleContents, articles, filterRules, hideRuleMatches } from '../database/schema';
import { type FilterPreview, previewCondition } from '../filters/previewCondition';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useFilterRulesQuery(feedId: number): UseQueryResult<FilterRuleListItem[]> {
  return useDatabaseQuery({
    key: ['filterRules', feedId],
    tables: [filterRules, hideRuleMatches, articles],
    query: (database) => listFeedFilterRules(database, feedId),
  });
}

export function useRulePreviewQuery(
  rule: FilterRuleDraft | null,
): UseQueryResult<FilterPreview | null> {
  return useDatabaseQuery({
    key: ['filterPreview', rule],
    tables: [articles, articleContents],
    query: async (database) => rule && previewCondition(database, rule.feedId, rule),
    keepsPreviousResult: true,
  });
}
