import { and, asc, desc, eq, gt, lte, not, sql } from 'drizzle-orm';
import { rankWithinFeed } from '../../conditions';
import type { Database } from '../../createDatabase';
import { isInQueue } from '../../queueConditions';
import { episodes, feeds, showPrefs } from '../../schema';

const EPISODES_PER_SHOW = 3;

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

/** Lists the unplayed episodes published after their show's `queuedThrough`, oldest first. */
export function listEpisodesToQueue(
  database: Database,
): Promise<{ id: number; feedId: number; publishedAt: Date }[]> {
  return (
    database
      .select({ id: episodes.id, feedId: episodes.feedId, publishedAt: episodes.publishedAt })
      .from(showPrefs)
      .innerJoin(feeds, eq(feeds.id, showPrefs.feedId))
      // SQLite never reorders a cross join, so it searches `episodes` by index instead of scanning it.
      .crossJoin(episodes)
      .where(
        and(
          eq(feeds.subscribed, true),
          eq(episodes.feedId, showPrefs.feedId),
          gt(episodes.publishedAt, showPrefs.queuedThrough),
          eq(episodes.played, false),
        ),
      )
      .orderBy(episodes.publishedAt)
  );
}

/** Finds the newest unplayed episode of the matching followed shows, preferring a started one. */
export function findEpisodeToPlay(
  database: Database,
  { feedId, folderId }: { feedId?: number; folderId?: number },
): Promise<{ id: number } | undefined> {
  return database
    .select({ id: episodes.id })
    .from(episodes)
    .innerJoin(feeds, eq(feeds.id, episodes.feedId))
    .where(
      and(
        eq(feeds.subscribed, true),
        feedId === undefined ? undefined : eq(feeds.id, feedId),
        folderId === undefined ? undefined : eq(feeds.folderId, folderId),
        eq(episodes.played, false),
      ),
    )
    .orderBy(desc(gt(episodes.positionSec, 0)), desc(episodes.publishedAt))
    .limit(1)
    .get();
}
