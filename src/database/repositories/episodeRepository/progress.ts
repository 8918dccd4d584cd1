import { and, eq, inArray, not, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import type { Episode } from '../../entities';
import { isUnfinishedItem } from '../../queueConditions';
import { episodes, queueItems } from '../../schema';

type EpisodeProgress = Partial<Pick<Episode, 'positionSec' | 'durationSec' | 'played'>>;

/** Does nothing if the episode is played and has left the queue, so a late save cannot undo that. */
export async function saveEpisodeProgress(
  database: Database,
  id: number,
  progress: EpisodeProgress,
): Promise<void> {
  const isInProgress = or(not(episodes.played), isUnfinishedItem('episode', episodes.id));
  await database
    .update(episodes)
    .set({ ...progress, lastPlayedAt: new Date() })
    .where(and(eq(episodes.id, id), isInProgress));
}

/** Makes a played episode start from its beginning. An unplayed one keeps its position. */
export async function rewindPlayedEpisode(database: Database, id: number): Promise<void> {
  await database
    .update(episodes)
    .set({ positionSec: 0 })
    .where(and(eq(episodes.id, id), eq(episodes.played, true)));
}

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

function markMatchingEpisodesPlayed(database: Database, condition: SQL): Promise<void> {
  return database.transaction(async (transaction) => {
    const episodeIds = transaction.select({ id: episodes.id }).from(episodes).where(condition);
    await transaction.update(episodes).set({ played: true, positionSec: 0 }).where(condition);
    await transaction
      .delete(queueItems)
      .where(and(eq(queueItems.refType, 'episode'), inArray(queueItems.refId, episodeIds)));
  });
}
