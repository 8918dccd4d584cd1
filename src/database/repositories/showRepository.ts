import { and, desc, eq, max, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import type { Feed } from '../entities';
import { episodeDownloads, episodes, feeds, showPrefs } from '../schema';
import { getFeed } from './feedRepository';

type ShowPrefs = Omit<typeof showPrefs.$inferSelect, 'feedId'>;

export interface Show extends Feed, ShowPrefs {
  episodeCount: number;
}

export interface ShowListItem {
  feed: Feed;
  lastPublishedAt: Date | null;
}

const DEFAULT_PREFS: ShowPrefs = {
  speed: 1,
  oldestFirst: false,
  queuedThrough: null,
  skipStartSec: 0,
  skipEndSec: 0,
  downloadCount: 0,
};

export async function getShow(database: Database, feedId: number): Promise<Show | undefined> {
  const feed = await getFeed(database, feedId);
  const prefs = await database.select().from(showPrefs).where(eq(showPrefs.feedId, feedId)).get();
  const episodeCount = await database.$count(episodes, eq(episodes.feedId, feedId));
  return feed && { ...feed, ...(prefs ?? DEFAULT_PREFS), episodeCount };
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

/** Lists the shows that the user neither follows nor has a download of. */
export async function listUnusedShowIds(database: Database): Promise<number[]> {
  const downloadedShowIds = database
    .select({ id: episodes.feedId })
    .from(episodeDownloads)
    .innerJoin(episodes, eq(episodes.id, episodeDownloads.episodeId));
  const rows = await database
    .select({ id: feeds.id })
    .from(feeds)
    .where(
      and(
        eq(feeds.kind, 'podcast'),
        eq(feeds.subscribed, false),
        notInArray(feeds.id, downloadedShowIds),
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
