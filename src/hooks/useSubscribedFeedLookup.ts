import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import { feeds } from '../database/schema';
import { getFeedUrlKey } from '../feeds/getFeedUrlKey';
import { hasNewLogin } from '../feeds/storing/findFeed';
import type { Feed } from '../types';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns a function that finds the followed feed or show at a URL. */
export function useSubscribedFeedLookup(): (url: string) => Feed | undefined {
  const { data: feedsByKey } = useDatabaseQuery({
    key: ['subscribedFeedsByUrlKey'],
    tables: [feeds],
    query: async (database) => {
      const subscribedFeeds = await listSubscribedFeeds(database);
      return new Map(subscribedFeeds.map((feed) => [getFeedUrlKey(feed.url), feed]));
    },
  });
  return (url) => {
    const feed = feedsByKey?.get(getFeedUrlKey(url));
    // Following a private feed again is how the user replaces its login.
    return feed && !hasNewLogin(url, feed) ? feed : undefined;
  };
}
