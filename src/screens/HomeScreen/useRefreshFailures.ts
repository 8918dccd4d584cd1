import type { FailingFeed } from '../../database/repositories/feedRepository';
import { useUnlockedAccounts } from '../../hooks/useUnlockedAccounts';
import { useFailingFeedsQuery } from '../../queries/feedQueries';
import type { SyncAccount } from '../../types';

interface RefreshFailures {
  failingFeeds: FailingFeed[];
  failingAccounts: SyncAccount[];
}

/** Returns the feeds and the accounts whose last refresh or sync failed. */
export function useRefreshFailures(): RefreshFailures {
  return {
    failingFeeds: useFailingFeedsQuery().data ?? [],
    failingAccounts: useUnlockedAccounts().filter(({ status }) => status !== 'ok'),
  };
}
