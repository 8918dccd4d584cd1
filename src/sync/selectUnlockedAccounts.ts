import type { SyncAccount } from '../types';

/** The free tier syncs only the first of `accounts`; the others are kept but paused. */
export function selectUnlockedAccounts(
  accounts: SyncAccount[],
  isProUnlocked: boolean,
): SyncAccount[] {
  return isProUnlocked ? accounts : accounts.slice(0, 1);
}
