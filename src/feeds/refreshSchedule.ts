import { millisecondsInHour as HOUR_MS, millisecondsInMinute } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import type { Database } from '../database/createDatabase';
import {
  type FeedActivity,
  getActivityByFeedId,
  setNextRefreshTimes,
} from '../database/repositories/feedRepository';
import type { Feed } from '../types';
import { isBeforeDeadline } from '../utils/retryPolicy';

export interface Deferral {
  feed: Feed;
  /** How long the feed is not worth requesting, if it publishes rarely enough. */
  delayMs: number;
}

const MAX_DELAY_MS = 6 * HOUR_MS;
/** Refreshes are 30 minutes apart, so an article arrives at most an hour later than without it. */
const DAILY_FEED_DELAY_MS = 1.5 * HOUR_MS;
/** A delay up to this one ends before the next background refresh, and is not worth a write. */
const MIN_DELAY_MS = HOUR_MS / 2;
/** A refresh that the system starts slightly early must not leave a feed to the one after it. */
const TOLERANCE_MS = 10 * millisecondsInMinute;

/** Whether a background refresh skips `feed`. */
export function isDeferred({ nextRefreshAt }: Feed): boolean {
  return isBeforeDeadline(nextRefreshAt, MAX_DELAY_MS);
}

/** Stores, in one write, when each feed of the refresh at `startTime` is next due. */
export async function deferFeeds(
  database: Database,
  deferrals: Deferral[],
  startTime: number,
): Promise<void> {
  const changes = deferrals.filter(
    ({ feed, delayMs }) => delayMs > MIN_DELAY_MS || isDeferred(feed),
  );
  if (changes.length === 0) return;
  const activities = await getActivityByFeedId(database, subDays(startTime, 7));
  const times = changes.map(({ feed, delayMs }) => {
    const maxDelayMs = getMaxDelayMs(activities.get(feed.id), startTime);
    return { id: feed.id, time: startTime + Math.min(delayMs, maxDelayMs) - TOLERANCE_MS };
  });
  await setNextRefreshTimes(database, times);
}

/** `weekActivity` is undefined for a feed that has published nothing in the last 7 days. */
function getMaxDelayMs(weekActivity: FeedActivity | undefined, now: number): number {
  if (!weekActivity) return MAX_DELAY_MS;
  const idleHours = (now - weekActivity.newestTime) / HOUR_MS;
  if (idleHours < 2) return 0;
  const isDaily = weekActivity.itemCount >= 3 || idleHours < 36;
  return isDaily ? DAILY_FEED_DELAY_MS : MAX_DELAY_MS;
}
