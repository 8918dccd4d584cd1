import axios, { type AxiosAdapter, AxiosError, AxiosHeaders } from 'axios';

export interface FakeRequest {
  method: string;
  url: URL;
  headers: AxiosHeaders;
  /** As axios serialized it. */
  body: string | undefined;
}

export interface FakeResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

export const CAPTIVE_PORTAL_RESPONSE: FakeResponse = {
  headers: { 'content-type': 'text/html; charset=utf-8' },
  body: '<h1>Sign in</h1>',
};

export const IMAGE_RESPONSE: FakeResponse = { body: 'GIF89a\x01\0\x01\0' };

type RequestHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export interface FakeHttpServer {
  adapter: AxiosAdapter;
  requests: FakeRequest[];
  /** Answers `url`, whatever its query. A request for any other URL fails as a network error. */
  setRoute(url: string, response: FakeResponse | RequestHandler): void;
}

export function createFakeHttpServer(): FakeHttpServer {
  const handlers = new Map<string, RequestHandler>();
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const url = new URL(axios.getUri(config));
    const method = config.method?.toUpperCase() ?? 'GET';
    const request = { method, url, headers: config.headers, body: config.data };
    requests.push(request);

    const handler = handlers.get(url.href) ?? handlers.get(url.origin + url.pathname);
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status = 200, headers, body = '' } = await handler(request);
    const isBinary = config.responseType === 'arraybuffer' && typeof body === 'string';
    const data = isBinary ? new TextEncoder().encode(body).buffer : body;
    const response = { status, statusText: '', headers: new AxiosHeaders(headers), data, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  return {
    adapter,
    requests,
    setRoute(url, response) {
      handlers.set(new URL(url).href, typeof response === 'function' ? response : () => response);
    },
  };
}
