import type { Database } from '../../database/createDatabase';
import {
  insertFeed,
  type NewFeed,
  NO_CHANGE_DETECTION,
  updateFeeds,
  upsertFeed,
} from '../../database/repositories/feedRepository';
import type { Feed } from '../../types';
import { getDisplayHost } from '../../utils/urls';
import type { FeedError } from '../feedError';
import type { FetchedFeed } from '../fetching/fetchFeed';
import { getFailureState, getSuccessState } from './fetchState';
import { findStoredFeed, hasNewLogin } from './findFeed';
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

const MAX_CUSTOM_TITLE_LENGTH = 40;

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
    const { items, ...metadata } = fetched;
    const feed = await storeSubscription(transaction, {
      ...metadata,
      ...getSuccessState(),
      kind: isTopic && fetched.kind === 'rss' ? 'topic' : fetched.kind,
      title: title ?? fetched.title ?? getDisplayHost(fetched.url),
      folderId,
    });
    if (feed) await storeItems(transaction, feed, items);
    return feed;
  });
}

/** Stores a feed whose first fetch failed with `error`, so that a refresh tries it again. */
export function addPendingSubscription(
  database: Database,
  feed: Pick<NewFeed, 'url' | 'title' | 'folderId'>,
  error: FeedError,
): Promise<Feed | null> {
  const fetchState = { ...NO_CHANGE_DETECTION, ...getFailureState(error), lastFetched: null };
  return database.transaction((transaction) =>
    storeSubscription(transaction, { ...feed, ...fetchState, kind: 'rss' }),
  );
}

/** Reuses the row of any variant of the URL, so that its remaining articles are not duplicated. */
async function storeSubscription(database: Database, newFeed: NewFeed): Promise<Feed | null> {
  const storedFeed = await findStoredFeed(database, newFeed.url);
  if (!storedFeed) return insertFeed(database, newFeed);
  const { id, subscribed, kind, title, folderId } = storedFeed;
  if (subscribed && !hasNewLogin(newFeed.url, storedFeed)) return null;

  await updateFeeds(database, [id], { url: newFeed.url });
  return upsertFeed(database, {
    ...newFeed,
    ...(subscribed ? { kind, title, folderId } : { isRenamed: false }),
  });
}

/**
 * Stores the items and metadata of a followed feed, with `fetchState`, and returns the count of new
 * items. The user's title for it is kept.
 */
export async function updateSubscription(
  database: Database,
  feed: Feed,
  fetched: FetchedFeed,
  fetchState: Partial<Feed>,
): Promise<number> {
  // A pending or synced feed is stored before its kind, and perhaps its title, is known.
  const isUnclassified = feed.lastFetched === null && feed.kind === 'rss';
  const isUntitled = feed.lastFetched === null && feed.title === getDisplayHost(feed.url);
  const changes = {
    ...fetchState,
    kind: isUnclassified ? fetched.kind : feed.kind,
    title: isUntitled ? (fetched.title ?? feed.title) : feed.title,
    isRenamed: feed.isRenamed || (!isUntitled && hasCustomTitle(feed, fetched)),
    description: fetched.description,
    language: fetched.language,
    siteUrl: fetched.siteUrl ?? feed.siteUrl,
    imageUrl: fetched.imageUrl ?? feed.imageUrl,
  };
  const updatedFeed = { ...feed, ...changes };
  const storesItems = !isSuppliedBySync(updatedFeed);
  const contentHash = storesItems ? fetched.contentHash : feed.contentHash;
  await updateFeeds(database, [feed.id], { ...changes, contentHash });
  return storesItems ? storeItems(database, updatedFeed, fetched.items) : 0;
}

/**
 * Recognizes a name that was typed in another reader, or before `Feed.isRenamed` was recorded. A
 * longer title that differs from the publisher's is more likely its earlier slogan.
 */
function hasCustomTitle({ title }: Feed, fetched: FetchedFeed): boolean {
  if (fetched.title === null) return false;
  return title !== fetched.title && title.length <= MAX_CUSTOM_TITLE_LENGTH;
}

async function storeItems(
  database: Database,
  feed: Feed,
  parsedItems: FetchedFeed['items'],
): Promise<number> {
  const items = identifyItems(parsedItems);
  if (feed.kind !== 'podcast') return storeArticles(database, feed, items);
  const textItems = items.filter(({ audioUrl }) => audioUrl === null);
  const newEpisodeCount = await storeEpisodes(database, feed, items);
  const newArticleCount = await storeArticles(database, feed, textItems);
  return newEpisodeCount + newArticleCount;
}
