import axios, { type AxiosInstance } from 'axios';
import { version } from '../../package.json';
import { MAX_FEED_BYTES } from '../feeds/limits';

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
async function fetchWithSizeLimit(input: URL | RequestInfo, init?: RequestInit): Promise<Response> {
  const { body, status, headers } = await fetch(input, init);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) break;
  }
  return new Response(byteCount > 0 ? joinChunks(chunks, byteCount) : null, { status, headers });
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
