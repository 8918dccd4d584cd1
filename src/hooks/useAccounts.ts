import type { UseQueryResult } from '@tanstack/react-query';
import { listAccounts } from '../database/repositories/syncAccountRepository';
import { syncAccounts } from '../database/schema';
import type { SyncAccount } from '../types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useAccounts(): UseQueryResult<SyncAccount[]> {
  return useDatabaseQuery({ key: ['accounts'], tables: [syncAccounts], query: listAccounts });
}
