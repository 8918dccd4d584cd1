import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { getRedirectUrl, MAX_REDIRECT_COUNT } from '../../core/followRedirects';
import { canForwardLogin } from '../../utils/urlLogins';
import { SyncError } from '../syncError';

export type SyncRequest = AxiosRequestConfig & { url: string };

/** Resolves with a response of any status. Rejects with `unreachable` or `unsafeRedirect`. */
export type SendRequest = (request: SyncRequest) => Promise<AxiosResponse<unknown>>;

/** Subscribing waits for the service to fetch the feed. */
const TIMEOUT_MS = 60_000;

/** These point to the result of a request. After any other redirect, the request is repeated. */
const REDIRECT_TO_GET_STATUSES = [302, 303];

export function createRequestSender(httpClient: AxiosInstance, signal?: AbortSignal): SendRequest {
  return (request) => followRedirects(httpClient, { ...request, signal });
}

async function followRedirects(
  httpClient: AxiosInstance,
  firstRequest: SyncRequest,
): Promise<AxiosResponse<unknown>> {
  let request = firstRequest;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await sendRequest(httpClient, request);
    const targetUrl = getRedirectUrl(response, request.url);
    if (!targetUrl) return response;
    if (!canForwardLogin(targetUrl, request.url)) {
      throw new SyncError('unsafeRedirect', `The redirect target is ${new URL(targetUrl).origin}`);
    }
    request = { ...request, url: targetUrl, params: undefined };
    if (REDIRECT_TO_GET_STATUSES.includes(response.status)) {
      request = { ...request, method: 'GET', data: undefined };
    }
  }
  throw new SyncError('invalidResponse', `The redirect count exceeds ${MAX_REDIRECT_COUNT}`);
}

async function sendRequest(
  httpClient: AxiosInstance,
  request: SyncRequest,
): Promise<AxiosResponse<unknown>> {
  try {
    return await httpClient.request({
      ...request,
      timeout: TIMEOUT_MS,
      maxRedirects: 0,
      validateStatus: null,
    });
  } catch (error) {
    // The axios error is not kept as the cause because it holds the credentials.
    throw isAxiosError(error) ? new SyncError('unreachable', error.message) : error;
  }
}
