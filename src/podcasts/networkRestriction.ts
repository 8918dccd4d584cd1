/** What keeps a pending download from starting. */
export type NetworkRestriction = 'offline' | 'wifiOnly' | null;

export function getNetworkRestriction(
  { isOnline, isWifi }: { isOnline: boolean; isWifi: boolean },
  isWifiOnly: boolean,
): NetworkRestriction {
  if (!isOnline) return 'offline';
  return isWifiOnly && !isWifi ? 'wifiOnly' : null;
}
