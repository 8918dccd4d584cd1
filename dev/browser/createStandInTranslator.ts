import type { DeviceTranslator } from '../../src/translation/deviceTranslator';
import { UserError } from '../../src/utils/userError';
import { createProxyHttpClient } from './createProxyHttpClient';

const DOWNLOAD_DURATION_MS = 1500;

/** Simulates the download and translates with the stand-in's engine, so it fails offline. */
export function createStandInTranslator(standInUrl: string): DeviceTranslator {
  const httpClient = createProxyHttpClient(standInUrl);
  return {
    engine: 'google',
    isAvailable: true,
    requiresForeground: false,
    downloadModel: () => new Promise((resolve) => setTimeout(resolve, DOWNLOAD_DURATION_MS, true)),
    async translateTexts(texts, languages) {
      try {
        const response = await httpClient.post<{ translatedText: string[] }>(
          `${standInUrl}/translation/translate`,
          { q: texts, ...languages },
        );
        return response.data.translatedText;
      } catch (cause) {
        throw new UserError('The preview translates only while it reaches the stand-in', { cause });
      }
    },
  };
}
