import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gte, not } from 'drizzle-orm';
import { isAnyOf, rankWithinFeed } from '../../conditions';
import type { Database } from '../../createDatabase';
import { isInQueue } from '../../queueConditions';
import { articles } from '../../schema';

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

/**
 * Lists the visible articles of the last 7 days, round-robin across the feeds and newest first
 * within each, so that one feed cannot exhaust `limit`.
 */
export async function listWeekArticleIds(
  database: Database,
  feedIds: number[],
  limit: number,
): Promise<number[]> {
  const { id, feedId, hidden, publishedAt } = articles;
  const rows = await database
    .select({ id })
    .from(articles)
    .where(
      and(gte(publishedAt, subDays(new Date(), 7)), isAnyOf(feedId, feedIds), eq(hidden, false)),
    )
    .orderBy(rankWithinFeed(feedId, publishedAt), desc(publishedAt))
    .limit(limit);
  return rows.map((row) => row.id);
}
