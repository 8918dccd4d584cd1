import { useStore } from 'zustand';
import { getNetworkRestriction, type NetworkRestriction } from '../podcasts/networkRestriction';
import { useServices } from './useServices';

export function useNetworkRestriction(): NetworkRestriction {
  const { networkMonitor, settingsStore } = useServices();
  const isWifiOnly = useStore(settingsStore, (settings) => settings.downloadOnWifiOnly);
  return useStore(networkMonitor, (network) => getNetworkRestriction(network, isWifiOnly));
}
