import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDay, formatTime } from '../utils/formatting';
import { createEntitlement, type Entitlement, getRemainingMs, type ProTier } from './entitlement';

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** "16:20 today", "16:20 on 15 January". */
function formatExpiry(date: Date): string {
  const dayName = DAY_NAMES_BY_OFFSET.get(differenceInCalendarDays(date, Date.now()));
  return `${formatTime(date)} ${dayName ?? `on ${formatDay(date)}`}`;
}

export function describeEntitlement(entitlement: Entitlement): { title: string; subtitle: string } {
  const { tier, expiresAt } = entitlement;
  if (tier === 'forever') return { title: 'PRO is active', subtitle: 'Yours forever' };
  if (!expiresAt) return { title: 'Earshot PRO', subtitle: 'Not active · try it free for 8 hours' };
  return getRemainingMs(entitlement) > 0
    ? { title: 'PRO is active', subtitle: `Until ${formatExpiry(expiresAt)}` }
    : { title: 'PRO has ended', subtitle: `At ${formatExpiry(expiresAt)}` };
}

/** Says when `tier` would end if it were bought now. Null for a tier that does not end. */
export function describePurchase(tier: ProTier, current: Entitlement): string | null {
  const { expiresAt } = createEntitlement(tier);
  if (!expiresAt) return null;
  const period = `Starts now and ends at ${formatExpiry(expiresAt)}.`;
  return getRemainingMs(current) > 0 ? `${period} Your remaining time isn’t added.` : period;
}
