import { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';
import { followRedirects, type HttpRequest } from '../../core/followRedirects';
import { canForwardLogin } from '../../utils/urlLogins';
import { SyncError } from '../syncError';

/** Resolves with a response of any status. Rejects with `unreachable` or `unsafeRedirect`. */
export type SendRequest = (request: HttpRequest) => Promise<AxiosResponse<unknown>>;

/** Subscribing waits for the service to fetch the feed. */
const TIMEOUT_MS = 60_000;

export function createRequestSender(httpClient: AxiosInstance, signal?: AbortSignal): SendRequest {
  return async (firstRequest) => {
    const result = await followRedirects(firstRequest, {
      sendRequest: (request) => sendRequest(httpClient, { ...request, signal }),
      assertAllowed: assertCanForwardLogin,
    });
    if (!result) throw new SyncError('invalidResponse', 'The redirects do not end in a response');
    return result.response;
  };
}

function assertCanForwardLogin(targetUrl: string, sourceUrl: string): void {
  if (!canForwardLogin(targetUrl, sourceUrl)) {
    throw new SyncError('unsafeRedirect', `The redirect target is ${new URL(targetUrl).origin}`);
  }
}

async function sendRequest(
  httpClient: AxiosInstance,
  request: HttpRequest,
): Promise<AxiosResponse<unknown>> {
  try {
    return await httpClient.request({ ...request, timeout: TIMEOUT_MS });
  } catch (error) {
    // The axios error is not kept as the cause because it holds the credentials.
    throw isAxiosError(error) ? new SyncError('unreachable', error.message) : error;
  }
}
