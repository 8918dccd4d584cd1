import { addDays } from 'date-fns/addDays';
import type { CoreServices } from '../core/createCoreServices';
import { updateFeeds } from '../database/repositories/feedRepository';
import type { Feed } from '../types';
import { addSiteIcon } from './discovery/addSiteIcon';
import { FeedError, returnFeedError } from './feedError';
import { createRequestLimiter } from './fetching/createRequestLimiter';
import { fetchFeed } from './fetching/fetchFeed';
import { getSuccessState, isWaitingForRetry } from './storing/fetchState';
import { reloadSubscribedFeed, updateSubscription } from './storing/storeFeed';

type Dependencies = Pick<CoreServices, 'database' | 'httpClient' | 'networkMonitor'>;

/** Fetches what a sync service does not report of its `feeds`: kind, image, language, episodes. */
export async function identifyFeeds(dependencies: Dependencies, feeds: Feed[]): Promise<void> {
  const limitRequest = createRequestLimiter();
  await Promise.all(
    feeds
      .filter((feed) => !isWaitingForRetry(feed))
      .map((feed) => limitRequest(feed.url, () => identifyFeed(dependencies, feed))),
  );
}

async function identifyFeed(dependencies: Dependencies, feed: Feed): Promise<void> {
  const { database, httpClient, networkMonitor } = dependencies;
  const result = await fetchFeed(httpClient, feed.url).catch(returnFeedError);
  if (result instanceof FeedError) {
    if (!networkMonitor.getState().isOnline) return;
    // No error is recorded, because the service may reach a feed that the phone cannot.
    return updateFeeds(database, [feed.id], { retryAfter: addDays(new Date(), 1) });
  }
  const fetched = await addSiteIcon(httpClient, result);
  await database.transaction(async (transaction) => {
    const currentFeed = await reloadSubscribedFeed(transaction, feed);
    if (!currentFeed) return;
    await updateSubscription(transaction, currentFeed, fetched);
    await updateFeeds(transaction, [feed.id], getSuccessState());
  });
}
