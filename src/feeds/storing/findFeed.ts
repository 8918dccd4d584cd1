import type { Database } from '../../database/createDatabase';
import { listFeedsByUrlSubstring } from '../../database/repositories/feedRepository';
import type { Feed } from '../../types';
import { hasLogin } from '../../utils/urlLogins';
import { getFeedUrlKey } from '../getFeedUrlKey';

/** Finds the feed at any variant of `url`, also one that remains after an unsubscribe. */
export async function findStoredFeed(database: Database, url: string): Promise<Feed | undefined> {
  const key = getFeedUrlKey(url);
  const candidates = await listFeedsByUrlSubstring(database, key);
  return candidates.find((feed) => getFeedUrlKey(feed.url) === key);
}

/** Whether `url`, a variant of `feed.url`, has a login that replaces a missing or refused one. */
export function hasNewLogin(url: string, feed: Feed): boolean {
  return hasLogin(url) && (!hasLogin(feed.url) || feed.errorCode === 'forbidden');
}
