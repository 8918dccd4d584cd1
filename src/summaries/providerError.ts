import type { ApiErrorCode } from '../api/apiError';
import { UserError } from '../utils/userError';

type ProviderErrorCode = ApiErrorCode | 'missingKey' | 'insecureServer' | 'offline';

type Description = [message: string, advice: string];

const FALLBACK_DESCRIPTION: Description = [
  'No summary came back',
  'Try again, or try another model.',
];

const DESCRIPTIONS: Partial<Record<ProviderErrorCode, Description>> = {
  missingKey: ['No key', 'Add one for this provider in Settings.'],
  keyRejected: ['Key rejected', 'Check that it is complete and still active.'],
  providerRateLimited: ['Rate limited, try later', 'Your provider has had too many requests.'],
  rateLimited: ['Rate limited, try later', 'Earshot’s server has had too many requests.'],
  outOfCredit: ['Out of credit', 'Top up your account with the provider.'],
  providerUnavailable: ['Provider unavailable', 'Try later, or try another provider.'],
  unknownModel: ['Model not available', 'Choose another model or provider.'],
  inputTooLong: ['Too much text', 'Choose fewer stories or another model.'],
  serverUnreachable: ['Can’t reach the server', 'Try later, or check its address in Settings.'],
  insecureServer: ['Server not secure', 'Your key is only sent to an https address.'],
  offline: ['Offline', 'New summaries need a connection.'],
};

/** A failed call to a model provider. It holds no part of the request, and so no key. */
export class ProviderError extends UserError {
  readonly code: ProviderErrorCode;
  /** A second sentence for the user. */
  readonly advice: string;

  constructor(code: ProviderErrorCode) {
    const [message, advice] = DESCRIPTIONS[code] ?? FALLBACK_DESCRIPTION;
    super(message);
    this.code = code;
    this.advice = advice;
  }
}
