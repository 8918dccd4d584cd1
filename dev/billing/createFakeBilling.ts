import type { Billing, BillingResult } from '../../src/entitlements/billing';
import { createEntitlement, FREE_ENTITLEMENT } from '../../src/entitlements/entitlement';
import { tourOnlyBilling } from '../../src/entitlements/tourOnlyBilling';

export const BILLING_STATUSES = ['completed', 'cancelled', 'failed'] as const;

interface FakeBilling extends Billing {
  /** Sets the status of every later call. */
  setStatus(status: BillingResult['status']): void;
}

/** A store that charges nothing. A restore returns the last purchase since the app started. */
export function createFakeBilling(
  initialStatus: BillingResult['status'] = 'completed',
): FakeBilling {
  let status = initialStatus;
  let lastPurchase = FREE_ENTITLEMENT;

  return {
    isStoreConnected: true,
    setStatus(nextStatus) {
      status = nextStatus;
    },
    async purchaseTier(tier) {
      if (status !== 'completed') return { status };
      lastPurchase = createEntitlement(tier);
      return { status, entitlement: lastPurchase };
    },
    async restorePurchases() {
      return status === 'completed' ? { status, entitlement: lastPurchase } : { status };
    },
    async watchRewardedVideo(playTour) {
      return status === 'completed' ? tourOnlyBilling.watchRewardedVideo(playTour) : { status };
    },
  };
}
