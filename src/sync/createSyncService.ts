import { type AccountManager, createAccountManager } from './createAccountManager';
import { createSubscriptionManager, type SubscriptionManager } from './createSubscriptionManager';
import { createSyncScheduler, type SyncScheduler } from './createSyncScheduler';
import type { SyncDependencies } from './syncDependencies';

export type SyncService = AccountManager &
  SubscriptionManager &
  Pick<
    SyncScheduler,
    'progressStore' | 'syncCompletions' | 'feedDeletions' | 'syncAccount' | 'syncAccounts'
  >;

export function createSyncService(dependencies: SyncDependencies): SyncService {
  const scheduler = createSyncScheduler(dependencies);
  return {
    ...scheduler,
    ...createAccountManager(dependencies, scheduler),
    ...createSubscriptionManager(dependencies, scheduler),
  };
}
