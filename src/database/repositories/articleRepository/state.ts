import { and, isNotNull, ne, sql } from 'drizzle-orm';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import { articles, outboxChanges } from '../../schema';

type StateField = 'read' | 'saved';

/** Marks articles read or unread on the user's behalf; synced articles also get an outbox row. */
export function setArticlesRead(database: Database, ids: number[], read: boolean): Promise<void> {
  return applyLocalChange(database, ids, 'read', read);
}

/** Saves or unsaves articles on the user's behalf; synced articles also get an outbox row. */
export function setArticlesSaved(database: Database, ids: number[], saved: boolean): Promise<void> {
  return applyLocalChange(database, ids, 'saved', saved);
}

function applyLocalChange(
  database: Database,
  ids: number[],
  field: StateField,
  value: boolean,
): Promise<void> {
  const changedAt = new Date();
  const isAffected = and(isAnyOf(articles.id, ids), ne(articles[field], value));
  const changes =
    field === 'read' ? { read: value, readAt: value ? changedAt : null } : { saved: value };

  return database.transaction(async (transaction) => {
    await transaction
      .insert(outboxChanges)
      .select(
        sql`select ${articles.id}, ${field}, ${Number(value)}, ${changedAt.getTime()}
            from ${articles} where ${and(isAffected, isNotNull(articles.remoteId))}`,
      )
      .onConflictDoUpdate({
        target: [outboxChanges.articleId, outboxChanges.field],
        set: { value, changedAt },
      });
    await transaction.update(articles).set(changes).where(isAffected);
  });
}
