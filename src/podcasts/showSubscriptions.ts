import type { Database } from '../database/createDatabase';
import { listShowEpisodes } from '../database/repositories/episodeRepository';
import { deleteFeeds, updateFeeds } from '../database/repositories/feedRepository';
import { listUnusedShowIds, updateShowPrefs } from '../database/repositories/showRepository';
import type { FeedService } from '../feeds/createFeedService';
import { addSubscription, findSubscribedFeed } from '../feeds/storing/storeFeed';
import type { Feed } from '../types';
import { UserError } from '../utils/userError';

export interface ShowDependencies {
  database: Database;
  feeds: Pick<FeedService, 'previewFeed' | 'subscriptionsAdded'>;
}

export async function loadShow(dependencies: ShowDependencies, feedUrl: string): Promise<number> {
  const feed =
    (await findSubscribedFeed(dependencies.database, feedUrl)) ??
    (await storePreview(dependencies, feedUrl));
  if (feed?.kind !== 'podcast') throw new UserError('You already follow this feed in Sources.');
  return feed.id;
}

/** Stores the show unsubscribed, so that its episodes play, queue and download like any others. */
async function storePreview(
  { database, feeds }: ShowDependencies,
  feedUrl: string,
): Promise<Feed | undefined> {
  const { feed: fetched } = await feeds.previewFeed(feedUrl);
  if (fetched.kind !== 'podcast' && !fetched.items.some((item) => item.audioUrl)) {
    throw new UserError('This feed has no audio episodes.');
  }

  return database.transaction(async (transaction) => {
    const addedFeed = await addSubscription(transaction, { ...fetched, kind: 'podcast' }, {});
    // `feedUrl` can redirect to a feed that the user follows.
    if (!addedFeed) return findSubscribedFeed(transaction, fetched.url);
    await updateFeeds(transaction, [addedFeed.id], { subscribed: false });
    return addedFeed;
  });
}

export async function subscribeToShow(
  { database, feeds }: ShowDependencies,
  feedId: number,
): Promise<void> {
  await updateFeeds(database, [feedId], { subscribed: true });
  feeds.subscriptionsAdded.emit([feedId]);
}

/** Deletes the stored previews, except for their queued episodes and any show with a download. */
export async function deleteUnusedShows(database: Database): Promise<void> {
  const feedIds = await listUnusedShowIds(database);
  if (feedIds.length > 0) await deleteFeeds(database, feedIds);
}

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
