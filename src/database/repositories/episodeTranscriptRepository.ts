import { and, eq, not, notInArray } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import { isUnfinishedItem } from '../queueConditions';
import { episodeDownloads, episodes, episodeTranscripts } from '../schema';

type TranscriptRow = typeof episodeTranscripts.$inferSelect;

export function getStoredTranscript(
  database: Database,
  episodeId: number,
): Promise<TranscriptRow | undefined> {
  return database
    .select()
    .from(episodeTranscripts)
    .where(eq(episodeTranscripts.episodeId, episodeId))
    .get();
}

/** Does nothing if the episode has been deleted. */
export function saveTranscript(database: Database, row: TranscriptRow): Promise<void> {
  return database.transaction(async (transaction) => {
    if ((await transaction.$count(episodes, eq(episodes.id, row.episodeId))) === 0) return;
    await transaction
      .insert(episodeTranscripts)
      .values(row)
      .onConflictDoUpdate({ target: episodeTranscripts.episodeId, set: row });
  });
}

/** Deletes the transcripts of the episodes that are neither queued nor downloaded. */
export async function deleteUnusedTranscripts(database: Database): Promise<void> {
  const { episodeId } = episodeTranscripts;
  const downloadedIds = database.select({ id: episodeDownloads.episodeId }).from(episodeDownloads);
  await database
    .delete(episodeTranscripts)
    .where(and(notInArray(episodeId, downloadedIds), not(isUnfinishedItem('episode', episodeId))));
}
