import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from './apiClient';

export type ProviderId = ApiSchemas['ProviderId'];
export type SummaryModel = ApiSchemas['ModelResponse'];

const KEY_HEADER = 'X-Provider-Key';
/** Exceeds the server's 120 s deadline for a provider call. */
const SUMMARY_TIMEOUT_MS = 125_000;

export async function requestModels(
  apiClient: AxiosInstance,
  key: string,
  provider: ProviderId,
): Promise<SummaryModel[]> {
  const response = await apiClient.get<SummaryModel[]>(`/providers/${provider}/models`, {
    headers: { [KEY_HEADER]: key },
  });
  return response.data;
}

export async function requestSummary(
  apiClient: AxiosInstance,
  key: string,
  request: ApiSchemas['SummarizeRequest'],
): Promise<string> {
  const response = await apiClient.post<ApiSchemas['SummarizeResponse']>('/summarize', request, {
    headers: { [KEY_HEADER]: key },
    timeout: SUMMARY_TIMEOUT_MS,
  });
  return response.data.text;
}
