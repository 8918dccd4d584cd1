import { MAX_UNPLAYED_COUNT } from '../database/repositories/showRepository';

/** Returns null for a `count` of 0. */
export function formatUnplayedCount(count: number): string | null {
  if (count === 0) return null;
  return count < MAX_UNPLAYED_COUNT ? String(count) : `${MAX_UNPLAYED_COUNT - 1}+`;
}
