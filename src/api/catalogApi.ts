import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from './apiClient';
import type { paths } from './schema.generated';

export type CatalogEntry = ApiSchemas['CatalogEntry'];
export type CatalogKind = ApiSchemas['CatalogKind'];

type CatalogQuery<Path extends `/catalog/${'search' | 'popular' | 'categories'}`> =
  paths[Path]['get']['parameters']['query'];
type EntriesResponse = ApiSchemas['CatalogEntriesResponse'];
type CategoriesResponse = ApiSchemas['CatalogCategoriesResponse'];

export async function searchCatalog(
  apiClient: AxiosInstance,
  params: CatalogQuery<'/catalog/search'>,
): Promise<CatalogEntry[]> {
  const { data } = await apiClient.get<EntriesResponse>('/catalog/search', { params });
  return data.entries;
}

export async function listPopularEntries(
  apiClient: AxiosInstance,
  params: CatalogQuery<'/catalog/popular'>,
): Promise<CatalogEntry[]> {
  const { data } = await apiClient.get<EntriesResponse>('/catalog/popular', { params });
  return data.entries;
}

export async function listCatalogCategories(
  apiClient: AxiosInstance,
  params: CatalogQuery<'/catalog/categories'>,
): Promise<string[]> {
  const { data } = await apiClient.get<CategoriesResponse>('/catalog/categories', { params });
  return data.categories;
}

/** The URL answers 404 for an entry whose feed has no image. */
export function getCatalogArtworkUrl(serverUrl: string | null, entryId: number): string | null {
  return serverUrl && `${serverUrl}/catalog/entries/${entryId}/artwork`;
}
