import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { use } from 'react';
import type { Database } from '../database/createDatabase';
import { useErrorToast } from './queryErrors';
import { useAllServices } from './servicesContext';
import { useReloadOnFocus } from './useReloadOnFocus';
import { VisibilityContext } from './visibilityContext';

interface DatabaseQueryOptions<Result> {
  /** The query's name, followed by every value that `query` depends on. */
  key: readonly [string, ...unknown[]];
  /** The query runs again after a write to any of these. Include the parents of cascades. */
  tables: Table[];
  /** Null keeps the result pending, for a query that depends on another one's. */
  query: ((database: Database) => Promise<Result>) | null;
  /** Whether the previous key's result stays on screen while the next one loads. */
  keepsPreviousResult?: boolean;
}

/** A repository's `undefined`, for a missing row, becomes null: `data` is undefined while loading. */
type LoadedResult<Result> = Result extends undefined ? null : Result;

/** Reads the database for a screen. A hidden screen keeps its result, and reloads when it is shown. */
export function useDatabaseQuery<Result>({
  key,
  tables,
  query,
  keepsPreviousResult = false,
}: DatabaseQueryOptions<Result>): UseQueryResult<LoadedResult<Result>> {
  const { database } = useAllServices();
  const navigation = useNavigation();
  const isEnabled = use(VisibilityContext) && query !== null;
  const result = useQuery({
    queryKey: key,
    queryFn: query
      ? async () => ((await query(database)) ?? null) as LoadedResult<Result>
      : skipToken,
    // Only a change of value starts a load, so `isEnabled` cannot be inside the callback.
    enabled: isEnabled ? () => navigation.isFocused() : false,
    meta: { tables },
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
  useReloadOnFocus(result, isEnabled);
  useErrorToast(result);
  return result;
}
