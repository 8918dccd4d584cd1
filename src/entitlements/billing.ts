import type { Entitlement, ProTier } from './entitlement';

export type PurchasableTier = Exclude<ProTier, 'trial8h'>;

export type BillingResult =
  | { status: 'completed'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'failed' };

/** Plays Earshot's own PRO tour. Resolves to whether the user watched it to the end. */
type PlayTour = () => Promise<boolean>;

export interface Billing {
  /** Without a store, purchases and restores fail, and the PRO screen disables them. */
  isStoreConnected: boolean;
  purchaseTier(tier: PurchasableTier): Promise<BillingResult>;
  /** Completes with the free entitlement if the user owns nothing. */
  restorePurchases(): Promise<BillingResult>;
  /** An implementation that has no video of its own calls `playTour`. */
  watchRewardedVideo(playTour: PlayTour): Promise<BillingResult>;
}
