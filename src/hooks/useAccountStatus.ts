import { useStore } from 'zustand';
import { useIsOnline } from '../queries/useIsOnline';
import { type AccountStatus, describeStatus } from '../sync/describeAccount';
import type { SyncAccount } from '../types';
import { useClockText } from './useClockText';
import { useServices } from './useServices';
import { useUnlockedAccounts } from './useUnlockedAccounts';

export function useAccountStatus(account: SyncAccount): AccountStatus {
  const progress = useStore(useServices().sync.progressStore, (state) => state[account.id]);
  const isOnline = useIsOnline();
  const isLocked = !useUnlockedAccounts().some(({ id }) => id === account.id);
  const getStatus = (): AccountStatus =>
    describeStatus(account, { isLocked, isOnline, progress, now: new Date() });
  return { ...getStatus(), label: useClockText(() => getStatus().label) };
}
