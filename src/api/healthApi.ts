import { UserError } from '../utils/userError';
import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';

/** Resolves if a working Earshot server answers `apiClient`, and otherwise throws a `UserError`. */
export async function checkServerHealth(apiClient: ApiClient): Promise<void> {
  const health = await apiClient.sendRequest('get', '/health', {}).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    if (error.code !== 'databaseUnavailable') return null;
    throw new UserError('The server answers, but its database doesn’t.');
  });
  if (health?.database !== 'ok') {
    throw new UserError('No Earshot server answers at this address.');
  }
}
