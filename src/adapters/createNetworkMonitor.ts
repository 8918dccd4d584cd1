import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../core/createCoreServices';

export function createNetworkMonitor(): NetworkMonitor {
  const store = createStore(() => ({ isOnline: true, isWifi: false }));

  // `isInternetReachable` is ignored because a self-hosted server may be on the local network.
  function applyState({ isConnected, type }: NetworkState): void {
    store.setState({
      isOnline: isConnected ?? true,
      isWifi: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
    });
  }

  addNetworkStateListener(applyState);
  getNetworkStateAsync().then(applyState, console.error);
  return store;
}
