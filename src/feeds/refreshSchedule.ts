import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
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
  /** The delay before the next background request. `getMaxDelayMs` shortens it for an active feed. */
  delayMs: number;
}

const MAX_DELAY_MS = 6 * millisecondsInHour;
/** Refreshes are 30 minutes apart, so an article arrives at most an hour later than without it. */
const DAILY_FEED_DELAY_MS = 1.5 * millisecondsInHour;
/** A delay up to this one ends before the next background refresh, and is not worth a write. */
const MIN_DELAY_MS = millisecondsInHour / 2;
/** The system may start a refresh slightly early, which must not skip a feed that is nearly due. */
const TOLERANCE_MS = 10 * millisecondsInMinute;
/** A feed that has published within this time is never deferred. */
const ACTIVE_FEED_MAX_IDLE_HOURS = 2;
/** A feed is daily if it meets either of these. */
const DAILY_FEED_MAX_IDLE_HOURS = 36;
const DAILY_FEED_MIN_ITEMS_PER_WEEK = 3;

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
  const idleHours = (now - weekActivity.newestTime) / millisecondsInHour;
  if (idleHours < ACTIVE_FEED_MAX_IDLE_HOURS) return 0;
  const isDaily =
    weekActivity.itemCount >= DAILY_FEED_MIN_ITEMS_PER_WEEK ||
    idleHours < DAILY_FEED_MAX_IDLE_HOURS;
  return isDaily ? DAILY_FEED_DELAY_MS : MAX_DELAY_MS;
}
