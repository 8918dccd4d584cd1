import { registerDevMenuItems } from 'expo-dev-client';
import type { Billing } from '../../src/entitlements/billing';
import { BILLING_STATUSES, createFakeBilling } from './createFakeBilling';

/** A fake whose status is chosen in the development build's menu. */
export function createDevMenuBilling(): Billing {
  const billing = createFakeBilling();
  const menuItems = BILLING_STATUSES.map((status) => ({
    name: `Billing: ${status}`,
    callback: () => billing.setStatus(status),
  }));
  registerDevMenuItems(menuItems).catch(console.error);
  return billing;
}
