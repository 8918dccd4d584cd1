import { and, asc, desc, eq, gt, lte, not, sql } from 'drizzle-orm';
import { rankWithinFeed } from '../conditions';
import type { Database } from '../createDatabase';
import { isInQueue } from '../queueConditions';
import { articles, episodes, feeds, showPrefs } from '../schema';

const EPISODES_PER_SHOW = 3;

/** Lists unread, unqueued articles with text: each feed's newest, then each feed's second newest. */
export function listCommuteArticles(database: Database, limit: number): Promise<{ id: number }[]> {
  return database
    .select({ id: articles.id })
    .from(articles)
    .where(
      and(
        eq(articles.read, false),
        eq(articles.hidden, false),
        eq(articles.videoOnly, false),
        not(isInQueue('article', articles.id)),
      ),
    )
    .orderBy(rankWithinFeed(articles.feedId, articles.publishedAt), desc(articles.publishedAt))
    .limit(limit);
}

/** Lists each show's newest unplayed, unqueued episodes, with the time left at the show's speed. */
export function listCommuteEpisodes(
  database: Database,
): Promise<{ id: number; remainingSec: number }[]> {
  const remainingSec = sql<number>`(${episodes.durationSec} - ${episodes.positionSec}) / coalesce(${showPrefs.speed}, 1.0)`;
  const candidates = database
    .select({
      id: episodes.id,
      publishedAt: episodes.publishedAt,
      remainingSec: remainingSec.as('remaining_sec'),
      rank: rankWithinFeed(episodes.feedId, episodes.publishedAt).as('rank'),
    })
    .from(episodes)
    .innerJoin(feeds, and(eq(feeds.id, episodes.feedId), eq(feeds.subscribed, true)))
    .leftJoin(showPrefs, eq(showPrefs.feedId, episodes.feedId))
    .where(
      and(
        eq(episodes.played, false),
        gt(episodes.durationSec, episodes.positionSec),
        not(isInQueue('episode', episodes.id)),
      ),
    )
    .as('candidates');

  return database
    .select({ id: candidates.id, remainingSec: candidates.remainingSec })
    .from(candidates)
    .where(lte(candidates.rank, EPISODES_PER_SHOW))
    .orderBy(asc(candidates.rank), desc(candidates.publishedAt));
}
