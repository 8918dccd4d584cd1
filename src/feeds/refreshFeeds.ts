import { isEqual } from 'es-toolkit/predicate';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import { listSubscribedFeeds, updateFeeds } from '../database/repositories/feedRepository';
import type { Feed } from '../types';
import { getRetryDelayMs } from '../utils/retryPolicy';
import { getUrlKey } from '../utils/urlKeys';
import { addSiteIcon } from './discovery/addSiteIcon';
import { type FeedError, rethrowUnlessFeedError } from './feedError';
import { createRequestLimiter } from './fetching/createRequestLimiter';
import { type Download, downloadDocument, type Validators } from './fetching/downloadDocument';
import { type FetchDependencies, type FetchedFeed, parseDownload } from './fetching/fetchFeed';
import { hashBytes } from './fetching/hashBytes';
import { type ProgressStore, trackProgress } from './progressStore';
import { deferFeeds, type Deferral, isDeferred } from './refreshSchedule';
import {
  getFailureState,
  getSuccessState,
  isWaitingForRetry,
  NO_FAILURE,
} from './storing/fetchState';
import { findStoredFeed, reloadSubscribedFeed } from './storing/findFeed';
import { isSuppliedBySync, updateSubscription } from './storing/storeFeed';

type Dependencies = FetchDependencies & Pick<CoreServices, 'database' | 'networkMonitor'>;

interface RefreshResult extends Deferral {
  /** The publisher's failure, if any. */
  error: FeedError | null;
}

/**
 * Refreshes the followed feeds, in the background only those that are due. A publisher's failure is
 * recorded on its feed, not thrown.
 */
export async function refreshFeeds(
  dependencies: Dependencies,
  progressStore: ProgressStore,
  { isBackground }: { isBackground: boolean },
): Promise<void> {
  if (!dependencies.networkMonitor.getState().isOnline) return;
  const startTime = Date.now();
  const limitRequest = createRequestLimiter();
  const feeds = await listSubscribedFeeds(dependencies.database);
  const tasks = feeds
    .filter((feed) => !isSuppliedBySync(feed) && !isWaitingForRetry(feed))
    .filter((feed) => !isBackground || !isDeferred(feed))
    .map((feed) => limitRequest(feed.url, () => refreshFeed(dependencies, feed)));
  await deferFeeds(dependencies.database, await trackProgress(progressStore, tasks), startTime);
}

export async function refreshFeed(dependencies: Dependencies, feed: Feed): Promise<RefreshResult> {
  const { database, httpClient, networkMonitor } = dependencies;
  try {
    const download = await downloadDocument(httpClient, feed.url, { validators: feed });
    const newItemCount = await processDownload(dependencies, feed, download);
    // A whole response with no new item is deferred as long as possible. A publisher that ignores
    // validators, or changes a timestamp in every response, sends one at each refresh.
    const isRedundant = !download.isNotModified && newItemCount === 0;
    return { feed, error: null, delayMs: isRedundant ? Infinity : download.freshnessMs };
  } catch (error) {
    const feedError = rethrowUnlessFeedError(error);
    // A connection that was lost during the refresh is no fault of the feed.
    if (!networkMonitor.getState().isOnline) return { feed, error: feedError, delayMs: 0 };
    const state = getFailureState(feedError, feed);
    await updateFeeds(database, [feed.id], state);
    return { feed, error: feedError, delayMs: getRetryDelayMs(state.failureCount) };
  }
}

/** Returns the count of new items. An unchanged feed costs no query. */
async function processDownload(
  dependencies: Dependencies,
  feed: Feed,
  download: Download,
): Promise<number> {
  const { database, httpClient } = dependencies;
  const isUnchanged = download.isNotModified || hashBytes(download.bytes) === feed.contentHash;
  if (isUnchanged && !hasNewState(feed, download)) return 0;
  let fetched = isUnchanged ? null : await parseDownload(dependencies, download);
  if (fetched && !feed.lastFetched) fetched = await addSiteIcon(httpClient, fetched);
  return database.transaction((transaction) => storeRefresh(transaction, feed, download, fetched));
}

/** Runs in one transaction: validators stored without their items would hide those items. */
async function storeRefresh(
  database: Database,
  requestedFeed: Feed,
  download: Download,
  fetched: FetchedFeed | null,
): Promise<number> {
  const feed = await reloadSubscribedFeed(database, requestedFeed);
  if (!feed) return 0;

  const url = await chooseFeedUrl(database, feed, fetched?.url ?? download.permanentUrl);
  const fetchState = {
    ...getSuccessState(),
    ...getNewValidators(download),
    ...(fetched && { etag: fetched.etag, lastModified: fetched.lastModified }),
    url,
    aliasUrlKey: feed.aliasUrlKey ?? (url === feed.url ? null : getUrlKey(feed.url)),
  };
  if (fetched) return updateSubscription(database, feed, fetched, fetchState);
  await updateFeeds(database, [feed.id], fetchState);
  return 0;
}

/** A 304 response may omit its validators, and the stored ones stay valid. */
function getNewValidators({ isNotModified, validators }: Download): Partial<Validators> {
  return isNotModified ? {} : validators;
}

/** Whether `feed` has anything to store after a `download` with no new content. */
function hasNewState(feed: Feed, download: Download): boolean {
  const state = { ...NO_FAILURE, ...getNewValidators(download), url: download.permanentUrl };
  return feed.lastFetched === null || !isEqual({ ...feed, ...state }, feed);
}

/** Adopts a permanent redirect, unless an account owns the URL or another feed has the target. */
async function chooseFeedUrl(database: Database, feed: Feed, targetUrl: string): Promise<string> {
  if (targetUrl === feed.url || feed.accountId !== null) return feed.url;
  const targetFeed = await findStoredFeed(database, targetUrl);
  return targetFeed && targetFeed.id !== feed.id ? feed.url : targetUrl;
}
