import { useAccountsQuery } from '../queries/accountQueries';
import { selectUnlockedAccounts } from '../sync/selectUnlockedAccounts';
import type { SyncAccount } from '../types';
import { useIsProUnlocked } from './useIsProUnlocked';

/** Returns the accounts that the current tier syncs, and none while they load. */
export function useUnlockedAccounts(): SyncAccount[] {
  return selectUnlockedAccounts(useAccountsQuery().data ?? [], useIsProUnlocked());
}
