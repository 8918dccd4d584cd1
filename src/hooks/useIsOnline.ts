import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  return useStore(useServices().networkMonitor, (network) => network.isOnline);
}
