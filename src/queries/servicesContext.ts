import { createContext, use } from 'react';
import type { Services } from '../createServices';

export const ServicesContext = createContext<Services | null>(null);

/** For this directory only. Components call `useServices`, which omits the `DataSources`. */
export function useAllServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useAllServices was called outside ServicesContext');
  return services;
}
