import { and, eq } from 'drizzle-orm';
import type { Episode } from '../../types';
import type { Database } from '../createDatabase';
import { episodes } from '../schema';
import { updateShowPrefs } from './showRepository';

type EpisodeProgress = Partial<Pick<Episode, 'positionSec' | 'durationSec' | 'played'>>;

export function getEpisode(database: Database, id: number): Promise<Episode | undefined> {
  return database.select().from(episodes).where(eq(episodes.id, id)).get();
}

export async function saveEpisodeProgress(
  database: Database,
  id: number,
  progress: EpisodeProgress,
): Promise<void> {
  await database
    .update(episodes)
    .set({ ...progress, lastPlayedAt: new Date() })
    .where(eq(episodes.id, id));
}

/** Makes a played episode start from its beginning. An unplayed one keeps its position. */
export async function rewindPlayedEpisode(database: Database, id: number): Promise<void> {
  await database
    .update(episodes)
    .set({ positionSec: 0 })
    .where(and(eq(episodes.id, id), eq(episodes.played, true)));
}

export function setShowSpeed(database: Database, feedId: number, speed: number): Promise<void> {
  return updateShowPrefs(database, feedId, { speed });
}
