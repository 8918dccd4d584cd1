import type { UseQueryResult } from '@tanstack/react-query';
import { countOutboxChanges } from '../database/repositories/outboxRepository';
import { getPendingSubscription } from '../database/repositories/pendingSubscriptionRepository';
import { listAccounts } from '../database/repositories/syncAccountRepository';
import {
  articles,
  feeds,
  outboxChanges,
  pendingSubscriptions,
  syncAccounts,
} from '../database/schema';
import type { SyncAccount } from '../types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useAccountsQuery(): UseQueryResult<SyncAccount[]> {
  return useDatabaseQuery({ key: ['accounts'], tables: [syncAccounts], query: listAccounts });
}

export function useOutboxCountQuery(accountId: number): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['outboxCount', accountId],
    tables: [outboxChanges, articles, feeds],
    query: (database) => countOutboxChanges(database, accountId),
  });
}

export function usePendingSubscriptionQuery(
  feedId: number,
): UseQueryResult<{ accountId: number } | null> {
  return useDatabaseQuery({
    key: ['pendingSubscription', feedId],
    tables: [pendingSubscriptions, syncAccounts],
    query: (database) => getPendingSubscription(database, feedId),
  });
}
