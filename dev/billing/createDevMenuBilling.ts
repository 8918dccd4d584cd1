import { DevSettings } from 'react-native';
import type { Billing } from '../../src/entitlements/billing';
import { BILLING_STATUSES, createFakeBilling } from './createFakeBilling';

/** A fake whose status is chosen in React Native's developer menu. */
export function createDevMenuBilling(): Billing {
  const billing = createFakeBilling();
  for (const status of BILLING_STATUSES) {
    DevSettings.addMenuItem(`Billing: ${status}`, () => billing.setStatus(status));
  }
  return billing;
}
