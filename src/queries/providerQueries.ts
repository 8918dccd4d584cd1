import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ProviderId, SummaryModel } from '../api/summaryApi';
import { useAllServices } from './servicesContext';
import { useIsOnline } from './useIsOnline';

const MODELS_STALE_TIME_MS = 5 * 60_000;

export function useProvidersWithKeyQuery(): UseQueryResult<ProviderId[]> {
  const { summaries } = useAllServices();
  return useQuery({
    queryKey: ['providersWithKey'],
    queryFn: summaries.listProvidersWithKey,
  });
}

export function useProviderModelsQuery(provider: ProviderId): UseQueryResult<SummaryModel[]> {
  const { summaries } = useAllServices();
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
