import { TextDecoder } from '@exodus/bytes/encoding.js';
import axios, { AxiosError, type AxiosInstance, isAxiosError } from 'axios';
import { version } from '../../package.json';
import { MAX_FEED_BYTES } from '../feeds/limits';

export const BODILESS_STATUSES = [204, 205, 304];
const MAX_SYNC_RESPONSE_BYTES = 100_000_000;

/** Returns redirects to the caller. XMLHttpRequest, axios's default, would always follow them. */
export function createHttpClient(): AxiosInstance {
  const client = axios.create({
    adapter: 'fetch',
    headers: { 'User-Agent': `Earshot/${version} (feed reader)` },
  });
  client.interceptors.request.use((request) => ({
    ...request,
    env: { fetch: request.responseType === 'arraybuffer' ? fetchBytes : fetchText },
  }));
  client.interceptors.response.use(undefined, restoreTimeoutCode);
  return client;
}

/** React Native's `AbortController` drops the reason by which axios recognizes its own timeout. */
function restoreTimeoutCode(error: unknown): never {
  const isAborted = isAxiosError(error) && error.request?.signal.aborted;
  if (isAborted && error.code !== AxiosError.ERR_CANCELED) error.code = AxiosError.ETIMEDOUT;
  throw error;
}

/**
 * Stops reading once the body exceeds `MAX_FEED_BYTES`. React Native's `Response` has no stream,
 * so axios checks `maxContentLength` only after the body ends, which an endless one never does.
 */
function fetchBytes(input: URL | RequestInfo): Promise<Response> {
  return fetchResponse(new Request(input), MAX_FEED_BYTES, (body) => body);
}

/** React Native's `Response` would decode the bytes as Latin-1, and Expo's `TextDecoder` is slow. */
function fetchText(input: URL | RequestInfo): Promise<Response> {
  return fetchResponse(new Request(input), MAX_SYNC_RESPONSE_BYTES, (body) =>
    new TextDecoder().decode(body),
  );
}

async function fetchResponse(
  request: Request,
  maxByteCount: number,
  convertBody: (body: ArrayBuffer) => ArrayBuffer | string,
): Promise<Response> {
  const controller = new AbortController();
  const response = await fetch(request, {
    signal: AbortSignal.any([request.signal, controller.signal]),
    // React Native's `Request` drops the `redirect` option that axios gives it.
    redirect: 'manual',
    // The platform's cookie store is shared, and would mix the sessions of two accounts.
    credentials: 'omit',
  });
  const { status, headers } = response;
  if (BODILESS_STATUSES.includes(status) || !response.body) return response;

  const body = await Promise.race([
    readUpToLimit(response.body.getReader(), maxByteCount),
    rejectOnAbort(request.signal),
  ]);
  if (body.byteLength > maxByteCount) controller.abort();
  return new Response(convertBody(body), { status, headers });
}

/**
 * If a connection fails between the headers and the first read, Expo's `fetch` never settles that
 * read and no longer observes `signal`, so the request would outlast its timeout.
 */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectRead = (): void => reject(new Error('Request aborted while reading its body'));
    if (signal.aborted) rejectRead();
    signal.addEventListener('abort', rejectRead);
  });
}

async function readUpToLimit(
  reader: ReadableStreamDefaultReader<Uint8Array>,
  maxByteCount: number,
): Promise<ArrayBuffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (byteCount <= maxByteCount) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
    byteCount += value.length;
  }
  return joinChunks(chunks, byteCount);
}

function joinChunks(chunks: Uint8Array[], byteCount: number): ArrayBuffer {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}
