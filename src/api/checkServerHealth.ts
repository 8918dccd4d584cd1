import { UserError } from '../utils/userError';
import { ApiError, type ApiSchemas, createApiClient } from './apiClient';

/** Resolves if an Earshot server works at `serverUrl`, and otherwise throws a `UserError`. */
export async function checkServerHealth(serverUrl: string): Promise<void> {
  const response = await createApiClient(() => serverUrl)
    .get<Partial<ApiSchemas['HealthResponse']> | null>('/health')
    .catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      if (error.code !== 'databaseUnavailable') return null;
      throw new UserError('The server answers, but its database doesn’t.');
    });
  if (response?.data?.database !== 'ok') {
    throw new UserError('No Earshot server answers at this address.');
  }
}
