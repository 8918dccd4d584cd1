import { eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import type { Episode } from '../entities';
import { isUnfinishedItem } from '../queueConditions';
import { episodeDownloads, episodes } from '../schema';

type DownloadRow = typeof episodeDownloads.$inferSelect;

export type DownloadState = DownloadRow['state'];

export interface EpisodeDownload extends DownloadRow {
  episode: Pick<Episode, 'played' | 'positionSec'>;
  /** Whether the episode is the current or an upcoming item of the queue. */
  isQueued: boolean;
}

export function getDownload(
  database: Database,
  episodeId: number,
): Promise<DownloadRow | undefined> {
  return database
    .select()
    .from(episodeDownloads)
    .where(eq(episodeDownloads.episodeId, episodeId))
    .get();
}

/** Lists the downloads in the order of their requests. */
export function listDownloads(database: Database): Promise<EpisodeDownload[]> {
  const { played, positionSec } = episodes;
  return database
    .select({
      ...getTableColumns(episodeDownloads),
      episode: { played, positionSec },
      isQueued: isUnfinishedItem('episode', episodes.id).mapWith(Boolean),
    })
    .from(episodeDownloads)
    .innerJoin(episodes, eq(episodes.id, episodeDownloads.episodeId))
    .orderBy(episodeDownloads.id);
}

/** Makes the episode's download pending, unless it is complete. */
export async function upsertDownload(
  database: Database,
  download: typeof episodeDownloads.$inferInsert,
): Promise<void> {
  await database
    .insert(episodeDownloads)
    .values(download)
    .onConflictDoUpdate({
      target: episodeDownloads.episodeId,
      set: {
        state: 'pending',
        allowsMobileData: sql`${episodeDownloads.allowsMobileData} or excluded.allows_mobile_data`,
        isAutomatic: sql`${episodeDownloads.isAutomatic} and excluded.is_automatic`,
      },
      setWhere: ne(episodeDownloads.state, 'complete'),
    });
}

export async function updateDownloads(
  database: Database,
  ids: number[],
  changes: Partial<DownloadRow>,
): Promise<void> {
  if (ids.length === 0) return;
  await database.update(episodeDownloads).set(changes).where(isAnyOf(episodeDownloads.id, ids));
}

export async function retryFailedDownloads(database: Database): Promise<void> {
  await database
    .update(episodeDownloads)
    .set({ state: 'pending' })
    .where(eq(episodeDownloads.state, 'failed'));
}

export async function deleteDownloads(database: Database, episodeIds: number[]): Promise<void> {
  await database.delete(episodeDownloads).where(isAnyOf(episodeDownloads.episodeId, episodeIds));
}

/** Like `deleteDownloads`, and keeps the episodes from being downloaded automatically. */
export function declineDownloads(database: Database, episodeIds: number[]): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .update(episodes)
      .set({ isDownloadDeclined: true })
      .where(isAnyOf(episodes.id, episodeIds));
    await deleteDownloads(transaction, episodeIds);
  });
}
