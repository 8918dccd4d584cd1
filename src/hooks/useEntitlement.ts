import { useStore } from 'zustand';
import type { Entitlement } from '../entitlements/entitlement';
import { useIsProUnlocked } from './useIsProUnlocked';
import { useServices } from './useServices';

/** Each result is a new object, so that a caller compares it with the clock again. */
export function useEntitlement(): Entitlement & { isProUnlocked: boolean } {
  'use no memo';
  const { entitlements, appLifecycle } = useServices();
  const entitlement = useStore(entitlements.store);
  // Re-renders on return to the app, when an expiry "tomorrow" may have become "today".
  useStore(appLifecycle);
  return { ...entitlement, isProUnlocked: useIsProUnlocked() };
}
