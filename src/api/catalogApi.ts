import { canLeaveDevice } from '../utils/canLeaveDevice';
import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './routeTypes';

export type CatalogEntry = ApiSchemas['CatalogEntry'];
export type CatalogKind = ApiSchemas['CatalogKind'];

/** Finds nothing, and sends nothing, for a query that is an address. */
export async function searchCatalog(
  apiClient: ApiClient,
  query: { query: string; kind?: CatalogKind },
): Promise<CatalogEntry[]> {
  if (!canLeaveDevice(query.query, 'search')) return [];
  const { entries } = await apiClient.sendRequest('get', '/catalog/search', { query });
  return entries;
}

export async function listPopularEntries(
  apiClient: ApiClient,
  query: { kind: CatalogKind; category: string | null; country: string | null },
): Promise<CatalogEntry[]> {
  const { entries } = await apiClient.sendRequest('get', '/catalog/popular', { query });
  return entries;
}

export async function listCatalogCategories(
  apiClient: ApiClient,
  query: { kind: CatalogKind },
): Promise<string[]> {
  const { categories } = await apiClient.sendRequest('get', '/catalog/categories', { query });
  return categories;
}

/** The URL answers 404 for an entry whose feed has no image. */
export function getCatalogArtworkUrl(apiClient: ApiClient, entryId: number): string | null {
  return apiClient.buildUrl('/catalog/entries/{entryId}/artwork', { path: { entryId } });
}
