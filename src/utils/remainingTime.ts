import { formatDuration } from './formatting';

interface Progress {
  /** At speed 1, like `positionSec`. */
  durationSec: number;
  positionSec: number;
  speed: number;
}

/** Returns the listening time that is left at `speed`. */
export function getRemainingSec({ durationSec, positionSec, speed }: Progress): number {
  return Math.max(0, durationSec - positionSec) / speed;
}

/** "44 min" before the start, "31 min left" after it, and null if `remainingSec` is. */
export function formatRemainingTime(
  remainingSec: number | null,
  { positionSec }: Pick<Progress, 'positionSec'>,
): string | null {
  if (remainingSec === null) return null;
  return positionSec > 0 ? `${formatDuration(remainingSec)} left` : formatDuration(remainingSec);
}
