import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import { listSubscribedFeeds, updateFeeds } from '../database/repositories/feedRepository';
import type { Feed } from '../types';
import { addSiteIcon } from './discovery/addSiteIcon';
import { type FeedError, rethrowUnlessFeedError } from './feedError';
import { createRequestLimiter } from './fetching/createRequestLimiter';
import { type Download, downloadDocument } from './fetching/downloadDocument';
import { type FetchDependencies, type FetchedFeed, parseDownload } from './fetching/fetchFeed';
import { hashBytes } from './fetching/hashBytes';
import { type ProgressStore, trackProgress } from './progressStore';
import { getFailureState, getSuccessState, isWaitingForRetry } from './storing/fetchState';
import { findStoredFeed } from './storing/findFeed';
import { isSuppliedBySync, reloadSubscribedFeed, updateSubscription } from './storing/storeFeed';

type Dependencies = FetchDependencies & Pick<CoreServices, 'database' | 'networkMonitor'>;

/** Refreshes every feed that is due. A publisher's failure is recorded on its feed, not thrown. */
export async function refreshFeeds(
  dependencies: Dependencies,
  progressStore: ProgressStore,
): Promise<void> {
  if (!dependencies.networkMonitor.getState().isOnline) return;
  const limitRequest = createRequestLimiter();
  const feeds = await listSubscribedFeeds(dependencies.database);
  const tasks = feeds
    .filter((feed) => !isSuppliedBySync(feed) && !isWaitingForRetry(feed))
    .map((feed) => limitRequest(feed.url, () => refreshFeed(dependencies, feed)));
  await trackProgress(progressStore, tasks);
}

/** Returns the publisher's failure, or null. */
export async function refreshFeed(
  dependencies: Dependencies,
  feed: Feed,
): Promise<FeedError | null> {
  const { database, httpClient, networkMonitor } = dependencies;
  try {
    const download = await downloadDocument(httpClient, feed.url, { validators: feed });
    const isUnchanged = download.isNotModified || hashBytes(download.bytes) === feed.contentHash;
    let fetched = isUnchanged ? null : await parseDownload(dependencies, download);
    if (fetched && !feed.lastFetched) fetched = await addSiteIcon(httpClient, fetched);
    await database.transaction((transaction) => storeRefresh(transaction, feed, download, fetched));
    return null;
  } catch (error) {
    const feedError = rethrowUnlessFeedError(error);
    // A connection that was lost during the refresh is no fault of the feed.
    if (networkMonitor.getState().isOnline) {
      await updateFeeds(database, [feed.id], getFailureState(feedError, feed.failingSince));
    }
    return feedError;
  }
}

/** Runs in one transaction: validators stored without their items would hide those items. */
async function storeRefresh(
  database: Database,
  requestedFeed: Feed,
  download: Download,
  fetched: FetchedFeed | null,
): Promise<void> {
  const feed = await reloadSubscribedFeed(database, requestedFeed);
  if (!feed) return;

  if (fetched) await updateSubscription(database, feed, fetched);
  await updateFeeds(database, [feed.id], {
    ...getSuccessState(),
    ...(download.isNotModified ? {} : download.validators),
    url: await chooseFeedUrl(database, feed, download.permanentUrl),
  });
}

/** Adopts a permanent redirect, unless an account owns the URL or another feed has the target. */
async function chooseFeedUrl(database: Database, feed: Feed, targetUrl: string): Promise<string> {
  if (targetUrl === feed.url || feed.accountId !== null) return feed.url;
  const targetFeed = await findStoredFeed(database, targetUrl);
  return targetFeed && targetFeed.id !== feed.id ? feed.url : targetUrl;
}
