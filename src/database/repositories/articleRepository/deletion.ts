import {
  and,
  eq,
  inArray,
  isNull,
  lt,
  lte,
  max,
  ne,
  not,
  notInArray,
  type SQL,
  sql,
} from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import { isProtectedArticle } from '../../articleExpressions';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import { articles, feeds, outboxChanges, prunedArticles } from '../../schema';

/** Each batch is one transaction, during which every other query waits. */
const DELETE_BATCH_SIZE = 500;

/**
 * Matches the articles that arrived before `cutoff`, except protected and manual ones and those
 * with an outbox row.
 */
function buildExpiryCondition(database: Database, cutoff: Date): SQL | undefined {
  const fetchedFeedIds = database
    .select({ id: feeds.id })
    .from(feeds)
    .where(ne(feeds.kind, 'manual'));
  return and(
    lt(articles.publishedAt, cutoff),
    lt(articles.fetchedAt, cutoff),
    not(isProtectedArticle),
    inArray(articles.feedId, fetchedFeedIds),
    notInArray(articles.id, database.select({ id: outboxChanges.articleId }).from(outboxChanges)),
  );
}

export async function countExpiredArticles(database: Database, cutoff: Date): Promise<number> {
  return database.$count(articles, buildExpiryCondition(database, cutoff));
}

/** Keeps the articles after `lastArticleId`, whatever their dates. */
export async function deleteExpiredArticles(
  database: Database,
  cutoff: Date,
  lastArticleId = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  const isExpired = and(buildExpiryCondition(database, cutoff), lte(articles.id, lastArticleId));
  const rows = await database.select({ id: articles.id }).from(articles).where(isExpired);
  const expiredIds = rows.map(({ id }) => id);

  for (const ids of chunk(expiredIds, DELETE_BATCH_SIZE)) {
    // The condition is repeated because the user may save an article between two batches.
    const condition = and(isAnyOf(articles.id, ids), isExpired);
    await database.transaction((transaction) => pruneBatch(transaction, condition));
  }
}

async function pruneBatch(database: Database, condition: SQL | undefined): Promise<void> {
  const { feedId, guid, url, title } = articles;
  const newest = database
    .select({ feedId, time: max(articles.publishedAt).as('time') })
    .from(articles)
    .where(condition)
    .groupBy(feedId)
    .as('newest');
  await database
    .update(feeds)
    .set({ prunedThrough: sql`max(ifnull(${feeds.prunedThrough}, 0), ${newest.time})` })
    .from(newest)
    .where(eq(feeds.id, newest.feedId));
  // Sync keeps its own record of the articles that a service has listed.
  const isLocal = and(condition, isNull(articles.remoteId));
  await database
    .insert(prunedArticles)
    .select(database.select({ feedId, guid, url, title }).from(articles).where(isLocal))
    .onConflictDoNothing();
  await database.delete(articles).where(condition);
}

export async function deleteManualArticle(database: Database, id: number): Promise<void> {
  await database.delete(articles).where(eq(articles.id, id));
}
