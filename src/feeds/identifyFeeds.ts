import type { CoreServices } from '../core/createCoreServices';
import { updateFeeds } from '../database/repositories/feedRepository';
import type { Feed } from '../types';
import { getRetryDelayMs } from '../utils/retryPolicy';
import { addSiteIcon } from './discovery/addSiteIcon';
import { FeedError, rethrowUnlessFeedError } from './feedError';
import { createRequestLimiter } from './fetching/createRequestLimiter';
import { type FetchDependencies, fetchFeed } from './fetching/fetchFeed';
import { MAX_RETRY_AFTER_MS } from './limits';
import { getFailureState, getSuccessState, isWaitingForRetry } from './storing/fetchState';
import { reloadSubscribedFeed } from './storing/findFeed';
import { updateSubscription } from './storing/storeFeed';

type Dependencies = FetchDependencies & Pick<CoreServices, 'database' | 'networkMonitor'>;

export interface FeedRedirect {
  feed: Feed;
  targetUrl: string;
}

/**
 * Fetches what a sync service does not report of its `feeds`: kind, image, language and episodes.
 * Returns the permanent redirects among them.
 */
export async function identifyFeeds(
  dependencies: Dependencies,
  feeds: Feed[],
): Promise<FeedRedirect[]> {
  const limitRequest = createRequestLimiter();
  const tasks = feeds
    .filter((feed) => !isWaitingForRetry(feed))
    .map(async (feed) => ({
      feed,
      targetUrl: await limitRequest(feed.url, () => identifyFeed(dependencies, feed)),
    }));
  return (await Promise.all(tasks)).filter(({ feed, targetUrl }) => targetUrl !== feed.url);
}

/** Returns the feed's URL after any permanent redirect. */
async function identifyFeed(dependencies: Dependencies, feed: Feed): Promise<string> {
  const { database, httpClient, networkMonitor } = dependencies;
  const result = await fetchFeed(dependencies, feed.url).catch(rethrowUnlessFeedError);
  if (result instanceof FeedError) {
    // No error is recorded, because the service may reach a feed that the phone cannot.
    if (networkMonitor.getState().isOnline) {
      await updateFeeds(database, [feed.id], getRetryState(result, feed));
    }
    return feed.url;
  }
  const fetched = await addSiteIcon(httpClient, result);
  await database.transaction(async (transaction) => {
    const currentFeed = await reloadSubscribedFeed(transaction, feed);
    if (!currentFeed) return;
    await updateSubscription(transaction, currentFeed, fetched, getSuccessState());
  });
  return fetched.url;
}

function getRetryState(error: FeedError, feed: Feed): Pick<Feed, 'failureCount' | 'retryAfter'> {
  const { failureCount, retryAfter } = getFailureState(error, feed);
  const delayMs = Math.min(getRetryDelayMs(failureCount), MAX_RETRY_AFTER_MS);
  return { failureCount, retryAfter: retryAfter ?? new Date(Date.now() + delayMs) };
}
