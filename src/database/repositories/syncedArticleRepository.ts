import { and, eq, inArray, isNotNull, not, notInArray, type SQL, sql } from 'drizzle-orm';
import type { Article } from '../../types';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import { articles, feeds, outboxChanges, type RemoteState } from '../schema';
import { isProtectedArticle } from './feedRepository';

/** Matches the articles that are linked to an item of the account. */
export function isSyncedArticle(accountId: number): SQL {
  return sql`(${isNotNull(articles.remoteId)} and ${articles.feedId} in
    (select ${feeds.id} from ${feeds} where ${eq(feeds.accountId, accountId)}))`;
}

function hasNoOutboxChange(field: 'read' | 'saved'): SQL {
  return sql`${articles.id} not in
    (select ${outboxChanges.articleId} from ${outboxChanges} where ${eq(outboxChanges.field, field)})`;
}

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

/** Lists the articles at any of `urls` that are linked to no remote item. */
export async function listUnlinkedArticles(database: Database, urls: string[]): Promise<Article[]> {
  // With both conditions in SQL, SQLite may scan every local article through the remote id index.
  const rows = await database.select().from(articles).where(isAnyOf(articles.url, urls));
  return rows.filter((row) => row.remoteId === null);
}

/** Does nothing if the state changed after the article was loaded, as no outbox row records that. */
export async function linkArticle(
  database: Database,
  { id, read, saved }: Article,
  remoteId: string,
): Promise<void> {
  await database
    .update(articles)
    .set({ remoteId })
    .where(and(eq(articles.id, id), eq(articles.read, read), eq(articles.saved, saved)));
}

/** Deletes the items that were stored as articles before their feed was identified as a show. */
export async function deleteShowArticles(database: Database, feedIds: number[]): Promise<void> {
  const shows = database
    .select({ id: feeds.id })
    .from(feeds)
    .where(and(isAnyOf(feeds.id, feedIds), eq(feeds.kind, 'podcast')));
  await database
    .delete(articles)
    .where(
      and(
        inArray(articles.feedId, shows),
        not(isProtectedArticle),
        hasNoOutboxChange('read'),
        hasNoOutboxChange('saved'),
      ),
    );
}
