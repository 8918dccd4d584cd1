/** A number is a count of minutes. */
export type SleepDuration = number | 'endOfItem';

export interface SleepTimer {
  duration: SleepDuration;
  /** In milliseconds since the epoch. It is `Infinity` for `endOfItem`. */
  deadlineTime: number;
}

export function createSleepTimer(duration: SleepDuration | null): SleepTimer | null {
  if (duration === null) return null;
  const deadlineTime = duration === 'endOfItem' ? Infinity : Date.now() + duration * 60_000;
  return { duration, deadlineTime };
}

export function isExpired({ deadlineTime }: SleepTimer): boolean {
  return Date.now() >= deadlineTime;
}
