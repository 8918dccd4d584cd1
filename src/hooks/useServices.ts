import type { DataSources, Services } from '../createServices';
import { useAllServices } from '../queries/servicesContext';

/** Returns the commands and stores. A component reads stored data through `src/queries`. */
export function useServices(): Omit<Services, keyof DataSources> {
  return useAllServices();
}
