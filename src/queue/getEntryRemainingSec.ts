import type { QueueEntry } from '../database/repositories/queueRepository';
import {
  estimateHeadlinesSec,
  estimateListeningSec,
  type PacePrefs,
} from '../speech/listeningTime';
import { getRemainingSec } from '../utils/remainingTime';

/** Returns the listening time left in `entry`, or null if its length is unknown. */
export function getEntryRemainingSec(entry: QueueEntry, prefs: PacePrefs): number | null {
  const durationSec = getDurationSec(entry, prefs);
  const speed = entry.feedSpeed ?? prefs.speed;
  return durationSec > 0 ? getRemainingSec({ ...entry, durationSec, speed }) : null;
}

function getDurationSec(entry: QueueEntry, prefs: PacePrefs): number {
  if (entry.headlineCount !== null) return estimateHeadlinesSec(entry.headlineCount, 1);
  if (entry.characterCount === 0) return entry.durationSec;
  return estimateListeningSec(entry, { ...prefs, speed: 1 });
}
