import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { inheritLogin, losesLogin } from '../utils/urlLogins';
import { resolveHttpUrl } from '../utils/urls';

export type HttpRequest = AxiosRequestConfig & { url: string };

interface RedirectOptions {
  /** Sends one request, and resolves with a response of any status. */
  sendRequest(request: HttpRequest): Promise<AxiosResponse>;
  /** Throws to refuse a redirect. */
  assertAllowed?(targetUrl: string, sourceUrl: string): void;
}

interface RedirectResult {
  response: AxiosResponse;
  /** The URL that answered, after all redirects. */
  finalUrl: string;
  /** The last URL that was reached only through permanent redirects that keep any login. */
  permanentUrl: string;
}

const MAX_REDIRECT_COUNT = 8;
const PERMANENT_STATUSES = [301, 308];
/** These point to the result of a request. After any other redirect, the request is repeated. */
const REDIRECT_TO_GET_STATUSES = [302, 303];
const REDIRECT_STATUSES = [...PERMANENT_STATUSES, ...REDIRECT_TO_GET_STATUSES, 307];

export function isRedirect({ status }: AxiosResponse): boolean {
  return REDIRECT_STATUSES.includes(status);
}

/** Follows each redirect to an http(s) URL. Returns null after `MAX_REDIRECT_COUNT` redirects. */
export async function followRedirects(
  firstRequest: HttpRequest,
  { sendRequest, assertAllowed }: RedirectOptions,
): Promise<RedirectResult | null> {
  let request: HttpRequest = { ...firstRequest, maxRedirects: 0, validateStatus: null };
  let permanentUrl = request.url;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await sendRequest(request);
    const { status, headers } = response;
    const location = isRedirect(response) && resolveHttpUrl(headers.location, request.url);
    if (!location) return { response, finalUrl: request.url, permanentUrl };

    assertAllowed?.(location, request.url);
    const url = inheritLogin(location, request.url);
    const isPermanent = PERMANENT_STATUSES.includes(status) && !losesLogin(url, request.url);
    if (permanentUrl === request.url && isPermanent) permanentUrl = url;
    request = { ...request, url, params: undefined };
    if (REDIRECT_TO_GET_STATUSES.includes(status)) {
      request = { ...request, method: 'GET', data: undefined };
    }
  }
  return null;
}
