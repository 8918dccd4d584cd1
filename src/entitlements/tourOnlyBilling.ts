import type { Billing } from './billing';
import { createEntitlement } from './entitlement';

/** The production billing: no store is connected, and the rewarded video is Earshot's own tour. */
export const tourOnlyBilling: Billing = {
  isStoreConnected: false,
  purchaseTier: async () => ({ status: 'failed' }),
  restorePurchases: async () => ({ status: 'failed' }),
  async watchRewardedVideo(playTour) {
    const isWatched = await playTour();
    if (!isWatched) return { status: 'cancelled' };
    return { status: 'completed', entitlement: createEntitlement('trial8h') };
  },
};
