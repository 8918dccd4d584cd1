import axios, { AxiosError, type AxiosInstance } from 'axios';
import { BODILESS_STATUSES } from '../../src/adapters/createHttpClient';

/** Publishers send no CORS headers, so the preview reaches them through the stand-in's proxy. */
export function createProxyHttpClient(standInUrl: string): AxiosInstance {
  /** Answers as the phone's `fetch` would if it had requested the publisher directly. */
  async function fetchThroughProxy(input: URL | RequestInfo): Promise<Response> {
    const request = new Request(input);
    request.headers.set('X-Earshot-Preview', 'true');
    const query = new URLSearchParams({ url: request.url });
    if (request.redirect === 'manual') query.set('follow_redirects', 'false');
    const response = await fetch(`${standInUrl}/proxy?${query}`, {
      method: request.method,
      headers: request.headers,
      body: (await request.text()) || null,
      signal: request.signal,
    });
    if (response.headers.has('x-proxy-error')) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const location = response.headers.get('x-proxy-location');
    if (location) return new Response(null, { status: response.status, headers: { location } });
    // Chromium gives these an empty stream, and axios fails when it wraps one to limit its size.
    return BODILESS_STATUSES.includes(response.status) ? new Response(null, response) : response;
  }

  return axios.create({ adapter: 'fetch', env: { fetch: fetchThroughProxy } });
}
