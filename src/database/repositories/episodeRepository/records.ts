import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import type { Episode } from '../../entities';
import { type Chapter, episodes } from '../../schema';
import { selectRows } from '../../selectRows';

export type EpisodeIdentity = Pick<Episode, 'guid' | 'title' | 'audioUrl' | 'publishedAt'>;

export type NewEpisode = typeof episodes.$inferInsert;

export function getEpisode(database: Database, id: number): Promise<Episode | undefined> {
  return database.select().from(episodes).where(eq(episodes.id, id)).get();
}

export function listKnownEpisodes(database: Database, feedId: number): Promise<EpisodeIdentity[]> {
  const { guid, title, audioUrl, publishedAt } = episodes;
  return database
    .select({ guid, title, audioUrl, publishedAt })
    .from(episodes)
    .where(eq(episodes.feedId, feedId));
}

/** Inserts `newEpisodes`. Of an episode that is already stored, only the audio URL changes. */
export async function upsertEpisodes(database: Database, newEpisodes: NewEpisode[]): Promise<void> {
  await database
    .insert(episodes)
    .select(selectRows(episodes, newEpisodes))
    .onConflictDoUpdate({
      target: [episodes.feedId, episodes.guid],
      set: { audioUrl: sql`excluded.audio_url` },
    });
}

export async function saveChapters(
  database: Database,
  id: number,
  chapters: Chapter[],
): Promise<void> {
  await database.update(episodes).set({ chapters }).where(eq(episodes.id, id));
}
