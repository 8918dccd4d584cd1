import type { Database } from '../../database/createDatabase';
import { getFeed, listFeedsByUrlSubstring } from '../../database/repositories/feedRepository';
import type { Feed } from '../../types';
import { getHostAndPath, getUrlKey } from '../../utils/urlKeys';
import { hasLogin } from '../../utils/urlLogins';

/** Finds the feed at any variant of `url`, also one that remains after an unsubscribe. */
export async function findStoredFeed(database: Database, url: string): Promise<Feed | undefined> {
  const key = getUrlKey(url);
  const candidates = await listFeedsByUrlSubstring(database, getHostAndPath(url));
  return candidates.find((feed) => getUrlKey(feed.url) === key);
}

export async function findSubscribedFeed(
  database: Database,
  url: string,
): Promise<Feed | undefined> {
  const feed = await findStoredFeed(database, url);
  return feed?.subscribed ? feed : undefined;
}

/** Returns null if `feed` was deleted, or replaced by a restore, since it was read. */
export async function reloadSubscribedFeed(database: Database, feed: Feed): Promise<Feed | null> {
  const currentFeed = await getFeed(database, feed.id);
  return currentFeed?.subscribed && currentFeed.url === feed.url ? currentFeed : null;
}

/** Whether `url`, a variant of `feed.url`, has a login that replaces a missing or refused one. */
export function hasNewLogin(url: string, feed: Feed): boolean {
  return hasLogin(url) && (!hasLogin(feed.url) || feed.errorCode === 'forbidden');
}
