import { useStore } from 'zustand';
import type { Entitlement } from '../entitlements/entitlement';
import { useIsProUnlocked } from './useIsProUnlocked';
import { useServices } from './useServices';

export function useEntitlement(): Entitlement & { isProUnlocked: boolean } {
  const entitlement = useStore(useServices().entitlements.store);
  return { ...entitlement, isProUnlocked: useIsProUnlocked() };
}
