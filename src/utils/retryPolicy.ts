import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

/** The run of failures of one piece of background work. Being offline is not a failure. */
export interface RetryState {
  failureCount: number;
  /** The time of the last counted failure. */
  failedAt: Date | null;
}

/** After the first, the second and each later failure. Together they span eleven days. */
const RETRY_DELAYS_MINUTES = [0, 5, 30, 2 * 60, 6 * 60, 24 * 60, 3 * 24 * 60, 7 * 24 * 60];

/** Returns `Infinity` once the attempts are used up, after which only the user starts another. */
export function getRetryDelayMs(failureCount: number): number {
  if (failureCount === 0) return 0;
  return minutesToMilliseconds(RETRY_DELAYS_MINUTES[failureCount - 1] ?? Infinity);
}

/** A `failedAt` in the future was recorded under a wrong clock, and delays nothing. */
export function isRetryDue({ failureCount, failedAt }: RetryState): boolean {
  if (failedAt === null) return true;
  const elapsedMs = Date.now() - failedAt.getTime();
  return elapsedMs < 0 || elapsedMs >= getRetryDelayMs(failureCount);
}

/** An attempt that was not due, such as the user's Retry, does not use up the automatic ones. */
export function addFailure(state: RetryState = { failureCount: 0, failedAt: null }): RetryState {
  return isRetryDue(state) ? { failureCount: state.failureCount + 1, failedAt: new Date() } : state;
}

/** Whether `deadline` is ahead. One beyond `maxDelayMs` was set under a wrong clock. */
export function isBeforeDeadline(deadline: Date | null, maxDelayMs: number): boolean {
  const remainingMs = (deadline?.getTime() ?? 0) - Date.now();
  return remainingMs > 0 && remainingMs <= maxDelayMs;
}
