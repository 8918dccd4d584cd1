import type { QueueEntry } from '../database/repositories/queueRepository';

/** Returns the listening time left in `entry`, at its show's speed or else at `voiceSpeed`. */
export function getRemainingSec(entry: QueueEntry, voiceSpeed: number): number {
  return Math.max(0, entry.durationSec - entry.positionSec) / (entry.feedSpeed ?? voiceSpeed);
}
