import { millisecondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import {
  and,
  eq,
  inArray,
  isNotNull,
  not,
  notInArray,
  type SQL,
  sql,
  gte,
  like,
  or,
} from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';
import { isProtectedArticle } from '../../articleExpressions';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { articleContents, articles, feeds, outboxChanges, type RemoteState } from '../../schema';
import type { KnownArticle } from './identities';
import type { NewArticle } from './insertion';

/** Matches the articles that are linked to an item of the account. */
export function isSyncedArticle(accountId: number): SQL {
  return sql`(${isNotNull(articles.remoteId)} and ${articles.feedId} in
    (select ${feeds.id} from ${feeds} where ${eq(feeds.accountId, accountId)}))`;
}

// The unary plus stops SQLite from scanning every local article through the index of remote ids.
const isUnlinked = sql`+${articles.remoteId} is null`;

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

export function listLinkedArticles(
  database: Database,
  accountId: number,
  remoteIds: string[],
): Promise<(KnownArticle & { feedId: number; remoteId: string })[]> {
  const { id, feedId, guid, url, title, publishedAt } = articles;
  const remoteId = sql<string>`${articles.remoteId}`;
  const html = articleContents.excerptHtml;
  return database
    .select({ id, feedId, remoteId, guid, url, title, publishedAt, html })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, id))
    .where(and(isSyncedArticle(accountId), isAnyOf(articles.remoteId, remoteIds)));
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

/** Lists the feed's articles with no remote id that were published from `startDate` on, oldest first. */
export function listUnlinkedFeedArticles(
  database: Database,
  feedId: number,
  startDate: Date,
): Promise<Article[]> {
  return database
    .select()
    .from(articles)
    .where(and(eq(articles.feedId, feedId), isUnlinked, gte(articles.publishedAt, startDate)))
    .orderBy(articles.publishedAt);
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

/** Makes the articles that match `condition` local, with their current read and saved state. */
export async function unlinkArticles(
  database: Database,
  condition: SQL | undefined,
): Promise<void> {
  const articleIds = database.select({ id: articles.id }).from(articles).where(condition);
  await database.delete(outboxChanges).where(inArray(outboxChanges.articleId, articleIds));
  await database.update(articles).set({ remoteId: null }).where(condition);
}

export function unlinkRemoteIds(
  database: Database,
  accountId: number,
  remoteIds: string[],
): Promise<void> {
  const condition = and(isSyncedArticle(accountId), isAnyOf(articles.remoteId, remoteIds));
  return database.transaction((transaction) => unlinkArticles(transaction, condition));
}

/**
 * Lists the articles with no remote id that have the minute or the URL of one of `items`, also
 * with parameters that the service has stripped.
 */
export async function listUnlinkedArticles(
  database: Database,
  items: Pick<NewArticle, 'url' | 'publishedAt'>[],
): Promise<Article[]> {
  const urls = items.flatMap(({ url }) => url ?? []);
  const times = items.map(({ publishedAt }) => startOfMinute(publishedAt).getTime());
  // Both joins are index ranges. "@" sorts after each of "#&/?".
  const candidateIds = sql`(
    select ${articles.id} from json_each(${JSON.stringify(urls)}) cross join ${articles}
      where ${articles.url} between value and value || '@'
        and substr(${articles.url}, length(value) + 1, 1) in ('', '#', '&', '/', '?')
    union
    select ${articles.id} from json_each(${JSON.stringify(uniq(times))}) cross join ${articles}
      where ${articles.publishedAt} between value and value + ${millisecondsInMinute - 1})`;
  return database
    .select()
    .from(articles)
    .where(and(inArray(articles.id, candidateIds), isUnlinked));
}

/**
 * Also sets each field that `item` has set. Does nothing if the state changed after the article was
 * loaded, as no outbox row records that.
 */
export async function linkArticle(
  database: Database,
  { id, read, saved }: Article,
  item: { remoteId: string; read?: boolean; saved?: boolean },
): Promise<void> {
  await database
    .update(articles)
    .set({
      remoteId: item.remoteId,
      read: read || Boolean(item.read),
      saved: saved || Boolean(item.saved),
    })
    .where(and(eq(articles.id, id), eq(articles.read, read), eq(articles.saved, saved)));
}

/**
 * Deletes the items that were stored as articles before their feed was identified as a show. Their
 * guids have `guidPrefix`, unlike those of the text posts that the show's own feed supplies.
 */
export async function deleteShowArticles(
  database: Database,
  accountId: number,
  guidPrefix: string,
): Promise<void> {
  const shows = database
    .select({ id: feeds.id })
    .from(feeds)
    .where(and(eq(feeds.accountId, accountId), eq(feeds.kind, 'podcast')));
  await database
    .delete(articles)
    .where(
      and(
        inArray(articles.feedId, shows),
        like(articles.guid, `${guidPrefix}%`),
        not(isProtectedArticle),
        hasNoOutboxChange('read'),
        hasNoOutboxChange('saved'),
      ),
    );
}
