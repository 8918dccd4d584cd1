import type { UseQueryResult } from '@tanstack/react-query';
import {
  type FilterRuleDraft,
  type FilterRuleListItem,
  listFeedFilterRules,
} from '../database/repositories/filterRuleRepository';
import { articleContents, articles, filterRules, hideRuleMatches } from '../database/schema';
import { type FilterPreview, previewCondition } from '../filters/previewCondition';
import { useAllServices } from './servicesContext';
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
  const services = useAllServices();
  return useDatabaseQuery({
    key: ['filterPreview', rule],
    tables: [articles, articleContents],
    query: async () => rule && previewCondition(services, rule.feedId, rule),
    keepsPreviousResult: true,
  });
}
