import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { type AccountStatus, describeStatus } from '../sync/describeAccount';
import type { SyncAccount } from '../types';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useUnlockedAccounts } from './useUnlockedAccounts';

/** Keeps "Synced 2 minutes ago" current. */
const CLOCK_INTERVAL_MS = 30_000;

export function useAccountStatus(account: SyncAccount): AccountStatus {
  const progress = useStore(useServices().sync.progressStore, (state) => state[account.id]);
  const isOnline = useIsOnline();
  const isLocked = !useUnlockedAccounts().some(({ id }) => id === account.id);
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return describeStatus(account, { isLocked, isOnline, progress, now });
}
