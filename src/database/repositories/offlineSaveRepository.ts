import { and, desc, eq, gte, inArray, not, notInArray, or, sql } from 'drizzle-orm';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import { articles, feeds, offlineSaves } from '../schema';

const MAX_ATTEMPT_COUNT = 3;

/** Lists the unread or saved articles that offline saving has yet to store, newest first. */
export async function listDueOfflineSaveIds(
  database: Database,
  { excludedIds, limit }: { excludedIds: number[]; limit: number },
): Promise<number[]> {
  const feedIds = database
    .select({ id: feeds.id })
    .from(feeds)
    .where(and(eq(feeds.offlineSave, true), eq(feeds.subscribed, true)));
  const finishedIds = database
    .select({ id: offlineSaves.articleId })
    .from(offlineSaves)
    .where(or(eq(offlineSaves.complete, true), gte(offlineSaves.attemptCount, MAX_ATTEMPT_COUNT)));
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .where(
      and(
        inArray(articles.feedId, feedIds),
        or(eq(articles.saved, true), and(eq(articles.read, false), eq(articles.hidden, false))),
        notInArray(articles.id, finishedIds),
        not(isAnyOf(articles.id, excludedIds)),
      ),
    )
    .orderBy(desc(articles.publishedAt))
    .limit(limit);
  return rows.map(({ id }) => id);
}

/** Does nothing if the article was deleted during the attempt. */
export async function recordOfflineSaveAttempt(
  database: Database,
  articleId: number,
  complete: boolean,
): Promise<void> {
  await database
    .insert(offlineSaves)
    .select(
      sql`select ${articles.id}, ${Number(complete)}, 1 from ${articles} where ${eq(articles.id, articleId)}`,
    )
    .onConflictDoUpdate({
      target: offlineSaves.articleId,
      set: { complete, attemptCount: sql`${offlineSaves.attemptCount} + 1` },
    });
}

export async function deleteOfflineSaves(database: Database): Promise<void> {
  await database.delete(offlineSaves);
}

export async function countOfflineArticles(database: Database, feedId: number): Promise<number> {
  const articleIds = database
    .select({ id: articles.id })
    .from(articles)
    .where(eq(articles.feedId, feedId));
  return database.$count(
    offlineSaves,
    and(eq(offlineSaves.complete, true), inArray(offlineSaves.articleId, articleIds)),
  );
}
