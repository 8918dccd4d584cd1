import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAllServices } from './servicesContext';

/** Waits for the database, the settings and `loadAssets`. A failure throws during the render. */
export function useStartupQuery(
  loadAssets: () => Promise<unknown>,
  onSettled: () => void,
): UseQueryResult {
  const { ready } = useAllServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: () => Promise.all([ready, loadAssets()]).finally(onSettled),
    staleTime: Infinity,
    throwOnError: true,
  });
}
