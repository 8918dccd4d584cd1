import { subDays } from 'date-fns/subDays';
import type { CoreServices } from '../core/createCoreServices';
import { assertOnline } from '../core/network';
import {
  countExpiredArticles,
  deleteExpiredArticles,
} from '../database/repositories/articleRepository';
import { updateFeeds } from '../database/repositories/feedRepository';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import type { Feed } from '../types';
import { createEmitter, type Emitter } from '../utils/createEmitter';
import { UserError } from '../utils/userError';
import { createOpmlImporter, type OpmlImporter } from './createOpmlImporter';
import { addSiteIcon } from './discovery/addSiteIcon';
import { discoverFeed, type FeedPreview } from './discovery/discoverFeed';
import { exportOpml } from './exportOpml';
import type { FetchDependencies, FetchedFeed } from './fetching/fetchFeed';
import { type FeedRedirect, identifyFeeds } from './identifyFeeds';
import { createProgressStore, type Progress } from './progressStore';
import { refreshFeed, refreshFeeds } from './refreshFeeds';
import { changeFeedUrl } from './storing/changeFeedUrl';
import { findSubscribedFeed, hasNewLogin } from './storing/findFeed';
import { addSubscription, type SubscriptionOptions } from './storing/storeFeed';

export interface FeedService extends OpmlImporter {
  refreshStore: ReadonlyStore<{ progress: Progress | null }>;
  /** Emits the ids of the feeds that the user has just followed or imported. */
  subscriptionsAdded: Emitter<number[]>;
  /** Finds and fetches the feed for an address as the user types it. Stores nothing. */
  previewFeed(address: string): Promise<FeedPreview>;
  /** Follows the `feed` of a preview. Throws a `UserError` if the user already follows it. */
  subscribeToFeed(feed: FetchedFeed, options?: SubscriptionOptions): Promise<Feed>;
  /** Follows the feed at `address` without a preview, or returns it if the user already does. */
  subscribeToAddress(address: string, options?: SubscriptionOptions): Promise<Feed>;
  /** Moves a feed, with its articles and settings, to the address of a preview's `feed`. */
  changeFeedUrl(feedId: number, feed: FetchedFeed): Promise<void>;
  setShowsOnHome(feedId: number, showsOnHome: boolean): Promise<void>;
  /** Joins a running refresh. Skips deferred feeds in the background, and does nothing offline. */
  refreshFeeds(): Promise<void>;
  /** Refreshes `feed` at once, also during its retry delay. Rejects with the cause of a failure. */
  retryFeed(feed: Feed): Promise<void>;
  identifyFeeds(feeds: Feed[]): Promise<FeedRedirect[]>;
  /** Deletes by date alone, so the user must confirm it. A refresh runs `applyRetention` instead. */
  pruneArticles(): Promise<void>;
  /** Counts the articles that `pruneArticles` would delete with this setting. */
  countExpiredArticles(retentionDays: number): Promise<number>;
  exportOpml(): Promise<void>;
}

type Dependencies = FetchDependencies &
  Pick<
    CoreServices,
    'appLifecycle' | 'database' | 'networkMonitor' | 'settingsStore' | 'fileStore' | 'fileExchange'
  >;

export function createFeedService(dependencies: Dependencies): FeedService {
  const { database, httpClient, networkMonitor, settingsStore } = dependencies;
  const refreshStore = createProgressStore();
  const subscriptionsAdded = createEmitter<number[]>();
  let runningRefresh: { isBackground: boolean; result: Promise<void> } | null = null;

  function startOrJoinRefresh(): Promise<void> {
    const isBackground = !dependencies.appLifecycle.getState().isForeground;
    // A background refresh skips feeds, so one that the user can see follows it.
    if (runningRefresh?.isBackground && !isBackground) {
      return runningRefresh.result.then(startOrJoinRefresh);
    }
    runningRefresh ??= {
      isBackground,
      result: refreshFeeds(dependencies, refreshStore, { isBackground }).finally(() => {
        runningRefresh = null;
      }),
    };
    return runningRefresh.result;
  }

  async function previewFeed(address: string): Promise<FeedPreview> {
    assertOnline(networkMonitor);
    const { feed, otherFeeds } = await discoverFeed(dependencies, address);
    return { feed: await addSiteIcon(httpClient, feed), otherFeeds };
  }

  async function subscribeToFeed(
    fetched: FetchedFeed,
    options: SubscriptionOptions = {},
  ): Promise<Feed> {
    const feed = await addSubscription(database, fetched, options);
    if (!feed) throw new UserError('You already follow this source.');
    subscriptionsAdded.emit([feed.id]);
    return feed;
  }

  return {
    ...createOpmlImporter({ ...dependencies, subscriptionsAdded }),
    refreshStore,
    subscriptionsAdded,

    previewFeed,
    setShowsOnHome: (feedId, showsOnHome) => updateFeeds(database, [feedId], { showsOnHome }),
    changeFeedUrl: (feedId, fetched) => changeFeedUrl(database, feedId, fetched),

    async subscribeToAddress(address, options) {
      const { feed } = await previewFeed(address);
      const followedFeed = await findSubscribedFeed(database, feed.url);
      if (followedFeed && !hasNewLogin(feed.url, followedFeed)) return followedFeed;
      return subscribeToFeed(feed, options);
    },

    subscribeToFeed,

    refreshFeeds: startOrJoinRefresh,

    async retryFeed(feed) {
      assertOnline(networkMonitor);
      const { error } = await refreshFeed(dependencies, feed);
      if (error) throw error;
    },

    identifyFeeds: (feeds) => identifyFeeds(dependencies, feeds),

    async pruneArticles() {
      const { retentionDays } = settingsStore.getState();
      if (retentionDays) await deleteExpiredArticles(database, subDays(new Date(), retentionDays));
    },

    countExpiredArticles: (retentionDays) =>
      countExpiredArticles(database, subDays(new Date(), retentionDays)),

    exportOpml: () => exportOpml(dependencies),
  };
}
