import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../core/createCoreServices';

const store = createStore(() => ({ isOnline: true, isWifi: false }));

// `isInternetReachable` is ignored because a self-hosted server may be on the local network.
function applyState({ isConnected, type }: NetworkState): void {
  store.setState({
    isOnline: isConnected ?? true,
    isWifi: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
  });
}

/**
 * Android reports no connection while it blocks an idle app's network access, and expo-network
 * sends no event when the block ends.
 */
export function reloadNetworkState(): Promise<void> {
  return getNetworkStateAsync().then(applyState, console.error);
}

export function startNetworkMonitor(): NetworkMonitor {
  addNetworkStateListener(applyState);
  AppState.addEventListener('change', reloadNetworkState);
  void reloadNetworkState();
  return store;
}
