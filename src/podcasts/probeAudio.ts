import { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';
import type { FileVersion } from '../core/fileStore';
import { followRedirects } from '../core/followRedirects';
import { hasLogin } from '../utils/urlLogins';

interface AudioProbe {
  /** The URL to request. It has a login only if it is on the host that the login belongs to. */
  url: string;
  /** Undefined if the host does not identify the file's version. */
  version?: FileVersion;
}

const PROBE_TIMEOUT_MS = 15_000;

/**
 * Asks the host about `audioUrl` before a native player or downloader requests it. Rejects if the
 * host of a URL with a login cannot be reached: iOS could send the login along an unknown redirect.
 */
export async function probeAudio(
  httpClient: AxiosInstance,
  audioUrl: string,
  signal?: AbortSignal,
): Promise<AudioProbe> {
  const isPrivate = hasLogin(audioUrl);
  // Some hosts refuse HEAD, or redirect only a GET.
  const request = isPrivate
    ? { method: 'GET', headers: { Range: 'bytes=0-0' } }
    : { method: 'HEAD' };
  const result = await followRedirects(
    { ...request, url: audioUrl, responseType: 'arraybuffer', timeout: PROBE_TIMEOUT_MS, signal },
    { sendRequest: (nextRequest) => httpClient.request(nextRequest) },
  ).catch((error: unknown) => {
    // An axios error holds the login, so it must not reach a log.
    if (isAxiosError(error)) return null;
    throw error;
  });
  if (!result) {
    if (isPrivate) throw new Error('The host of a private episode did not answer');
    return { url: audioUrl };
  }

  const { response, finalUrl } = result;
  // An error status hides where a successful request, with the login, would be redirected.
  if (response.status >= 300 && hasLogin(finalUrl)) {
    throw new Error(`The host of a private episode answered with status ${response.status}`);
  }
  return { url: isPrivate ? finalUrl : audioUrl, version: readVersion(response) };
}

function readVersion({ status, headers }: AxiosResponse): FileVersion | undefined {
  // `If-Range` does not accept a weak ETag.
  const isStrongEtag = String(headers.etag).startsWith('"');
  const validator: unknown = isStrongEtag ? headers.etag : headers['last-modified'];
  if (status >= 300 || typeof validator !== 'string') return undefined;
  // The total length ends both headers, as in `bytes 0-0/1234`.
  const lengthHeader = String(headers['content-range'] ?? headers['content-length']);
  const totalLength = /\d+$/.exec(lengthHeader)?.[0];
  return { validator, byteCount: Number(totalLength ?? 0) };
}
