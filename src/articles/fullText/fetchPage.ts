import { type AxiosResponse, isAxiosError } from 'axios';
import { ApiError, type ApiErrorCode, hasApiErrorCode } from '../../api/apiError';
import { type ExtractedPage, requestExtraction } from '../../api/articleApi';
import type { CoreServices } from '../../core/createCoreServices';
import { followRedirects, type HttpRequest } from '../../core/followRedirects';
import { canLeaveDevice } from '../../utils/canLeaveDevice';
import { decodeText, parseCharset } from '../../utils/decodeText';

type Dependencies = Pick<CoreServices, 'apiClient' | 'httpClient'>;

/** The server's own limit for a page. */
const MAX_PAGE_BYTES = 5_000_000;
const DOWNLOAD_TIMEOUT_MS = 15_000;
/** With these codes the publisher has answered the server, which connects only to public addresses. */
const ANSWERED_CODES: ApiErrorCode[] = ['publisherRefused', 'noArticle'];

/** Rejects unless the server reaches `url`, which it receives without its login. */
async function assertPublicUrl({ apiClient }: Dependencies, url: string): Promise<void> {
  try {
    await requestExtraction(apiClient, { url });
  } catch (error) {
    if (!hasApiErrorCode(error, ...ANSWERED_CODES)) throw error;
  }
}

function readHtml({ status, headers, data }: AxiosResponse<ArrayBuffer>): string {
  if (status >= 300) {
    const code = status === 401 || status === 403 ? 'publisherRefused' : 'fetchFailed';
    throw new ApiError(code, `The publisher answered the device with status=${status}`);
  }
  const contentType = String(headers['content-type'] ?? 'text/html');
  if (!/html/i.test(contentType)) {
    throw new ApiError('unsupportedContent', `The page has contentType=${contentType}`);
  }
  return decodeText(new Uint8Array(data), parseCharset(contentType));
}

/** Downloads the page at `publicUrl` on the device, and posts its HTML for extraction. */
async function fetchOnDevice(
  dependencies: Dependencies,
  publicUrl: string,
): Promise<ExtractedPage> {
  const { apiClient, httpClient } = dependencies;
  const publicHosts = new Set([new URL(publicUrl).host]);

  async function sendRequest(request: HttpRequest): Promise<AxiosResponse> {
    const { host } = new URL(request.url);
    if (!publicHosts.has(host)) await assertPublicUrl(dependencies, request.url);
    publicHosts.add(host);
    return httpClient.request(request).catch((error: unknown) => {
      throw isAxiosError(error) ? new ApiError('fetchFailed', error.message) : error;
    });
  }

  const request: HttpRequest = {
    url: publicUrl,
    headers: { Accept: 'text/html, application/xhtml+xml' },
    responseType: 'arraybuffer',
    maxContentLength: MAX_PAGE_BYTES,
    timeout: DOWNLOAD_TIMEOUT_MS,
  };
  const result = await followRedirects(request, { sendRequest });
  if (!result) throw new ApiError('fetchFailed', 'The page redirected too many times');
  return requestExtraction(apiClient, { url: result.finalUrl, html: readHtml(result.response) });
}

/**
 * Returns the article at `url`. The device downloads a page that needs a login or that refuses the
 * server, but only from hosts that the server has reached, so no feed can direct it at a private one.
 */
export async function fetchPage(
  dependencies: Dependencies,
  request: { url: string; bypassCache?: boolean },
): Promise<ExtractedPage> {
  if (!canLeaveDevice(request.url, 'fetch')) {
    await assertPublicUrl(dependencies, request.url);
    return fetchOnDevice(dependencies, request.url);
  }
  try {
    return await requestExtraction(dependencies.apiClient, request);
  } catch (error) {
    if (!hasApiErrorCode(error, 'publisherRefused')) throw error;
    return fetchOnDevice(dependencies, request.url);
  }
}
