import { eq } from 'drizzle-orm';
import type { Episode } from '../../types';
import type { Database } from '../createDatabase';
import { episodes, showPrefs } from '../schema';

type EpisodeProgress = Pick<Episode, 'positionSec'> &
  Partial<Pick<Episode, 'durationSec' | 'played'>>;

export function getEpisode(database: Database, id: number): Promise<Episode | undefined> {
  return database.select().from(episodes).where(eq(episodes.id, id)).get();
}

export async function saveEpisodeProgress(
  database: Database,
  id: number,
  progress: EpisodeProgress,
): Promise<void> {
  await database.update(episodes).set(progress).where(eq(episodes.id, id));
}

export async function setShowSpeed(
  database: Database,
  feedId: number,
  speed: number,
): Promise<void> {
  await database
    .insert(showPrefs)
    .values({ feedId, speed })
    .onConflictDoUpdate({ target: showPrefs.feedId, set: { speed } });
}
