import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './routeTypes';

export type ExtractedPage = ApiSchemas['ExtractResponse'];

/** Exceeds the server's 15 s deadline, so that a slow page is not mistaken for an outage. */
const EXTRACTION_TIMEOUT_MS = 16_000;

export function requestExtraction(
  apiClient: ApiClient,
  body: ApiSchemas['ExtractRequest'],
): Promise<ExtractedPage> {
  return apiClient.sendRequest('post', '/extract', { body, timeout: EXTRACTION_TIMEOUT_MS });
}

/** `width` is in pixels. */
export function getCachedImageUrl(
  apiClient: ApiClient,
  imageId: string,
  width: number,
): string | null {
  return apiClient.buildUrl('/images/{imageId}', { path: { imageId }, query: { width } });
}
