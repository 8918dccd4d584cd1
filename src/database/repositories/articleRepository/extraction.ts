import { and, desc, eq, inArray, isNotNull, ne, notInArray, or, sql } from 'drizzle-orm';
import type { ApiErrorCode } from '../../../api/apiError';
import { addFailure, isRetryDue } from '../../../utils/retryPolicy';
import { hasPageText } from '../../articleExpressions';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { isInQueue } from '../../queueConditions';
import { articles, feeds, offlineSaves } from '../../schema';

/** The same request would fail again, so only the user's Retry repeats it. */
export const PERMANENT_ERROR_CODES = [
  'addressNotAllowed',
  'contentTooLarge',
  'invalidRequest',
  'unsupportedContent',
] satisfies ApiErrorCode[];

export const PENDING_EXTRACTION = {
  extractState: 'pending',
  extractErrorCode: null,
  extractFailureCount: 0,
} as const;

const RETRY_STATE_COLUMNS = {
  failureCount: articles.extractFailureCount,
  failedAt: articles.extractFailedAt,
};

export async function setExtractionState(
  database: Database,
  id: number,
  { extractState, textSource }: Pick<Article, 'extractState' | 'textSource'>,
): Promise<void> {
  await database.update(articles).set({ extractState, textSource }).where(eq(articles.id, id));
}

/** Makes the choice of text due again for each article of a feed. Its text stays until then. */
export async function resetTextChoices(database: Database, feedId: number): Promise<void> {
  const isInFeed = eq(articles.feedId, feedId);
  await database
    .update(articles)
    .set({ ...PENDING_EXTRACTION, textSource: null })
    .where(isInFeed);
  const ids = database.select({ id: articles.id }).from(articles).where(isInFeed);
  await database.delete(offlineSaves).where(inArray(offlineSaves.articleId, ids));
}

export async function recordExtractionFailure(
  database: Database,
  id: number,
  { errorCode, isOutage }: { errorCode: string; isOutage: boolean },
): Promise<void> {
  const isArticle = eq(articles.id, id);
  const state = await database.select(RETRY_STATE_COLUMNS).from(articles).where(isArticle).get();
  const nextState = isOutage ? state : addFailure(state);
  await database
    .update(articles)
    .set({
      extractState: 'failed',
      extractErrorCode: errorCode,
      extractFailureCount: nextState?.failureCount,
      extractFailedAt: nextState?.failedAt,
    })
    .where(isArticle);
}

/**
 * Lists the failed extractions that are due, the pending ones of saved, queued or manual
 * articles, and the outdated ones of unread articles. Queued articles come first.
 */
export async function listDueExtractionIds(database: Database): Promise<number[]> {
  const isQueued = isInQueue('article', articles.id);
  const rows = await database
    .select({ id: articles.id, ...RETRY_STATE_COLUMNS })
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(
      and(
        ne(articles.extractState, 'ok'),
        isNotNull(articles.url),
        eq(articles.videoOnly, false),
        notInArray(sql`ifnull(${articles.extractErrorCode}, '')`, PERMANENT_ERROR_CODES),
        or(
          eq(articles.extractState, 'failed'),
          eq(articles.saved, true),
          eq(feeds.kind, 'manual'),
          isQueued,
          and(eq(articles.read, false), hasPageText),
        ),
      ),
    )
    .orderBy(desc(isQueued), desc(articles.id));
  return rows.filter(isRetryDue).map(({ id }) => id);
}
