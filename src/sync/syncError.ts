import type { SyncAccount } from '../types';
import { UserError } from '../utils/userError';

export type SyncErrorCode = NonNullable<SyncAccount['errorCode']>;

export const SYNC_ERROR_MESSAGES: Record<SyncErrorCode, string> = {
  authentication: 'The user name or password wasn’t accepted.',
  apiDisabled: 'API access is turned off. Turn it on in the service’s settings.',
  forbidden: 'The service refused access. Check your plan or your account there.',
  rateLimited: 'The service is busy. Try again in a few minutes.',
  rejected: 'The service turned down the request.',
  invalidResponse: 'The server didn’t answer as this service would. Check the address.',
  unsafeRedirect:
    'The server redirects to another site, or from https to http. Your login wasn’t sent there. Check the address.',
  unreachable: 'The server can’t be reached.',
};

/** `rejected` means that repeating the request cannot succeed. `cause` is the technical detail. */
export class SyncError extends UserError {
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, cause: string) {
    super(SYNC_ERROR_MESSAGES[code], { cause });
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: SyncErrorCode[]): error is SyncError {
  return error instanceof SyncError && codes.includes(error.code);
}
