import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from 'axios';
import { cloneDeepWith } from 'es-toolkit/object';
import { removeLogins } from '../utils/urlLogins';
import { ApiError } from './apiError';
import type {
  ApiSchemas,
  Method,
  Route,
  RouteBody,
  RouteParameters,
  RoutePath,
  RouteResponse,
} from './routeTypes';

type TransferOptions = Pick<AxiosRequestConfig, 'responseType' | 'signal' | 'timeout'>;

interface UrlParameters {
  path?: Record<string, string | number>;
  query?: object;
}

interface RequestParts extends UrlParameters, TransferOptions {
  header?: Record<string, string>;
  body?: unknown;
}

/** The client of Earshot's server. A path, its parameters and its result are typed by the schema. */
export interface ApiClient {
  /** Returns null if no server is configured. */
  getServerUrl(): string | null;
  /** A failed request rejects with an `ApiError`. */
  sendRequest<RouteMethod extends Method, Path extends RoutePath<RouteMethod>>(
    method: RouteMethod,
    path: Path,
    request: RouteParameters<Route<RouteMethod, Path>> &
      RouteBody<Route<RouteMethod, Path>> &
      TransferOptions,
  ): Promise<RouteResponse<Route<RouteMethod, Path>>>;
  /** For a route that an image view or a download requests. Returns null without a server. */
  buildUrl<Path extends RoutePath<'get'>>(
    path: Path,
    parameters: RouteParameters<Route<'get', Path>> & UrlParameters,
  ): string | null;
}

const DEFAULT_TIMEOUT_MS = 15_000;

export function createApiClient(
  httpClient: AxiosInstance,
  getServerUrl: () => string | null,
): ApiClient {
  function buildUrl(pathTemplate: string, { path = {}, query }: UrlParameters): string | null {
    const baseURL = getServerUrl();
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
      encodeURIComponent(path[name] ?? ''),
    );
    return baseURL && axios.getUri({ baseURL, url, params: query });
  }

  async function sendRequest<Body>(
    method: Method,
    pathTemplate: string,
    { path, query, header, body, ...options }: RequestParts,
  ): Promise<Body> {
    const url = buildUrl(pathTemplate, { path, query });
    if (!url) throw new ApiError('serverUnreachable', 'No server URL is configured');

    const response = await httpClient
      .request<Body>({
        method,
        url,
        headers: header,
        data: redactBody(body),
        timeout: DEFAULT_TIMEOUT_MS,
        ...options,
      })
      .catch(throwApiError);
    // No route returns HTML. A captive portal answers every request with its page and status 200.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new ApiError('serverUnreachable', `The response to ${pathTemplate} is text/html`);
    }
    return response.data;
  }

  return { getServerUrl, sendRequest, buildUrl };
}

function throwApiError(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  // The axios error is not kept as the cause because it holds the request's headers.
  const body = error.response && readErrorBody(error.response);
  throw new ApiError(body?.code ?? 'serverUnreachable', body?.message ?? error.message);
}

/** axios does not parse the JSON of an error if the request asked for bytes. */
function readErrorBody({
  config,
  data,
  headers,
}: AxiosResponse): Partial<ApiSchemas['ErrorResponse']> | null {
  const isUnparsed =
    config.responseType === 'arraybuffer' && headers['content-type'] === 'application/json';
  return (isUnparsed ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data) as
    object | null;
}

/** No login reaches the server, whether it is in an address field or in a link within HTML. */
function redactBody(body: unknown): unknown {
  return cloneDeepWith(body, (value) =>
    typeof value === 'string' ? removeLogins(value) : undefined,
  );
}
