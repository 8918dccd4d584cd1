import type { Billing } from '../../src/entitlements/billing';
import { tourOnlyBilling } from '../../src/entitlements/tourOnlyBilling';
import { BILLING_STATUSES, createFakeBilling } from './createFakeBilling';

/** The page's `billing` query parameter is `cancelled`, `failed`, or `production` for no fake. */
export function createBrowserBilling(): Billing {
  const mode = new URLSearchParams(window.location.search).get('billing');
  if (mode === 'production') return tourOnlyBilling;
  return createFakeBilling(BILLING_STATUSES.find((status) => status === mode));
}
