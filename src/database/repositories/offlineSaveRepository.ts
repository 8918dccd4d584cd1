import { and, desc, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import { addFailure, isRetryDue } from '../../utils/retryPolicy';
import type { Database } from '../createDatabase';
import { articles, feeds, offlineSaves } from '../schema';

export interface OfflineSaveFailure {
  /** Includes the articles that were not attempted because an outage ended the run. */
  articleCount: number;
  /** Null if only images failed. */
  extractErrorCode: string | null;
}

const RETRY_STATE_COLUMNS = {
  failureCount: sql<number>`ifnull(${offlineSaves.attemptCount}, 0)`,
  failedAt: offlineSaves.attemptedAt,
};

/** Matches the unread or saved articles that are not stored, in a left join with `offlineSaves`. */
const isUnsaved = and(
  or(eq(articles.saved, true), and(eq(articles.read, false), eq(articles.hidden, false))),
  sql`${offlineSaves.complete} is not true`,
);

/** Lists the articles that offline saving has yet to store and may attempt now, newest first. */
export async function listDueOfflineSaveIds(database: Database): Promise<number[]> {
  const feedIds = database
    .select({ id: feeds.id })
    .from(feeds)
    .where(and(eq(feeds.offlineSave, true), eq(feeds.subscribed, true)));
  const rows = await database
    .select({ id: articles.id, ...RETRY_STATE_COLUMNS })
    .from(articles)
    .leftJoin(offlineSaves, eq(offlineSaves.articleId, articles.id))
    .where(and(inArray(articles.feedId, feedIds), isUnsaved))
    .orderBy(desc(articles.publishedAt));
  return rows.filter(isRetryDue).map(({ id }) => id);
}

/** Returns null unless an attempt to store one of the feed's articles has failed. */
export async function getOfflineSaveFailure(
  database: Database,
  feedId: number,
): Promise<OfflineSaveFailure | null> {
  const { extractState, extractErrorCode } = articles;
  const rows = await database
    .select({ extractState, extractErrorCode, ...RETRY_STATE_COLUMNS })
    .from(articles)
    .leftJoin(offlineSaves, eq(offlineSaves.articleId, articles.id))
    .where(and(eq(articles.feedId, feedId), isUnsaved));
  const failedExtraction = rows.find((row) => row.extractState === 'failed');
  if (!failedExtraction && rows.every((row) => row.failureCount === 0)) return null;
  return {
    articleCount: rows.length,
    extractErrorCode: failedExtraction?.extractErrorCode ?? null,
  };
}

/** Does nothing if the article was deleted during the attempt. */
export async function recordOfflineSaveAttempt(
  database: Database,
  articleId: number,
  complete: boolean,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const state = await transaction
      .select(RETRY_STATE_COLUMNS)
      .from(articles)
      .leftJoin(offlineSaves, eq(offlineSaves.articleId, articles.id))
      .where(eq(articles.id, articleId))
      .get();
    if (!state) return;
    const { failureCount: attemptCount, failedAt: attemptedAt } = addFailure(state);
    const attempt = { complete, attemptCount, attemptedAt };
    await transaction
      .insert(offlineSaves)
      .values({ articleId, ...attempt })
      .onConflictDoUpdate({ target: offlineSaves.articleId, set: attempt });
  });
}

/** Makes the feed's failed saves due at once. */
export async function deleteFailedOfflineSaves(database: Database, feedId: number): Promise<void> {
  await database
    .delete(offlineSaves)
    .where(and(eq(offlineSaves.complete, false), isInFeed(feedId)));
}

export async function deleteOfflineSaves(database: Database): Promise<void> {
  await database.delete(offlineSaves);
}

export async function countOfflineArticles(database: Database, feedId: number): Promise<number> {
  return database.$count(offlineSaves, and(eq(offlineSaves.complete, true), isInFeed(feedId)));
}

function isInFeed(feedId: number): SQL {
  return sql`${offlineSaves.articleId} in
    (select ${articles.id} from ${articles} where ${eq(articles.feedId, feedId)})`;
}
