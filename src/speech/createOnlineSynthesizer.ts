import type { ApiClient } from '../api/apiClient';
import { hasApiErrorCode } from '../api/apiError';
import { requestSpeech, requestVoices } from '../api/speechApi';
import { UserError } from '../utils/userError';
import type { SpeechSynthesizer } from './voice';

/** The server's daily budget for this client is spent. */
export class SpeechBudgetError extends UserError {}

/** The voices of Earshot's server. A server with no speech engine has none. */
export function createOnlineSynthesizer(apiClient: ApiClient): SpeechSynthesizer {
  return {
    async listVoices() {
      try {
        return await requestVoices(apiClient);
      } catch (error) {
        if (hasApiErrorCode(error, 'speechNotConfigured')) return [];
        return throwUnavailableError(error);
      }
    },

    async synthesizeSpeech({ text, voiceId, pitch }) {
      const body = { text, voiceId, pitch };
      return new Uint8Array(await requestSpeech(apiClient, body).catch(throwUnavailableError));
    },
  };
}

function throwUnavailableError(cause: unknown): never {
  if (hasApiErrorCode(cause, 'budgetExhausted')) {
    throw new SpeechBudgetError('Online voices are used up for today.', { cause });
  }
  throw new UserError('Online voices can’t be reached right now.', { cause });
}
