import type { AxiosResponse } from 'axios';
import { inheritLogin } from '../utils/urlLogins';
import { resolveHttpUrl } from '../utils/urls';

export const MAX_REDIRECT_COUNT = 8;
export const PERMANENT_REDIRECT_STATUSES = [301, 308];
export const REDIRECT_STATUSES = [...PERMANENT_REDIRECT_STATUSES, 302, 303, 307];

/** Returns null unless the response to `requestUrl` is a redirect to an http(s) URL. */
export function getRedirectUrl(
  { status, headers }: AxiosResponse,
  requestUrl: string,
): string | null {
  if (!REDIRECT_STATUSES.includes(status)) return null;
  const location = resolveHttpUrl(headers.location, requestUrl);
  return location && inheritLogin(location, requestUrl);
}
