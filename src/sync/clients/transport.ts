import { toBase64 } from '@exodus/bytes/base64.js';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod/v3';
import type { HttpRequest } from '../../core/followRedirects';
import type { ServiceType } from '../serviceTypes';
import { SyncError, type SyncErrorCode } from '../syncError';
import type { SendRequest } from './createRequestSender';

export interface ClientOptions {
  type: ServiceType;
  /** Has no trailing slash. */
  serverUrl: string;
  username: string;
  password: string;
  sendRequest: SendRequest;
}

/** An array value repeats its field. */
export type FormFields = Record<string, string | string[]>;

/** The count of items, with their bodies, that `fetchHistory` requests at once. */
export const HISTORY_PAGE_SIZE = 50;

// 404 is not `rejected`: a reverse proxy answers it while the service behind it is down.
const ERROR_CODES_BY_STATUS: Record<number, SyncErrorCode> = {
  400: 'rejected',
  401: 'authentication',
  402: 'forbidden',
  403: 'forbidden',
  408: 'unreachable',
  422: 'rejected',
  429: 'rateLimited',
};

/** Throws unless the status is 2xx. `errorCodes` overrides the meaning of a status. */
export function assertSuccess(
  { status }: AxiosResponse,
  errorCodes: Record<number, SyncErrorCode> = {},
): void {
  if (status >= 200 && status < 300) return;
  const defaultCode = status >= 500 ? 'unreachable' : 'invalidResponse';
  const code = errorCodes[status] ?? ERROR_CODES_BY_STATUS[status] ?? defaultCode;
  throw new SyncError(code, `The response has status ${status}`);
}

export function parseBody<Body>(
  body: unknown,
  schema: z.ZodType<Body, z.ZodTypeDef, unknown>,
): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new SyncError('invalidResponse', result.error.message);
  return result.data;
}

export function parseResponse<Body>(
  response: AxiosResponse,
  schema: z.ZodType<Body, z.ZodTypeDef, unknown>,
): Body {
  assertSuccess(response);
  return parseBody(response.data, schema);
}

export function encodeForm(fields: FormFields): string {
  const pairs = Object.entries(fields).flatMap(([name, values]) =>
    [values].flat().map((value) => [name, value]),
  );
  return new URLSearchParams(pairs).toString();
}

export function buildFormRequest(
  url: string,
  fields: FormFields,
  headers: Record<string, string> = {},
): HttpRequest {
  return {
    method: 'POST',
    url,
    headers: { ...headers, 'Content-Type': 'application/x-www-form-urlencoded' },
    data: encodeForm(fields),
  };
}

/** Returns a sender for paths under `baseUrl` that authenticates with HTTP Basic in UTF-8. */
export function createBasicAuthSender(
  { username, password, sendRequest }: ClientOptions,
  baseUrl: string,
): (path: string, request?: AxiosRequestConfig) => ReturnType<SendRequest> {
  const token = toBase64(new TextEncoder().encode(`${username}:${password}`));
  const headers = { Authorization: `Basic ${token}` };
  return (path, request) => sendRequest({ ...request, url: `${baseUrl}/${path}`, headers });
}
