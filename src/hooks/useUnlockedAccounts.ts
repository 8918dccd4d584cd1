import { selectUnlockedAccounts } from '../sync/selectUnlockedAccounts';
import type { SyncAccount } from '../types';
import { useAccounts } from './useAccounts';
import { useIsProUnlocked } from './useIsProUnlocked';

/** Returns the accounts that the current tier syncs, and none while they load. */
export function useUnlockedAccounts(): SyncAccount[] {
  return selectUnlockedAccounts(useAccounts().data ?? [], useIsProUnlocked());
}
