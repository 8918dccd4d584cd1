import type { QueueEntry } from '../database/repositories/queueEntryRepository';

/** Returns the listening time left in `entry`, at its show's speed or else at `voiceSpeed`. */
export function getRemainingSeconds(entry: QueueEntry, voiceSpeed: number): number {
  return Math.max(0, entry.durationSec - entry.positionSec) / (entry.showSpeed ?? voiceSpeed);
}
