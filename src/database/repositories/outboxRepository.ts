import { and, count, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import { articles, feeds, outboxChanges } from '../schema';

export type OutboxChange = typeof outboxChanges.$inferSelect & { remoteId: string; feedId: number };

export function listOutboxChanges(database: Database, accountId: number): Promise<OutboxChange[]> {
  return database
    .select({
      ...getTableColumns(outboxChanges),
      remoteId: sql<string>`${articles.remoteId}`,
      feedId: articles.feedId,
    })
    .from(outboxChanges)
    .innerJoin(articles, eq(articles.id, outboxChanges.articleId))
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(eq(feeds.accountId, accountId));
}

export async function countOutboxChanges(database: Database, accountId: number): Promise<number> {
  const [row] = await database
    .select({ changeCount: count() })
    .from(outboxChanges)
    .innerJoin(articles, eq(articles.id, outboxChanges.articleId))
    .innerJoin(feeds, and(eq(feeds.id, articles.feedId), eq(feeds.accountId, accountId)));
  return row?.changeCount ?? 0;
}

/** Adds a row for each of `articleIds` that is read and linked to an item. */
export async function insertReadChanges(database: Database, articleIds: number[]): Promise<void> {
  const { id, read, remoteId } = articles;
  const condition = and(isAnyOf(id, articleIds), eq(read, true), isNotNull(remoteId));
  await database
    .insert(outboxChanges)
    .select(sql`select ${id}, 'read', ${read}, ${Date.now()} from ${articles} where ${condition}`)
    .onConflictDoNothing();
}

/** Deletes the rows of `changes`, except those that were edited after they were listed. */
export async function deleteOutboxChanges(
  database: Database,
  changes: OutboxChange[],
): Promise<void> {
  const { articleId, field, value, changedAt } = outboxChanges;
  const articleIds = changes.map((change) => change.articleId);
  const rowKey = sql`${articleId} || ',' || ${field} || ',' || ${value} || ',' || ${changedAt}`;
  const listedKeys = changes.map((change) =>
    [change.articleId, change.field, Number(change.value), change.changedAt.getTime()].join(),
  );
  await database
    .delete(outboxChanges)
    .where(and(isAnyOf(articleId, articleIds), isAnyOf(rowKey, listedKeys)));
}
