import { and, desc, eq, gt } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import { episodes, feeds, showPrefs } from '../../schema';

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
