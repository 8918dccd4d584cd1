import { useNavigation } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import type { Database } from '../database/createDatabase';
import { useErrorToast } from './queryErrors';
import { useAllServices } from './servicesContext';
import { useReloadOnFocus } from './useReloadOnFocus';

interface PagedQueryOptions<Row> {
  key: readonly [string, ...unknown[]];
  tables: Table[];
  pageSize: number;
  /** `cursor` is the last row of the previous page. */
  query: (database: Database, cursor: Row | undefined) => Promise<Row[]>;
}

export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>;

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

/** Like `useDatabaseQuery`, for a list that loads one page at a time. */
export function usePagedQuery<Row>({
  key,
  tables,
  pageSize,
  query,
}: PagedQueryOptions<Row>): PagedQuery<Row> {
  const { database } = useAllServices();
  const navigation = useNavigation();
  const result = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => query(database, pageParam as Row | undefined),
    initialPageParam: undefined as Row | undefined,
    getNextPageParam: (page) => page[pageSize - 1],
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    // A cached list would show stale rows for a moment when its key is used again.
    gcTime: 0,
    enabled: () => navigation.isFocused(),
    meta: { tables },
  });
  useReloadOnFocus(result);
  useErrorToast(result);
  return result;
}
