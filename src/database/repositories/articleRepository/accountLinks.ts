import { millisecondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import { and, eq, gte, inArray, like, not, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';
import { isProtectedArticle } from '../../articleExpressions';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { articleContents, articles, feeds, outboxChanges } from '../../schema';
import { hasNoOutboxChange, isSyncedArticle } from '../../syncConditions';
import type { KnownArticle } from './identities';
import type { NewArticle } from './insertion';

// The unary plus stops SQLite from scanning every local article through the index of remote ids.
const isUnlinked = sql`+${articles.remoteId} is null`;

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
