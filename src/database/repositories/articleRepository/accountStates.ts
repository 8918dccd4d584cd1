import { and, eq, isNotNull, not, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import { articles, feeds, type RemoteState } from '../../schema';
import { hasNoOutboxChange, isSyncedArticle } from '../../syncConditions';

/** Sets `read` and `saved` from `state`, except for fields that have an outbox row. */
export async function reconcileArticleStates(
  database: Database,
  accountId: number,
  state: RemoteState,
): Promise<void> {
  const isUnread = isAnyOf(articles.remoteId, state.unreadIds);
  const isSaved = isAnyOf(articles.remoteId, state.savedIds);
  const truncatedFeeds = database
    .select({ id: feeds.id })
    .from(feeds)
    .where(isAnyOf(feeds.remoteId, state.truncatedFeedIds ?? []));

  async function setField(field: 'read' | 'saved', value: boolean, condition?: SQL): Promise<void> {
    const isOutdated = and(eq(articles[field], !value), hasNoOutboxChange(field), condition);
    await database
      .update(articles)
      .set(field === 'read' ? { read: value, readAt: null } : { saved: value })
      .where(and(isSyncedArticle(accountId), isOutdated));
  }

  await setField('read', false, isUnread);
  await setField('read', true, and(not(isUnread), notInArray(articles.feedId, truncatedFeeds)));
  await setField('saved', true, isSaved);
  await setField('saved', false, not(isSaved));
}

/** Lists the linked articles with a field that has no outbox row and disagrees with `state`. */
export function listDifferingItems(
  database: Database,
  accountId: number,
  state: RemoteState,
): Promise<{ remoteId: string; remoteFeedId: string; read: boolean; saved: boolean }[]> {
  const { remoteId, read, saved } = articles;
  const differs = or(
    and(sql`${read} = (${isAnyOf(remoteId, state.unreadIds)})`, hasNoOutboxChange('read')),
    and(sql`${saved} <> (${isAnyOf(remoteId, state.savedIds)})`, hasNoOutboxChange('saved')),
  );
  return database
    .select({
      remoteId: sql<string>`${remoteId}`,
      remoteFeedId: sql<string>`ifnull(${feeds.remoteId}, '')`,
      read,
      saved,
    })
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(and(eq(feeds.accountId, accountId), isNotNull(remoteId), differs));
}

/** Marks the items read as the service's change, except those with an outbox row. */
export async function markItemsRead(
  database: Database,
  accountId: number,
  remoteIds: string[],
): Promise<void> {
  await database
    .update(articles)
    .set({ read: true })
    .where(
      and(
        isSyncedArticle(accountId),
        isAnyOf(articles.remoteId, remoteIds),
        hasNoOutboxChange('read'),
      ),
    );
}

/** Lists the remote ids of the saves that were pushed and are not among `confirmedIds`. */
export async function listUnconfirmedSaveIds(
  database: Database,
  accountId: number,
  confirmedIds: string[],
): Promise<string[]> {
  const rows = await database
    .select({ remoteId: articles.remoteId })
    .from(articles)
    .where(
      and(
        isSyncedArticle(accountId),
        eq(articles.saved, true),
        hasNoOutboxChange('saved'),
        not(isAnyOf(articles.remoteId, confirmedIds)),
      ),
    );
  return rows.flatMap(({ remoteId }) => remoteId ?? []);
}

/** Unsaves the feed's articles on this device only, except those with an unsent save. */
export async function clearPushedSaves(database: Database, feedId: number): Promise<void> {
  await database
    .update(articles)
    .set({ saved: false })
    .where(
      and(eq(articles.feedId, feedId), isNotNull(articles.remoteId), hasNoOutboxChange('saved')),
    );
}
