import axios, { type AxiosInstance, type AxiosResponse, isAxiosError, isCancel } from 'axios';
import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

/** The server's error codes, and `serverUnreachable` for a request that it did not answer. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'serverUnreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

const DEFAULT_TIMEOUT_MS = 15_000;

/** No route returns HTML. A captive portal answers every request with its page and status 200. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new ApiError('serverUnreachable', `The response to ${response.config.url} is text/html`);
  }
  return response;
}

/** Creates the client of Earshot's server. A failed request rejects with an `ApiError`. */
export function createApiClient(getServerUrl: () => string | null): AxiosInstance {
  const client = axios.create({ timeout: DEFAULT_TIMEOUT_MS });

  client.interceptors.request.use((request) => {
    const baseURL = getServerUrl();
    if (!baseURL) throw new ApiError('serverUnreachable', 'No server URL is configured');
    return { ...request, baseURL };
  });

  client.interceptors.response.use(rejectHtmlResponse, (error: unknown) => {
    if (isCancel(error) || !isAxiosError<Partial<ApiSchemas['ErrorResponse']>>(error)) throw error;
    // The axios error is not kept as the cause because it holds the request's headers.
    const body = error.response?.data;
    throw new ApiError(body?.code ?? 'serverUnreachable', body?.message ?? error.message);
  });

  return client;
}
