import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './routeTypes';

export function requestVoices(apiClient: ApiClient): Promise<ApiSchemas['VoiceResponse'][]> {
  return apiClient.sendRequest('get', '/voices', {});
}

/** Returns a WAV file. */
export function requestSpeech(
  apiClient: ApiClient,
  body: ApiSchemas['SpeechRequest'],
): Promise<ArrayBuffer> {
  return apiClient.sendRequest('post', '/speech', { body, responseType: 'arraybuffer' });
}
