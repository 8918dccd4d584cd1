import { and, desc, eq, max, notInArray, type SQL, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../cachePreparedQuery';
import type { Database } from '../createDatabase';
import type { Feed } from '../entities';
import { articles, episodeDownloads, episodes, feeds, showPrefs } from '../schema';
import { type EpisodeToResume, findEpisodeToResume, hasPosition } from './episodeRepository';

export type ShowPrefs = Omit<typeof showPrefs.$inferSelect, 'feedId'>;

export interface Show extends Feed, ShowPrefs {
  episodeCount: number;
  /** At most `MAX_UNPLAYED_COUNT`. */
  unplayedCount: number;
  /** Whether the feed also has text posts. */
  hasArticles: boolean;
  /** Null if every episode has been played. */
  episodeToResume: EpisodeToResume | null;
}

export interface ShowListItem {
  feed: Feed;
  lastPublishedAt: Date | null;
}

const DEFAULT_PREFS: ShowPrefs = {
  speed: 1,
  oldestFirst: false,
  queueingEnabledAt: null,
  skipStartSec: 0,
  skipEndSec: 0,
  downloadCount: 0,
};

export async function getShowPrefs(database: Database, feedId: number): Promise<ShowPrefs> {
  const prefs = await database.select().from(showPrefs).where(eq(showPrefs.feedId, feedId)).get();
  return prefs ?? DEFAULT_PREFS;
}

/** Counting stops here, because a show's count is read again at each save of a position. */
export const MAX_UNPLAYED_COUNT = 1000;

/** For a query of `feeds`. */
function selectUnplayedCount(database: Database): SQL<number> {
  const unplayedEpisodes = database
    .select({ id: episodes.id })
    .from(episodes)
    .where(and(eq(episodes.feedId, feeds.id), eq(episodes.played, false)))
    .limit(MAX_UNPLAYED_COUNT);
  return sql`(select count(*) from ${unplayedEpisodes})`;
}

const prepareShowQuery = cachePreparedQuery((database) =>
  database
    .select({
      feed: feeds,
      prefs: showPrefs,
      episodeCount: database.$count(episodes, eq(episodes.feedId, feeds.id)),
      unplayedCount: selectUnplayedCount(database),
      hasArticles:
        sql`exists (select 1 from ${articles} where ${articles.feedId} = ${feeds.id})`.mapWith(
          Boolean,
        ),
    })
    .from(feeds)
    .leftJoin(showPrefs, eq(showPrefs.feedId, feeds.id))
    .where(eq(feeds.id, sql.placeholder('feedId')))
    .prepare(),
);

export async function getShow(database: Database, feedId: number): Promise<Show | undefined> {
  const row = await prepareShowQuery(database).get({ feedId });
  if (!row) return undefined;
  const { feed, prefs, ...totals } = row;
  const show = { ...feed, ...(prefs ?? DEFAULT_PREFS), ...totals };
  return { ...show, episodeToResume: (await findEpisodeToResume(database, feedId, show)) ?? null };
}

/** Maps the feed id of each stored show to its count of unplayed episodes. */
export async function countUnplayedEpisodes(database: Database): Promise<Record<number, number>> {
  const rows = await database
    .select({ id: feeds.id, count: selectUnplayedCount(database) })
    .from(feeds)
    .where(eq(feeds.kind, 'podcast'));
  return Object.fromEntries(rows.map(({ id, count }) => [id, count]));
}

export function findShowByAlias(database: Database, urlKey: string): Promise<Feed | undefined> {
  return database.select().from(feeds).where(eq(feeds.aliasUrlKey, urlKey)).get();
}

/** Lists the followed shows, the most recently updated first. */
export function listSubscribedShows(database: Database): Promise<ShowListItem[]> {
  const lastPublishedAt = sql`${database
    .select({ value: max(episodes.publishedAt) })
    .from(episodes)
    .where(eq(episodes.feedId, feeds.id))}`.mapWith(episodes.publishedAt);
  return database
    .select({ feed: feeds, lastPublishedAt })
    .from(feeds)
    .where(and(eq(feeds.kind, 'podcast'), eq(feeds.subscribed, true)))
    .orderBy(desc(lastPublishedAt), feeds.id);
}

/** Lists the unfollowed shows that have neither a download nor a started episode. */
export async function listUnusedShowIds(database: Database): Promise<number[]> {
  const downloadedShowIds = database
    .select({ id: episodes.feedId })
    .from(episodeDownloads)
    .innerJoin(episodes, eq(episodes.id, episodeDownloads.episodeId));
  const startedShowIds = database
    .select({ id: episodes.feedId })
    .from(episodes)
    .where(and(hasPosition, eq(episodes.played, false)));
  const rows = await database
    .select({ id: feeds.id })
    .from(feeds)
    .where(
      and(
        eq(feeds.kind, 'podcast'),
        eq(feeds.subscribed, false),
        notInArray(feeds.id, downloadedShowIds),
        notInArray(feeds.id, startedShowIds),
      ),
    );
  return rows.map(({ id }) => id);
}

export async function updateShowPrefs(
  database: Database,
  feedId: number,
  changes: Partial<ShowPrefs>,
): Promise<void> {
  await database
    .insert(showPrefs)
    .values({ feedId, ...changes })
    .onConflictDoUpdate({ target: showPrefs.feedId, set: changes });
}
