import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import type { CoreServices } from '../core/createCoreServices';
import { deleteExpiredArticles } from '../database/repositories/articleRepository';
import {
  deleteCheckpointsBefore,
  listCheckpoints,
  recordCheckpoint,
  type RetentionCheckpoint,
} from '../database/repositories/retentionCheckpointRepository';

/** A longer interval between two checkpoints may be a clock change, so it adds nothing to an age. */
const MAX_COUNTED_INTERVAL_MS = 31 * millisecondsInDay;

/**
 * Deletes the articles that this device has held for the retention period. Their dates do not prove
 * that, because the clock may be or have been wrong, and a restored article arrives with old dates.
 */
export async function applyRetention({
  database,
  isClockConfirmed,
  settingsStore,
}: Pick<CoreServices, 'database' | 'isClockConfirmed' | 'settingsStore'>): Promise<void> {
  if (!isClockConfirmed()) return;
  const now = new Date();
  await recordCheckpoint(database, now);
  const { retentionDays } = settingsStore.getState();
  if (retentionDays === null) return;

  const checkpoint = findExpiredCheckpoint(await listCheckpoints(database), retentionDays);
  if (!checkpoint) return;
  await deleteExpiredArticles(database, subDays(now, retentionDays), checkpoint.lastArticleId);
  await deleteCheckpointsBefore(database, checkpoint.recordedAt);
}

/** Returns the newest of `checkpoints`, which are sorted newest first, that is `dayCount` days old. */
function findExpiredCheckpoint(
  checkpoints: RetentionCheckpoint[],
  dayCount: number,
): RetentionCheckpoint | undefined {
  let ageMs = 0;
  let newerTime: number | undefined;
  // The newest reading of the clock is not used until a later day has confirmed it.
  for (const checkpoint of checkpoints.slice(1)) {
    const time = checkpoint.recordedAt.getTime();
    const intervalMs = (newerTime ?? time) - time;
    if (intervalMs <= MAX_COUNTED_INTERVAL_MS) ageMs += intervalMs;
    if (ageMs >= dayCount * millisecondsInDay) return checkpoint;
    newerTime = time;
  }
  return undefined;
}
