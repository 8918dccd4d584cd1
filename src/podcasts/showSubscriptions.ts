import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import {
  deleteFeeds,
  getFeed,
  NO_CHANGE_DETECTION,
  updateFeeds,
} from '../database/repositories/feedRepository';
import { findShowByAlias, listUnusedShowIds } from '../database/repositories/showRepository';
import type { FeedService } from '../feeds/createFeedService';
import type { FetchDependencies, FetchedFeed } from '../feeds/fetching/fetchFeed';
import { refreshFeed } from '../feeds/refreshFeeds';
import { findStoredFeed, findSubscribedFeed } from '../feeds/storing/findFeed';
import { addSubscription } from '../feeds/storing/storeFeed';
import type { Feed } from '../types';
import { getUrlKey } from '../utils/urlKeys';
import { UserError } from '../utils/userError';

export interface ShowDependencies
  extends FetchDependencies, Pick<CoreServices, 'database' | 'networkMonitor'> {
  feeds: Pick<FeedService, 'previewFeed' | 'subscriptionsAdded'>;
}

export async function loadShow(dependencies: ShowDependencies, feedUrl: string): Promise<number> {
  const feed = await findOrPreviewFeed(dependencies, feedUrl);
  if (feed?.kind !== 'podcast') throw new UserError('You already follow this feed in Sources.');
  return feed.id;
}

async function findOrPreviewFeed(
  dependencies: ShowDependencies,
  feedUrl: string,
): Promise<Feed | undefined> {
  const { database } = dependencies;
  const storedFeed =
    (await findStoredFeed(database, feedUrl)) ??
    (await findShowByAlias(database, getUrlKey(feedUrl)));
  if (storedFeed?.subscribed) return storedFeed;
  try {
    return await storePreview(dependencies, feedUrl);
  } catch (error) {
    // An earlier preview still has its downloads and positions.
    if (error instanceof UserError && storedFeed?.kind === 'podcast') return storedFeed;
    throw error;
  }
}

/** Stores the show unsubscribed, so that its episodes play, queue and download like any others. */
async function storePreview(
  { database, feeds }: ShowDependencies,
  feedUrl: string,
): Promise<Feed | undefined> {
  const { feed: fetched } = await feeds.previewFeed(feedUrl);
  const items = fetched.items.filter((item) => item.audioUrl);
  if (fetched.kind !== 'podcast' && items.length === 0) {
    throw new UserError('This feed has no audio episodes.');
  }

  // Text posts become articles only after a subscription, which must then parse the feed again.
  const hasTextPosts = items.length < fetched.items.length;
  const show: FetchedFeed = {
    ...fetched,
    ...(hasTextPosts && NO_CHANGE_DETECTION),
    kind: 'podcast',
    items,
  };
  const aliasUrlKey = getUrlKey(feedUrl);
  return database.transaction(async (transaction) => {
    // `feedUrl` can redirect to a feed that the user follows.
    const followedFeed = await findSubscribedFeed(transaction, show.url);
    const feed = followedFeed ?? (await addSubscription(transaction, show, {}));
    if (!feed) return undefined;
    await updateFeeds(transaction, [feed.id], {
      subscribed: followedFeed !== undefined,
      aliasUrlKey: aliasUrlKey === getUrlKey(feed.url) ? feed.aliasUrlKey : aliasUrlKey,
    });
    return feed;
  });
}

export async function subscribeToShow(
  dependencies: ShowDependencies,
  feedId: number,
): Promise<void> {
  const { database, feeds } = dependencies;
  await updateFeeds(database, [feedId], { subscribed: true });
  const feed = await getFeed(database, feedId);
  if (feed?.contentHash === null) await refreshFeed(dependencies, feed);
  feeds.subscriptionsAdded.emit([feedId]);
}

/** Deletes the stored previews, except for their queued episodes and any show with a download. */
export async function deleteUnusedShows(database: Database): Promise<void> {
  const feedIds = await listUnusedShowIds(database);
  if (feedIds.length > 0) await deleteFeeds(database, feedIds);
}
