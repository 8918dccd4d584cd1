import type { UseQueryResult } from '@tanstack/react-query';
import { getSummary, listSummaries } from '../database/repositories/summaryRepository';
import { articles, feeds, summaries } from '../database/schema';
import { loadWeekScope, type WeekScope } from '../summaries/loadWeekScope';
import type { Summary } from '../types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSummariesQuery(): UseQueryResult<Summary[]> {
  return useDatabaseQuery({ key: ['summaries'], tables: [summaries], query: listSummaries });
}

export function useSummaryQuery(id: number): UseQueryResult<Summary | null> {
  return useDatabaseQuery({
    key: ['summary', id],
    tables: [summaries],
    query: (database) => getSummary(database, id),
  });
}

export function useWeekScopeQuery(feedIds: number[] | null): UseQueryResult<WeekScope> {
  return useDatabaseQuery({
    key: ['weekScope', feedIds],
    tables: [articles, feeds],
    query: (database) => loadWeekScope(database, feedIds),
    keepsPreviousResult: true,
  });
}
