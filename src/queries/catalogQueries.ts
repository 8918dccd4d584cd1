import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type CatalogEntry,
  type CatalogKind,
  getCatalogArtworkUrl,
  listCatalogCategories,
  listPopularEntries,
  searchCatalog,
} from '../api/catalogApi';
import { loadLineup } from '../library/lineup';
import { useAllServices } from './servicesContext';
import { useIsOnline } from './useIsOnline';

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

export function useCatalogSearchQuery(
  query: string,
  kind?: CatalogKind,
): UseQueryResult<CatalogEntry[]> {
  const { apiClient } = useAllServices();
  return useCatalogQuery(['search', query, kind], () => searchCatalog(apiClient, { query, kind }));
}

/** Lists the entries from the user's country first. */
export function usePopularEntriesQuery(
  kind: CatalogKind,
  category: string | null,
): UseQueryResult<CatalogEntry[]> {
  const { apiClient, locale } = useAllServices();
  return useCatalogQuery(['popular', kind, category], () =>
    listPopularEntries(apiClient, { kind, category, country: locale.regionCode }),
  );
}

export function useCatalogCategoriesQuery(kind: CatalogKind): UseQueryResult<string[]> {
  const { apiClient } = useAllServices();
  return useCatalogQuery(['categories', kind], () => listCatalogCategories(apiClient, { kind }));
}

export function useLineupQuery(categories: string[]): UseQueryResult<CatalogEntry[]> {
  const { apiClient, locale } = useAllServices();
  return useCatalogQuery(['lineup', categories], () => loadLineup(apiClient, categories, locale));
}

export function useCatalogArtworkLookup(): (entryId: number) => string | null {
  const { apiClient } = useAllServices();
  return (entryId) => getCatalogArtworkUrl(apiClient, entryId);
}
