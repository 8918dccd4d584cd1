import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import { type Chapter, episodes, queueItems } from '../schema';

/** Also resets the position and removes the episode from the queue. */
export function markEpisodePlayed(database: Database, id: number): Promise<void> {
  return markMatchingEpisodesPlayed(database, eq(episodes.id, id));
}

export function markShowPlayed(database: Database, feedId: number): Promise<void> {
  return markMatchingEpisodesPlayed(database, eq(episodes.feedId, feedId));
}

export async function markEpisodeUnplayed(database: Database, id: number): Promise<void> {
  await database.update(episodes).set({ played: false, positionSec: 0 }).where(eq(episodes.id, id));
}

export async function saveChapters(
  database: Database,
  id: number,
  chapters: Chapter[],
): Promise<void> {
  await database.update(episodes).set({ chapters }).where(eq(episodes.id, id));
}

function markMatchingEpisodesPlayed(database: Database, condition: SQL): Promise<void> {
  return database.transaction(async (transaction) => {
    const episodeIds = transaction.select({ id: episodes.id }).from(episodes).where(condition);
    await transaction.update(episodes).set({ played: true, positionSec: 0 }).where(condition);
    await transaction
      .delete(queueItems)
      .where(and(eq(queueItems.refType, 'episode'), inArray(queueItems.refId, episodeIds)));
  });
}
