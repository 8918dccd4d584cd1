import type { AxiosInstance } from 'axios';
import { ApiError, type ApiSchemas } from '../api/apiClient';
import { UserError } from '../utils/userError';
import type { SpeechSynthesizer } from './voice';

/** The voices of Earshot's server. A server with no speech engine has none. */
export function createOnlineSynthesizer(apiClient: AxiosInstance): SpeechSynthesizer {
  return {
    async listVoices() {
      try {
        const { data } = await apiClient.get<ApiSchemas['VoiceResponse'][]>('/voices');
        return data;
      } catch (error) {
        if (error instanceof ApiError && error.code === 'speechNotConfigured') return [];
        return throwUnavailableError(error);
      }
    },

    async synthesizeSpeech({ text, voiceId, pitch }) {
      const body: ApiSchemas['SpeechRequest'] = { text, voiceId, pitch };
      const { data } = await apiClient
        .post<ArrayBuffer>('/speech', body, { responseType: 'arraybuffer' })
        .catch(throwUnavailableError);
      return new Uint8Array(data);
    },
  };
}

function throwUnavailableError(cause: unknown): never {
  throw new UserError('Online voices can’t be reached right now.', { cause });
}
