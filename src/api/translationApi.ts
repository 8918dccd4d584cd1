import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './routeTypes';

/** Exceeds the server's 90 s deadline for its engine. */
const TRANSLATION_TIMEOUT_MS = 95_000;

export async function requestTranslation(
  apiClient: ApiClient,
  body: ApiSchemas['TranslateRequest'],
): Promise<string> {
  const { html } = await apiClient.sendRequest('post', '/translate', {
    body,
    timeout: TRANSLATION_TIMEOUT_MS,
  });
  return html;
}
