import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type FilterRuleDraft,
  type FilterRuleListItem,
  listFeedFilterRules,
} from '../database/repositories/filterRuleRepository';
import { articleContents, articles, filterRules, hideRuleMatches } from '../database/schema';
import { type FilterPreview, previewCondition } from '../filters/previewCondition';
import { useErrorToast } from './queryErrors';
import { useAllServices } from './servicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useFilterRulesQuery(feedId: number): UseQueryResult<FilterRuleListItem[]> {
  return useDatabaseQuery({
    key: ['filterRules', feedId],
    tables: [filterRules, hideRuleMatches, articles],
    query: (database) => listFeedFilterRules(database, feedId),
  });
}

/** Tests `rule` on its feed's newest articles. */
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

/** Tests `rule` on all of its feed's articles. That can take seconds, so a change of `rule` aborts it. */
export function useFullRulePreviewQuery(
  rule: FilterRuleDraft | null,
): UseQueryResult<FilterPreview> {
  const services = useAllServices();
  const result = useQuery({
    queryKey: ['fullFilterPreview', rule?.feedId, rule?.field, rule?.op, rule?.value],
    queryFn: rule
      ? ({ signal }) => previewCondition(services, rule.feedId, rule, { scope: 'all', signal })
      : skipToken,
    meta: { tables: [articles, articleContents] },
  });
  useErrorToast(result);
  return result;
}
