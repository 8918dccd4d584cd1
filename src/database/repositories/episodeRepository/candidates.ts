import { and, desc, eq, exists, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import type { Episode } from '../../entities';
import { episodes, feeds, showPrefs } from '../../schema';
import { hasPosition } from './lists';

/** Returns the ids of the unplayed episodes that await queueing, oldest first, and clears the flag. */
export async function takeEpisodesToQueue(database: Database): Promise<number[]> {
  // SQLite uses a partial index only for its exact condition, without a bound parameter.
  const isAwaiting = sql`${episodes.awaitsQueueing}`;
  const rows = await database
    .select({ id: episodes.id, played: episodes.played })
    .from(episodes)
    .where(isAwaiting)
    .orderBy(episodes.publishedAt);
  if (rows.length > 0) {
    await database.update(episodes).set({ awaitsQueueing: false }).where(isAwaiting);
  }
  return rows.filter(({ played }) => !played).map(({ id }) => id);
}

/** Lists the newest `downloadCount` episodes of each followed show. */
export async function listNewestEpisodes(
  database: Database,
): Promise<Pick<Episode, 'id' | 'played' | 'isDownloadDeclined'>[]> {
  const shows = await database
    .select({ feedId: showPrefs.feedId, downloadCount: showPrefs.downloadCount })
    .from(showPrefs)
    .innerJoin(feeds, eq(feeds.id, showPrefs.feedId))
    .where(and(eq(feeds.subscribed, true), gt(showPrefs.downloadCount, 0)));
  const { id, played, isDownloadDeclined } = episodes;
  const lists = shows.map(({ feedId, downloadCount }) =>
    database
      .select({ id, played, isDownloadDeclined })
      .from(episodes)
      .where(eq(episodes.feedId, feedId))
      .orderBy(desc(episodes.publishedAt), desc(id))
      .limit(downloadCount),
  );
  return (await Promise.all(lists)).flat();
}

/** Finds the newest unplayed episode of the matching followed shows, preferring a started one. */
export async function findEpisodeToPlay(
  database: Database,
  { feedId, folderId }: { feedId?: number; folderId?: number },
): Promise<{ id: number } | undefined> {
  const isMatchingShow = and(
    eq(feeds.subscribed, true),
    feedId === undefined ? undefined : eq(feeds.id, feedId),
    folderId === undefined ? undefined : eq(feeds.folderId, folderId),
  );
  const isUnplayedInShow = and(eq(episodes.feedId, feeds.id), eq(episodes.played, false));
  const findNewest = (condition: SQL | undefined): Promise<{ id: number } | undefined> =>
    database
      .select({ id: episodes.id })
      .from(episodes)
      .where(condition)
      .orderBy(desc(episodes.publishedAt))
      .limit(1)
      .get();

  const hasMatchingShow = exists(
    database.select({ id: feeds.id }).from(feeds).where(and(isMatchingShow, isUnplayedInShow)),
  );
  const startedEpisode = await findNewest(and(hasPosition, hasMatchingShow));
  if (startedEpisode) return startedEpisode;

  // One index search for each show replaces a sort of every episode.
  const newestId = sql`(select ${episodes.id} from ${episodes} where ${isUnplayedInShow}
    order by ${episodes.publishedAt} desc limit 1)`;
  return findNewest(
    inArray(episodes.id, sql`(select ${newestId} from ${feeds} where ${isMatchingShow})`),
  );
}
