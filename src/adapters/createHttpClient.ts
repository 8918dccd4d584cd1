import axios, { type AxiosInstance } from 'axios';
import { version } from '../../package.json';
import { MAX_FEED_BYTES } from '../feeds/limits';

export const BODILESS_STATUSES = [204, 205, 304];

export function createHttpClient(): AxiosInstance {
  const client = axios.create({
    headers: { 'User-Agent': `Earshot/${version} (feed reader)` },
    env: { fetch: fetchWithSizeLimit },
  });
  // XMLHttpRequest, the default, always follows redirects. Expo's `fetch` can return them.
  client.interceptors.request.use((request) =>
    request.maxRedirects === 0 ? { ...request, adapter: 'fetch' } : request,
  );
  return client;
}

/**
 * Stops reading once the body exceeds `MAX_FEED_BYTES`. React Native's `Response` has no stream,
 * so axios checks `maxContentLength` only after the body ends, which an endless one never does.
 */
async function fetchWithSizeLimit(input: URL | RequestInfo): Promise<Response> {
  const request = new Request(input);
  const controller = new AbortController();
  const signal = AbortSignal.any([request.signal, controller.signal]);
  // React Native's `Request` drops the `redirect` option that axios gives it.
  const response = await fetch(request, { signal, redirect: 'manual', credentials: 'omit' });
  const { status, headers } = response;
  if (BODILESS_STATUSES.includes(status) || !response.body) return response;

  const body = await readUpToLimit(response.body.getReader());
  if (body.byteLength > MAX_FEED_BYTES) controller.abort();
  return new Response(body, { status, headers });
}

async function readUpToLimit(
  reader: ReadableStreamDefaultReader<Uint8Array>,
): Promise<ArrayBuffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (byteCount <= MAX_FEED_BYTES) {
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
