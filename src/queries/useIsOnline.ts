import { useStore } from 'zustand';
import { useAllServices } from './servicesContext';

export function useIsOnline(): boolean {
  return useStore(useAllServices().networkMonitor, (network) => network.isOnline);
}
