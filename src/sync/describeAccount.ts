import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Progress } from '../feeds/progressStore';
import type { SyncAccount } from '../types';
import { formatCount, joinMetadata } from '../utils/formatting';
import { getDisplayHost } from '../utils/urls';
import { SYNC_ERROR_MESSAGES } from './syncError';

export interface AccountConditions {
  isLocked: boolean;
  isOnline: boolean;
  progress: Progress | undefined;
}

export interface AccountStatus {
  kind: 'locked' | 'syncing' | 'authError' | 'offline' | 'unreachable' | 'ok';
  label: string;
  detail?: string;
}

/** "ada · reader.example.com". */
export function describeLogin({ username, serverUrl }: SyncAccount): string {
  return joinMetadata(username, serverUrl && getDisplayHost(serverUrl));
}

export function describeStatus(account: SyncAccount, conditions: AccountConditions): AccountStatus {
  const { isLocked, isOnline, progress } = conditions;
  const errorMessage = account.errorCode ? SYNC_ERROR_MESSAGES[account.errorCode] : undefined;
  if (isLocked) {
    return { kind: 'locked', label: 'Paused', detail: 'Syncing several accounts needs PRO.' };
  }
  if (progress) return { kind: 'syncing', label: 'Syncing…', detail: describeProgress(progress) };
  if (account.status === 'authError') {
    return { kind: 'authError', label: 'Signed out', detail: errorMessage };
  }
  if (!isOnline) return { kind: 'offline', label: 'Offline', detail: 'Syncs when you reconnect.' };
  if (account.status === 'unreachable') {
    return { kind: 'unreachable', label: 'Can’t sync', detail: errorMessage };
  }
  return { kind: 'ok', label: describeLastSync(account) };
}

export function describeLastSync({ lastSync }: SyncAccount): string {
  if (!lastSync) return 'Not synced yet';
  const now = new Date();
  if (differenceInMinutes(now, lastSync) < 1) return 'Synced just now';
  return `Synced ${formatDistanceStrict(lastSync, now)} ago`;
}

function describeProgress({ completedCount, totalCount }: Progress): string | undefined {
  if (totalCount === 0) return undefined;
  return `${completedCount.toLocaleString('en')} of ${formatCount(totalCount, 'story', 'stories')}`;
}
