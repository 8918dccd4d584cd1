import { and, eq, not, or } from 'drizzle-orm';
import type { Episode } from '../../types';
import type { Database } from '../createDatabase';
import { isUnfinishedItem } from '../queueConditions';
import { episodes } from '../schema';

type EpisodeProgress = Partial<Pick<Episode, 'positionSec' | 'durationSec' | 'played'>>;

export function getEpisode(database: Database, id: number): Promise<Episode | undefined> {
  return database.select().from(episodes).where(eq(episodes.id, id)).get();
}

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
