import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

/** Reloads the queries that read any of `tableNames`. */
export async function reloadQueries(client: QueryClient, tableNames: string[]): Promise<void> {
  const filters: QueryFilters = {
    predicate: ({ meta }) =>
      meta?.tables.some((table) => tableNames.includes(getTableName(table))) ?? false,
  };
  // `invalidateQueries` does not restart a first load that is running, although that load may have
  // read before the write, so it is awaited first.
  await client.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await client.invalidateQueries(filters);
}
