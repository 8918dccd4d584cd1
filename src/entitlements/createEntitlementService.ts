import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../core/createCoreServices';
import { getEntitlement, saveEntitlement } from '../database/repositories/entitlementRepository';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { createEmitter, type Emitter } from '../utils/createEmitter';
import type { Billing, BillingResult } from './billing';
import {
  type Entitlement,
  extendsEntitlement,
  FREE_ENTITLEMENT,
  getRemainingMs,
} from './entitlement';

type Dependencies = Pick<CoreServices, 'database'> & { billing: Billing };

/** Its `Billing` methods also store the entitlement of a completed call. */
export interface EntitlementService extends Billing {
  /** The longest entitlement granted so far, which may have expired. */
  store: ReadonlyStore<Entitlement>;
  /** Resolves when `store` is hydrated. */
  ready: Promise<void>;
  /** Calls the listener after each purchase, restore or video that extends the entitlement. */
  subscribeToUnlocks: Emitter<void>['subscribe'];
  /** Decides whether PRO features are unlocked, for screens and background work alike. */
  isProUnlocked(): boolean;
}

export function createEntitlementService({ database, billing }: Dependencies): EntitlementService {
  const store = createStore(() => FREE_ENTITLEMENT);
  const unlocks = createEmitter<void>();
  const ready = hydrateStore();

  async function hydrateStore(): Promise<void> {
    store.setState((await getEntitlement(database)) ?? FREE_ENTITLEMENT);
  }

  async function applyResult(result: BillingResult): Promise<BillingResult> {
    await ready;
    if (result.status === 'completed' && extendsEntitlement(result.entitlement, store.getState())) {
      await saveEntitlement(database, result.entitlement);
      store.setState(result.entitlement);
      unlocks.emit();
    }
    return result;
  }

  return {
    store,
    ready,
    subscribeToUnlocks: unlocks.subscribe,
    isProUnlocked: () => getRemainingMs(store.getState()) > 0,
    isStoreConnected: billing.isStoreConnected,
    purchaseTier: (tier) => billing.purchaseTier(tier).then(applyResult),
    restorePurchases: () => billing.restorePurchases().then(applyResult),
    watchRewardedVideo: (playTour) => billing.watchRewardedVideo(playTour).then(applyResult),
  };
}
