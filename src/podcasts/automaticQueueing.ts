import type { Database } from '../database/createDatabase';
import { listEpisodesToQueue, listShowEpisodes } from '../database/repositories/episodeRepository';
import { updateShowPrefs } from '../database/repositories/showRepository';
import { appendItems } from '../queue/queueEdits';

/** Enabling it queues none of the episodes that the show already has. */
export async function setAutomaticQueueing(
  database: Database,
  feedId: number,
  isEnabled: boolean,
): Promise<void> {
  const [newestEpisode] = await listShowEpisodes(database, feedId, { oldestFirst: false });
  const queuedThrough = isEnabled ? (newestEpisode?.publishedAt ?? new Date()) : null;
  await updateShowPrefs(database, feedId, { queuedThrough });
}

export function queueNewEpisodes(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    const newEpisodes = await listEpisodesToQueue(transaction);
    await appendItems(
      transaction,
      newEpisodes.map(({ id }) => ({ refType: 'episode', refId: id })),
    );
    for (const { feedId, publishedAt } of newEpisodes) {
      await updateShowPrefs(transaction, feedId, { queuedThrough: publishedAt });
    }
  });
}
