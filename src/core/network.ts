import { UserError } from '../utils/userError';
import type { NetworkMonitor } from './createCoreServices';

export function assertOnline(networkMonitor: NetworkMonitor): void {
  if (!networkMonitor.getState().isOnline) {
    throw new UserError('You’re offline. Connect and try again.');
  }
}

export function subscribeToReconnection(
  networkMonitor: NetworkMonitor,
  listener: () => void,
): void {
  networkMonitor.subscribe((network, previousNetwork) => {
    if (network.isOnline && !previousNetwork.isOnline) listener();
  });
}
