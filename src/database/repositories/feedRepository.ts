import {
  and,
  eq,
  exists,
  gt,
  isNotNull,
  isNull,
  ne,
  not,
  notExists,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { isProtectedArticle } from '../articleExpressions';
import { cachePreparedQuery } from '../cachePreparedQuery';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import type { Feed } from '../entities';
import { isInQueue } from '../queueConditions';
import { articles, episodes, feeds } from '../schema';
import { selectRows } from '../selectRows';

export type NewFeed = Omit<typeof feeds.$inferInsert, 'id'>;

/** Makes the next refresh download and parse a feed, whether or not it has changed. */
export const NO_CHANGE_DETECTION = { etag: null, lastModified: null, contentHash: null };

const TITLE_ORDER = sql`${feeds.title} collate nocase`;

/** Lists the feeds and shows that the user follows, by title. */
export function listSubscribedFeeds(database: Database): Promise<Feed[]> {
  return database
    .select()
    .from(feeds)
    .where(and(eq(feeds.subscribed, true), ne(feeds.kind, 'manual')))
    .orderBy(TITLE_ORDER);
}

const prepareFeedQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(feeds)
    .where(eq(feeds.id, sql.placeholder('id')))
    .prepare(),
);

export function getFeed(database: Database, id: number): Promise<Feed | undefined> {
  return prepareFeedQuery(database).get({ id });
}

const prepareUrlSubstringQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(feeds)
    .where(sql`instr(${feeds.url}, ${sql.placeholder('substring')}) > 0`)
    .prepare(),
);

/** Includes unsubscribed feeds. */
export function listFeedsByUrlSubstring(database: Database, substring: string): Promise<Feed[]> {
  return prepareUrlSubstringQuery(database).all({ substring });
}

const prepareFeedInsertion = cachePreparedQuery((database) =>
  database
    .insert(feeds)
    .select(selectRows(feeds, sql.placeholder('rows')))
    .returning()
    .prepare(),
);

export function insertFeed(database: Database, feed: NewFeed): Promise<Feed> {
  return prepareFeedInsertion(database).get({ rows: [feed] });
}

/** Inserts `feed`, or updates and resubscribes the feed that has its URL. */
export function upsertFeed(database: Database, feed: NewFeed): Promise<Feed> {
  return database
    .insert(feeds)
    .values(feed)
    .onConflictDoUpdate({ target: feeds.url, set: { subscribed: true, ...feed } })
    .returning()
    .get();
}

export async function updateFeeds(
  database: Database,
  ids: number[],
  changes: Partial<NewFeed>,
): Promise<void> {
  await database.update(feeds).set(changes).where(isAnyOf(feeds.id, ids));
}

/** Deletes feeds. One with protected articles or queued episodes stays, unsubscribed, for them. */
export function deleteFeeds(database: Database, ids: number[]): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .delete(articles)
      .where(and(isAnyOf(articles.feedId, ids), not(isProtectedArticle)));
    await transaction
      .delete(episodes)
      .where(and(isAnyOf(episodes.feedId, ids), not(isInQueue('episode', episodes.id))));
    await updateFeeds(transaction, ids, {
      ...NO_CHANGE_DETECTION,
      lastFetched: null,
      subscribed: false,
      folderId: null,
    });
    await transaction
      .delete(feeds)
      .where(
        and(
          isAnyOf(feeds.id, ids),
          notExists(transaction.select().from(articles).where(eq(articles.feedId, feeds.id))),
          notExists(transaction.select().from(episodes).where(eq(episodes.feedId, feeds.id))),
        ),
      );
  });
}

export type FeedListItem = Pick<Feed, 'id' | 'title' | 'imageUrl' | 'folderId' | 'showsOnHome'>;

/** Lists the subscribed feeds that have articles, without the columns that each refresh changes. */
export function listArticleFeeds(database: Database): Promise<FeedListItem[]> {
  const isShowWithPosts = and(
    eq(feeds.kind, 'podcast'),
    exists(
      database.select({ id: articles.id }).from(articles).where(eq(articles.feedId, feeds.id)),
    ),
  );
  const hasArticles = or(notInArray(feeds.kind, ['podcast', 'manual']), isShowWithPosts);
  return database
    .select({
      id: feeds.id,
      title: feeds.title,
      imageUrl: feeds.imageUrl,
      folderId: feeds.folderId,
      showsOnHome: feeds.showsOnHome,
    })
    .from(feeds)
    .where(and(eq(feeds.subscribed, true), hasArticles))
    .orderBy(TITLE_ORDER);
}

/** Includes the unsubscribed feeds that remain for their protected articles. */
export function listAllFeeds(database: Database): Promise<Feed[]> {
  return database.select().from(feeds);
}

export function listAccountFeeds(database: Database, accountId: number): Promise<Feed[]> {
  return database.select().from(feeds).where(eq(feeds.accountId, accountId));
}

type LinkedFeed = Pick<Feed, 'id' | 'remoteId' | 'kind' | 'prunedThrough'>;

export function listFeedsByRemoteId(
  database: Database,
  accountId: number,
  remoteIds: string[],
): Promise<LinkedFeed[]> {
  const { id, remoteId, kind, prunedThrough } = feeds;
  return database
    .select({ id, remoteId, kind, prunedThrough })
    .from(feeds)
    .where(and(eq(feeds.accountId, accountId), isAnyOf(remoteId, remoteIds)));
}

export type FailingFeed = Pick<Feed, 'id' | 'title' | 'imageUrl' | 'errorCode' | 'failingSince'>;

/** Lists the followed feeds that the phone itself fetches and whose last refresh failed. */
export function listFailingFeeds(database: Database): Promise<FailingFeed[]> {
  const { id, title, imageUrl, errorCode, failingSince } = feeds;
  const isFetchedByDevice = or(isNull(feeds.accountId), eq(feeds.kind, 'podcast'));
  return database
    .select({ id, title, imageUrl, errorCode, failingSince })
    .from(feeds)
    .where(and(eq(feeds.subscribed, true), isNotNull(errorCode), isFetchedByDevice))
    .orderBy(TITLE_ORDER);
}

export interface FeedActivity {
  itemCount: number;
  newestTime: number;
}

/** Describes the articles and episodes that each feed has published after `startDate`. */
export async function getActivityByFeedId(
  database: Database,
  startDate: Date,
): Promise<Map<number, FeedActivity>> {
  const selectItems = (table: typeof articles | typeof episodes): SQL =>
    sql`select ${table.feedId} as id, ${table.publishedAt} as time
        from ${table} where ${gt(table.publishedAt, startDate)}`;
  const rows = await database.values<[number, number, number]>(
    sql`select id, count(*), max(time)
        from (${selectItems(articles)} union all ${selectItems(episodes)}) group by id`,
  );
  return new Map(rows.map(([id, itemCount, newestTime]) => [id, { itemCount, newestTime }]));
}

export async function setNextRefreshTimes(
  database: Database,
  times: { id: number; time: number }[],
): Promise<void> {
  await database
    .update(feeds)
    .set({ nextRefreshAt: sql`entry.value ->> 'time'` })
    .from(sql`json_each(${JSON.stringify(times)}) as entry`)
    .where(eq(feeds.id, sql`entry.value ->> 'id'`));
}
