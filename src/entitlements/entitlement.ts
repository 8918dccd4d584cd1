import { addHours } from 'date-fns/addHours';
import type { Entitlement } from '../database/repositories/entitlementRepository';

export type { Entitlement };
export type ProTier = Exclude<Entitlement['tier'], 'free'>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', expiresAt: null };

const DURATION_HOURS = { trial8h: 8, week: 7 * 24, month: 30 * 24 };

/** Returns an entitlement of `tier` that starts now. */
export function createEntitlement(tier: ProTier): Entitlement {
  const expiresAt = tier === 'forever' ? null : addHours(Date.now(), DURATION_HOURS[tier]);
  return { tier, expiresAt };
}

/** Not positive once `entitlement` has expired, and infinite for the `forever` tier. */
export function getRemainingMs({ tier, expiresAt }: Entitlement): number {
  if (tier === 'forever') return Infinity;
  return expiresAt ? expiresAt.getTime() - Date.now() : 0;
}

/** Whether `candidate` is unexpired and ends later than `current`. */
export function extendsEntitlement(candidate: Entitlement, current: Entitlement): boolean {
  return Math.max(0, getRemainingMs(current)) < getRemainingMs(candidate);
}
