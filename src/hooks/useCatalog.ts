import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type CatalogEntry,
  type CatalogKind,
  listCatalogCategories,
  listPopularEntries,
  searchCatalog,
} from '../api/catalogApi';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const STALE_TIME_MS = 5 * 60_000;

function useCatalogQuery<Result>(
  key: unknown[],
  queryFn: () => Promise<Result>,
): UseQueryResult<Result> {
  // The connection is part of the key, so that a failed query runs again once it returns.
  const queryKey = ['catalog', useIsOnline(), ...key];
  return useQuery({
    queryKey,
    queryFn,
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}

export function useCatalogSearch(
  query: string,
  kind?: CatalogKind,
): UseQueryResult<CatalogEntry[]> {
  const { apiClient } = useServices();
  return useCatalogQuery(['search', query, kind], () => searchCatalog(apiClient, { query, kind }));
}

/** Lists the entries from the user's country first. */
export function usePopularEntries(
  kind: CatalogKind,
  category: string | null,
): UseQueryResult<CatalogEntry[]> {
  const { apiClient, locale } = useServices();
  return useCatalogQuery(['popular', kind, category], () =>
    listPopularEntries(apiClient, { kind, category, country: locale.regionCode }),
  );
}

export function useCatalogCategories(kind: CatalogKind): UseQueryResult<string[]> {
  const { apiClient } = useServices();
  return useCatalogQuery(['categories', kind], () => listCatalogCategories(apiClient, { kind }));
}
