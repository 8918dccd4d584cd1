import type { Database } from '../../database/createDatabase';
import {
  getFeed,
  type NewFeed,
  updateFeeds,
  upsertFeed,
} from '../../database/repositories/feedRepository';
import { getSubscribedFeedByUrls } from '../../database/repositories/subscriptionRepository';
import type { Feed } from '../../types';
import { getDisplayHost } from '../../utils/urls';
import type { FeedError } from '../feedError';
import type { FetchedFeed } from '../fetching/fetchFeed';
import { getFeedUrlKey } from '../getFeedUrlKey';
import { getFailureState, getSuccessState } from './fetchState';
import { identifyItems } from './identifyItems';
import { storeArticles } from './storeArticles';
import { storeEpisodes } from './storeEpisodes';

export interface SubscriptionOptions {
  /** Replaces the feed's own title. */
  title?: string | null;
  folderId?: number | null;
  /** Whether the user chose the feed as a news topic. */
  isTopic?: boolean;
}

/** Resets what the remaining row of a deleted feed may hold from its earlier subscription. */
const INITIAL_STATE = {
  accountId: null,
  remoteId: null,
  lastFetched: null,
  etag: null,
  lastModified: null,
  contentHash: null,
};

/** Finds the followed feed at `url`, however its scheme, `www.` and trailing slash are written. */
export function findSubscribedFeed(database: Database, url: string): Promise<Feed | undefined> {
  const key = getFeedUrlKey(url);
  const urls = ['http://', 'https://', 'http://www.', 'https://www.'].flatMap((prefix) => [
    `${prefix}${key}`,
    `${prefix}${key}/`,
  ]);
  return getSubscribedFeedByUrls(database, urls);
}

/** Returns null if `feed` was deleted, or replaced by a restore, since it was read. */
export async function reloadSubscribedFeed(database: Database, feed: Feed): Promise<Feed | null> {
  const currentFeed = await getFeed(database, feed.id);
  return currentFeed?.subscribed && currentFeed.url === feed.url ? currentFeed : null;
}

/** A sync service supplies the articles of its feeds, but no episodes. */
export function isSuppliedBySync({ accountId, kind }: Feed): boolean {
  return accountId !== null && kind !== 'podcast';
}

/** Stores `fetched` with its items. Returns null, with no change, if the user already follows it. */
export function addSubscription(
  database: Database,
  fetched: FetchedFeed,
  { title, folderId, isTopic }: SubscriptionOptions,
): Promise<Feed | null> {
  return database.transaction(async (transaction) => {
    if (await findSubscribedFeed(transaction, fetched.url)) return null;
    const { items, ...metadata } = fetched;
    const feed = await upsertFeed(transaction, {
      ...INITIAL_STATE,
      ...metadata,
      ...getSuccessState(),
      kind: isTopic && fetched.kind === 'rss' ? 'topic' : fetched.kind,
      title: title ?? fetched.title ?? getDisplayHost(fetched.url),
      folderId,
    });
    await storeItems(transaction, feed, items);
    return feed;
  });
}

/** Stores a feed whose first fetch failed with `error`, so that a refresh tries it again. */
export function addPendingSubscription(
  database: Database,
  feed: Pick<NewFeed, 'url' | 'title' | 'folderId'>,
  error: FeedError,
): Promise<Feed> {
  const failureState = getFailureState(error, null);
  return upsertFeed(database, { ...INITIAL_STATE, ...failureState, ...feed, kind: 'rss' });
}

/** Stores the new items and metadata of a followed feed. The user's title for it is kept. */
export async function updateSubscription(
  database: Database,
  feed: Feed,
  fetched: FetchedFeed,
): Promise<void> {
  // A pending or synced feed is stored before its kind, and perhaps its title, is known.
  const isUnclassified = feed.lastFetched === null && feed.kind === 'rss';
  const isUntitled = feed.lastFetched === null && feed.title === getDisplayHost(feed.url);
  const changes = {
    kind: isUnclassified ? fetched.kind : feed.kind,
    title: (isUntitled && fetched.title) || feed.title,
    description: fetched.description,
    language: fetched.language,
    siteUrl: fetched.siteUrl ?? feed.siteUrl,
    imageUrl: fetched.imageUrl ?? feed.imageUrl,
  };
  const updatedFeed = { ...feed, ...changes };
  if (isSuppliedBySync(updatedFeed)) return updateFeeds(database, [feed.id], changes);
  await updateFeeds(database, [feed.id], { ...changes, contentHash: fetched.contentHash });
  await storeItems(database, updatedFeed, fetched.items);
}

function storeItems(database: Database, feed: Feed, items: FetchedFeed['items']): Promise<void> {
  const store = feed.kind === 'podcast' ? storeEpisodes : storeArticles;
  return store(database, feed, identifyItems(items));
}
