import { useSyncExternalStore } from 'react';
import { watchEntitlement } from '../entitlements/watchEntitlement';
import { useServices } from './useServices';

/** Re-renders the caller at an unlock and at expiry. */
export function useIsProUnlocked(): boolean {
  const { entitlements, appLifecycle } = useServices();
  const subscribe = (listener: () => void): (() => void) =>
    watchEntitlement(entitlements.store, appLifecycle, listener);
  return useSyncExternalStore(subscribe, entitlements.isProUnlocked);
}
