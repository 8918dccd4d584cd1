import { ApiError } from '../api/apiError';
import type { ProviderId } from '../api/summaryApi';
import type { CoreServices, SecretStore } from '../core/createCoreServices';
import { UserError } from '../utils/userError';
import { ProviderError } from './providerError';
import { PROVIDER_IDS } from './providers';

export interface SummaryAdapters {
  /** Permits sending a key over plain http. Only development entry points set it. */
  allowsInsecureServer?: boolean;
}

export type KeyDependencies = SummaryAdapters &
  Pick<CoreServices, 'apiClient' | 'networkMonitor' | 'secretStore'>;

/** What the server accepts in its key header. */
const KEY_PATTERN = /^[!-~]{1,512}$/;

function getSecretName(provider: ProviderId): string {
  return `providerKey.${provider}`;
}

export async function listProvidersWithKey(secretStore: SecretStore): Promise<ProviderId[]> {
  const keys = await Promise.all(
    PROVIDER_IDS.map((provider) => secretStore.getSecret(getSecretName(provider))),
  );
  return PROVIDER_IDS.filter((_provider, index) => keys[index] !== null);
}

export async function saveProviderKey(
  secretStore: SecretStore,
  provider: ProviderId,
  input: string,
): Promise<void> {
  const key = input.trim();
  if (key === '') throw new UserError('Paste your key first');
  if (!KEY_PATTERN.test(key)) {
    throw new UserError('Paste only the key, with no spaces or other text');
  }
  await secretStore.setSecret(getSecretName(provider), key);
}

export function deleteProviderKey(secretStore: SecretStore, provider: ProviderId): Promise<void> {
  return secretStore.deleteSecret(getSecretName(provider));
}

/** The only way for a key to leave the keystore. A failure rejects with a `ProviderError`. */
export async function sendWithKey<Result>(
  { allowsInsecureServer, apiClient, networkMonitor, secretStore }: KeyDependencies,
  provider: ProviderId,
  sendRequest: (key: string) => Promise<Result>,
): Promise<Result> {
  const key = await secretStore.getSecret(getSecretName(provider));
  if (key === null) throw new ProviderError('missingKey');
  if (!networkMonitor.getState().isOnline) throw new ProviderError('offline');
  const serverUrl = apiClient.getServerUrl();
  if (serverUrl && !serverUrl.startsWith('https://') && !allowsInsecureServer) {
    throw new ProviderError('insecureServer');
  }
  try {
    return await sendRequest(key);
  } catch (error) {
    throw error instanceof ApiError ? new ProviderError(error.code) : error;
  }
}
