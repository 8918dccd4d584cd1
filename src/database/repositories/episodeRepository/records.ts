import { eq } from 'drizzle-orm';
import { hasLogin, inheritLogin } from '../../../utils/urlLogins';
import type { Database } from '../../createDatabase';
import type { Episode } from '../../entities';
import { episodes, feeds } from '../../schema';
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

/** Like `getEpisode`, with the login of a private show in each URL that is on the feed's host. */
export async function getEpisodeWithLogin(
  database: Database,
  id: number,
): Promise<Episode | undefined> {
  const row = await database
    .select({ episode: episodes, feedUrl: feeds.url })
    .from(episodes)
    .innerJoin(feeds, eq(feeds.id, episodes.feedId))
    .where(eq(episodes.id, id))
    .get();
  if (!row || !hasLogin(row.feedUrl)) return row?.episode;
  const { episode, feedUrl } = row;
  return {
    ...episode,
    audioUrl: inheritLogin(episode.audioUrl, feedUrl),
    chaptersUrl: episode.chaptersUrl && inheritLogin(episode.chaptersUrl, feedUrl),
    transcriptUrl: episode.transcriptUrl && inheritLogin(episode.transcriptUrl, feedUrl),
  };
}
