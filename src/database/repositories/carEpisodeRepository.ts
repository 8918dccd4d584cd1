import { and, desc, eq, gt } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import { episodes, feeds } from '../schema';

/** Finds the newest unplayed episode, preferring a started one, in `feedId` or else in any show. */
export function findEpisodeToPlay(
  database: Database,
  feedId?: number,
): Promise<{ id: number } | undefined> {
  const isInShow = feedId === undefined ? eq(feeds.subscribed, true) : eq(feeds.id, feedId);
  return database
    .select({ id: episodes.id })
    .from(episodes)
    .innerJoin(feeds, eq(feeds.id, episodes.feedId))
    .where(and(isInShow, eq(episodes.played, false)))
    .orderBy(desc(gt(episodes.positionSec, 0)), desc(episodes.publishedAt))
    .limit(1)
    .get();
}
