import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ProviderId, SummaryModel } from '../api/summaryApi';
import { listProvidersWithKey } from '../summaries/providerKeys';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const MODELS_STALE_TIME_MS = 5 * 60_000;

export function useProvidersWithKey(): UseQueryResult<ProviderId[]> {
  const { secretStore } = useServices();
  return useQuery({
    queryKey: ['providersWithKey'],
    queryFn: () => listProvidersWithKey(secretStore),
  });
}

export function useProviderModels(provider: ProviderId): UseQueryResult<SummaryModel[]> {
  const { summaries } = useServices();
  return useQuery({
    queryKey: ['providerModels', provider, useIsOnline()],
    queryFn: () => summaries.listModels(provider),
    staleTime: MODELS_STALE_TIME_MS,
  });
}

/** Returns a function to call after a provider's key has been saved or deleted. */
export function useReloadProvider(): (provider: ProviderId) => Promise<void> {
  const queryClient = useQueryClient();
  return (provider) => {
    void queryClient.resetQueries({ queryKey: ['providerModels', provider] });
    return queryClient.invalidateQueries({ queryKey: ['providersWithKey'] });
  };
}
