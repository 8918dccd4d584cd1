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
  workspaceRequired: ['Key needs a workspace', 'Create a key for one workspace, and use that.'],
  accountRestricted: ['Account restricted', 'Check its billing and region with the provider.'],
  outOfCredit: ['Out of credit', 'Top up with the provider, or raise your spending limit.'],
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
