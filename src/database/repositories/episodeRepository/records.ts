import { eq } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import type { Episode } from '../../entities';
import { type Chapter, episodes } from '../../schema';
import { selectRows } from '../../selectRows';

export type NewEpisode = typeof episodes.$inferInsert;

export function getEpisode(database: Database, id: number): Promise<Episode | undefined> {
  return database.select().from(episodes).where(eq(episodes.id, id)).get();
}

export function listKnownEpisodes(database: Database, feedId: number): Promise<Episode[]> {
  return database.select().from(episodes).where(eq(episodes.feedId, feedId));
}

export async function insertEpisodes(database: Database, newEpisodes: NewEpisode[]): Promise<void> {
  await database.insert(episodes).select(selectRows(episodes, newEpisodes)).onConflictDoNothing();
}

export async function updateEpisode(
  database: Database,
  id: number,
  changes: Partial<NewEpisode>,
): Promise<void> {
  await database.update(episodes).set(changes).where(eq(episodes.id, id));
}

export async function saveChapters(
  database: Database,
  id: number,
  chapters: Chapter[],
): Promise<void> {
  await database.update(episodes).set({ chapters }).where(eq(episodes.id, id));
}
