import { ApiError } from '../api/apiError';
import { type ProviderId, requestModels } from '../api/summaryApi';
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

/** A key that replaces another is saved only if the provider accepts it. */
export async function saveProviderKey(
  dependencies: KeyDependencies,
  provider: ProviderId,
  input: string,
): Promise<void> {
  const { apiClient, secretStore } = dependencies;
  const key = input.trim();
  if (key === '') throw new UserError('Paste your key first');
  if (!KEY_PATTERN.test(key)) {
    throw new UserError('Paste only the key, with no spaces or other text');
  }
  if ((await secretStore.getSecret(getSecretName(provider))) !== null) {
    await sendSecurely(dependencies, () => requestModels(apiClient, key, provider));
  }
  await secretStore.setSecret(getSecretName(provider), key);
}

export function deleteProviderKey(secretStore: SecretStore, provider: ProviderId): Promise<void> {
  return secretStore.deleteSecret(getSecretName(provider));
}

/** The only way for a key to leave the keystore. A failure rejects with a `ProviderError`. */
export async function sendWithKey<Result>(
  dependencies: KeyDependencies,
  provider: ProviderId,
  sendRequest: (key: string) => Promise<Result>,
): Promise<Result> {
  const key = await dependencies.secretStore.getSecret(getSecretName(provider));
  if (key === null) throw new ProviderError('missingKey');
  return sendSecurely(dependencies, () => sendRequest(key));
}

async function sendSecurely<Result>(
  { allowsInsecureServer, apiClient, networkMonitor }: KeyDependencies,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  if (!networkMonitor.getState().isOnline) throw new ProviderError('offline');
  const serverUrl = apiClient.getServerUrl();
  if (serverUrl && !serverUrl.startsWith('https://') && !allowsInsecureServer) {
    throw new ProviderError('insecureServer');
  }
  try {
    return await sendRequest();
  } catch (error) {
    throw error instanceof ApiError ? new ProviderError(error.code) : error;
  }
}
