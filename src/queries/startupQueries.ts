import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAllServices } from './servicesContext';

/** Waits for the database and the settings, and for `loadAssets` even if they fail. */
export function useStartupQuery(
  loadAssets: () => Promise<unknown>,
  onSettled: () => void,
): UseQueryResult {
  const { ready } = useAllServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: () =>
      loadAssets()
        .then(() => ready)
        .then(() => null)
        .finally(onSettled),
    staleTime: Infinity,
  });
}
