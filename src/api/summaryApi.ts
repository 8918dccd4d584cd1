import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './routeTypes';

export type ProviderId = ApiSchemas['ProviderId'];
export type SummaryModel = ApiSchemas['ModelResponse'];

const KEY_HEADER = 'X-Provider-Key';
/** Exceeds the server's 120 s deadline for a provider call. */
const SUMMARY_TIMEOUT_MS = 125_000;

export function requestModels(
  apiClient: ApiClient,
  key: string,
  provider: ProviderId,
): Promise<SummaryModel[]> {
  return apiClient.sendRequest('get', '/providers/{providerId}/models', {
    path: { providerId: provider },
    header: { [KEY_HEADER]: key },
  });
}

export async function requestSummary(
  apiClient: ApiClient,
  key: string,
  request: ApiSchemas['SummarizeRequest'],
): Promise<string> {
  const { text } = await apiClient.sendRequest('post', '/summarize', {
    body: request,
    header: { [KEY_HEADER]: key },
    timeout: SUMMARY_TIMEOUT_MS,
  });
  return text;
}
