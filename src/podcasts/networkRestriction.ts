import type { CoreServices } from '../core/createCoreServices';

/** What keeps a pending download from starting. */
export type NetworkRestriction = 'offline' | 'wifiOnly' | null;

export function getNetworkRestriction({
  networkMonitor,
  settingsStore,
}: Pick<CoreServices, 'networkMonitor' | 'settingsStore'>): NetworkRestriction {
  const { isOnline, isWifi } = networkMonitor.getState();
  if (!isOnline) return 'offline';
  return settingsStore.getState().downloadOnWifiOnly && !isWifi ? 'wifiOnly' : null;
}
