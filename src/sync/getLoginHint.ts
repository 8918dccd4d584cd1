import type { CredentialFields } from './credentials';
import { SERVICES, type ServiceType } from './serviceTypes';
import { hasErrorCode } from './syncError';

/** Returns advice for a failed login whose likely cause is in what the user typed. */
export function getLoginHint(
  error: unknown,
  type: ServiceType,
  { serverUrl, username }: CredentialFields,
): string | null {
  if (SERVICES[type].hostedUrl) return null;
  if (hasErrorCode(error, 'unreachable') && !serverUrl.includes('://')) {
    return 'If it doesn’t use https, start its address with http://';
  }
  if (hasErrorCode(error, 'authentication') && username.includes('@')) {
    return 'Try your user name instead of your email.';
  }
  return null;
}
