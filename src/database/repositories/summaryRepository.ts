import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gte, ne, not } from 'drizzle-orm';
import type { Summary } from '../../types';
import { isAnyOf, rankWithinFeed } from '../conditions';
import type { Database } from '../createDatabase';
import { isInQueue } from '../queueConditions';
import { articles, summaries } from '../schema';

export function getSummary(database: Database, id: number): Promise<Summary | undefined> {
  return database.select().from(summaries).where(eq(summaries.id, id)).get();
}

export async function setSummarySaved(
  database: Database,
  id: number,
  saved: boolean,
): Promise<void> {
  await database.update(summaries).set({ saved }).where(eq(summaries.id, id));
}

export function listSummaries(database: Database): Promise<Summary[]> {
  return database.select().from(summaries).orderBy(desc(summaries.id));
}

/** A draft is a summary that is neither saved nor queued. Returns the id of the new one. */
export function replaceDraftSummary(
  database: Database,
  draft: Omit<Summary, 'id' | 'saved' | 'createdAt'>,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const { id } = await transaction
      .insert(summaries)
      .values({ ...draft, createdAt: new Date() })
      .returning({ id: summaries.id })
      .get();
    const isDraft = and(eq(summaries.saved, false), not(isInQueue('summary', summaries.id)));
    await transaction.delete(summaries).where(and(isDraft, ne(summaries.id, id)));
    return id;
  });
}

export async function deleteSummary(database: Database, id: number): Promise<void> {
  await database.delete(summaries).where(eq(summaries.id, id));
}

/**
 * Lists the visible articles of the last 7 days. The feeds take turns, each with its newest
 * remaining article, so that a busy feed cannot use up `limit`.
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
