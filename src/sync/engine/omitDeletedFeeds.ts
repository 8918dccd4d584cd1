import type { Database } from '../../database/createDatabase';
import {
  deletePendingUnsubscription,
  listPendingUnsubscriptions,
} from '../../database/repositories/pendingSubscriptionRepository';
import type { RemoteFeed } from '../../database/schema';
import { findSubscribedFeed } from '../../feeds/storing/findFeed';
import { getUrlKey } from '../../utils/urlKeys';

/**
 * Returns `remoteFeeds` without those that the user deleted. A URL stays excluded until the
 * service no longer lists it or the user follows it again.
 */
export async function omitDeletedFeeds(
  database: Database,
  accountId: number,
  remoteFeeds: RemoteFeed[],
): Promise<RemoteFeed[]> {
  const listedUrlKeys = new Set(remoteFeeds.map(({ url }) => getUrlKey(url)));
  const deletedIds = new Set<string>();
  const deletedUrlKeys = new Set<string>();
  for (const { id, remoteId, feedUrl } of await listPendingUnsubscriptions(database, accountId)) {
    const urlKey = getUrlKey(feedUrl);
    if (remoteId !== null) {
      deletedIds.add(remoteId);
    } else if (listedUrlKeys.has(urlKey) && !(await findSubscribedFeed(database, feedUrl))) {
      deletedUrlKeys.add(urlKey);
    } else {
      await deletePendingUnsubscription(database, id);
    }
  }
  return remoteFeeds.filter(
    ({ remoteId, url }) => !deletedIds.has(remoteId) && !deletedUrlKeys.has(getUrlKey(url)),
  );
}
