import { and, desc, eq, gt } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Database } from '../createDatabase';
import { episodes, feeds } from '../schema';

const CAR_EPISODE_COLUMNS = {
  id: episodes.id,
  title: episodes.title,
  imageUrl: episodes.imageUrl,
  publishedAt: episodes.publishedAt,
  durationSec: episodes.durationSec,
  positionSec: episodes.positionSec,
  played: episodes.played,
  showImageUrl: feeds.imageUrl,
};

export type CarEpisode = SelectResultFields<typeof CAR_EPISODE_COLUMNS>;

export function listNewestEpisodes(
  database: Database,
  feedId: number,
  limit: number,
): Promise<CarEpisode[]> {
  return database
    .select(CAR_EPISODE_COLUMNS)
    .from(episodes)
    .innerJoin(feeds, eq(feeds.id, episodes.feedId))
    .where(eq(episodes.feedId, feedId))
    .orderBy(desc(episodes.publishedAt))
    .limit(limit);
}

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
