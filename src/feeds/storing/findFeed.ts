import type { Database } from '../../database/createDatabase';
import { listFeedsByUrlSubstring } from '../../database/repositories/feedRepository';
import type { Feed } from '../../types';
import { getHostAndPath, getUrlKey } from '../../utils/urlKeys';
import { hasLogin } from '../../utils/urlLogins';

/** Finds the feed at any variant of `url`, also one that remains after an unsubscribe. */
export async function findStoredFeed(database: Database, url: string): Promise<Feed | undefined> {
  const key = getUrlKey(url);
  const candidates = await listFeedsByUrlSubstring(database, getHostAndPath(url));
  return candidates.find((feed) => getUrlKey(feed.url) === key);
}

/** Whether `url`, a variant of `feed.url`, has a login that replaces a missing or refused one. */
export function hasNewLogin(url: string, feed: Feed): boolean {
  return hasLogin(url) && (!hasLogin(feed.url) || feed.errorCode === 'forbidden');
}
