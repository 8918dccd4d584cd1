import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Progress } from '../feeds/progressStore';
import type { SyncAccount } from '../types';
import { formatArticleCount, joinMetadata } from '../utils/formatting';
import { getDisplayHost } from '../utils/urls';
import { SYNC_ERROR_MESSAGES } from './syncError';

interface AccountConditions {
  isLocked: boolean;
  isOnline: boolean;
  progress: Progress | undefined;
  now: Date;
}

export interface AccountStatus {
  kind: 'locked' | 'syncing' | 'offline' | SyncAccount['status'];
  label: string;
  detail?: string;
  /** From 0 to 1, while articles are downloading. */
  fraction?: number;
}

/** "ada · reader.example.com". */
export function describeLogin({ username, serverUrl }: SyncAccount): string {
  return joinMetadata(username, serverUrl && getDisplayHost(serverUrl));
}

export function describeStatus(account: SyncAccount, conditions: AccountConditions): AccountStatus {
  const { isLocked, isOnline, progress, now } = conditions;
  const { status, errorCode, lastSync } = account;
  const detail = errorCode ? SYNC_ERROR_MESSAGES[errorCode] : undefined;
  if (isLocked) return { kind: 'locked', label: 'Paused', detail: 'A second account needs PRO.' };
  if (progress) return describeProgress(progress);
  if (status === 'authError') return { kind: status, label: 'Signed out', detail };
  if (!isOnline) return { kind: 'offline', label: 'Offline', detail: 'Syncs when you reconnect.' };
  if (status === 'unreachable') return { kind: status, label: 'Can’t sync', detail };
  const label = lastSync ? `Synced ${formatTimeSince(lastSync, now)}` : 'Not synced yet';
  return { kind: status, label };
}

/** "just now", "2 minutes ago". */
export function formatTimeSince(date: Date, now = new Date()): string {
  return differenceInMinutes(now, date) < 1 ? 'just now' : `${formatDistanceStrict(date, now)} ago`;
}

function describeProgress({ completedCount, totalCount }: Progress): AccountStatus {
  const status = { kind: 'syncing', label: 'Syncing…' } as const;
  if (totalCount === 0) return status;
  const total = formatArticleCount(totalCount);
  const detail = `${completedCount.toLocaleString('en')} of ${total}`;
  return { ...status, detail, fraction: completedCount / totalCount };
}
