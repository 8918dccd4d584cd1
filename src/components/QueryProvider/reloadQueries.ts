import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

/** Reloads the queries that read any of `tableNames`. */
export async function reloadQueries(client: QueryClient, tableNames: string[]): Promise<void> {
  const filters: QueryFilters = {
    predicate: ({ meta }) =>
      meta?.tables.some((table) => tableNames.includes(getTableName(table))) ?? false,
  };
  // A first load in progress may have read before the write, and an invalidation would only join it.
  await client.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await client.invalidateQueries(filters);
}
