import { sortBy } from 'es-toolkit/array';
import { z } from 'zod/v3';
import type { CoreServices } from '../core/createCoreServices';
import { getEpisodeWithLogin, updateEpisode } from '../database/repositories/episodeRepository';
import type { Chapter } from '../database/schema';
import { FeedError } from '../feeds/feedError';
import { downloadDocument } from '../feeds/fetching/downloadDocument';

/** The JSON chapters format of Podcasting 2.0. `toc: false` marks an entry that is not listed. */
const chaptersSchema = z.object({
  chapters: z.array(
    z.object({
      startTime: z.number().finite().nonnegative(),
      title: z.string().nullish(),
      toc: z.boolean().nullish(),
    }),
  ),
});

const PUBLISHER_ERROR_TYPES = [FeedError, SyntaxError, z.ZodError];

function parseChapters(bytes: Uint8Array): Chapter[] {
  const file = chaptersSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  const chapters = file.chapters.flatMap(({ startTime, title, toc }) =>
    title && toc !== false ? { title, startSec: startTime } : [],
  );
  return sortBy(chapters, ['startSec']);
}

/**
 * Returns the stored chapters, or fetches and stores those that the feed links to. If that file is
 * unreachable or invalid, the episode plays without chapters and the next call tries again.
 */
export async function loadChapters(
  { database, httpClient }: Pick<CoreServices, 'database' | 'httpClient'>,
  episodeId: number,
): Promise<Chapter[]> {
  const episode = await getEpisodeWithLogin(database, episodeId);
  if (episode?.chapters) return episode.chapters;
  if (!episode?.chaptersUrl) return [];

  try {
    const { bytes } = await downloadDocument(httpClient, episode.chaptersUrl);
    const chapters = parseChapters(bytes);
    await updateEpisode(database, episodeId, { chapters });
    return chapters;
  } catch (error) {
    if (PUBLISHER_ERROR_TYPES.some((errorType) => error instanceof errorType)) return [];
    throw error;
  }
}
