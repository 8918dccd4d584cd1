import { AxiosError, type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';
import { addSeconds } from 'date-fns/addSeconds';
import { followRedirects, type HttpRequest, isRedirect } from '../../core/followRedirects';
import type { FeedErrorCode } from '../../database/schema';
import type { Feed } from '../../types';
import { parseCharset } from '../../utils/decodeText';
import { FeedError } from '../feedError';
import { MAX_FEED_BYTES, MAX_RETRY_AFTER_MS } from '../limits';
import { parseFeedDate } from '../parsing/parseFeedDate';

export type Validators = Pick<Feed, 'etag' | 'lastModified'>;

export interface Download {
  /** The URL that answered, after all redirects. */
  finalUrl: string;
  /** The URL to request from now on: the last one reached through permanent redirects only. */
  permanentUrl: string;
  isNotModified: boolean;
  bytes: Uint8Array;
  charset?: string;
  validators: Validators;
  /** How long the response stays fresh, by its `Cache-Control`. */
  freshnessMs: number;
}

interface DownloadOptions {
  validators?: Validators;
  /** For the whole download, with its redirects. */
  timeoutMs?: number;
}

export const DOWNLOAD_TIMEOUT_MS = 30_000;
const ACCEPTED_TYPES =
  'application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.8';
const ERROR_CODES_BY_STATUS: Record<number, FeedErrorCode> = {
  401: 'forbidden',
  403: 'forbidden',
  404: 'notFound',
  410: 'notFound',
  429: 'rateLimited',
};

/** Downloads a feed or a page. Every failure of the network or the publisher is a `FeedError`. */
export async function downloadDocument(
  httpClient: AxiosInstance,
  url: string,
  { validators, timeoutMs = DOWNLOAD_TIMEOUT_MS }: DownloadOptions = {},
): Promise<Download> {
  const deadline = Date.now() + timeoutMs;
  const request: HttpRequest = {
    url,
    headers: {
      Accept: ACCEPTED_TYPES,
      'If-None-Match': validators?.etag,
      'If-Modified-Since': validators?.lastModified,
    },
    responseType: 'arraybuffer',
    maxContentLength: MAX_FEED_BYTES,
  };
  const result = await followRedirects(request, {
    sendRequest: (nextRequest) => sendRequest(httpClient, nextRequest, deadline),
  });
  if (!result || isRedirect(result.response)) throw new FeedError('invalidRedirect');
  const { response, ...urls } = result;
  return { ...urls, ...readResponse(response) };
}

async function sendRequest(
  httpClient: AxiosInstance,
  request: HttpRequest,
  deadline: number,
): Promise<AxiosResponse<ArrayBuffer>> {
  try {
    // To axios, a timeout of 0 means none.
    return await httpClient.request({ ...request, timeout: Math.max(deadline - Date.now(), 1) });
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    // The axios error is not kept as the cause because it holds a private feed's login.
    throw new FeedError(classifyRequestError(error), { cause: error.message });
  }
}

function classifyRequestError({ code, message }: AxiosError): FeedErrorCode {
  if (code === AxiosError.ETIMEDOUT || code === AxiosError.ECONNABORTED) return 'timeout';
  // axios has no error code for this limit.
  return message.startsWith('maxContentLength') ? 'tooLarge' : 'unreachable';
}

function readResponse(
  response: AxiosResponse<ArrayBuffer>,
): Omit<Download, 'finalUrl' | 'permanentUrl'> {
  if (response.status >= 400) {
    const retryAfter = parseRetryAfter(response);
    throw new FeedError(ERROR_CODES_BY_STATUS[response.status] ?? 'serverError', { retryAfter });
  }
  return {
    isNotModified: response.status === 304,
    bytes: new Uint8Array(response.data),
    charset: parseCharset(getHeader(response, 'content-type') ?? ''),
    freshnessMs: parseFreshnessMs(response),
    validators: {
      etag: getHeader(response, 'etag'),
      lastModified: getHeader(response, 'last-modified'),
    },
  };
}

/** The header is a count of seconds, or a date by the server's clock, which may differ from ours. */
function parseRetryAfter(response: AxiosResponse): Date | null {
  const value = getHeader(response, 'retry-after') ?? '';
  const sentAt = parseFeedDate(getHeader(response, 'date') ?? '') ?? new Date();
  const date = /^\d{1,10}$/.test(value) ? addSeconds(sentAt, Number(value)) : parseFeedDate(value);
  if (!date) return null;
  return new Date(Date.now() + Math.min(date.getTime() - sentAt.getTime(), MAX_RETRY_AFTER_MS));
}

function parseFreshnessMs(response: AxiosResponse): number {
  const directives = getHeader(response, 'cache-control') ?? '';
  if (/no-cache|no-store/i.test(directives)) return 0;
  const maxAgeSec = Number(/\bmax-age="?(\d+)/i.exec(directives)?.[1] ?? 0);
  const ageSec = Number(getHeader(response, 'age')) || 0;
  return 1000 * Math.max(maxAgeSec - ageSec, 0);
}

function getHeader({ headers }: AxiosResponse, name: string): string | null {
  const value: unknown = headers[name];
  return typeof value === 'string' ? value : null;
}
